import {
  inventory,
  kill,
  leave,
  mockDevice,
  open,
  pass,
  savedKinds,
  session,
  state,
  tap,
  walk,
} from "./testing/table";

// The table's mocks must be in place before these load.
const { findCartridge } = require("@/src/features/cartridges/cartridges.store");
const { listSaves } = require("@/src/features/saves/saves.storage");
const { files, memoryFiles } = require("@/src/services/files/testing/memory-files");
const { saveGame } = require("./play.leaving");

const STORY = `
  coins = 0
  button("dig", function() coins = coins + 1; item("coin " .. coins, Player) end)
  button("checkpoint", function() cart:RequestSync() end)
  button("slip", function() item("half", Player); error("oops") end)
  button("recurse", function() item("half", Player); local function f() return 1 + f() end; f() end)
  button("win", function() cart.Complete = true end)
  button("quit", function() Wherigo.MessageBox { Text = "Bye" }; Wherigo.Command("SaveClose") end)
  button("trap", function() function cart:OnSync() local function f() return 1 + f() end; f() end end)
  zone("Far", 500)`;

const coins = () => inventory().filter((name) => /coin|half/.test(name));

async function savedWithOneCoin() {
  await open(STORY);
  await tap("dig");
  await saveGame(session);
}

test("a recovery save follows a change within a second, then at most every five", async () => {
  await savedWithOneCoin();
  await pass(10_000);
  const write = jest.spyOn(files, "write");
  await tap("dig");
  await pass(999);
  expect(write).toHaveBeenCalledTimes(1);
  await tap("dig");
  await pass(3900);
  expect(write).toHaveBeenCalledTimes(1);
  await pass(60_000);
  expect(write).toHaveBeenCalledTimes(2);
  write.mockRestore();
});

test("after the app is killed, the recovery continues and becomes a real save", async () => {
  await open(STORY);
  await tap("dig");
  await pass(1000);
  kill();
  await open(STORY);
  expect(coins()).toEqual(["coin 1"]);
  expect(await savedKinds()).toEqual(["user"]);
  expect(state().unsaved).toBe(false);
});

test.each(["background", "inactive"])("becoming %s saves at once", async (appState) => {
  await savedWithOneCoin();
  await tap("dig");
  mockDevice.onAppState(appState);
  await pass(0);
  kill();
  await open(STORY);
  expect(coins()).toHaveLength(2);
});

test("walking alone is no progress, so leaving asks nothing", async () => {
  await savedWithOneCoin();
  await walk(100);
  expect(await leave()).toMatchObject({ left: true, asked: undefined });
  expect(await savedKinds()).toEqual(["user"]);
});

test("Cancel stays, and Discard returns to the last save and keeps one copy", async () => {
  await savedWithOneCoin();
  await tap("dig");
  await pass(6000);
  expect((await leave("Cancel")).left).toBe(false);
  expect((await leave("Discard")).asked.message).toMatch(
    /since your last save, today at .*: 1 item picked up\./,
  );
  expect(await savedKinds()).toEqual(["dropped", "user"]);
  await open(STORY);
  expect(coins()).toEqual(["coin 1"]);
  await session.open((await listSaves("c"))[0]);
  await pass(50);
  expect(coins()).toEqual(["coin 1", "coin 2"]);
  expect(state().unsaved).toBe(true);
});

test("a timer that only keeps time causes no writes and no question", async () => {
  await open(`local seconds = 0
    local clock = Wherigo.ZTimer { Cartridge = cart, Type = "Interval", Duration = 1 }
    function clock:OnTick() seconds = seconds + 1 end
    function cart:OnStart() clock:Start() end`);
  await saveGame(session);
  await pass(60_000);
  expect(await savedKinds()).toEqual(["user"]);
  expect(await leave()).toMatchObject({ left: true, asked: undefined });
});

test("a game discarded by mistake outlives a look at an earlier save and at a new game", async () => {
  await open(STORY);
  await tap("dig");
  await leave("Discard");
  await open(STORY);
  await leave("Discard");
  const [discarded] = await listSaves("c");
  await open(STORY, discarded);
  expect(coins()).toEqual(["coin 1"]);
  expect((await leave("Discard")).asked.message).toMatch(/^You opened the save from today/);
  expect(await listSaves("c")).toEqual([discarded]);
});

test("a game resumed in a new place names its last save, and only asks about what is new", async () => {
  await savedWithOneCoin();
  await leave();
  await open(STORY, "latest", { fix: { lat: 61.502 } });
  expect((await leave("Discard")).asked.message).toMatch(/since your last save, today at [\d:]+\.$/);
});

test("a cartridge that fails at its start stays new", async () => {
  await open(`error("no start")`);
  await leave();
  expect(findCartridge("c").status).toBe("new");
});

test("discarding the only game makes the cartridge new again", async () => {
  await open(STORY);
  expect(findCartridge("c").status).toBe("in-progress");
  await leave("Discard");
  expect(findCartridge("c").status).toBe("new");
});

test("starting over keeps the old game, also past three new saves", async () => {
  await open(STORY);
  await tap("dig");
  await pass(1000);
  kill();
  await open(STORY, "new");
  expect(coins()).toEqual([]);
  for (let count = 0; count < 3; count++) await saveGame(session);
  const saves = await listSaves("c");
  expect(saves.map(({ kind }) => kind)).toEqual(["user", "user", "user", "dropped"]);
  await session.open(saves[3]);
  await pass(50);
  expect(coins()).toEqual(["coin 1"]);
});

test("leaving while a save is being written waits for it, and asks nothing", async () => {
  await savedWithOneCoin();
  await tap("dig");
  void saveGame(session);
  expect(await leave()).toMatchObject({ left: true, asked: undefined });
  await open(STORY);
  expect(coins()).toHaveLength(2);
});

test("checkpoints never push out the user's saves", async () => {
  await savedWithOneCoin();
  for (let count = 0; count < 5; count++) await tap("checkpoint");
  expect(await savedKinds()).toEqual(["checkpoint", "checkpoint", "checkpoint", "user"]);
});

test("a failed write says so, keeps the previous save and the game, and is tried again", async () => {
  await savedWithOneCoin();
  const before = memoryFiles.names();
  await tap("dig");
  memoryFiles.full = true;
  expect(await leave("Save")).toMatchObject({
    left: false,
    refusal: { title: "The game could not be saved" },
  });
  await pass(6000);
  expect(memoryFiles.names()).toEqual(before);
  expect(state()).toMatchObject({ unsaved: true, saveFailure: "storage" });
  memoryFiles.full = false;
  await pass(6000);
  expect(state().saveFailure).toBeUndefined();
  expect(await savedKinds()).toEqual(["recovery", "user"]);
});

test("with storage full, an interrupted game still resumes, and starting over is refused", async () => {
  await open(STORY);
  await tap("dig");
  await pass(1000);
  kill();
  memoryFiles.full = true;
  await open(STORY, "new");
  expect(state().failure.detail).toMatch(/storage may be full/);
  session.close();
  await open(STORY);
  expect(coins()).toEqual(["coin 1"]);
  expect(state().unsaved).toBe(true);
});

test("a damaged save offers the one before", async () => {
  await savedWithOneCoin();
  await tap("dig");
  await leave("Save");
  const newest = memoryFiles.names().at(-1);
  await files.write(newest, (await files.readText(newest)).slice(0, 500));
  await open(STORY);
  expect(state().failure.detail).toMatch(/is damaged/);
  await session.open(state().failure.earlier);
  await pass(50);
  expect(coins()).toEqual(["coin 1"]);
});

test("after a script error, the save before it outlives Continue, repeats and later saves", async () => {
  await savedWithOneCoin();
  for (let count = 0; count < 4; count++) {
    await tap("slip");
    expect(state().trouble.problem).toMatchObject({ fatal: false, details: expect.stringContaining("oops") });
    require("./play.store").usePlay.setState({ trouble: undefined });
    await saveGame(session);
  }
  await session.open((await listSaves("c")).find(({ kind }) => kind === "preerror"));
  await pass(50);
  expect(coins()).toEqual(["coin 1"]);
});

test("a runaway event is never saved, and Back to last save undoes it", async () => {
  await open(STORY);
  await tap("dig");
  await pass(1000);
  await tap("recurse");
  expect(state().trouble.problem.fatal).toBe(true);
  mockDevice.onAppState("background");
  mockDevice.onAppState("active");
  await pass(10_000);
  expect(await savedKinds()).toEqual(["preerror", "recovery"]);
  await walk(0);
  await session.open(state().trouble.lastSave);
  await pass(50);
  expect(coins()).toEqual(["coin 1"]);
});

test("saving code that runs away is reported as the cartridge's fault", async () => {
  await savedWithOneCoin();
  await tap("trap");
  expect(await saveGame(session)).toBe(false);
  expect(state().trouble.problem.fatal).toBe(true);
});

test("saving code that asks to save and close is run once", async () => {
  await open(`function cart:OnSync() log("sync"); Wherigo.Command("SaveClose") end`);
  expect(await saveGame(session)).toBe(true);
  expect(state().view.statusText).toBe("sync");
});

test("a checkpoint in a failing handler never replaces the save on offer", async () => {
  await open(
    `${STORY} button("botch", function() item("half", Player); cart:RequestSync(); error("oops") end)`,
  );
  await tap("botch");
  require("./play.store").usePlay.setState({ trouble: undefined });
  await pass(6000);
  await tap("botch");
  await session.open(state().trouble.lastSave);
  await pass(50);
  expect(coins()).toEqual(["half"]);
});

test("completion saves, and the code outlives starting over", async () => {
  await open(STORY);
  expect(findCartridge("c").completionCode).toBeUndefined();
  await tap("win");
  expect(state()).toMatchObject({ completionDue: true, unsaved: false });
  await leave();
  await open(STORY, "new");
  await leave("Discard");
  expect(findCartridge("c")).toMatchObject({ status: "completed", completionCode: "ABCDEFGHIJKLMNO" });
});

test("the cartridge can save and close the game, but only if the save is written", async () => {
  await open(STORY);
  memoryFiles.full = true;
  await tap("quit");
  expect(state().closing).toBe(false);
  memoryFiles.full = false;
  await tap("quit");
  expect(state()).toMatchObject({ closing: true, unsaved: false });
  session.runner.send({ type: "answer", promptId: state().view.prompt.id, answer: 0 });
  expect(await leave()).toMatchObject({ left: true, asked: undefined });
  await open(STORY);
  expect(state().view.prompt).toBeUndefined();
});
