/**
 * Stops runaway scripts. Its state is shared by every Lua state: scripts run synchronously, so only
 * one event is ever under way.
 */
import { LuaError } from "./lua-error";
import type { ByteString } from "./lua.types";

const MEGABYTE = 1024 * 1024;
const LONGEST_STRING = 16 * MEGABYTE;
const LARGE_STRING = MEGABYTE;
const LARGE_STRING_BYTES_PER_EVENT = 128 * MEGABYTE;
const STEPS_PER_CLOCK_READING = 200;
/** So many bytes or items, handled in bulk, count as one step. */
const BULK_PER_STEP = 32;

let openEvents = 0;
let deadline = Infinity;
let stepsLeft = STEPS_PER_CLOCK_READING;
let largeStringBytes = 0;
/** Kept until the event ends, so that catching it gains nothing. */
let stop: LuaError | undefined;

/** Ends the event under way for good. */
export function stopEvent(message: string, kind: "timeout" | "limit" | "fault"): never {
  stop ??= new LuaError(message, kind);
  stepsLeft = 0;
  throw stop;
}

export function throwIfStopped() {
  if (stop) throw stop;
}

export function checkDeadline() {
  throwIfStopped();
  if (deadline !== Infinity && performance.now() > deadline) stopEvent("the script ran too long", "timeout");
  stepsLeft = STEPS_PER_CLOCK_READING;
}

/** Every call and every turn of a loop takes a step, in Lua and in our library alike. */
export function step() {
  if (--stepsLeft < 0) checkDeadline();
}

export function stepOver(bytesOrItems: number) {
  stepsLeft -= (bytesOrItems / BULK_PER_STEP) | 0;
  if (--stepsLeft < 0) checkDeadline();
}

export function checkStringLength(length: number) {
  if (length > LONGEST_STRING) stopEvent("not enough memory: a string is over 16 MB", "limit");
}

/** Accounts for a string that a script is about to get. */
export function reserveString(length: number) {
  if (length < LARGE_STRING) return;
  checkStringLength(length);
  largeStringBytes += length;
  if (largeStringBytes > LARGE_STRING_BYTES_PER_EVENT)
    stopEvent("not enough memory: too many large strings", "limit");
  checkDeadline();
}

export function newString(text: ByteString): ByteString {
  reserveString(text.length);
  stepOver(text.length);
  return text;
}

/** Runs `work` as an event, or as part of the one under way, whose deadline it cannot extend. */
export function guarded<T>(limitMs: number, work: () => T): T {
  const outerDeadline = deadline;
  if (limitMs !== Infinity) deadline = Math.min(deadline, performance.now() + limitMs);
  openEvents++;
  try {
    return work();
  } finally {
    deadline = outerDeadline;
    if (--openEvents === 0) {
      stop = undefined;
      largeStringBytes = 0;
    }
  }
}
