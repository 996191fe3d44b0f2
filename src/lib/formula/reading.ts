import { inAlphabetOrder } from "@/src/lib/ciphers/letter-values";
import { attempt, Fault, listInWords } from "./fault";
import type { FormulaError, FormulaNotice, FormulaResult, LetterUse, Variables } from "./formula.types";
import { checkBrackets, parse, type Term } from "./syntax";
import { spanOf, timesSignsIn, tokenize, type Token } from "./tokens";

const MAX_LENGTH = 20_000;

/** A text cut into the fields that are computed one by one. With a fault, the fields only tell its letters. */
export interface Layout {
  fields: Token[][];
  fault?: Fault;
}

function layOut(text: string, divide: (tokens: Token[]) => Layout): Layout {
  if (text.length > MAX_LENGTH) {
    const excess = { start: MAX_LENGTH, end: text.length };
    return {
      fields: [],
      fault: new Fault("too-long", excess, "A formula can have 20,000 characters at most."),
    };
  }
  const tokens = tokenize(text);
  if (tokens.length === 0)
    return { fields: [], fault: new Fault("empty", spanOf([]), "Enter a formula.", true) };
  const layout = divide(tokens);
  const unbalanced = attempt(() => checkBrackets(tokens));
  return unbalanced instanceof Fault ? { ...layout, fault: unbalanced } : layout;
}

function placed({ code, span, message, unfinished }: Fault, uses: LetterUse[]): FormulaError {
  const { start, end } = span;
  const error = { code, start, end, unfinished };
  if (typeof message === "string") return { ...error, message, letters: [] };
  const letters = [
    ...new Set(uses.filter((use) => use.start >= start && use.end <= end).map((use) => use.letter)),
  ];
  return { ...error, message: message(listInWords(letters)), letters };
}

function unsetError(uses: LetterUse[], variables: Variables): FormulaError | undefined {
  const unset = uses.filter((use) => !Number.isFinite(variables[use.letter]));
  if (unset.length === 0) return undefined;
  const letters = lettersOf(unset);
  const message = `${listInWords(letters)} ${letters.length === 1 ? "has" : "have"} no value yet.`;
  return { code: "unset", message, letters, unfinished: true, ...spanOf(unset.slice(0, 1)) };
}

/** The distinct letters among a result's `uses`, in alphabet order. */
export const lettersOf = (uses: readonly LetterUse[]) => inAlphabetOrder(uses.map((use) => use.letter));

/** The steps that every kind of formula shares: divide, settle what x means, parse, check the letters, compute. */
export function runFormula<Answer extends object>(
  text: string,
  variables: Variables,
  divide: (tokens: Token[]) => Layout,
  compute: (terms: (Term | undefined)[], notices: FormulaNotice[]) => Answer,
): FormulaResult<Answer> {
  const layout = layOut(text, divide);
  const signs = timesSignsIn(layout.fields);
  for (const sign of signs) sign.kind = "*";
  const notices: FormulaNotice[] = signs
    .slice(0, 1)
    .map(({ start, end }) => ({ code: "x-as-times", message: "The small x is read as ×.", start, end }));
  const uses = layout.fields
    .flat()
    .filter((token) => token.kind === "letter")
    .map(({ text, start, end }) => ({ letter: text.toUpperCase(), start, end }));
  const failure = (error: FormulaError) => ({ ok: false as const, error, uses, notices });

  const terms =
    layout.fault ??
    attempt(() => layout.fields.map((field) => (field.length > 0 ? parse(field) : undefined)));
  if (terms instanceof Fault) return failure(placed(terms, uses));
  const unset = unsetError(uses, variables);
  if (unset) return failure(unset);
  const answer = attempt(() => compute(terms, notices));
  return answer instanceof Fault ? failure(placed(answer, uses)) : { ok: true, ...answer, uses, notices };
}
