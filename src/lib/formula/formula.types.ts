import type { Coordinate } from "@/src/lib/geo/coordinate";

/** Values by capital letter: A–Z, Å, Ä, Ö. */
export type Variables = Readonly<Partial<Record<string, number>>>;

/** A place in the formula's text, as `slice` takes it. */
export interface Span {
  start: number;
  end: number;
}

/** One appearance of a variable. `letter` is its capital. */
export interface LetterUse extends Span {
  letter: string;
}

export type FormulaErrorCode =
  | "empty"
  | "syntax"
  | "too-long"
  | "too-deep"
  | "too-large"
  | "unset"
  | "division-by-zero"
  | "non-integer"
  | "negative"
  | "thousandths-overflow"
  | "minutes-out-of-range"
  | "latitude-out-of-range"
  | "longitude-out-of-range";

export interface FormulaError extends Span {
  code: FormulaErrorCode;
  /** A sentence that names the cause and the letters to blame. */
  message: string;
  /** The letters to blame; for `unset`, those without a value, in alphabet order. */
  letters: string[];
  /** The user is probably still typing, so this deserves a hint and not an alarm. */
  unfinished: boolean;
  /** For `thousandths-overflow`: the point with the excess carried into the minutes, if there is one. */
  carried?: Coordinate;
}

/** A reading that the engine chose and that the user should know of. */
export interface FormulaNotice extends Span {
  code: "padded" | "x-as-times" | "decimal-minutes";
  message: string;
}

export type FormulaResult<Answer> = {
  /** Every variable in the text, in order; as far as it can be read when there is an error. */
  uses: LetterUse[];
  notices: FormulaNotice[];
} & (({ ok: true } & Answer) | { ok: false; error: FormulaError });
