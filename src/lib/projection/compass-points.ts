import { wrapBearing } from "@/src/lib/geo/sphere";

const POINTS = "N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW".split(" ");
const DEGREES_PER_POINT = 360 / POINTS.length;

/** Each with the form that listings use for "towards". */
const FINNISH_POINTS = [
  /^pohjoi(nen|seen)$/,
  /^koilli(nen|seen)$/,
  /^itä(än)?$/,
  /^kaakko(on)?$/,
  /^etelä(än)?$/,
  /^louna(s|aseen)$/,
  /^län(si|teen)$/,
  /^luo(de|teeseen)$/,
];

/** The bearing of "NE", "north-east" or "koillinen", and how far to either side the name still fits. */
export function readCompassPoint(text: string): { degrees: number; slack: number } | undefined {
  const name = text.toLowerCase().normalize("NFC");
  const initials = name.replace(/(north|south|east|west)[ -]?/g, (word) => word.charAt(0)).toUpperCase();
  const finnish = FINNISH_POINTS.findIndex((point) => point.test(name));
  const index = finnish >= 0 ? finnish * 2 : POINTS.indexOf(initials);
  if (index < 0) return undefined;
  return { degrees: index * DEGREES_PER_POINT, slack: DEGREES_PER_POINT / (index % 2 === 0 ? 1 : 2) };
}

export const nearestCompassPoint = (degrees: number): string =>
  POINTS[Math.round(wrapBearing(degrees) / DEGREES_PER_POINT) % POINTS.length] ?? "N";
