import { startTransition, useEffect, useState } from "react";
import { create } from "zustand";
import type { LegText } from "@/src/lib/projection/leg-text";

/** The leg under the finger. It becomes an input only when the drag ends. */
export const useDragged = create<LegText | undefined>(() => undefined);

export const showDragged = (leg: LegText | undefined): void => useDragged.setState(leg, true);

/** The same a few times a second, for text that would cost frames and could not be read any faster. */
export function usePacedDragged(paceMs: number): LegText | undefined {
  const [paced, setPaced] = useState<LegText>();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function catchUp() {
      timer = undefined;
      startTransition(() => setPaced(useDragged.getState()));
    }
    const unsubscribe = useDragged.subscribe((leg) => {
      if (!leg) setPaced(undefined);
      else timer ??= setTimeout(catchUp, paceMs);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [paceMs]);
  return paced;
}
