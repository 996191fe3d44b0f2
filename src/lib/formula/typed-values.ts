import { parseNumber } from "@/src/lib/geo/parse-number";
import type { Variables } from "./formula.types";

/** What the user has typed for each capital letter. */
export type TypedValues = Readonly<Partial<Record<string, string>>>;

/** A letter's value, or why its text is not one. Blank and half-typed text gives neither. */
export function readValue(text: string): { value?: number; error?: string } {
  const reading = parseNumber(text);
  if (reading.status === "incomplete") return {};
  if (reading.status !== "ok" || reading.decimals > 0) return { error: "Whole numbers only" };
  return Number.isSafeInteger(reading.value) ? { value: reading.value } : { error: "Too large" };
}

/** The values for the engine. A letter whose text is no whole number stays unset. */
export const variablesFrom = (typed: TypedValues): Variables =>
  Object.fromEntries(Object.entries(typed).map(([letter, text = ""]) => [letter, readValue(text).value]));
