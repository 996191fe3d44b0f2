import { readFileSync } from "node:fs";
import { join } from "node:path";
import { compileLuaFile } from "@/scripts/lua51";
import { describeCases } from "@/test/reference";
import { printedBy } from "./testing/run-lua";

describeCases("lua", (folder) => {
  test("the traps print what lua5.1 prints, but for two that give loadstring 5.1-only source", () => {
    const expected = readFileSync(join(folder, "traps.expected.txt"), "latin1").trimEnd().split("\n");
    const printed = printedBy(compileLuaFile(join(folder, "traps.lua")));
    expect(printed).toHaveLength(35);
    expect(printed.filter((line, index) => line !== expected[index])).toEqual([
      "src arg: ERROR",
      "src escape: ERROR",
    ]);
  });
});
