import { openURL } from "expo-linking";
import { Platform } from "react-native";

/** Hands an address to the system's browser or another app. Rejects when none can open it. */
export async function openOutside(url: string): Promise<void> {
  // expo-linking would replace the page, and a game in progress with it.
  if (Platform.OS === "web") window.open(url, "_blank", "noopener");
  else await openURL(url);
}
