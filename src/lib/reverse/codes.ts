import type { FormulaResult } from "@/src/lib/formula/formula.types";
import type { Coordinate } from "@/src/lib/geo/coordinate";
import { incomplete, refusal, type Incomplete, type Reading, type Refusal } from "@/src/lib/geo/reading";

type RangeCause = "latitude-out-of-range" | "longitude-out-of-range";
export type CodeCause = "bad-code" | RangeCause;

/** Both variants count in hundred-thousandths of a degree. */
export const PARTS_PER_DEGREE = 100_000;

/** Each single character, and each bracketed expression whole. */
export function partsOf(text: string): string[] {
  const parts: string[] = [];
  let depth = 0;
  for (const character of text) {
    if (depth > 0) parts[parts.length - 1] += character;
    else parts.push(character);
    if ("([".includes(character)) depth++;
    if (")]".includes(character)) depth = Math.max(0, depth - 1);
  }
  return parts;
}

/** Cuts a text into codes at spaces, line breaks, commas and semicolons, except inside brackets. */
export function splitCodes(text: string): string[] {
  const codes = [""];
  for (const part of partsOf(text)) {
    if (/^[\s\u200b,;]$/.test(part)) codes.push("");
    else codes[codes.length - 1] += part;
  }
  return codes.filter(Boolean);
}

/** The digits of a part of a code, or the formula engine's complaint about it. */
export function digitsOrFault(
  result: FormulaResult<{ digits: string }>,
  place: number,
): string | Incomplete | Refusal<"bad-code"> {
  if (result.ok) return result.digits;
  const message = `Code ${place}: ${result.error.message}`;
  return result.error.unfinished ? incomplete(message) : refusal("bad-code", message);
}

interface CodeShape {
  count: number;
  length: number;
  /** What a code is made of, in the plural. */
  noun: string;
  /** Puts the letters' values into one code. */
  fill(code: string, place: number): string | Incomplete | Refusal<"bad-code">;
}

/** Fills in the codes and checks their number and length. A short last code is taken as still being typed. */
export function readCodes(
  written: string[],
  { count, length, noun, fill }: CodeShape,
): Reading<{ codes: string[] }, "bad-code"> {
  if (written.length > count) {
    return refusal("bad-code", `There are ${written.length} codes here, and ${count} are needed.`);
  }
  const codes: string[] = [];
  for (const [index, code] of written.entries()) {
    const filled = fill(code, index + 1);
    if (typeof filled !== "string") return filled;
    if (filled.length !== length) {
      const found = filled === code ? "has" : `comes to ${filled.slice(0, 20)}, which has`;
      const message = `Code ${index + 1} needs ${length} ${noun}, but ${found} ${filled.length}.`;
      const isBeingTyped = index === written.length - 1 && filled.length < length;
      return isBeingTyped ? incomplete(message) : refusal("bad-code", message);
    }
    codes.push(filled);
  }
  return codes.length === count
    ? { status: "ok", codes }
    : incomplete(`Enter ${count} codes of ${length} ${noun}, with spaces or line breaks between them.`);
}

export function checkedPoint(coordinate: Coordinate): Reading<{ coordinate: Coordinate }, RangeCause> {
  const advice = "Check the codes against the cartridge.";
  if (Math.abs(coordinate.lat) > 90)
    return refusal("latitude-out-of-range", `Latitude out of range. ${advice}`);
  if (Math.abs(coordinate.lon) > 180) {
    return refusal("longitude-out-of-range", `Longitude out of range. ${advice}`);
  }
  return { status: "ok", coordinate };
}
