import { parseNumber } from "@/src/lib/geo/parse-number";
import { tidied } from "@/src/lib/geo/plain-marks";
import { unitNamed, type DistanceUnit } from "@/src/lib/geo/units";
import { readCompassPoint } from "./compass-points";

/** A leg as it stands in the fields. */
export interface LegText {
  bearing: string;
  distance: string;
  unit: DistanceUnit;
}

const LONGEST_PHRASE = 200;
const DEGREES = "(?:°|degrees?|deg|astetta)";
export const DEGREE_SUFFIX = new RegExp(` ?${DEGREES}(?: ?\\(?(?:true(?: north)?|T)\\)?)?\\.?$`, "i");

const OPENING = /^(?:go|walk|project|distance|bearing|kulje|mene|etäisyys|suunta):? /i;
const LINKING_WORD =
  /^(?:(?:at|on|a|bearing|heading|of|towards?|to|the|suuntaan|suunta):?(?: |$)|[@,;/] ?)+/i;
const UNFINISHED_WORD = /^(?:a|be\w*|h\w*|to?w?a?r?|su+n?t?|on?)$/;
const AT = /^(.+?)(?: at(?: |$)| ?@ ?| suuntaan(?: |$))(.*)$/i;
const BEARING_FIRST = new RegExp(`^(.+?) ?${DEGREES}[,;/]? ?(?:(?:for|and|distance|etäisyys):? )*(.*)$`, "i");

/** Splits "187,44 m…" at its unit. In a formula a capital M is a letter, so only a small one is the unit. */
function splitAtUnit(text: string) {
  for (const { 0: word, index } of text.matchAll(/[a-zä]+|[A-ZÄ][A-Za-zÄä]*/g)) {
    const unit = unitNamed(word);
    const distance = text.slice(0, index).trim();
    const rest = text.slice(index + word.length);
    if (!unit || distance === "" || /[-+*×/(]$/.test(distance) || /^ ?[+*×)]/.test(rest)) continue;
    if (word === word.toLowerCase() || parseNumber(distance).status === "ok")
      return { distance, unit, rest: rest.replace(/^\./, "").trim() };
  }
  return undefined;
}

function distanceIn(text: string): Partial<LegText> {
  const split = splitAtUnit(text);
  return split?.rest === "" ? { distance: split.distance, unit: split.unit } : { distance: text };
}

function bearingIn(text: string): Partial<LegText> {
  const bearing = text.replace(LINKING_WORD, "").replace(DEGREE_SUFFIX, "").replace(/\.$/, "");
  return bearing === "" || UNFINISHED_WORD.test(bearing) ? {} : { bearing };
}

/** The parts of "187,44 m at 30,73°", "45° 200 m", "NE 2 km" or "200 ft". Nothing for a lone value. */
function readPhrase(typed: string): Partial<LegText> | undefined {
  if (typed.length > LONGEST_PHRASE) return undefined;
  const text = tidied(typed).replace(OPENING, "");

  const [, beforeAt, afterAt = ""] = AT.exec(text) ?? [];
  if (beforeAt) return { ...distanceIn(beforeAt), ...bearingIn(afterAt) };

  const split = splitAtUnit(text);
  const [, bearing, distance] = BEARING_FIRST.exec(text) ?? [];
  if (split && bearing && distance && !splitAtUnit(bearing)) return { bearing, ...distanceIn(distance) };
  if (!split) return bearing && !distance ? { bearing } : undefined;

  const [, point = "", afterPoint = ""] = /^(\S+?),? (\d.*)$/.exec(text) ?? [];
  if (readCompassPoint(point)) return { bearing: point, ...distanceIn(afterPoint) };
  return { distance: split.distance, unit: split.unit, ...bearingIn(split.rest) };
}

/** Moves each part of a phrase, typed into either field, to where it belongs. */
export function settleLeg(leg: LegText): LegText {
  const inBearing = readPhrase(leg.bearing);
  const inDistance = readPhrase(leg.distance);
  return {
    bearing: inBearing ? "" : leg.bearing,
    distance: inDistance ? "" : leg.distance,
    unit: leg.unit,
    ...inDistance,
    ...inBearing,
  };
}

export const isSameLeg = (a: LegText, b: LegText): boolean =>
  a.bearing === b.bearing && a.distance === b.distance && a.unit === b.unit;
