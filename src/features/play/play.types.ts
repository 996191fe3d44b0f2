import type { SaveFile } from "@/src/features/saves/saves.types";
import type { Coordinate } from "@/src/lib/geo/coordinate";
import type { GameView, ListName, ObjectId, ScriptProblem } from "@/src/lib/wherigo/game.types";
import type { PositionFix } from "@/src/services/location/location.types";

/** "latest" continues the newest save, or starts a game if there is none. */
export type Opening = "latest" | "new" | SaveFile;

export interface OpeningFailure {
  title: string;
  detail: string;
  /** The save before the one that would not open. */
  earlier?: SaveFile;
}

export interface PlayState {
  phase: "reading" | "locating" | "starting" | "playing" | "failed";
  failure?: OpeningFailure;
  view?: GameView;
  position?: PositionFix;
  /** Where the player stood in the save that was opened. */
  savedPlace?: Coordinate;
  practice: boolean;
  /** There is progress that only a recovery save holds. */
  unsaved: boolean;
  /** Why the latest save failed, if it did. */
  saveFailure?: "storage" | "cartridge";
  /** A script error that awaits the player's choice, with the save to go back to. */
  trouble?: { problem: ScriptProblem; lastSave?: SaveFile };
  /** The cartridge saved and asked to be closed. */
  closing: boolean;
  canReplay: boolean;

  list: ListName;
  /** The object whose detail covers the list. */
  detailId?: ObjectId;
  /** The object that the map draws a line to. */
  chosenId?: ObjectId;
  /** Lists that changed while another was shown. */
  marked: readonly ListName[];
  /** Counts the times that the game asked for the sheet to be seen. */
  sheetCalls: number;
  promptAside: boolean;
  /** Counts the prompts, leaving out those that a timer repeats. */
  promptCalls: number;
  /** When the latest prompt came. */
  promptAt: number;
  /** The screen that the cartridge last asked for, and when. */
  screenCall?: { key: string; at: number };
  /** What has been typed in answer to the open question. */
  draft: string;
  /** What covers the map. Prompts wait behind it. */
  cover?: "journal" | "menu" | "pocket" | "completion";
  /** The game was completed, and its code is shown once the cartridge has had its say. */
  completionDue: boolean;
}
