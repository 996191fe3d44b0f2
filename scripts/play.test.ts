import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { packCartridge } from "@/src/lib/gwc/testing/pack-cartridge";
import { inlineProgram } from "@/src/lib/wherigo/testing/inline";
import { playOpening } from "@/src/lib/wherigo/testing/opening";

const folder = mkdtempSync(join(tmpdir(), "play-"));
afterAll(() => rmSync(folder, { recursive: true }));

function cartridgeWith(source) {
  const path = join(folder, "test.gwc");
  writeFileSync(path, packCartridge(inlineProgram(source)));
  return path;
}

const runCommand = (...args) =>
  spawnSync(process.execPath, ["--import", "tsx", join(__dirname, "play.ts"), ...args], { encoding: "utf8" });

test("prints what the player sees, and gets past what OnRestore shows", () => {
  const path = cartridgeWith(`
    item("Rug", zone("Room", 0))
    function cart:OnRestore() Wherigo.MessageBox { Text = "Back" } end
    Wherigo.GetInput(Wherigo.ZInput { Text = "Name?", OnGetInput = function(_, name) item(name, Player) oops() end })`);
  const { stdout, status } = runCommand(path, "--resume");
  expect(JSON.parse(stdout)).toEqual({
    prompts: ["Back", "Name?"],
    locations: ["Room"],
    items: ["Rug"],
    inventory: ["1"],
    tasks: [],
    errors: [expect.stringContaining("oops")],
  });
  expect(status).toBe(0);
});

test("refuses a file that is no cartridge", () => {
  expect(runCommand(__filename)).toMatchObject({
    status: 1,
    stdout: "",
    stderr: "Not a valid cartridge file\n",
  });
});

test.each([false, true])("answers at most 50 prompts (resume: %s)", async (resume) => {
  const path = cartridgeWith(`function nag() Wherigo.MessageBox { Text = "Nag", Callback = nag } end nag()`);
  expect((await playOpening(path, { resume })).prompts).toHaveLength(50);
});

test("a cartridge that cannot start gives its error", async () => {
  expect((await playOpening(cartridgeWith(`error "no"`), { resume: true })).errors).toEqual(["test:1: no"]);
});
