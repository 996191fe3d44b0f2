import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { FIXTURES } from "./testing/run-lua";

test("the runtime works without our Babel plugin, as in the play command", () => {
  const script = `const { chunkOf, printedBy } = require("./testing/run-lua.ts");
    console.log(printedBy(chunkOf("language.print")).join("\\n"));`;
  const printed = execFileSync(process.execPath, ["--require", "tsx/cjs", "--eval", script], {
    cwd: __dirname,
  });
  expect(printed.toString()).toBe(readFileSync(join(FIXTURES, "language.print.txt"), "latin1"));
});
