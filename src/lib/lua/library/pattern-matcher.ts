/** Matches Lua patterns by backtracking. Every try takes a step, so the guard can stop it. */
import { step, stepOver } from "../guard";
import { LuaError } from "../lua-error";
import type { ByteString } from "../lua.types";
import { compilePattern, type PatternItem } from "./pattern-compiler";

const NO_MATCH = -1;
/** In place of a capture's end. */
const UNFINISHED = -1;
const POSITION = -2;
const MOST_CAPTURES = 32;

export class Matcher {
  readonly isAnchored: boolean;
  /** Where the last match begins, and just past its end. Both count from 0. */
  start = 0;
  end = 0;
  private readonly items: PatternItem[];
  private readonly captureStarts: number[] = [];
  private readonly captureEnds: number[] = [];
  private captureCount = 0;

  constructor(
    private readonly subject: ByteString,
    pattern: ByteString,
    mayAnchor = true,
  ) {
    this.isAnchored = mayAnchor && pattern.startsWith("^");
    this.items = compilePattern(this.isAnchored ? pattern.slice(1) : pattern);
  }

  /** Looks for the first match at or after `from`. */
  search(from: number): boolean {
    const { subject, isAnchored } = this;
    const first = this.items[0]?.kind === "open" ? this.items[1] : this.items[0];
    const firstByte = !isAnchored && (first?.kind === "one" || first?.kind === "+") ? first.set : undefined;
    for (let start = from; start <= subject.length; start++) {
      if (firstByte) {
        const scanned = start;
        while (start < subject.length && !firstByte[subject.charCodeAt(start)]) start++;
        stepOver(start - scanned);
      }
      this.captureCount = 0;
      const end = this.match(start, 0);
      if (end !== NO_MATCH) {
        this.start = start;
        this.end = end;
        return true;
      }
      if (isAnchored) break;
    }
    return false;
  }

  matched(): ByteString {
    return this.subject.slice(this.start, this.end);
  }

  /** Without any captures, the first is the whole match. */
  capture(index: number): ByteString | number {
    if (index >= this.captureCount) {
      if (index === 0) return this.matched();
      throw new LuaError("invalid capture index");
    }
    const start = this.captureStarts[index]!;
    const end = this.captureEnds[index]!;
    if (end === UNFINISHED) throw new LuaError("unfinished capture");
    return end === POSITION ? start + 1 : this.subject.slice(start, end);
  }

  captures(orWholeMatch: boolean): (ByteString | number)[] {
    const values = [];
    const count = this.captureCount || Number(orWholeMatch);
    for (let index = 0; index < count; index++) values.push(this.capture(index));
    return values;
  }

  /** Matches the items from `index` on at `at`, and gives where they end. */
  private match(at: number, index: number): number {
    step();
    const { subject, items } = this;
    const { length } = subject;
    for (; index < items.length; index++) {
      const item = items[index]!;
      switch (item.kind) {
        case "one":
          if (at >= length || !item.set[subject.charCodeAt(at++)]) return NO_MATCH;
          break;
        case "+":
        case "*": {
          const { set } = item;
          let last = at;
          while (last < length && set[subject.charCodeAt(last)]) last++;
          if (last - at > 32) stepOver(last - at);
          for (const least = item.kind === "+" ? at + 1 : at; last >= least; last--) {
            const end = this.match(last, index + 1);
            if (end !== NO_MATCH) return end;
          }
          return NO_MATCH;
        }
        case "-":
          for (; ; at++) {
            const end = this.match(at, index + 1);
            if (end !== NO_MATCH || at >= length || !item.set[subject.charCodeAt(at)]) return end;
          }
        case "?":
          if (at < length && item.set[subject.charCodeAt(at)]) {
            const end = this.match(at + 1, index + 1);
            if (end !== NO_MATCH) return end;
          }
          break;
        case "open":
        case "position":
          return this.openCapture(at, index + 1, item.kind === "open" ? UNFINISHED : POSITION);
        case "close":
          return this.closeCapture(at, index + 1);
        case "end":
          return at === length ? at : NO_MATCH;
        case "frontier":
          // Beyond either end of the subject counts as a zero byte.
          if (item.set[subject.charCodeAt(at - 1) || 0] || !item.set[subject.charCodeAt(at) || 0])
            return NO_MATCH;
          break;
        case "balance":
          if ((at = this.skipBalanced(at, item.opener, item.closer)) === NO_MATCH) return NO_MATCH;
          break;
        case "repeat":
          if ((at = this.skipRepeat(at, item.capture)) === NO_MATCH) return NO_MATCH;
          break;
        case "malformed":
          throw new LuaError(item.problem);
      }
    }
    return at;
  }

  private openCapture(at: number, next: number, mark: number) {
    if (this.captureCount === MOST_CAPTURES) throw new LuaError("too many captures");
    this.captureStarts[this.captureCount] = at;
    this.captureEnds[this.captureCount++] = mark;
    const end = this.match(at, next);
    if (end === NO_MATCH) this.captureCount--;
    return end;
  }

  private closeCapture(at: number, next: number) {
    let capture = this.captureCount - 1;
    while (capture >= 0 && this.captureEnds[capture] !== UNFINISHED) capture--;
    if (capture < 0) throw new LuaError("invalid pattern capture");
    this.captureEnds[capture] = at;
    const end = this.match(at, next);
    if (end === NO_MATCH) this.captureEnds[capture] = UNFINISHED;
    return end;
  }

  private skipBalanced(at: number, opener: number, closer: number) {
    const { subject } = this;
    if (subject.charCodeAt(at) !== opener) return NO_MATCH;
    let end = at + 1;
    let depth = 1;
    for (; depth > 0 && end < subject.length; end++) {
      const byte = subject.charCodeAt(end);
      if (byte === closer) depth--;
      else if (byte === opener) depth++;
    }
    stepOver(end - at);
    return depth === 0 ? end : NO_MATCH;
  }

  private skipRepeat(at: number, capture: number) {
    if (capture < 0 || capture >= this.captureCount || this.captureEnds[capture] === UNFINISHED)
      throw new LuaError("invalid capture index");
    const text = this.capture(capture);
    if (typeof text === "number") return NO_MATCH;
    stepOver(text.length);
    return this.subject.startsWith(text, at) ? at + text.length : NO_MATCH;
  }
}
