const NO_BREAK_SPACE = '\u00a0';
/** A longer detail can exceed a row's width with large text, so it keeps its break points. */
const MAX_UNBROKEN_LENGTH = 17;

/** Joins `details` with middle dots so that lines break between short details, not inside them. */
export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details
    .flatMap((detail) => detail || [])
    .map((detail) => (detail.length > MAX_UNBROKEN_LENGTH ? detail : detail.replaceAll(' ', NO_BREAK_SPACE)))
    .join(`${NO_BREAK_SPACE}· `);
}
