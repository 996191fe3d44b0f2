import { useEffect, useState } from "react";
import { create } from "zustand";
import type { LegText } from "@/src/lib/projection/leg-text";

const REST_MS = 60;

/** The leg under the finger. It becomes an input only when the drag ends. */
export const useDragged = create<LegText | undefined>(() => undefined);

export const showDragged = (leg: LegText | undefined): void => useDragged.setState(leg, true);

/**
 * The same, for the form and the answer: as soon as the finger slows down.
 * Laying them out at every step would cost frames, and the plot shows the numbers meanwhile.
 */
export function usePacedDragged(): LegText | undefined {
  const [paced, setPaced] = useState<LegText>();
  useEffect(() => {
    let rest: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = useDragged.subscribe((leg) => {
      clearTimeout(rest);
      if (leg) rest = setTimeout(() => setPaced(leg), REST_MS);
      else setPaced(undefined);
    });
    return () => {
      unsubscribe();
      clearTimeout(rest);
    };
  }, []);
  return paced;
}
