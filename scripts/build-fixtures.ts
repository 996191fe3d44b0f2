/**
 * Builds the committed fixtures from their sources; needs luac5.1 and lua5.1.
 *
 *   npm run fixtures -- [--check] [part of a path…]
 *
 *   src/…/fixtures/x.lua        → x.luac
 *   src/…/fixtures/x.print.lua  → x.print.luac, and x.print.txt with what lua5.1 prints
 *   x.cartridge.json            → x.gwc
 *
 * A manifest has the header fields of `CartridgeParts`, `lua` (by default x.lua) and `media`, a list of file
 * names in which null is an omitted medium. Nothing in a frozen/ folder is rebuilt.
 */
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, extname, join, resolve, sep } from "node:path";
import { parseArgs } from "node:util";
import { type CartridgeParts, type MediaRecord, packCartridge } from "../src/lib/gwc/testing/pack-cartridge";
import { compileLuaFile, runLuaFile } from "./lua51";

type Manifest = Omit<CartridgeParts, "chunk" | "media"> & { lua?: string; media?: (string | null)[] };

const manifestSuffix = /\.cartridge\.json$/;

function packManifest(path: string) {
  const { lua, media = [], ...header }: Manifest = JSON.parse(readFileSync(path, "utf8"));
  const beside = (name: string) => join(dirname(path), name);
  const record = (name: string): MediaRecord => ({
    format: extname(name).slice(1) as MediaRecord["format"],
    bytes: readFileSync(beside(name)),
  });
  return packCartridge({
    ...header,
    chunk: compileLuaFile(lua ? beside(lua) : path.replace(manifestSuffix, ".lua")),
    media: media.map((name) => (name === null ? [] : record(name))),
  });
}

function resultsOf(source: string): [path: string, build: () => Buffer][] {
  if (manifestSuffix.test(source)) {
    return [[source.replace(manifestSuffix, ".gwc"), () => packManifest(source)]];
  }
  if (!/^src\/.*\bfixtures\/.*\.lua$/.test(source)) return [];
  const results: ReturnType<typeof resultsOf> = [[`${source}c`, () => compileLuaFile(source)]];
  if (source.endsWith(".print.lua")) results.push([source.replace(/lua$/, "txt"), () => runLuaFile(source)]);
  return results;
}

function fail(message: string) {
  console.error(message);
  process.exitCode = 1;
}

const { values, positionals: filters } = parseArgs({
  options: { check: { type: "boolean" } },
  allowPositionals: true,
});
const isWanted = (path: string) => filters.length === 0 || filters.some((part) => path.includes(part));

process.chdir(resolve(__dirname, ".."));
const paths = ["src", "e2e", "assets"]
  .filter((root) => existsSync(root))
  .flatMap((root) => readdirSync(root, { recursive: true }).map((name) => `${root}/${name}`))
  .map((path) => path.replaceAll(sep, "/"))
  .filter((path) => !path.includes("/frozen/"));

for (const [path, build] of paths.filter(isWanted).flatMap(resultsOf)) {
  try {
    const built = build();
    if (existsSync(path) && built.equals(readFileSync(path))) continue;
    if (values.check) {
      fail(`${path} does not match its source. Run: npm run fixtures`);
    } else {
      writeFileSync(path, built);
      console.log(`Wrote ${path}`);
    }
  } catch (error) {
    fail(`${path}: ${error instanceof Error ? error.message : error}`);
  }
}

const expected = new Set(paths.flatMap(resultsOf).map(([path]) => path));
for (const path of paths.filter(isWanted)) {
  if (/\.(luac|print\.txt|gwc)$/.test(path) && !expected.has(path)) fail(`${path} has no source.`);
}
