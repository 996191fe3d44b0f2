import { useLayoutEffect, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { poseBetween, type Pose } from "@/src/lib/projection/plot-scene";

const GLIDE_MS = 240;

/** The pose to draw: it glides to a new target, except under a finger and under reduced motion. */
export function useGlide(target: Pose, isHeld: boolean): Pose {
  const { bearing, share, rimM } = target;
  const isStill = useReducedMotion() || isHeld;
  const [onTheWay, setOnTheWay] = useState<Pose>();
  const drawn = useRef(target);

  useLayoutEffect(() => {
    const [from, to] = [drawn.current, { bearing, share, rimM }];
    if (isStill || (from.bearing === bearing && from.share === share && from.rimM === rimM)) {
      drawn.current = to;
      return;
    }
    const startedAt = performance.now();
    let frame = 0;
    function advance() {
      const time = (performance.now() - startedAt) / GLIDE_MS;
      drawn.current = time < 1 ? poseBetween(from, to, 1 - (1 - time) ** 3) : to;
      setOnTheWay(time < 1 ? drawn.current : undefined);
      if (time < 1) frame = requestAnimationFrame(advance);
    }
    advance();
    return () => {
      cancelAnimationFrame(frame);
      setOnTheWay(undefined);
    };
  }, [bearing, share, rimM, isStill]);

  return onTheWay ?? target;
}
