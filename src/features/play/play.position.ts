import type { PositionFix, Stop } from "@/src/services/location/location.types";
import { watchPosition } from "@/src/services/location/position";

/** A fix less accurate than this comes from masts or Wi-Fi, and could set off a zone from far away. */
const ROUGH_M = 50;
const ROUGH_FIXES_WAIT_MS = 30_000;
const CACHE_SLACK_MS = 2000;
/** A fix that arrives this long after the watch began is no cached one, whatever the device's clock says. */
const CACHE_WINDOW_MS = 10_000;

export const isRough = ({ accuracyM }: PositionFix): boolean =>
  accuracyM !== undefined && accuracyM > ROUGH_M;

/** Positions that a game can trust: none from before this call, and no rough one while good ones are coming. */
export function watchTrustedPosition(onFix: (fix: PositionFix) => void): Stop {
  const began = Date.now();
  let lastGood = -Infinity;
  return watchPosition((fix) => {
    const now = Date.now();
    if (fix.at < began - CACHE_SLACK_MS && now < began + CACHE_WINDOW_MS) return;
    if (!isRough(fix)) lastGood = now;
    else if (now - lastGood < ROUGH_FIXES_WAIT_MS) return;
    onFix(fix);
  });
}
