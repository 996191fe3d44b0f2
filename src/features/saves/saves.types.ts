/**
 * - "user": Save, completion, or a recovery save that was resumed.
 * - "checkpoint": the cartridge asked for it.
 * - "recovery": written behind the user's back, and only there while a game is unsaved.
 * - "dropped": what Discard or starting over dropped.
 * - "preerror": the last save before a script error.
 * - "damaged": set aside, and never listed.
 */
export const SAVE_KINDS = ["user", "checkpoint", "recovery", "dropped", "preerror", "damaged"] as const;

export type SaveKind = (typeof SAVE_KINDS)[number];

export interface SaveFile {
  cartridgeId: string;
  /** Orders a cartridge's saves, since the clock can be changed. */
  serial: number;
  kind: SaveKind;
  savedAt: number;
}
