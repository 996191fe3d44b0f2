import type { Coordinate } from "@/src/lib/geo/coordinate";
import { courseBetween } from "@/src/lib/geo/sphere";
import type { Fix } from "./game.types";
import type { SavedGame } from "./save-format";

const MAX_POINTS = 1000;
const FIRST_SPACING_M = 5;
const MAX_SPACING_M = 80;
/** A rougher fix would draw a spike where the player never went. */
const MAX_ACCURACY_M = 50;

const rounded = (degrees: number) => Math.round(degrees * 1e6) / 1e6;

/** The walk so far. When it grows too long, every second point goes and new ones come half as often. */
export class Trail {
  points: readonly Coordinate[] = [];
  private spacingM = FIRST_SPACING_M;

  add(fix: Fix) {
    const last = this.points.at(-1);
    if (fix.accuracyM > MAX_ACCURACY_M) return;
    if (last && courseBetween(last, fix).distanceM < this.spacingM) return;
    if (this.points.length >= MAX_POINTS) {
      this.points = this.points.filter((_, index) => index % 2 === 0);
      this.spacingM = Math.min(this.spacingM * 2, MAX_SPACING_M);
    }
    this.points = this.points.concat({ lat: rounded(fix.lat), lon: rounded(fix.lon) });
  }

  save(): SavedGame["trail"] {
    return { points: [...this.points], spacingM: this.spacingM };
  }

  restore({ points, spacingM }: SavedGame["trail"]) {
    this.points = points;
    this.spacingM = spacingM;
  }
}
