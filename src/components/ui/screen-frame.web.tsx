import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, type ReactNode } from "react";
import { FaultBoundary } from "./fault-boundary";

const isShown = (element: Element | null) =>
  !!element &&
  element !== document.body &&
  element.getClientRects().length > 0 &&
  !element.closest("[inert]");

function focusTitle() {
  const title = [...document.querySelectorAll("h1")].find(isShown);
  if (!title) return;
  title.tabIndex = -1;
  title.style.outline = "none";
  title.focus({ preventScroll: true });
}

/** Keeps a covered tab from the Tab key. A new screen starts at its title, and an old one where it was left. */
export function ScreenFrame({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const leftAt = useRef<HTMLElement>(null);
  useEffect(() => {
    if (!isFocused || isShown(document.activeElement)) return;
    if (isShown(leftAt.current)) leftAt.current?.focus({ preventScroll: true });
    else focusTitle();
  }, [isFocused]);

  return (
    <div
      inert={!isFocused}
      onFocus={({ target }) => void (leftAt.current = target)}
      style={{ display: "contents" }}
    >
      <FaultBoundary>{children}</FaultBoundary>
    </div>
  );
}
