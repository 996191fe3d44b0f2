import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { basename, join, resolve } from "node:path";

const tablePath = resolve(__dirname, "../../../../../shared/cases/public-cartridges.tsv");

export const cartridgesIn = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((name) => /\.gwc$/i.test(name))
    .sort()
    .map((name) => join(folder, name));

/** The rows of the shared table whose cartridge is in the folder, whatever its file is called there. */
export function knownCartridgesIn(folder: string) {
  if (!existsSync(tablePath)) return [];
  const sha256 = (path: string) => createHash("sha256").update(readFileSync(path)).digest("hex");
  const pathByHash = new Map(cartridgesIn(folder).map((path) => [sha256(path), path]));
  const [, ...rows] = readFileSync(tablePath, "utf8").trimEnd().split(/\r?\n/);
  return rows.flatMap((row) => {
    const [, , source, hash, firstPrompt, ...counts] = row.split("\t");
    const path = pathByHash.get(hash);
    return path ? [{ name: basename(source, ".gwc"), path, firstPrompt, counts: counts.map(Number) }] : [];
  });
}
