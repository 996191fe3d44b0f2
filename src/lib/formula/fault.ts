import type { FormulaErrorCode, Span } from "./formula.types";

/** Thrown inside the engine, and turned into a `FormulaError` at its edge. */
export class Fault {
  constructor(
    readonly code: FormulaErrorCode,
    readonly span: Span,
    /** A function gets the letters inside the span in words ("K and B"), or "" when there is none. */
    readonly message: string | ((blamed: string) => string),
    readonly unfinished = false,
  ) {}
}

/** Runs a step of the engine and gives back its fault instead of throwing it. */
export function attempt<Value>(step: () => Value): Value | Fault {
  try {
    return step();
  } catch (thrown) {
    if (thrown instanceof Fault) return thrown;
    throw thrown;
  }
}

/** "A", "A and B", "A, B and C". */
export const listInWords = (items: readonly string[]) =>
  items.length < 2 ? items.join("") : `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`;

/** Ends a sentence with the letters to blame, if there are any. */
export const blaming = (sentence: string) => (blamed: string) =>
  blamed ? `${sentence}: check ${blamed}.` : `${sentence}.`;
