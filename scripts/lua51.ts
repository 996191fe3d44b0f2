/** The real Lua 5.1 tools, for fixtures and benchmarks. `npm test` never needs them. */
import { execFileSync } from "node:child_process";
import { basename, dirname } from "node:path";

function run(tool: string, args: string[], options: { cwd?: string; input?: string }): Buffer {
  return execFileSync(tool, args, {
    ...options,
    env: { ...process.env, TZ: "UTC", LC_ALL: "C" },
    maxBuffer: 256 * 1024 * 1024,
    stdio: "pipe",
  });
}

// Both run in the file's folder, so that the chunk and its error messages hold the bare file name.
export const compileLuaFile = (path: string) =>
  run("luac5.1", ["-o", "-", basename(path)], { cwd: dirname(path) });
export const runLuaFile = (path: string) => run("lua5.1", [basename(path)], { cwd: dirname(path) });

export const compileLua = (source: string) => run("luac5.1", ["-o", "-", "-"], { input: source });
