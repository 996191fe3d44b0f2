import { create } from "zustand";
import type { ListName } from "@/src/lib/wherigo/game.types";
import type { PlayState } from "./play.types";

export const FRESH_PLAY: PlayState = {
  phase: "reading",
  practice: false,
  unsaved: false,
  closing: false,
  canReplay: false,
  list: "locations",
  marked: [],
  sheetCalls: 0,
  promptAside: false,
  promptCalls: 0,
  promptAt: 0,
  draft: "",
  completionDue: false,
};

/** The one game on screen. */
export const usePlay = create<PlayState>(() => FRESH_PLAY);

export const withList = ({ marked }: PlayState, list: ListName): Partial<PlayState> => ({
  list,
  detailId: undefined,
  marked: marked.filter((other) => other !== list),
});

export const showList = (list: ListName): void => usePlay.setState((state) => withList(state, list));
export const showCover = (cover: PlayState["cover"]): void => usePlay.setState({ cover });
export const setPromptAside = (promptAside: boolean): void => usePlay.setState({ promptAside });
