import { defineMessages } from '../define-messages';

export const textFieldMessages = defineMessages({
  en: { clear: 'Clear text' },
  he: { clear: 'ניקוי הטקסט' },
  ar: { clear: 'مسح النص' },
});
