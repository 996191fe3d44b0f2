import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

/** For the first screen and the navigator, which start without Reanimated and so without its hook. */
export const useWantsStillness = create(() => false);

void AccessibilityInfo.isReduceMotionEnabled().then((isOn) => useWantsStillness.setState(isOn));
AccessibilityInfo.addEventListener("reduceMotionChanged", (isOn) => useWantsStillness.setState(isOn));
