import { useEffect, type RefObject } from "react";
import { AccessibilityInfo, Keyboard, type View } from "react-native";
import { useBackButton } from "./back-button";

/** Gives a layer the screen reader's focus, and Android's back button while it is on top. */
export function useLayerFocus(layer: RefObject<View | null>, onTop: boolean, onDismiss: () => void): void {
  useBackButton(onTop, onDismiss);
  useEffect(() => {
    if (!onTop) return;
    // It would stay over the layer, and go on typing into the field behind it.
    Keyboard.dismiss();
    if (layer.current) AccessibilityInfo.sendAccessibilityEvent(layer.current, "focus");
  }, [layer, onTop]);
}

/** Props that put a view out of reach while a layer covers it. */
export const coveredProps = (covered: boolean): object => ({ "aria-hidden": covered });
