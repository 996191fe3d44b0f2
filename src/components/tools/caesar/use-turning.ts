import { useEffect, useLayoutEffect, useMemo, useRef } from "react";
import { Gesture, type PanGestureHandlerEventPayload as Touch } from "react-native-gesture-handler";
import { useSharedValue, withSpring } from "react-native-reanimated";
import type { AlphabetSize } from "@/src/lib/ciphers/caesar";
import { angleOfPlace, shiftAtAngle, turnBetween } from "@/src/lib/ciphers/wheel";
import { bearingOf, pointAt } from "@/src/lib/projection/plot-shapes";
import { haptics } from "@/src/services/haptics";
import { SPRING } from "@/src/theme/tokens";

/** Near the axle a small slip is a large angle. */
const DEAD_RADIUS = 16;

export interface Turning {
  shift: number;
  alphabet: AlphabetSize;
  /** At each notch while a finger holds the ring. */
  onTurn(shift: number): void;
  /** When it lets go, and for each step from a key or a button. */
  onSettle(shift: number): void;
}

/** The ring's angle in degrees, which springs to each new shift by the shorter way. */
export function useRotation(shift: number, alphabet: AlphabetSize) {
  const angle = angleOfPlace(shift, alphabet);
  const rotation = useSharedValue(angle);
  const goal = useRef(angle);
  useEffect(() => {
    goal.current += turnBetween(goal.current, angle);
    rotation.set(withSpring(goal.current, SPRING));
  }, [angle, rotation]);
  return rotation;
}

/** A square that can be taken hold of. Its middle lies `orbit` from the axle, in the direction of the ring's A. */
interface Handle {
  size: number;
  orbit: number;
}

/** Follows a finger round the axle. It reads screen positions, because a handle may move with the ring. */
function follower({ size, orbit }: Handle, current: () => Turning) {
  let axle = { x: 0, y: 0 };
  let held = { angle: 0, shift: 0, finger: undefined as number | undefined };

  function fingerAt({ absoluteX, absoluteY }: Touch) {
    const point = { x: absoluteX - axle.x, y: absoluteY - axle.y };
    return Math.hypot(point.x, point.y) < DEAD_RADIUS ? undefined : bearingOf(point);
  }

  return {
    takeHold(touch: Touch) {
      const { shift, alphabet } = current();
      const angle = angleOfPlace(shift, alphabet);
      const middle = pointAt(angle, orbit);
      axle = {
        x: touch.absoluteX - touch.x + size / 2 - middle.x,
        y: touch.absoluteY - touch.y + size / 2 - middle.y,
      };
      held = { angle, shift, finger: fingerAt(touch) };
    },
    move(touch: Touch) {
      const { alphabet, onTurn } = current();
      const finger = fingerAt(touch);
      const moved = finger === undefined || held.finger === undefined ? 0 : turnBetween(held.finger, finger);
      const angle = held.angle + moved;
      const shift = shiftAtAngle(angle, alphabet);
      if (shift !== held.shift) {
        haptics.tick();
        onTurn(shift);
      }
      held = { angle, shift, finger };
    },
    letGo: () => current().onSettle(held.shift),
  };
}

function turningGesture(testId: string, handle: Handle, current: () => Turning) {
  // Written inline, these would become worklets, and each would get a copy of the state that they share.
  const finger = follower(handle, current);
  return Gesture.Pan()
    .withTestId(testId)
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(finger.takeHold)
    .onUpdate(finger.move)
    .onEnd(finger.letGo);
}

export function useTurningGesture(testId: string, { size, orbit }: Handle, turning: Turning) {
  // One gesture serves a whole drag, however often the shift changes under it.
  const latest = useRef(turning);
  useLayoutEffect(() => void (latest.current = turning));
  // eslint-disable-next-line react-hooks/refs -- only the gesture's callbacks read it
  return useMemo(() => turningGesture(testId, { size, orbit }, () => latest.current), [testId, size, orbit]);
}
