import { markUnplayed } from "@/src/features/cartridges/cartridges.store";
import { ask, tell, toast } from "@/src/features/notices/notices.store";
import { listSaves, resumable } from "@/src/features/saves/saves.storage";
import { whenSaved } from "@/src/features/saves/saves.words";
import type { GameView, JournalEntry } from "@/src/lib/wherigo/game.types";
import type { SavePoint } from "./play.saver";
import type { PlaySession } from "./play.session";
import { usePlay } from "./play.store";

const SAVE_FAILURES = {
  storage:
    "The device’s storage may be full. Your previous save is untouched. Free some space and save again.",
  cartridge:
    "The cartridge is in the middle of something that cannot be saved. Your previous save is untouched. Play on and save again.",
};

const counted = (count: number, one: string, many: string) =>
  count > 0 ? [`${count} ${count === 1 ? one : many}`] : [];

/** What the player has done since a save, in words. */
function progressSince(saved: GameView, view: GameView): string[] {
  const added = <T extends { id: number }>(list: (of: GameView) => readonly T[]) => {
    const known = new Set(list(saved).map(({ id }) => id));
    return list(view).filter(({ id }) => !known.has(id)).length;
  };
  const written = (kind: JournalEntry["kind"]) => {
    const count = (of: GameView) => of.journal.filter((entry) => entry.kind === kind).length;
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

function describeDiscard({ save, view: saved, isLatest }: SavePoint, view: GameView): string {
  const done = progressSince(saved, view).join(", ");
  const progress = done && `: ${done}`;
  if (!save) return `Discard drops this game, which has not been saved${progress}.`;
  if (isLatest) return `Discard drops what has happened since your last save, ${whenSaved(save)}${progress}.`;
  return `You opened the save from ${whenSaved(save)}. Save makes this the game that Resume continues. Discard drops what has happened since${progress}.`;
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

/** Whether the player goes on leaving. */
async function askAboutProgress(session: PlaySession, point: SavePoint) {
  const { view = point.view } = usePlay.getState();
  const choice = await ask({
    title: "Save before leaving?",
    message: describeDiscard(point, view),
    choices: [
      { value: "save", label: "Save" },
      { value: "discard", label: "Discard", danger: true },
    ],
  });
  return choice === "discard" || (choice === "save" && (await saveGame(session)));
}

/** Settles what becomes of unsaved progress, and ends the game. False if the player stays. */
export async function leaveGame(session: PlaySession): Promise<boolean> {
  const { runner } = session;
  const { closing } = usePlay.getState();
  usePlay.setState({ closing: false });
  // A broken game cannot be saved, and its recovery save is the way back in.
  if (runner && !runner.broken) {
    session.hold(true);
    await runner.saver.settled();
    // The cartridge has said to save, so reading its farewell raises no question.
    if (closing && runner.saver.unsaved) await runner.saver.save("checkpoint");
    if (runner.saver.unsaved && !(await askAboutProgress(session, runner.saver.point))) {
      session.hold(false);
      return false;
    }
    if (!(await runner.saver.returnToLastSave()))
      toast("A copy of the discarded game could not be kept", { tone: "danger" });
    else if (closing) toast("The cartridge saved your game and closed it");
    runner.end();
  }
  const saves = await listSaves(session.cartridgeId).catch(() => undefined);
  if (saves && resumable(saves).length === 0) markUnplayed(session.cartridgeId);
  return true;
}
