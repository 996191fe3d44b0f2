import { evaluateExpression } from "@/src/lib/formula/expression";
import type { Variables } from "@/src/lib/formula/formula.types";
import { parseNumber } from "@/src/lib/geo/parse-number";
import { tidied } from "@/src/lib/geo/plain-marks";
import { incomplete, refusal, type Reading } from "@/src/lib/geo/reading";
import { wrapBearing, type Course } from "@/src/lib/geo/sphere";
import { METRES_PER } from "@/src/lib/geo/units";
import { readCompassPoint } from "./compass-points";
import { DEGREE_SUFFIX, settleLeg, type LegText } from "./leg-text";

/** `slack` is how far the true value may lie to either side, given the digits that were written. */
export type Amount = Reading<{ value: number; slack: number; isPlainNumber: boolean }>;

export interface Leg {
  text: LegText;
  /** In degrees, 0 ≤ value < 360. */
  bearing: Amount;
  /** In the leg's unit. */
  distance: Amount;
  /** The letters in its formulas, with repeats. */
  letters: string[];
  course?: Course;
}

/** Once round the earth. */
const LONGEST_LEG_M = 40_100_000;
const FORMULA_DECIMALS = 3;

const isFormula = (text: string) => /[^\d\s.,+-]|\d\s*[+-]/.test(text);

const decimalsOf = (value: number) =>
  String(Number(value.toFixed(FORMULA_DECIMALS))).split(".")[1]?.length ?? 0;

function readAmount(text: string, variables: Variables): { amount: Amount; letters: string[] } {
  const ok = (value: number, decimals: number, isPlainNumber: boolean): Amount => ({
    status: "ok",
    value,
    slack: 0.5 / 10 ** decimals,
    isPlainNumber,
  });
  if (!isFormula(text)) {
    const number = parseNumber(text);
    return { amount: number.status === "ok" ? ok(number.value, number.decimals, true) : number, letters: [] };
  }
  const result = evaluateExpression(text, variables);
  const letters = result.uses.map((use) => use.letter);
  if (result.ok) return { amount: ok(result.value, decimalsOf(result.value), false), letters };
  const { unfinished, code, message } = result.error;
  return { amount: unfinished ? incomplete(message) : refusal(code, message), letters };
}

const withoutLetters = (amount: Amount) => ({ amount, letters: [] });

function readBearing(typed: string, variables: Variables) {
  const text = tidied(typed).replace(DEGREE_SUFFIX, "");
  if (text === "") return withoutLetters(incomplete("Add a bearing"));
  const point = readCompassPoint(text);
  if (point)
    return withoutLetters({ status: "ok", value: point.degrees, slack: point.slack, isPlainNumber: false });
  if (/^[\d., ]{1,20}°/.test(text))
    return withoutLetters(incomplete("Write degrees with decimals, as in 30.25"));
  const { amount, letters } = readAmount(text, variables);
  if (amount.status !== "ok" || (amount.value >= 0 && amount.value < 360)) return { amount, letters };
  return { amount: { ...amount, value: wrapBearing(amount.value), isPlainNumber: false }, letters };
}

function readDistance({ distance, unit }: LegText, variables: Variables) {
  const text = tidied(distance);
  if (text === "") return withoutLetters(incomplete("Add a distance"));
  if (/^[\d., ]{1,20}(?: [a-zä]+$|°)/.test(text)) return withoutLetters(incomplete("Use m, km, ft or mi"));
  const { amount, letters } = readAmount(text, variables);
  if (amount.status === "ok" && amount.value < 0)
    return { amount: refusal("negative-distance", "A distance cannot be negative"), letters };
  if (amount.status === "ok" && amount.value * METRES_PER[unit] > LONGEST_LEG_M)
    return { amount: refusal("too-far", "This is more than once round the earth"), letters };
  return { amount, letters };
}

export function readLeg(typed: LegText, variables: Variables): Leg {
  const text = settleLeg(typed);
  const { amount: bearing, letters: bearingLetters } = readBearing(text.bearing, variables);
  const { amount: distance, letters: distanceLetters } = readDistance(text, variables);
  const course =
    bearing.status === "ok" && distance.status === "ok"
      ? { bearing: bearing.value, distanceM: distance.value * METRES_PER[text.unit] }
      : undefined;
  return { text, bearing, distance, letters: [...bearingLetters, ...distanceLetters], course };
}
