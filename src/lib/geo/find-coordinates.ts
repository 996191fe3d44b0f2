import type { Coordinate } from "./coordinate";
import { tidied, withPlainMarks } from "./plain-marks";
import { readPair, type Notation } from "./read-pair";

interface FoundCoordinate {
  coordinate: Coordinate;
  notation: Notation;
  /** `text.slice(start, end)` is the coordinate as written. */
  start: number;
  end: number;
}

// Every repeat is bounded, so a search takes time in proportion to the text.
const SPACE = " {0,3}";
const GAP = " {0,12}(?:[,;/|·-] {0,12})?";
const LETTER = "[NSEWOPIL]";
const SECONDS = `\\d{1,2}(?:[.,]\\d{1,8})?(?: ?(?:"|''))?`;
const MINUTES = `\\d{1,2}(?:(?:\\. ?|,)\\d{1,8}'?|(?: ?'${SPACE}| {1,3})${SECONDS}|')`;
const SEXAGESIMAL = `\\d{1,3}(?: ?°${SPACE}| {1,3})${MINUTES}`;
const ANGLE = `(?:${SEXAGESIMAL}|\\d{1,3}[.,]\\d{2,16}°?)`;
const MARKED = `-?\\d{1,3}°${SPACE}${MINUTES}`;
const THOUSANDTHS = "-?\\d{1,3} \\d\\d[.,]\\d{3}";
const FINE_DEGREES = "-?\\d{1,3}[.,]\\d{4,16}°?";

/** Only shapes that ordinary numbers do not take: with letters, with marks, or with many decimals. */
const SHAPES = [
  `${LETTER}${SPACE}${ANGLE}${GAP}${LETTER}${SPACE}${ANGLE}`,
  `${ANGLE} ?${LETTER}${GAP}${ANGLE} ?${LETTER}`,
  `${MARKED}${GAP}${MARKED}`,
  `${THOUSANDTHS}[,;]? {1,3}${THOUSANDTHS}`,
  `${FINE_DEGREES}(?:[,;/]${SPACE}| {1,3})${FINE_DEGREES}`,
];

const WORD_CHARACTER = "[\\dA-Za-zÀ-ÿ]";
const CANDIDATE = new RegExp(
  `(?<!${WORD_CHARACTER}|\\d[.,])(?:${SHAPES.join("|")})(?!${WORD_CHARACTER}|[.,]\\d)`,
  "gi",
);

/** What follows a coordinate that is really a formula or has digits blanked out. */
const UNFINISHED = /^(?:[([_?*+×#]+[\w?*(]|[_*#]| ?[+*×] ?[\w(]|-[\w(]|\.[A-Z(_[?]{2})/;
const SHORT_DECIMALS = /[.,] ?\d{1,2}$/;
const VARIABLES = /^(?: ?[A-Z]{1,2}(?![A-Za-zÀ-ÿ])| ?[([?])/;

function standsAlone(plain: string, start: number, end: number) {
  const [before, written, after] = [
    plain.slice(Math.max(0, start - 8), start),
    plain.slice(start, end),
    plain.slice(end, end + 8),
  ];
  if (UNFINISHED.test(after) || (SHORT_DECIMALS.test(written) && VARIABLES.test(after))) return false;
  if (/[a-z]/i.test(written)) return true;
  const isInRowOfNumbers = /\d[,;]? *$/.test(before) || /^[,;]? *-?\d/.test(after);
  const hasStrayLetter = /(?:^|\W)[NSEW] *$/.test(before) || /^ *[NSEW](?!\w)/.test(after);
  return !isInRowOfNumbers && !hasStrayLetter;
}

/** The coordinates written inside prose, in order. */
export function findCoordinates(text: string): FoundCoordinate[] {
  if (!/\d/.test(text)) return [];
  const plain = withPlainMarks(text);
  return [...plain.matchAll(CANDIDATE)].flatMap(({ 0: written, index: start }) => {
    const end = start + written.length;
    const reading = standsAlone(plain, start, end) ? readPair(tidied(written)) : undefined;
    return reading?.status === "ok"
      ? { coordinate: reading.coordinate, notation: reading.notation, start, end }
      : [];
  });
}
