import { pointAt, type Point } from "./plot-shapes";

export interface Box extends Point {
  width: number;
  height: number;
}

export interface Label extends Box {
  key: string;
  text: string;
}

export interface WantedLabel {
  key: string;
  text: string;
  /** Where it may stand, best first, for a label of the given size. */
  spots: (width: number, height: number) => Point[];
}

/** Generous for digits and short words in any system font. */
const CHARACTER_WIDTH = 0.62;
const PADDING = 4;

export const overlap = (a: Box, b: Box): boolean =>
  Math.abs(a.x - b.x) * 2 < a.width + b.width && Math.abs(a.y - b.y) * 2 < a.height + b.height;

/** Spots that just clear a round mark, starting in the given direction. */
export const around =
  (mark: Point, clearance: number, direction: number) =>
  (width: number, height: number): Point[] =>
    [0, 45, -45, 90, -90, 135, -135, 180].map((turn) => {
      const { x, y } = pointAt(Math.round((direction + turn) / 45) * 45, 1);
      return {
        x: mark.x + Math.round(x) * (clearance + width / 2),
        y: mark.y + Math.round(y) * (clearance + height / 2),
      };
    });

/** The same spots, with those that a circle round the centre would cross moved to the end. */
export const offCircle =
  (radius: number, spots: WantedLabel["spots"]) =>
  (width: number, height: number): Point[] => {
    const isCrossed = ({ x, y }: Point) =>
      Math.hypot(Math.max(0, Math.abs(x) - width / 2), Math.max(0, Math.abs(y) - height / 2)) < radius &&
      Math.hypot(Math.abs(x) + width / 2, Math.abs(y) + height / 2) > radius;
    return spots(width, height).sort((a, b) => Number(isCrossed(a)) - Number(isCrossed(b)));
  };

/** Gives each label, in order, its first free spot inside the picture. One with no room is left out. */
export function placeLabels(wanted: WantedLabel[], taken: Box[], fontSize: number, size: number): Label[] {
  const placed: Label[] = [];
  const isFree = (box: Box) =>
    Math.abs(box.x) * 2 + box.width <= size &&
    Math.abs(box.y) * 2 + box.height <= size &&
    !taken.some((other) => overlap(box, other)) &&
    !placed.some((other) => overlap(box, other));
  for (const { key, text, spots } of wanted) {
    const [width, height] = [text.length * fontSize * CHARACTER_WIDTH + PADDING, fontSize + PADDING];
    const box = spots(width, height)
      .map((spot) => ({ ...spot, width, height }))
      .find(isFree);
    if (box) placed.push({ ...box, key, text });
  }
  return placed;
}
