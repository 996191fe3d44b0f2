import { displayText } from "@/src/lib/gwc/text";
import { LuaError } from "@/src/lib/lua/lua-error";
import type { ByteString, LuaTable, LuaValue } from "@/src/lib/lua/lua.types";
import type { GameEffect } from "../game.types";
import { fieldOf } from "../lua-values";
import type { World } from "../world";
import { addFunctions } from "./definitions";

/** A screen's constant is its place in this list, and so is a log level's. */
const SCREENS = [
  ["MAINSCREEN", "main"],
  ["LOCATIONSCREEN", "locations"],
  ["ITEMSCREEN", "items"],
  ["INVENTORYSCREEN", "inventory"],
  ["TASKSCREEN", "tasks"],
  ["DETAILSCREEN", "detail"],
] as const;
const LOG_LEVELS = ["LOGDEBUG", "LOGCARTRIDGE", "LOGINFO", "LOGWARNING", "LOGERROR"];

const COMMAND_EFFECTS = new Map<LuaValue, GameEffect>([
  ["StopSound", { type: "stop-sound" }],
  ["Alert", { type: "beep" }],
  ["SaveClose", { type: "save-and-close" }],
]);

/** Lower case for ASCII and for each well-formed two-byte letter: Å Ä Ö, Š, Greek and Cyrillic. */
const foldCase = (bytes: ByteString) =>
  bytes.replace(/[A-Z]+|[\xc2-\xdf][\x80-\xbf]/g, (letters) =>
    // The marker keeps a decoded letter apart from a stray byte of the same value.
    letters < "\x80" ? letters.toLowerCase() : `\u0100${displayText(letters).toLowerCase()}`,
  );

/** Adds the functions that talk to the player, and their constants. */
export function defineFunctions(world: World, wherigo: LuaTable) {
  const { lua, objects, prompts } = world;
  SCREENS.forEach(([name], number) => wherigo.set(name, number));
  LOG_LEVELS.forEach((name, number) => wherigo.set(name, number));

  addFunctions(lua, wherigo, "Wherigo", {
    MessageBox: (options) => prompts.showMessage(options),
    Dialog: (pages) => prompts.showDialog(pages),
    GetInput(value) {
      const input = objects.of(value);
      if (!input) throw new LuaError("bad argument to 'GetInput' (ZInput expected)");
      prompts.showInput(input);
    },
    ShowScreen(number, value) {
      const screen = SCREENS[lua.toNumber(number) ?? -1]?.[1];
      const object = objects.of(value);
      if (screen === "detail" && object && world.isShowable(object)) world.showDetail(object);
      else if (screen && screen !== "detail") world.emit({ type: "screen", screen });
      else return;
      prompts.displace();
    },
    PlayAudio(value) {
      const media = objects.mediaIn(value);
      if (media !== undefined) world.emit({ type: "sound", media });
    },
    Command(name) {
      const effect = COMMAND_EFFECTS.get(name);
      if (effect) world.emit(effect);
    },
    ShowStatusText(text) {
      world.statusText = world.text(fieldOf(text, "Text") ?? text);
    },
    // An author's log gives away answers, so it is not kept.
    LogMessage() {},
    NoCaseEquals: (a, b) =>
      typeof a === "string" && typeof b === "string" ? foldCase(a) === foldCase(b) : a === b,
  });
}
