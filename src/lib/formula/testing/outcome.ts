import { formatDmm } from "@/src/lib/geo/format";

/** A solved formula in a few characters: its coordinate, or its error's code. */
export function outcomeOf(result) {
  if (result.ok) return formatDmm(result.coordinate);
  return result.error.code === "unset" ? `unset:${result.error.letters.join("")}` : result.error.code;
}
