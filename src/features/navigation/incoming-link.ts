/**
 * Makes a link launch the app or bring it to the front, and select no screen. The app publishes no
 * links, and following one could mount a second Live View or put a full screen above a sheet, which
 * iOS presents as a modal without a back button.
 */
export function resolveIncomingLink({ initial }: { initial: boolean }): string | null {
  return initial ? '/' : null;
}
