import { useEffect, useRef } from "react";
import { announce } from "@/src/services/announce";

// Over a second, so that a ticking clock is never read out.
const QUIET_MS = 1200;
const LONGEST_ANNOUNCEMENT = 200;

/** Has a screen reader say the words once they have stopped changing, but not those that the view opened with. */
export function useAnnounced(words: string | undefined): void {
  const said = useRef(words);
  useEffect(() => {
    if (words === said.current) return;
    const timer = setTimeout(() => {
      said.current = words;
      if (words) announce(words.slice(0, LONGEST_ANNOUNCEMENT));
    }, QUIET_MS);
    return () => clearTimeout(timer);
  }, [words]);
}
