import { Fault } from "./fault";
import type { Span } from "./formula.types";
import { spanOf, startsOperand, type Token } from "./tokens";

const MAX_NESTING = 50;

export type Operator = "+" | "-" | "*" | "/";

export type Term = Span &
  (
    | { kind: "digits"; digits: string }
    | { kind: "letter"; letter: string }
    | { kind: "join"; parts: Term[] }
    | { kind: "decimal"; whole: Term; fraction: Term }
    | { kind: "negate" | "digit-sum" | "digital-root"; operand: Term }
    | { kind: "power"; base: Term; exponent: Term }
    // A run of operators is flat, so that a long sum needs no deep recursion.
    | { kind: "chain"; first: Term; rest: { operator: Operator; operand: Term }[] }
  );

const CLOSERS: Record<string, string> = { "(": ")", "[": "]", "{": "}" };

export function checkBrackets(tokens: readonly Token[]) {
  const open: Token[] = [];
  for (const token of tokens) {
    if (token.kind === "open") open.push(token);
    if (token.kind !== "close") continue;
    const opener = open.pop();
    if (!opener) throw new Fault("syntax", token, `This “${token.text}” closes nothing.`);
    if (CLOSERS[opener.text] !== token.text)
      throw new Fault("syntax", token, `This “${token.text}” does not match “${opener.text}”.`);
  }
  const unclosed = open.pop();
  if (unclosed) throw new Fault("syntax", unclosed, `This “${unclosed.text}” is not closed yet.`, true);
}

const join = (parts: Term[]): Term =>
  parts.length === 1 && parts[0] ? parts[0] : { kind: "join", parts, ...spanOf(parts) };

const power = (base: Term, exponent: Term): Term => ({
  kind: "power",
  base,
  exponent,
  ...spanOf([base, exponent]),
});

const digitsOf = ({ text, start, end }: Token): Term => ({ kind: "digits", digits: text, start, end });

const misplaced = (token: Token) =>
  new Fault(
    "syntax",
    token,
    token.kind === "unknown"
      ? `“${token.text}” cannot be used in a formula.`
      : `“${token.text}” is out of place.`,
  );

/** Tightest first: joining, power, unary minus, × ÷, + −, joining across a space. Brackets must be balanced. */
export function parse(tokens: readonly Token[]): Term {
  let at = 0;

  function deeper(depth: number, token: Token) {
    if (depth < MAX_NESTING) return depth + 1;
    throw new Fault("too-deep", token, `A formula can nest ${MAX_NESTING} levels at most.`);
  }

  function spaced(depth: number): Term {
    const parts = [sum(depth)];
    while (startsOperand(tokens[at])) parts.push(sum(depth));
    return join(parts);
  }

  function chain(operators: Operator[], next: () => Term): Term {
    const first = next();
    const rest: { operator: Operator; operand: Term }[] = [];
    for (;;) {
      const operator = operators.find((candidate) => candidate === tokens[at]?.kind);
      if (!operator) break;
      at++;
      rest.push({ operator, operand: next() });
    }
    const last = rest.at(-1)?.operand;
    return last ? { kind: "chain", first, rest, start: first.start, end: last.end } : first;
  }

  const sum = (depth: number) => chain(["+", "-"], () => chain(["*", "/"], () => signed(depth)));

  function signed(depth: number): Term {
    const sign = tokens[at];
    if (sign?.kind === "-") {
      at++;
      const operand = signed(deeper(depth, sign));
      return { kind: "negate", operand, ...spanOf([sign, operand]) };
    }
    const base = raised(depth);
    const caret = tokens[at];
    if (caret?.kind !== "^") return base;
    at++;
    return power(base, signed(deeper(depth, caret)));
  }

  /** A number with its superscripts. What follows a superscript directly is joined on: A²B. */
  function raised(depth: number): Term {
    const parts: Term[] = [];
    do {
      const base = decimal(depth);
      const exponent = tokens[at];
      if (exponent?.kind !== "exponent") return join([...parts, base]);
      at++;
      parts.push(power(base, digitsOf(exponent)));
    } while (adjoins());
    return join(parts);
  }

  function decimal(depth: number): Term {
    const whole = joined(depth);
    if (tokens[at]?.kind !== "point") return whole;
    at++;
    const fraction = joined(depth);
    return { kind: "decimal", whole, fraction, ...spanOf([whole, fraction]) };
  }

  const adjoins = () => startsOperand(tokens[at]) && !tokens[at]?.spaceBefore;

  function joined(depth: number): Term {
    const parts = [atom(depth)];
    while (adjoins()) parts.push(atom(depth));
    return join(parts);
  }

  function atom(depth: number): Term {
    const token = tokens[at++];
    if (!token) {
      const last = tokens.slice(-1);
      throw new Fault("syntax", spanOf(last), `A number or letter must follow “${last[0]?.text}”.`, true);
    }
    switch (token.kind) {
      case "digits":
        return digitsOf(token);
      case "letter":
        return { kind: "letter", letter: token.text.toUpperCase(), ...spanOf([token]) };
      case "function": {
        const operand = atom(depth);
        const kind = token.text.length === 2 ? "digit-sum" : "digital-root";
        return { kind, operand, ...spanOf([token, operand]) };
      }
      case "open": {
        const inner = spaced(deeper(depth, token));
        const closer = tokens[at++] ?? token;
        if (closer.kind !== "close") throw misplaced(closer);
        return { ...inner, ...spanOf([token, closer]) };
      }
      default:
        throw misplaced(token);
    }
  }

  const term = spaced(0);
  const leftover = tokens[at];
  if (leftover) throw misplaced(leftover);
  return term;
}
