const ZERO_WIDTH_SPACE = '\u200b';

/** Lets an email address or a URL wrap after its @ and before each dot but the last. For display only. */
export function addBreakPoints(address: string): string {
  return address.replace(/\.(?=.*\.)/g, `${ZERO_WIDTH_SPACE}.`).replace('@', `@${ZERO_WIDTH_SPACE}`);
}
