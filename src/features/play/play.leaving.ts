import { markUnplayed } from "@/src/features/cartridges/cartridges.store";
import { ask, tell, toast } from "@/src/features/notices/notices.store";
import { listSaves, resumable } from "@/src/features/saves/saves.storage";
import { whenSaved } from "@/src/features/saves/saves.words";
import type { GameView, JournalEntry } from "@/src/lib/wherigo/game.types";
import type { SavePoint } from "./play.saver";
import type { PlaySession } from "./play.session";
import { usePlay } from "./play.store";

export const SAVE_FAILURES = {
  storage:
    "The device's storage may be full. Your previous save is untouched. Free some space and save again.",
  cartridge:
    "The cartridge is in the middle of something that cannot be saved. Your previous save is untouched. Play on and save again.",
};

const counted = (count: number, one: string, many: string) =>
  count > 0 ? [`${count} ${count === 1 ? one : many}`] : [];

/** What the player has done since a save, in words. */
function progressSince(saved: GameView | undefined, view: GameView): string[] {
  const added = <T extends { id: number }>(list: (of: GameView) => readonly T[]) => {
    const known = new Set(saved && list(saved).map(({ id }) => id));
    return list(view).filter(({ id }) => !known.has(id)).length;
  };
  const written = (kind: JournalEntry["kind"]) => {
    const count = (of?: GameView) => of?.journal.filter((entry) => entry.kind === kind).length ?? 0;
    return count(view) - count(saved);
  };
  return [
    ...counted(
      added(({ zones }) => zones.filter((zone) => zone.entered)),
      "place reached",
      "places reached",
    ),
    ...counted(
      added(({ inventory }) => inventory),
      "item picked up",
      "items picked up",
    ),
    ...counted(
      added(({ tasks }) => tasks.filter((task) => task.complete)),
      "task finished",
      "tasks finished",
    ),
    ...counted(written("message"), "message read", "messages read"),
    ...counted(written("answer"), "answer given", "answers given"),
  ];
}

function describeDiscard(point: SavePoint | undefined, view: GameView): string {
  const what = point
    ? `what has happened since your last save, ${whenSaved(point.save)}`
    : "this game, which has not been saved";
  const progress = progressSince(point?.view, view).join(", ");
  return `Discard drops ${what}${progress && `: ${progress}`}.`;
}

/** The Save button. Whether the game was saved. */
export async function saveGame(session: PlaySession): Promise<boolean> {
  if (!session.runner) return false;
  if (await session.runner.saver.save("user")) {
    toast("Game saved", { tone: "success" });
    return true;
  }
  const { saveFailure, trouble } = usePlay.getState();
  if (saveFailure && !trouble) await tell("The game could not be saved", SAVE_FAILURES[saveFailure]);
  return false;
}

/** Settles what becomes of unsaved progress, and ends the game. False if the player stays. */
export async function leaveGame(session: PlaySession): Promise<boolean> {
  const { runner } = session;
  const { view } = usePlay.getState();
  // A broken game cannot be saved, and its recovery save is the way back in.
  if (!runner || !view || runner.broken) return true;
  session.hold(true);
  if (runner.saver.unsaved) {
    const choice = await ask({
      title: "Save before leaving?",
      message: describeDiscard(runner.saver.point, view),
      choices: [
        { value: "save", label: "Save" },
        { value: "discard", label: "Discard", danger: true },
      ],
    });
    if (!choice || (choice === "save" && !(await saveGame(session)))) {
      session.hold(false);
      return false;
    }
  }
  if (!(await runner.saver.returnToLastSave()))
    toast("There was no room to keep a copy of the discarded game", { tone: "danger" });
  runner.end();
  if (resumable(await listSaves(session.cartridgeId).catch(() => [])).length === 0)
    markUnplayed(session.cartridgeId);
  return true;
}
