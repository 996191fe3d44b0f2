import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Takes Android's back button from the navigator while `enabled`. */
export function useBackButton(enabled: boolean, onBack: () => void): void {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    if (!enabled || Platform.OS !== "android") return;
    const presses = BackHandler.addEventListener("hardwareBackPress", () => {
      back();
      return true;
    });
    return () => presses.remove();
  }, [enabled]);
}
