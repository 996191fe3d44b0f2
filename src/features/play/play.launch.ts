import { navigationRef } from "@/src/navigation/routes";
import type { Opening } from "./play.types";

// Not a route parameter: a reload or a link must never start a game over.
let requested: Opening | undefined;

export function launchGame(cartridgeId: string, opening: Opening): void {
  requested = opening;
  navigationRef.navigate("Play", { cartridgeId });
}

export function takeRequestedOpening(): Opening {
  const opening = requested ?? "latest";
  requested = undefined;
  return opening;
}
