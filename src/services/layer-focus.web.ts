import { useEffect, useEffectEvent, useState, type RefObject } from "react";
import type { View } from "react-native";

export function useLayerFocus(layer: RefObject<View | null>, onTop: boolean, onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  // Read while rendering: by the time effects run, the opener is inert and has lost the focus.
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => (opener instanceof HTMLElement ? opener.focus({ preventScroll: true }) : undefined),
    [opener],
  );

  useEffect(() => {
    if (!onTop) return;
    const element: unknown = layer.current;
    if (element instanceof HTMLElement && !element.contains(document.activeElement)) {
      element.style.setProperty("outline", "none");
      element.focus({ preventScroll: true });
    }
    const onKey = (event: KeyboardEvent) => event.key === "Escape" && dismiss();
    // Text fields stop their key events from bubbling.
    document.addEventListener("keydown", onKey, true);
    return () => document.removeEventListener("keydown", onKey, true);
  }, [layer, onTop]);
}

export const coveredProps = (covered: boolean): object => ({ inert: covered, "aria-hidden": covered });
