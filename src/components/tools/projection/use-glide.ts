import { useEffect, useEffectEvent, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { poseBetween, type Pose } from "@/src/lib/projection/plot-scene";

const GLIDE_MS = 240;

/** The pose to draw: it glides to a new target, except under a finger and under reduced motion. */
export function useGlide({ bearing, share, rimM }: Pose, isHeld: boolean): Pose {
  const isStill = useReducedMotion() || isHeld;
  const [shown, setShown] = useState({ bearing, share, rimM });
  const hasArrived = shown.bearing === bearing && shown.share === share && shown.rimM === rimM;
  if (isStill && !hasArrived) setShown({ bearing, share, rimM });

  const departure = useEffectEvent(() => (hasArrived ? undefined : shown));
  useEffect(() => {
    const from = departure();
    if (!from) return;
    const to = { bearing, share, rimM };
    const startedAt = performance.now();
    const advance = () => {
      const time = (performance.now() - startedAt) / GLIDE_MS;
      setShown(time < 1 ? poseBetween(from, to, 1 - (1 - time) ** 3) : to);
      if (time < 1) frame = requestAnimationFrame(advance);
    };
    let frame = requestAnimationFrame(advance);
    return () => cancelAnimationFrame(frame);
  }, [bearing, share, rimM]);

  return shown;
}
