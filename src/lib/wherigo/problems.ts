import { displayText } from "@/src/lib/gwc/text";
import { LuaError, type LuaErrorKind } from "@/src/lib/lua/lua-error";
import type { ScriptProblem } from "./game.types";

const MAX_DETAILS_LENGTH = 2000;

const FATAL_SUMMARIES: Record<LuaErrorKind, string> = {
  script: "The cartridge failed while it was starting.",
  timeout: "The cartridge was stopped because it got stuck.",
  limit: "The cartridge was stopped because it ran out of control.",
  chunk: "The cartridge’s program is damaged and cannot be run.",
  snapshot: "The game could not be loaded.",
  fault: "The cartridge did something that the player could not follow.",
};

const detailsOf = (message: string) => displayText(message.slice(0, MAX_DETAILS_LENGTH));

export const handlerProblem = (handler: string, error: LuaError): ScriptProblem => ({
  summary: "The cartridge made a mistake, so part of the story may not have happened.",
  details: detailsOf(`${handler}: ${error.message}`),
  fatal: false,
});

export const fatalProblem = (error: unknown): ScriptProblem => ({
  summary: FATAL_SUMMARIES[error instanceof LuaError ? error.kind : "fault"],
  details: detailsOf(error instanceof Error ? error.message : String(error)),
  fatal: true,
});
