import type { Reading } from "@/src/lib/geo/reading";

/** The line under a field: nothing while it is blank, a hint while it is half typed, and an error's cause. */
export function readingNote(text: string, reading: Reading<object>): { hint?: string; error?: string } {
  if (reading.status === "ok" || text.trim() === "") return {};
  return reading.status === "error" ? { error: reading.message } : { hint: reading.hint };
}
