import type Fraction from "fraction.js";
import type { Coordinate } from "@/src/lib/geo/coordinate";
import { decimalOf, digitsOf, inFigures, isWhole, notNegative, valueOf } from "./arithmetic";
import { blaming, Fault } from "./fault";
import type { FormulaNotice, FormulaResult, Span, Variables } from "./formula.types";
import { lettersOf, runFormula } from "./reading";
import type { Term } from "./syntax";
import { layOutTemplate, type TemplateLayout } from "./template-layout";
import { spanOf } from "./tokens";

const AXES = [
  { code: "latitude-out-of-range", name: "Latitude", limit: 90 },
  { code: "longitude-out-of-range", name: "Longitude", limit: 180 },
] as const;

interface Context {
  text: string;
  variables: Variables;
  notices: FormulaNotice[];
  /** Lets a fraction of over three digits spill into the minutes. */
  carries: boolean;
}

const notice = (code: FormulaNotice["code"], { start, end }: Span, message: string) => ({
  code,
  start,
  end,
  message,
});

function checkMinutes(minutes: Fraction, span: Span) {
  if (minutes.lt(60)) return minutes;
  const shown = inFigures(minutes);
  throw new Fault("minutes-out-of-range", span, (blamed) =>
    blamed
      ? `Minutes ${shown} come from ${blamed}, but minutes must be under 60.`
      : `Minutes must be under 60, not ${shown}.`,
  );
}

/** A fraction that is written out reads as decimals; a computed one counts thousandths. */
function fractionOf(term: Term, { text, variables, notices, carries }: Context) {
  const digits = digitsOf(term, variables);
  if (/^[\d\s]+$/.test(text.slice(term.start, term.end))) return decimalOf("0", digits, term);
  if (digits.length > 3 && !carries)
    throw new Fault(
      "thousandths-overflow",
      term,
      blaming(`The decimals come to ${digits}, over three digits`),
    );
  if (digits.length < 3)
    notices.push(
      notice("padded", term, `The decimals come to ${digits}, read as .${digits.padStart(3, "0")}.`),
    );
  return decimalOf(digits, "", term).div(1000);
}

function minutesOf(minutes: Term, fraction: Term | undefined, context: Context) {
  if (fraction) {
    const whole = checkMinutes(decimalOf(digitsOf(minutes, context.variables), "", minutes), minutes);
    return whole.add(fractionOf(fraction, context));
  }
  const value = checkMinutes(notNegative(valueOf(minutes, context.variables), minutes), minutes);
  if (!isWhole(value)) {
    const message = `The minutes come to ${inFigures(value)}, which is not a whole number.`;
    context.notices.push(notice("decimal-minutes", minutes, message));
  }
  return value;
}

function angleOf(terms: (Term | undefined)[], axis: 0 | 1, negative: boolean | undefined, context: Context) {
  // The layout refuses a half without degrees or minutes.
  const [degrees, minutes, fraction] = terms.slice(axis * 3) as [Term, Term, Term | undefined];
  const { code, name, limit } = AXES[axis];
  const outOfRange = (span: Span, shown: string) =>
    new Fault(code, span, blaming(`${name} out of range, ${shown} is over ${limit}°`));

  const whole = decimalOf(digitsOf(degrees, context.variables), "", degrees);
  if (whole.gt(limit)) throw outOfRange(degrees, `${inFigures(whole)}°`);
  const rest = minutesOf(minutes, fraction, context);
  const angle = whole.add(rest.div(60));
  if (angle.gt(limit))
    throw outOfRange(spanOf([degrees, fraction ?? minutes]), `${inFigures(whole)}° ${inFigures(rest)}′`);
  return (negative ? angle.neg() : angle).valueOf();
}

function solve(text: string, variables: Variables, carries: boolean) {
  let layout: TemplateLayout | undefined;
  return runFormula(
    text,
    variables,
    (tokens) => (layout = layOutTemplate(tokens)),
    (terms, notices) => {
      const context = { text, variables, notices, carries };
      const lat = angleOf(terms, 0, layout?.south, context);
      const lon = angleOf(terms, 1, layout?.west, context);
      return { coordinate: { lat, lon } };
    },
  );
}

/** Solves a coordinate formula such as `N 61° 29.(A+B)C0 E 023° 45.DEF`. */
export function solveTemplate(text: string, variables: Variables): FormulaResult<{ coordinate: Coordinate }> {
  const result = solve(text, variables, false);
  if (result.ok || result.error.code !== "thousandths-overflow") return result;
  const carried = solve(text, variables, true);
  return carried.ok ? { ...result, error: { ...result.error, carried: carried.coordinate } } : result;
}

/** The capitals that a coordinate formula needs values for, in alphabet order. Its hemispheres are not among them. */
export const lettersInTemplate = (text: string) => lettersOf(solveTemplate(text, {}).uses);
