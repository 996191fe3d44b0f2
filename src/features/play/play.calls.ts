import { useEffect } from "react";
import { dismissToast, toast, useNotices } from "@/src/features/notices/notices.store";
import { navigationRef } from "@/src/navigation/routes";
import { showCover, usePlay } from "./play.store";
import type { PlayState } from "./play.types";

function newsIn(state: PlayState, before: PlayState) {
  if (state.trouble && !before.trouble) return "The game has run into an error";
  if (state.promptCalls > before.promptCalls)
    return `The game has a ${state.view?.prompt?.kind === "message" ? "message" : "question"} for you`;
  return state.completionDue && !before.completionDue ? "The cartridge is completed" : undefined;
}

/** The game runs on under the tools, a blog post or the journal, and says so when it wants the player. */
export function useCallsFromGame(cartridgeId: string, focused: boolean): void {
  useEffect(() => {
    function returnToGame() {
      showCover(undefined);
      navigationRef.navigate("Play", { cartridgeId }, { pop: true });
    }
    const stop = usePlay.subscribe((state, before) => {
      const hidden = !focused || (!state.trouble && (state.cover === "journal" || state.cover === "menu"));
      const news = hidden && newsIn(state, before);
      if (news) toast(news, { action: { label: "Open", onPress: returnToGame } });
    });
    return () => {
      stop();
      // Left on screen, it could open a game that the player has just left.
      const shown = useNotices.getState().toast;
      if (shown?.action?.onPress === returnToGame) dismissToast(shown);
    };
  }, [cartridgeId, focused]);
}
