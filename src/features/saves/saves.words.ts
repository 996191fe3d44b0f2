import { format } from "date-fns/format";
import { isToday } from "date-fns/isToday";
import type { SaveFile, SaveKind } from "./saves.types";

export const SAVE_TITLES: Record<SaveKind, string> = {
  user: "Your save",
  checkpoint: "Checkpoint",
  recovery: "Recovered game",
  dropped: "Discarded game",
  preerror: "Before a script error",
  damaged: "Damaged save",
};

/** "today at 14:05", "3 Jan 2027 at 14:05" */
export const whenSaved = ({ savedAt }: SaveFile): string =>
  `${isToday(savedAt) ? "today" : format(savedAt, "d MMM yyyy")} at ${format(savedAt, "HH:mm")}`;
