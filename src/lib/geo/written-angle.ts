/** One half of a coordinate as it was written, before anyone knows which half it is. */
export interface WrittenAngle {
  /** From a label such as "Lat:". */
  axis?: Axis;
  letter?: string;
  sign?: string;
  /** Degrees, then minutes and seconds where given, with a point as the decimal mark. */
  parts: string[];
  hasDegreeMark: boolean;
  endsInMark: boolean;
}

export type Axis = "lat" | "lon";

/** Stand-ins for the words "latitude" and "longitude", so that no word is left in a readable text. */
const LAT_LABEL = "φ";
const LON_LABEL = "λ";

const word = (names: string) => new RegExp(`(?<![a-zäö])(?:${names})(?![a-zäö])`, "g");

const REWRITES: [RegExp, string][] = [
  [/''/g, '"'],
  [/(?<![\d.,])(\d{1,3})(?:o|\*)(?= ?\d)/g, "$1°"],
  [/(\d) ?d ?(\d+) ?m ?([\d.,]+) ?s/g, "$1°$2'$3\""],
  [/(\d) ?d ?([\d.,]+) ?m(?![a-z])/g, "$1°$2'"],
  // Another mark in place of the right one, where the thousandths leave no doubt.
  [/([nsewpil] ?\d{1,3})['"](?= ?\d\d[.,]\d{3})/g, "$1°"],
  [/(° ?\d\d?[.,]\d{3})"/g, "$1'"],
  [/ (?:and|ja) /g, "; "],
  [/\bmii?nus ?/g, "-"],
  [/\b([ne])\/(?:lat|lon)\b/g, "$1"],
  [/^(?:wgs ?-?84|etrs ?89|euref-fin):? /, ""],
  [word("deg|degrees?|astetta"), "°"],
  [word("min|minutes?|minuuttia"), "'"],
  [word("sec|seconds?|sekuntia"), '"'],
  [word("(?:north|pohjoi(?:sta|nen))(?: leveyttä| leveys| latitude)?"), "n"],
  [word("(?:south|etelä(?:istä|inen)?)(?: leveyttä| leveys| latitude)?"), "s"],
  [word("(?:east|itä(?:istä|inen)?)(?: pituutta| pituus| longitude)?"), "o"],
  [word("(?:west|länsi|länti(?:stä|nen))(?: pituutta| pituus| longitude)?"), "w"],
  [/"?\b(?:lat|latitude|leveys|leveysaste)(?![a-z])[".]? ?[:=]?/g, LAT_LABEL],
  [/"?\b(?:lon|lng|long|longitude|pituus|pituusaste)(?![a-z])[".]? ?[:=]?/g, LON_LABEL],
  // 29'.850, as on sea charts.
  [/(\d)([°'"])\.(\d+)/g, "$1.$3$2"],
  // 61.29.850, from a keypad that has no degree mark.
  [/(?<![\d.,])(\d{1,3})\.(\d\d[.,]\d{3})(?![\d]|[.,]\d)/g, "$1°$2"],
  // N6129.850 E02345.600
  [/^([ns] ?\d\d)(\d\d[.,]\d+[ ,]*[ew] ?\d{3})(\d\d[.,]\d+)$/, "$1°$2°$3"],
  [/ +/g, " "],
];

/** Turns tidied text into lower case, with marks and single letters in place of words. */
export const inShorthand = (text: string): string =>
  REWRITES.reduce((rewritten, [from, to]) => rewritten.replace(from, to), text.toLowerCase()).trim();

function anglePattern(decimalMark: string, partGap: string) {
  const part = `(\\d+(?:(?:${decimalMark})\\d+)?)(?!\\d)`;
  const lead = `([${LAT_LABEL}${LON_LABEL}])? ?(?:([nsewopil])[:.=]?)? ?([+-])? ?`;
  const seconds = `(?:${partGap}${part} ?(["'])?)?`;
  return new RegExp(`^${lead}${part} ?(°)?(?:${partGap}${part} ?(')?${seconds})? ?([nsewopil])?$`);
}

const BARE_ANGLE = anglePattern(" ?\\. ?|,", "[ :]?");
/** A letter shows where the half ends, so looser punctuation inside it is safe. */
const LETTERED_ANGLE = anglePattern(" ?[.,] ?", "[ :-]?");

export const hasFraction = (part: string | undefined): boolean => part?.includes(".") ?? false;

export function readAngle(shorthand: string): WrittenAngle | undefined {
  const match = (/[a-z]/.test(shorthand) ? LETTERED_ANGLE : BARE_ANGLE).exec(shorthand);
  if (!match) return undefined;
  const [, label, before, sign, degrees, degreeMark, minutes, , seconds, , after] = match;
  const parts = [degrees, minutes, seconds].flatMap((part) => part?.replace(/ ?[.,] ?/, ".") ?? []);
  if ((before && after) || parts.slice(0, -1).some(hasFraction)) return undefined;
  return {
    axis: label ? (label === LAT_LABEL ? "lat" : "lon") : undefined,
    letter: before ?? after,
    sign,
    parts,
    hasDegreeMark: degreeMark !== undefined,
    endsInMark: /['"a-z]$/.test(shorthand),
  };
}
