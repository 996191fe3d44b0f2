/** Turns a Lua pattern into a list of items, in which each character class is a table of 256 flags. */
import { step } from "../guard";
import type { ByteString } from "../lua.types";

type ByteSet = Uint8Array;

export type PatternItem =
  | { kind: "one" | "?" | "*" | "+" | "-" | "frontier"; set: ByteSet }
  | { kind: "open" | "position" | "close" | "end" }
  | { kind: "balance"; opener: number; closer: number }
  | { kind: "repeat"; capture: number }
  /** Lua complains of a malformed pattern only when matching gets that far. */
  | { kind: "malformed"; problem: string };

const CLASSES: Record<string, RegExp> = {
  a: /[a-z]/i,
  c: /[^ -~\x80-\xff]/,
  d: /\d/,
  l: /[a-z]/,
  p: /[!-/:-@[-`{-~]/,
  s: /[\t-\r ]/,
  u: /[A-Z]/,
  w: /[a-z\d]/i,
  x: /[a-f\d]/i,
  z: /\0/,
};
const ANY = new Uint8Array(256).fill(1);
const MOST_CACHED_PATTERNS = 200;
const LONGEST_PATTERN = 10_000;

/** By the character, or by "%" and the character. */
const simpleSets = new Map<string, ByteSet>();

function simpleSet(text: string): ByteSet {
  let set = simpleSets.get(text);
  if (set) return set;
  simpleSets.set(text, (set = new Uint8Array(256)));
  const letter = text.charAt(1);
  const members = CLASSES[letter.toLowerCase()];
  if (!members) set[text.charCodeAt(text.length - 1)] = 1;
  else
    for (let byte = 0; byte < 256; byte++)
      set[byte] = Number(members.test(String.fromCharCode(byte)) === letter in CLASSES);
  return set;
}

/** `body` is what stands between the brackets. */
function bracketSet(body: string): ByteSet {
  const isNegated = body.startsWith("^");
  const flag = isNegated ? 0 : 1;
  const set = new Uint8Array(256).fill(1 - flag);
  for (let at = isNegated ? 1 : 0; at < body.length; at++) {
    if (body[at] === "%") {
      const members = simpleSet(body.slice(at, ++at + 1));
      for (let byte = 0; byte < 256; byte++) if (members[byte]) set[byte] = flag;
    } else if (body[at + 1] === "-" && at + 2 < body.length) {
      set.fill(flag, body.charCodeAt(at), body.charCodeAt(at + 2) + 1);
      at += 2;
    } else set[body.charCodeAt(at)] = flag;
  }
  return set;
}

const malformed = (problem: string): PatternItem => ({ kind: "malformed", problem });

function compile(pattern: ByteString): PatternItem[] {
  if (pattern.length > LONGEST_PATTERN) return [malformed("pattern too complex")];
  let at = 0;

  /** Gives the set, or what is wrong with it. */
  function readSet(): ByteSet | string {
    const start = at++;
    if (pattern[start] === ".") return ANY;
    if (pattern[start] === "%" && at++ === pattern.length) return "malformed pattern (ends with '%')";
    if (pattern[start] !== "[") return simpleSet(pattern.slice(start, at));
    if (pattern[at] === "^") at++;
    // The first character is a member even if it is "]".
    do {
      if (at >= pattern.length) return "malformed pattern (missing ']')";
      at += pattern[at] === "%" ? 2 : 1;
    } while (pattern[at] !== "]");
    return bracketSet(pattern.slice(start + 1, at++));
  }

  function skip(text: string) {
    const isThere = pattern.startsWith(text, at);
    if (isThere) at += text.length;
    return isThere;
  }

  function readItem(): PatternItem {
    if (skip("()")) return { kind: "position" };
    if (skip("(")) return { kind: "open" };
    if (skip(")")) return { kind: "close" };
    if (at === pattern.length - 1 && skip("$")) return { kind: "end" };
    if (skip("%b")) {
      if (at + 2 > pattern.length) return malformed("unbalanced pattern");
      return { kind: "balance", opener: pattern.charCodeAt(at++), closer: pattern.charCodeAt(at++) };
    }
    if (/^%\d/.test(pattern.slice(at, at + 2)))
      return { kind: "repeat", capture: +pattern[(at += 2) - 1]! - 1 };
    const isFrontier = skip("%f");
    if (isFrontier && pattern[at] !== "[") return malformed("missing '[' after '%f' in pattern");
    const set = readSet();
    if (typeof set === "string") return malformed(set);
    return { kind: isFrontier ? "frontier" : ((["?", "*", "+", "-"] as const).find(skip) ?? "one"), set };
  }

  const items: PatternItem[] = [];
  while (at < pattern.length && items.at(-1)?.kind !== "malformed") {
    step();
    items.push(readItem());
  }
  return items;
}

const compiled = new Map<ByteString, PatternItem[]>();

/** `pattern` comes without its anchor. */
export function compilePattern(pattern: ByteString): PatternItem[] {
  let items = compiled.get(pattern);
  if (!items) {
    items = compile(pattern);
    if (compiled.size >= MOST_CACHED_PATTERNS) compiled.clear();
    if (pattern.length <= 256) compiled.set(pattern, items);
  }
  return items;
}
