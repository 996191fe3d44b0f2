import { AccessibilityInfo } from "react-native";

/** Has a screen reader say the text, after what it is saying now. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
