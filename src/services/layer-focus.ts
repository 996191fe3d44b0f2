import { useEffect, useEffectEvent, type RefObject } from "react";
import { AccessibilityInfo, BackHandler, type View } from "react-native";

/** Gives a layer the screen reader's focus, and Android's back button while it is on top. */
export function useLayerFocus(layer: RefObject<View | null>, onTop: boolean, onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!onTop) return;
    if (layer.current) AccessibilityInfo.sendAccessibilityEvent(layer.current, "focus");
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      dismiss();
      return true;
    });
    return () => back.remove();
  }, [layer, onTop]);
}

/** Props that put a view out of reach while a layer covers it. */
export const coveredProps = (covered: boolean): object => ({ "aria-hidden": covered });
