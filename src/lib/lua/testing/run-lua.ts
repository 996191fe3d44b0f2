import { readFileSync } from "node:fs";
import { join } from "node:path";
import { LuaError } from "../lua-error";
import { createLuaState } from "../lua-state";

export const NOW = Date.UTC(2027, 0, 6, 12);
export const FIXTURES = join(__dirname, "../fixtures");

export const chunkOf = (name: string) => new Uint8Array(readFileSync(join(FIXTURES, `${name}.luac`)));

/** A sealed state that has run nothing. `setUp` is the host's part before sealing. */
export function openLua(chunk = chunkOf("empty"), setUp?) {
  const printed: string[] = [];
  const lua = createLuaState({ chunk, now: () => NOW, print: (line) => printed.push(line) });
  setUp?.(lua);
  lua.sealBuiltins();
  const run = (source: string, ...args) => {
    const [compiled, problem] = lua.call(lua.globals.get("loadstring"), source, "=test");
    if (!compiled) throw new Error(String(problem));
    return lua.call(compiled, ...args);
  };
  return { lua, printed, run };
}

export function printedBy(chunk: Uint8Array) {
  const { lua, printed } = openLua(chunk);
  lua.call(lua.main);
  return printed.join("\n").split("\n");
}

/** The `LuaError` that `work` throws, if any. Any other error fails the test. */
export function failureOf(work: () => unknown): LuaError | undefined {
  try {
    work();
  } catch (error) {
    if (error instanceof LuaError) return error;
    throw error;
  }
}
