/**
 * - "script": an ordinary Lua error; the state is sound.
 * - "timeout", "limit": stopped by the guard (time; stack or memory), so the event is half applied.
 * - "chunk": the program cannot be loaded. "snapshot": the heap cannot be saved or restored.
 * - "fault": the interpreter itself failed; discard the state.
 */
export type LuaErrorKind = "script" | "timeout" | "limit" | "chunk" | "snapshot" | "fault";

/** The message of a script error is the script's own text, and so a `ByteString`. */
export class LuaError extends Error {
  constructor(
    message: string,
    readonly kind: LuaErrorKind = "script",
  ) {
    super(message);
    this.name = "LuaError";
  }
}
