import { FINNISH_ALPHABET } from "@/src/lib/ciphers/letter-values";
import type { Span } from "./formula.types";

const SYMBOLS = {
  "+": "+＋",
  "-": "-‐‑‒–—―−﹣",
  "*": "*×✕✖⨯·•⋅∙∗",
  "/": "/:÷∕⁄",
  "^": "^",
  open: "([{",
  close: ")]}",
  point: ".,",
  degree: "°º˚",
  minute: "'’‘′´`",
  separator: ";|&",
};

type SymbolKind = keyof typeof SYMBOLS;
type TokenKind = SymbolKind | "digits" | "exponent" | "letter" | "function" | "unknown";

export interface Token extends Span {
  kind: TokenKind;
  /** As typed, but composed; an exponent has plain digits. */
  text: string;
  spaceBefore: boolean;
  /** How many brackets surround it. */
  depth: number;
}

const KIND_OF = new Map<string, TokenKind>([
  ...Object.entries(SYMBOLS).flatMap(([kind, spellings]) =>
    [...spellings].map((spelling): [string, TokenKind] => [spelling, kind as SymbolKind]),
  ),
  ...[...FINNISH_ALPHABET, ...FINNISH_ALPHABET.toLowerCase()].map((letter): [string, TokenKind] => [
    letter,
    "letter",
  ]),
]);

const SUPERSCRIPTS = "⁰¹²³⁴⁵⁶⁷⁸⁹";
const PIECE =
  /([\s\u200b-\u200f\u2060\u00ad]+)|(\d+)|([⁰¹²³⁴-⁹]+)|((?:ics|csi|cs)(?= ?[([{]))|[\ud800-\udbff]?[^][\u0300-\u036f]*/gi;

export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  let spaceBefore = false;
  let depth = 0;
  for (const match of text.matchAll(PIECE)) {
    const [piece, gap, digits, exponent, name] = match;
    if (gap) {
      spaceBefore = /\s/.test(gap);
      continue;
    }
    const spelling = exponent
      ? [...exponent].map((digit) => SUPERSCRIPTS.indexOf(digit)).join("")
      : KIND_OF.has(piece)
        ? piece
        : piece.normalize("NFC");
    const kind = digits ? "digits" : exponent ? "exponent" : name ? "function" : KIND_OF.get(spelling);
    if (kind === "close") depth--;
    const start = match.index;
    tokens.push({
      kind: kind ?? "unknown",
      text: spelling,
      start,
      end: start + piece.length,
      spaceBefore,
      depth,
    });
    if (kind === "open") depth++;
    spaceBefore = false;
  }
  return tokens;
}

export const startsOperand = (token: Token | undefined) =>
  token?.kind === "digits" ||
  token?.kind === "letter" ||
  token?.kind === "open" ||
  token?.kind === "function";

export const endsOperand = (token: Token | undefined) =>
  token?.kind === "digits" ||
  token?.kind === "letter" ||
  token?.kind === "close" ||
  token?.kind === "exponent";

export const spanOf = (parts: readonly Span[]): Span => ({
  start: parts[0]?.start ?? 0,
  end: parts.at(-1)?.end ?? 0,
});

/** The x's that mean times: all of them, if each stands between operands and every other variable is a capital. */
export function timesSignsIn(fields: readonly Token[][]): Token[] {
  const signs: Token[] = [];
  for (const tokens of fields) {
    for (const [index, token] of tokens.entries()) {
      if (token.kind !== "letter" || token.text === token.text.toUpperCase()) continue;
      const next = tokens[index + 1];
      const isSign = token.text === "x" && endsOperand(tokens[index - 1]) && startsOperand(next);
      if (!isSign || next?.text === "x") return [];
      signs.push(token);
    }
  }
  return signs;
}
