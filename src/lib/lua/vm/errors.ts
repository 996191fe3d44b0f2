import { fromBytes, toBytes } from "../byte-string";
import { LuaError } from "../lua-error";
import type { ByteString, LuaValue } from "../lua.types";
import { lobject } from "./fengari";
import type { Closure } from "./functions";
import type { Frame, Thread } from "./thread";
import { asString, typeName } from "./values";

const LONGEST_SOURCE_NAME = 59;

/** A script error on its way out, with the value that `pcall` gives for it. */
export class RaisedError extends LuaError {
  constructor(readonly value: LuaValue) {
    super(asString(value) ?? `(error object is a ${typeName(value)} value)`);
  }
}

export class ArgumentError extends LuaError {
  constructor(
    readonly position: number,
    problem: string,
  ) {
    super(problem);
  }
}

/** Level 1 is the caller of the running native function. */
export function frameAt(thread: Thread, level: number): Frame | undefined {
  let frame: Frame | undefined = thread.ci;
  for (let above = 1; frame && above < level; above++) frame = frame.previous;
  return frame;
}

export const closureOf = (frame: Frame | undefined) =>
  frame?.callstatus ? (frame.func!.value as Closure) : undefined;

/** "file:line: ", or nothing where the frame is not Lua's or has no line numbers. */
export function placeOf(frame: Frame | undefined): ByteString {
  const prototype = closureOf(frame)?.p;
  const line = prototype?.lineinfo[frame!.l_savedpc - 1];
  if (!prototype || !line) return "";
  return `${fromBytes(lobject.luaO_chunkid(prototype.source.getstr(), LONGEST_SOURCE_NAME))}:${line}: `;
}

/** Gives the error of a native function its place in the script. Call it before the thread is unwound. */
export function locate(thread: Thread, error: unknown): unknown {
  if (!(error instanceof LuaError) || error.kind !== "script" || error instanceof RaisedError) return error;
  const message =
    error instanceof ArgumentError
      ? `bad argument #${error.position} to '${thread.native?.name.split(".").pop()}' (${error.message})`
      : error.message;
  return new RaisedError(placeOf(thread.ci) + message);
}

/** fengari's own `printf`, without the stack. Its run-time errors use only `%s` and `%d`. */
export function formatMessage(thread: Thread, format: Uint8Array, values: (Uint8Array | number)[]) {
  let used = 0;
  thread.message = fromBytes(format).replace(/%[sd]/g, () => {
    const value = values[used++]!;
    return typeof value === "number" ? String(value) : fromBytes(value);
  });
  return toBytes(thread.message);
}

/** Throws the message that fengari has just formatted, in the words of Lua 5.1. */
export function throwMessage(thread: Thread): never {
  throw new RaisedError(
    thread.message
      .replace(/ \(constant '[^]*'\)$/, "")
      .replace(/ (a \w+ value) \((\w+ '[^]*')\)$/, " $2 ($1)")
      .replace("'__index' chain too long; possible loop", "loop in gettable")
      .replace("'__newindex' chain too long; possible loop", "loop in settable"),
  );
}
