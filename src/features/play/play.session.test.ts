import { Vibration } from "react-native";
import { leave, mockDevice, open, pass, question, session, state, tap, walk } from "./testing/table";

// The table's mocks must be in place before these load.
const { usePlayPrefs } = require("./play.prefs");
const { setPromptAside, showCover, showList, usePlay } = require("./play.store");

const WALK = `
  zone("Oak", 100, { OnEnter = function() item("acorn", Player); Wherigo.MessageBox { Text = "Hello" } end })
  local fuse = Wherigo.ZTimer { Cartridge = cart, Type = "Countdown", Duration = 10, OnTick = function() log("bang") end }
  function cart:OnStart() fuse:Start() end`;

const entered = () => state().view.zones[0].entered;

async function setAccess(status) {
  mockDevice.status = status;
  mockDevice.onAccess();
  await pass(0);
}

test("in the background timers stand still, which is told once, and a cached fix is ignored on return", async () => {
  await open(WALK);
  const left = Date.now();
  mockDevice.onAppState("background");
  expect(mockDevice.onFix).toBeUndefined();
  await pass(60_000);
  mockDevice.onAppState("active");
  expect(question().title).toMatch(/paused/);
  question().settle();

  await walk(100, { at: left + 1000 });
  expect(entered()).toBe(false);
  await pass(9000);
  expect(state().view.statusText).toBe("");
  await pass(1500);
  expect(state().view.statusText).toBe("bang");
  await walk(100);
  expect(entered()).toBe(true);

  mockDevice.onAppState("background");
  mockDevice.onAppState("active");
  expect(question()).toBeUndefined();
  expect(state().view.prompt.text).toBe("Hello");
});

test("a phone whose clock is wrong still gets to play", async () => {
  await open(WALK, "latest", { fix: { at: Date.now() - 3_600_000 } });
  expect(state().phase).toBe("locating");
  await pass(10_000);
  await walk(0, { at: Date.now() - 3_600_000 });
  expect(state().phase).toBe("playing");
});

test("losing the location permission pauses timers until it is granted again", async () => {
  await open(WALK);
  await setAccess("denied");
  await pass(60_000);
  expect(state().view.statusText).toBe("");
  await setAccess("granted");
  await pass(10_000);
  expect(state().view.statusText).toBe("bang");
});

test("a new game waits for a good fix unless told not to, and a rough fix enters no zone", async () => {
  await open(WALK, "latest", { fix: { accuracyM: 400 } });
  expect(state().phase).toBe("locating");
  session.startIfLocated({ evenIfRough: true });
  await walk(0);
  expect(state().phase).toBe("playing");
  await walk(100, { accuracyM: 400 });
  expect(entered()).toBe(false);
});

test("only the sample can be walked from a desk", async () => {
  usePlayPrefs.setState({ practiceWalk: true });
  await open(WALK);
  session.setPractice(true);
  session.walkTo(state().view.zones[0].place);
  expect(state().practice).toBe(false);
  expect(entered()).toBe(false);
  await leave("Discard");

  mockDevice.status = "denied";
  await open(WALK, "new", { sample: true });
  session.walkTo(state().view.zones[0].place);
  expect(entered()).toBe(true);
});

test("a prompt vibrates in pocket mode, and a list that changed is marked until it is seen", async () => {
  const vibrate = jest.spyOn(Vibration, "vibrate");
  await open(WALK);
  showCover("pocket");
  await walk(100);
  expect(vibrate).toHaveBeenCalledTimes(1);
  expect(state().marked).toEqual(["inventory"]);
  showList("inventory");
  expect(state().marked).toEqual([]);
});

test("a timer that asks again and again neither reopens its question nor wipes the draft", async () => {
  await open(`
    local input = Wherigo.ZInput { Cartridge = cart, InputType = "Text", Text = "Name?" }
    local nag = Wherigo.ZTimer { Cartridge = cart, Type = "Interval", Duration = 1, OnTick = function() Wherigo.GetInput(input) end }
    function cart:OnStart() nag:Start() end`);
  await pass(1000);
  const first = state().view.prompt.id;
  usePlay.setState({ draft: "Väi" });
  setPromptAside(true);
  await pass(3000);
  expect(state().view.prompt.id).not.toBe(first);
  expect(state()).toMatchObject({ promptAside: true, draft: "Väi" });
});

test("sound can be muted and replayed, stops on leaving, and is skipped with one journal line", async () => {
  await open(`
    local bell, missing = Wherigo.ZMedia(cart), Wherigo.ZMedia(cart)
    button("ring", function() Wherigo.PlayAudio(bell) end)
    button("hush", function() Wherigo.PlayAudio(missing) end)`);
  await tap("hush");
  await tap("hush");
  expect(state().view.journal.map(({ text }) => text)).toEqual([
    "A sound could not be played, and was skipped.",
  ]);

  usePlayPrefs.setState({ muted: true });
  await tap("ring");
  expect(mockDevice.sounds).toEqual([]);
  session.runner.speaker.replay();
  await pass(0);
  expect(mockDevice.sounds).toEqual([{ uri: "bell", stopped: false }]);
  await leave("Discard");
  expect(mockDevice.sounds).toEqual([{ uri: "bell", stopped: true }]);
});
