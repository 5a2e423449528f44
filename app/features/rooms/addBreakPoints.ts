const ZERO_WIDTH_SPACE = '\u200b';

/** Lets an email address or a URL wrap at its punctuation instead of inside a word. For display only. */
export function addBreakPoints(address: string): string {
  return address.replace(/[@.]/g, `${ZERO_WIDTH_SPACE}$&`);
}
