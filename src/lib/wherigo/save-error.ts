import type { ScriptProblem } from "./game.types";

type SaveErrorKind = "damaged" | "other-cartridge" | "newer-version" | "unsavable";

const messages: Record<SaveErrorKind, string> = {
  damaged: "This saved game is damaged.",
  "other-cartridge": "This game was saved with a different cartridge, or another version of it.",
  "newer-version": "This game was saved by a newer version of the app. Update the app to resume it.",
  unsavable: "The game cannot be saved as it is now.",
};

export class SaveError extends Error {
  constructor(
    readonly kind: SaveErrorKind,
    cause?: unknown,
    /** Set when the cartridge's own saving code had to be stopped, which ends the game. */
    readonly problem?: ScriptProblem,
  ) {
    super(messages[kind], { cause });
    this.name = "SaveError";
  }
}
