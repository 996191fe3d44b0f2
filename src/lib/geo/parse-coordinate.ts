import { findCoordinates } from "./find-coordinates";
import { tidied } from "./plain-marks";
import { LINK, readLink } from "./read-link";
import { readPair, UNREADABLE, type CoordinateReading } from "./read-pair";
import { refusal } from "./reading";

const GRID = /(?<![\d.,])\d{6,8}(?:[.,]\d{1,4})?\D{1,12}(?<!\d[.,])\d{6,8}(?!\d)/;

/** "Stage 2:" or "Final", but not "Lat:" or "North", which belong to the coordinate. */
const LABELS = [
  /^[^:]{0,60}?[a-zà-ÿ]{2}[^:]{0,20}: ?(?!$)/i,
  /^(?:[a-zà-ÿ]{3,30} ){1,6}(?=[a-z] ?\d|-?\d+[.,°])/i,
];
const MEANINGFUL_WORD =
  /\b(?:l[ao][tn]|lng|leveys|pituus|mii?nus|north|south|east|west|pohjoi|etel|it[ä]|län)/i;

const isUnreadable = (reading: CoordinateReading) =>
  reading.status === "error" && reading.cause === "unreadable";

function readAfterLabel(text: string) {
  return LABELS.flatMap((pattern) => pattern.exec(text)?.[0] ?? [])
    .filter((label) => !MEANINGFUL_WORD.test(label) && findCoordinates(label).length === 0)
    .map((label) => readPair(text.slice(label.length)))
    .find((reading) => !isUnreadable(reading));
}

function readFromProse(text: string): CoordinateReading | undefined {
  const [first, ...others] = findCoordinates(text);
  if (!first) return undefined;
  const { coordinate, notation } = first;
  return others.some(
    (other) => other.coordinate.lat !== coordinate.lat || other.coordinate.lon !== coordinate.lon,
  )
    ? refusal("ambiguous", "This holds several coordinates. Keep only one")
    : { status: "ok", coordinate, notation };
}

/**
 * Reads a coordinate as people write it: DD, DMM or DMS, a map link, or one coordinate amid other text.
 * Blank text is unreadable, so a form checks for it first.
 */
export function parseCoordinate(input: string): CoordinateReading {
  const text = tidied(input);
  if (text === "") return UNREADABLE;

  const link = LINK.exec(text);
  if (link) {
    const reading = readLink(/^geo:/i.test(text) ? text : link[0]);
    return reading.status === "ok" ? reading : (readFromProse(text.replace(link[0], " ")) ?? reading);
  }
  if (GRID.test(text))
    return (
      readFromProse(text) ??
      refusal(
        "grid-coordinates-unsupported",
        "These are grid coordinates (ETRS-TM35FIN, KKJ or UTM). Use latitude and longitude",
      )
    );

  const whole = readPair(text);
  return isUnreadable(whole) ? (readAfterLabel(text) ?? readFromProse(text) ?? whole) : whole;
}
