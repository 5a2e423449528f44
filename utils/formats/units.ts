export const MILLISECONDS_PER_TIME_UNIT = { s: 1000, ms: 1, µs: 0.001, min: 60_000 };
export const METRES_PER_POSITION_UNIT = { m: 1, cm: 0.01, mm: 0.001, µm: 1e-6, in: 0.0254 };

export type TimeUnit = keyof typeof MILLISECONDS_PER_TIME_UNIT;
export type PositionUnit = keyof typeof METRES_PER_POSITION_UNIT;

export const TIME_UNITS = Object.keys(MILLISECONDS_PER_TIME_UNIT) as TimeUnit[];
export const POSITION_UNITS = Object.keys(METRES_PER_POSITION_UNIT) as PositionUnit[];

const TIME_SPELLINGS: Record<TimeUnit, RegExp> = {
  s: /^(?:s|secs?|seconds?|sek|sekunden?|秒)$/i,
  ms: /^(?:ms|msecs?|millis|milliseconds?|毫秒)$/i,
  µs: /^(?:[µμu]s|microseconds?|微秒)$/i,
  min: /^(?:mins?|minutes?|分钟)$/i,
};

const POSITION_SPELLINGS: Record<PositionUnit, RegExp> = {
  m: /^(?:m|met(?:er|re)s?|米)$/i,
  cm: /^(?:cm|centimet(?:er|re)s?|厘米)$/i,
  mm: /^(?:mm|millimet(?:er|re)s?|毫米)$/i,
  µm: /^(?:[µμu]m|micromet(?:er|re)s?|微米)$/i,
  in: /^(?:in|inch|inches)$/i,
};

export function parseTimeUnit(text: string): TimeUnit | null {
  return TIME_UNITS.find((unit) => TIME_SPELLINGS[unit].test(text)) ?? null;
}

export function parsePositionUnit(text: string): PositionUnit | null {
  return POSITION_UNITS.find((unit) => POSITION_SPELLINGS[unit].test(text)) ?? null;
}

export function isKnownUnit(text: string): boolean {
  return parseTimeUnit(text) !== null || parsePositionUnit(text) !== null;
}
