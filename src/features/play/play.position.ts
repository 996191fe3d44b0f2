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

/** Positions that a game can trust: none from before it was switched on, and no rough one while good ones are due. */
export class PositionFeed {
  private stop?: Stop;
  private goodAt = -Infinity;

  constructor(private readonly onFix: (fix: PositionFix) => void) {}

  /** A GPS that has just woken gives rough fixes first, and they must not move a game in progress. */
  expectGoodFix(): void {
    this.goodAt = Date.now();
  }

  setOn(on: boolean): void {
    if (on) {
      this.stop ??= this.watch();
    } else {
      this.stop?.();
      this.stop = undefined;
    }
  }

  private watch() {
    const began = Date.now();
    return watchPosition((fix) => {
      const now = Date.now();
      if (fix.at < began - CACHE_SLACK_MS && now < began + CACHE_WINDOW_MS) return;
      if (!isRough(fix)) this.goodAt = now;
      else if (now - this.goodAt < ROUGH_FIXES_WAIT_MS) return;
      this.onFix(fix);
    });
  }
}
