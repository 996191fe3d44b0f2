import { useEffect, useEffectEvent, type RefObject } from "react";
import type { View } from "react-native";
import type { DesktopControls } from "./desktop-controls";

export function useDesktopControls(stage: RefObject<View | null>, { onStep, onZoom }: DesktopControls): void {
  const onKey = useEffectEvent(({ key, ctrlKey, metaKey, altKey }: KeyboardEvent) => {
    if (ctrlKey || metaKey || altKey) return;
    if (key === "ArrowLeft") onStep(-1);
    if (key === "ArrowRight") onStep(1);
    if (key === "+" || key === "=") onZoom(1.5);
    if (key === "-") onZoom(1 / 1.5);
  });
  const onWheel = useEffectEvent((event: WheelEvent, element: HTMLElement) => {
    event.preventDefault();
    const { left, top } = element.getBoundingClientRect();
    onZoom(Math.exp(-event.deltaY / 300), event.clientX - left, event.clientY - top);
  });

  useEffect(() => {
    const element: unknown = stage.current;
    if (!(element instanceof HTMLElement)) return;
    const listeners = new AbortController();
    const { signal } = listeners;
    document.addEventListener("keydown", (event) => onKey(event), { signal });
    element.addEventListener("wheel", (event) => onWheel(event, element), { signal, passive: false });
    return () => listeners.abort();
  }, [stage]);
}
