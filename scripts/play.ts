/** Plays a cartridge's opening with no screen and prints what the player sees. See docs/cartridges.md. */
import { parseArgs } from "node:util";
import { playOpening } from "../src/lib/wherigo/testing/opening";

async function main() {
  const { values, positionals } = parseArgs({
    options: { resume: { type: "boolean" } },
    allowPositionals: true,
  });
  const [path] = positionals;
  if (!path || positionals.length > 1) throw new Error("Usage: npm run -s play -- FILE.gwc [--resume]");
  console.log(JSON.stringify(await playOpening(path, values), null, 2));
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
