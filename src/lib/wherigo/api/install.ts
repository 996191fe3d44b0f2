import type { GameHost, GameProgram } from "../game.types";
import { bytesOf } from "../lua-values";
import type { World } from "../world";
import { defineClasses } from "./classes";
import { defineFunctions } from "./functions";
import { defineGeometry } from "./geometry";

const PLAYER_APP = "Geocaching Blog Toolkit";

/** Gives a fresh Lua state `Wherigo` and `Env`, and seals it. */
export function installApi(world: World, program: GameProgram, host: GameHost) {
  const { lua } = world;
  const wherigo = lua.builtinTable("Wherigo");
  defineClasses(world, wherigo, defineGeometry(world, wherigo));
  defineFunctions(world, wherigo);
  lua.addModule("Wherigo", wherigo);

  // Cartridges concatenate these, so none may be nil.
  const env = lua.builtinTable("Env");
  const facts = {
    Platform: bytesOf(host.platform),
    Device: program.device,
    DeviceID: PLAYER_APP,
    Version: bytesOf(host.appVersion),
    CartFolder: "/",
    SyncFolder: "/",
    LogFolder: "/",
    CartFilename: "cartridge.gwc",
    PathSep: "/",
    Downloaded: 0,
  };
  for (const [key, value] of Object.entries(facts)) env.set(key, value);
  lua.globals.set("Env", env);
  lua.sealBuiltins();

  return {
    /** For a new game only: a restored one has its Player in the heap. */
    createPlayer() {
      const fields = lua.newTable();
      fields.set("Name", program.playerName);
      fields.set("CompletionCode", program.completionCode);
      wherigo.set("Player", lua.call(wherigo.get("ZCharacter"), fields)[0]);
    },
  };
}
