import type { RefObject } from "react";
import type { View } from "react-native";

export interface DesktopControls {
  onStep(step: -1 | 1): void;
  /** Without a point, about the centre. */
  onZoom(factor: number, x?: number, y?: number): void;
}

/** The wheel and the keys, which only the web build has. */
export function useDesktopControls(_stage: RefObject<View | null>, _controls: DesktopControls): void {}
