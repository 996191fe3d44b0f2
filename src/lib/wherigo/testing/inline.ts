import { readFileSync } from "node:fs";
import { join } from "node:path";
import type { Coordinate } from "@/src/lib/geo/coordinate";
import { bytesOf } from "../lua-values";
import { Playthrough } from "./playthrough";

const chunk = readFileSync(join(__dirname, "../fixtures/inline.luac"));

export const inlineProgram = (source: string) => ({
  chunk,
  playerName: bytesOf(source),
  completionCode: "ABCDEFGHIJKLMNOPQR",
  device: "Windows PPC",
});

class InlinePlaythrough extends Playthrough {
  private linesRead = 0;

  /** What the script has logged since the last call. */
  newLines() {
    const lines = this.view.statusText.split("\n").filter(Boolean).slice(this.linesRead);
    this.linesRead += lines.length;
    return lines;
  }
}

/** Starts a cartridge whose top level is `source`, with the helpers of fixtures/inline.lua. */
export const playScript = (source: string, start?: Coordinate) =>
  new InlinePlaythrough(inlineProgram(source), start);

/** What a script logs while it starts. Its errors are thrown. */
export function logOf(source: string) {
  const play = playScript(source);
  if (play.problems[0]) throw new Error(play.problems[0].details);
  return play.newLines();
}
