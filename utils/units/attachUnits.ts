const NO_BREAK_SPACE = '\u00a0';
const SPACE_BEFORE_UNIT = /(\d) (?=%|°C|m?Pa·s|kg\/m³|(?:[cm]?m|m?s|min|h|cP|cSt|K|[kMG]B)\b)/g;

/** Keeps a number on one line with its unit and with a preceding ±. */
export function attachUnits(text: string): string {
  return text.replace(SPACE_BEFORE_UNIT, `$1${NO_BREAK_SPACE}`).replaceAll('± ', `±${NO_BREAK_SPACE}`);
}
