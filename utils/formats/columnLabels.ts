import { isKnownUnit, parsePositionUnit, parseTimeUnit, type PositionUnit, type TimeUnit } from './units';

const TIME_WORD = /^(?:t|time|timestamp|elapsed|zeit|temps|tiempo|tempo|tid|tijd)$|时间|时刻/;
const COUNTER_WORD = /^(?:step|steps|frame|index|iteration|delta|d|Δ|δ)$/;
/** Quantities that share a length's unit or an axis's name without being the ball's position. */
const OTHER_QUANTITY_WORD =
  /^(?:v|u|a|f|vel|velocity|speed|acceleration|force|diameter|radius|err|error|uncertainty|sigma|std|delta)$|速度|直径/;
/** From the most to the least likely to be vertical. */
const POSITION_WORDS = [
  /^(?:z|h|height|depth|vertical|höhe|hoehe|tiefe|hauteur|altura)$|高度|深度/,
  /^y$/,
  /^(?:x|horizontal)$/,
];
const GENERIC_POSITION_WORD = /^(?:position|pos|distance|displacement|s|weg|strecke)$|位置|位移|距离/;

export interface ParsedLabel {
  isTime: boolean;
  /** 0 for the likeliest vertical position; null for a column that is no position. */
  positionRank: number | null;
  timeUnit: TimeUnit | null;
  positionUnit: PositionUnit | null;
}

function splitWords(text: string): string[] {
  return text
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .split(/[\s_:,./-]+/)
    .filter((word) => word !== '');
}

/** Reads `Time (s)`, `z [mm]`, `h/cm`, `height_mm`, `tMs` and `z in mm`. */
function splitUnit(label: string): { words: string[]; unit: string | null } {
  const brackets = [...label.matchAll(/[([（]\s*(?:in\s+)?([^()[\]（）]*?)\s*[)\]）]/g)];
  const words = splitWords(label.replace(/[([（][^()[\]（）]*[)\]）]/g, ' '));
  if (brackets.length > 0) {
    const units = brackets.map((match) => match[1]);
    return { words, unit: units.find(isKnownUnit) ?? units[0] };
  }
  const [previousWord, lastWord] = words.slice(-2);
  if (lastWord === undefined || !isKnownUnit(lastWord)) return { words, unit: null };
  const isRate =
    words.length > 2 &&
    (previousWord === 'per' || parsePositionUnit(previousWord) !== null) &&
    previousWord !== 'in';
  return { words: words.slice(0, -1), unit: isRate ? `${previousWord}/${lastWord}` : lastWord };
}

function rankPosition(words: string[], unit: string | null): number | null {
  const isLength = unit !== null && parsePositionUnit(unit) !== null;
  if (words.some((word) => OTHER_QUANTITY_WORD.test(word)) || (unit !== null && !isLength)) return null;
  const rank = POSITION_WORDS.findIndex((pattern) => words.some((word) => pattern.test(word)));
  if (rank >= 0) return rank;
  if (words.some((word) => GENERIC_POSITION_WORD.test(word))) return 1;
  return isLength ? POSITION_WORDS.length : null;
}

export function parseLabel(label: string): ParsedLabel {
  const { words, unit } = splitUnit(label);
  // Fluent's flow time is in seconds by definition.
  const timeUnit = label === 'flow-time' ? 's' : parseTimeUnit(unit ?? '');
  const hasTimeName = unit === null && words.some((word) => TIME_WORD.test(word));
  const isTime =
    (timeUnit !== null || hasTimeName || /^(?:sec|seconds)$/i.test(label)) &&
    !words.some((word) => COUNTER_WORD.test(word));
  return {
    isTime,
    positionRank: isTime ? null : rankPosition(words, unit),
    timeUnit,
    positionUnit: parsePositionUnit(unit ?? ''),
  };
}
