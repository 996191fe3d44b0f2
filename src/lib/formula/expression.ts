import { digitsOf, valueOf } from "./arithmetic";
import type { FormulaResult, Variables } from "./formula.types";
import { lettersOf, runFormula } from "./reading";
import type { Term } from "./syntax";

const evaluate = <Answer extends object>(
  text: string,
  variables: Variables,
  answer: (term: Term) => Answer,
) =>
  runFormula(
    text,
    variables,
    (tokens) => ({ fields: [tokens] }),
    // An empty text is refused before this, so its one field has a term.
    ([term]) => answer(term as Term),
  );

/** The value of a bare expression such as `A×10 + BC/2`. It may be negative or have decimals. */
export const evaluateExpression = (text: string, variables: Variables): FormulaResult<{ value: number }> =>
  evaluate(text, variables, (term) => ({ value: valueOf(term, variables).valueOf() }));

/** The digits of a code such as `A1B371` or `25(C-B)(E-D)52`, with leading zeros kept. */
export const evaluateDigits = (text: string, variables: Variables): FormulaResult<{ digits: string }> =>
  evaluate(text, variables, (term) => ({ digits: digitsOf(term, variables) }));

/** The capitals that a bare expression needs values for, in alphabet order. */
export const lettersInExpression = (text: string) => lettersOf(evaluateExpression(text, {}).uses);
