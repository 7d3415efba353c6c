/* On a phone, `textAlign: 'left'` means the start edge of the layout direction. */
:not(input)[style*='text-align: left'] {
  text-align: start !important;
}
