/** `find`, `match`, `gmatch` and `gsub`. */
import { checkStringLength, newString, stepOver } from "../guard";
import { LuaError } from "../lua-error";
import type { ByteString, LuaValue } from "../lua.types";
import type { Runtime } from "../runtime";
import { ArgumentError } from "../vm/errors";
import { Native } from "../vm/functions";
import { index } from "../vm/operators";
import { Table } from "../vm/table";
import { asString, isFunction, isTruthy, typeName } from "../vm/values";
import { NO_RESULTS, integerArgument, stringArgument } from "./arguments";
import { Matcher } from "./pattern-matcher";

const SPECIALS = /[\^$*+?.([%-]/;
/** The engine's search cannot be interrupted, and at worst compares the whole needle at each place. */
const LONGEST_ENGINE_NEEDLE = 64;

function startOffset(subject: ByteString, init: LuaValue) {
  const position = integerArgument(init, 3, 1);
  return Math.min(subject.length, Math.max(0, position < 0 ? subject.length + position : position - 1));
}

function findPlain(subject: ByteString, needle: ByteString, from: number) {
  const head = needle.slice(0, LONGEST_ENGINE_NEEDLE);
  for (;;) {
    const at = subject.indexOf(head, from);
    stepOver((at < 0 ? subject.length : at) - from + needle.length);
    if (at < 0) return undefined;
    if (subject.startsWith(needle, at)) return [at + 1, at + needle.length];
    from = at + 1;
  }
}

export function find(subjectValue: LuaValue, patternValue: LuaValue, init: LuaValue, plain: LuaValue) {
  const subject = stringArgument(subjectValue, 1);
  const pattern = stringArgument(patternValue, 2);
  const from = startOffset(subject, init);
  if (isTruthy(plain) || !SPECIALS.test(pattern)) return findPlain(subject, pattern, from);
  const matcher = new Matcher(subject, pattern);
  return matcher.search(from) ? [matcher.start + 1, matcher.end, ...matcher.captures(false)] : undefined;
}

export function match(subjectValue: LuaValue, pattern: LuaValue, init: LuaValue) {
  const subject = stringArgument(subjectValue, 1);
  const matcher = new Matcher(subject, stringArgument(pattern, 2));
  return matcher.search(startOffset(subject, init)) ? matcher.captures(true) : undefined;
}

export const MATCH_ITERATOR = "string.gmatch.next";

/** `memory` is the subject, the pattern and the offset to go on from. A snapshot fills it in later. */
export function matchIterator(memory: LuaValue[]): Native {
  let matcher: Matcher | undefined;
  const next = () => {
    matcher ??= new Matcher(stringArgument(memory[0], 1), stringArgument(memory[1], 2), false);
    if (!matcher.search(Math.max(0, integerArgument(memory[2], 3)))) return NO_RESULTS;
    memory[2] = Math.max(matcher.end, matcher.start + 1);
    return matcher.captures(true);
  };
  return new Native(MATCH_ITERATOR, next, memory);
}

export const gmatch = (subject: LuaValue, pattern: LuaValue) =>
  matchIterator([stringArgument(subject, 1), stringArgument(pattern, 2), 0]);

function expand(template: ByteString, matcher: Matcher) {
  let text = "";
  let from = 0;
  for (let at; (at = template.indexOf("%", from)) >= 0; from = at + 2) {
    const escaped = template[at + 1] ?? "\0";
    text += template.slice(from, at);
    if (escaped === "0") text += matcher.matched();
    else text += escaped >= "1" && escaped <= "9" ? asString(matcher.capture(+escaped - 1)) : escaped;
    checkStringLength(text.length);
  }
  stepOver(template.length);
  return text + template.slice(from);
}

/** Gives the function that makes the text for the matcher's latest match. */
function replacer(runtime: Runtime, matcher: Matcher, replacement: LuaValue): () => ByteString {
  const template = asString(replacement);
  if (template !== undefined)
    return template.includes("%") ? () => expand(template, matcher) : () => template;
  if (!(replacement instanceof Table) && !isFunction(replacement))
    throw new ArgumentError(3, "string/function/table expected");
  return () => {
    const value =
      replacement instanceof Table
        ? index(runtime.running, replacement, matcher.capture(0))
        : runtime.call(replacement, ...matcher.captures(true))[0];
    const text = isTruthy(value) ? asString(value) : matcher.matched();
    if (text === undefined) throw new LuaError(`invalid replacement value (a ${typeName(value)})`);
    return text;
  };
}

export const gsubIn =
  (runtime: Runtime) =>
  (subjectValue: LuaValue, pattern: LuaValue, replacement: LuaValue, limit: LuaValue) => {
    const subject = stringArgument(subjectValue, 1);
    const matcher = new Matcher(subject, stringArgument(pattern, 2));
    const most = Math.min(integerArgument(limit, 4, Infinity), matcher.isAnchored ? 1 : Infinity);
    const replace = replacer(runtime, matcher, replacement);
    let text = "";
    let copied = 0;
    let count = 0;
    // An empty match counts, also straight after another match.
    for (let from = 0; count < most && matcher.search(from); count++) {
      text += subject.slice(copied, matcher.start) + replace();
      checkStringLength(text.length);
      copied = matcher.end;
      from = Math.max(copied, matcher.start + 1);
    }
    return [count === 0 ? subject : newString(text + subject.slice(copied)), count];
  };
