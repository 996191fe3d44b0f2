import Fraction from "fraction.js";
import { digitalRoot, digitSum } from "@/src/lib/ciphers/letter-values";
import { blaming, Fault } from "./fault";
import type { Span, Variables } from "./formula.types";
import type { Operator, Term } from "./syntax";

const MAX_DIGITS = 60;
const MAX_EXPONENT = 1000;
const CEILING = BigInt("1".padEnd(MAX_DIGITS + 1, "0"));
const METHODS = { "+": "add", "-": "sub", "*": "mul", "/": "div" } as const satisfies Record<
  Operator,
  string
>;

export const isWhole = (value: Fraction) => Number(value.d) === 1;

/** A value as a message shows it: −3, 2.5, 3.333…. */
export function inFigures(value: Fraction) {
  const rounded = value.round(3);
  return `${rounded.toString().replace("-", "−")}${rounded.equals(value) ? "" : "…"}`;
}

const tooLarge = (span: Span) => new Fault("too-large", span, `This number has over ${MAX_DIGITS} digits.`);
const divisionByZero = (span: Span) => new Fault("division-by-zero", span, blaming("Division by zero"));

function bounded(value: Fraction, span: Span) {
  if (value.n >= CEILING || value.d >= CEILING) throw tooLarge(span);
  return value;
}

function fromDigits(digits: string, span: Span) {
  if (digits.length > MAX_DIGITS) throw tooLarge(span);
  return new Fraction(BigInt(digits));
}

function raise(base: Fraction, exponent: Fraction, span: Span) {
  if (base.equals(0) && exponent.lt(0)) throw divisionByZero(span);
  const size = exponent.abs().valueOf() * Math.log10(Math.max(Number(base.n), Number(base.d)));
  if (size > MAX_DIGITS || exponent.n > MAX_EXPONENT || exponent.d > MAX_EXPONENT) throw tooLarge(span);
  if (isWhole(exponent)) return bounded(base.pow(exponent), span);

  // fraction.js finds a root by factorising, which can take hours; a guess that is then checked cannot.
  const degree = Number(exponent.d);
  const guess = (part: bigint) => BigInt(Math.round(Number(part) ** (1 / degree)));
  const root = new Fraction(guess(base.n), guess(base.d));
  if (!root.pow(degree).equals(base))
    throw new Fault("non-integer", span, blaming(`The root of ${inFigures(base)} is not exact`));
  return bounded(root.pow(exponent.mul(degree)), span);
}

export function notNegative(value: Fraction, span: Span) {
  if (value.lt(0)) throw new Fault("negative", span, blaming(`The result ${inFigures(value)} is negative`));
  return value;
}

/** The digits of a term, with its leading zeros. It must be whole and not negative. */
export function digitsOf(term: Term, variables: Variables): string {
  if (term.kind === "digits") return term.digits;
  if (term.kind === "join") return term.parts.map((part) => digitsOf(part, variables)).join("");
  const value = notNegative(valueOf(term, variables), term);
  if (!isWhole(value))
    throw new Fault("non-integer", term, blaming(`The result ${inFigures(value)} is not a whole number`));
  return String(value.n);
}

/** The number with these digits before and after its point. */
export const decimalOf = (whole: string, fraction: string, span: Span) =>
  fromDigits(whole + fraction, span).div(BigInt("1".padEnd(fraction.length + 1, "0")));

/** The exact value of a term whose letters all have values. */
export function valueOf(term: Term, variables: Variables): Fraction {
  switch (term.kind) {
    case "digits":
    case "join":
      return fromDigits(digitsOf(term, variables), term);
    case "letter":
      return bounded(new Fraction(variables[term.letter] ?? NaN), term);
    case "decimal":
      return decimalOf(digitsOf(term.whole, variables), digitsOf(term.fraction, variables), term);
    case "negate":
      return valueOf(term.operand, variables).neg();
    case "digit-sum":
      return new Fraction(digitSum(digitsOf(term.operand, variables)));
    case "digital-root":
      return new Fraction(digitalRoot(digitsOf(term.operand, variables)));
    case "power":
      return raise(valueOf(term.base, variables), valueOf(term.exponent, variables), term);
    case "chain":
      return term.rest.reduce(
        (total, { operator, operand }) => {
          const value = valueOf(operand, variables);
          if (operator === "/" && value.equals(0)) throw divisionByZero(operand);
          return bounded(total[METHODS[operator]](value), term);
        },
        valueOf(term.first, variables),
      );
  }
}
