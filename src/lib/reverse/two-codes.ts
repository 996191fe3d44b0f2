import { inAlphabetOrder } from "@/src/lib/ciphers/letter-values";
import { evaluateDigits, lettersInExpression } from "@/src/lib/formula/expression";
import type { Variables } from "@/src/lib/formula/formula.types";
import type { Coordinate } from "@/src/lib/geo/coordinate";
import { refusal, type Reading } from "@/src/lib/geo/reading";
import {
  checkedPoint,
  digitsOrFault,
  PARTS_PER_DEGREE,
  partsOf,
  readCodes,
  splitCodes,
  type CodeCause,
} from "./codes";

/** `isRounded`: both last digits repeat the one before, as encoders that drop them write it. */
type TwoCodeSolution = Reading<{ coordinate: Coordinate; isRounded: boolean }, CodeCause>;

// Places count from 0 through the ten base-36 digits of the two codes, most significant first.
const LATITUDE_PLACES = [2, 4, 5, 6, 9];
const LONGITUDE_PLACES = [0, 1, 3, 7, 8];

const isExpression = (part: string) => /^[([]/.test(part);

function fillCode(code: string, place: number, variables: Variables) {
  let filled = "";
  for (const part of partsOf(code)) {
    if (!isExpression(part) && !/^[0-9a-z]$/i.test(part)) {
      return refusal("bad-code", `Code ${place} has “${part}”, but codes use only 0–9 and A–Z.`);
    }
    const digits = isExpression(part) ? digitsOrFault(evaluateDigits(part, variables), place) : part;
    if (typeof digits !== "string") return digits;
    filled += digits;
  }
  return filled;
}

/** Ten bare characters need no separator, or may have any. */
function splitTwoCodes(text: string): string[] {
  const bare = /^\s*([0-9a-z]{5})[/|.–-]?([0-9a-z]{5})\s*$/i.exec(text);
  return bare ? bare.slice(1) : splitCodes(text);
}

export const lettersInTwoCodes = (text: string): string[] =>
  inAlphabetOrder(splitTwoCodes(text).flatMap(partsOf).filter(isExpression).flatMap(lettersInExpression));

/** Solves the codes of day1976's reverse cartridge. Letters are digits here, so variables stand in brackets. */
export function solveTwoCodes(text: string, variables: Variables): TwoCodeSolution {
  const reading = readCodes(splitTwoCodes(text), {
    count: 2,
    length: 5,
    noun: "characters",
    fill: (code, place) => fillCode(code, place, variables),
  });
  if (reading.status !== "ok") return reading;

  const digits = reading.codes.join("").toLowerCase();
  const lat = LATITUDE_PLACES.map((place) => digits[place]).join("");
  const lon = LONGITUDE_PLACES.map((place) => digits[place]).join("");
  const angle = (code: string, offset: number) =>
    (parseInt(code, 36) - offset * PARTS_PER_DEGREE) / PARTS_PER_DEGREE;
  const point = checkedPoint({ lat: angle(lat, 90), lon: angle(lon, 180) });
  return point.status === "ok" ? { ...point, isRounded: lat[3] === lat[4] && lon[3] === lon[4] } : point;
}
