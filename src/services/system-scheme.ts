import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";
import type { Scheme } from "@/src/theme/palette";

/** Makes what the system draws (keyboard, pickers, the window behind the app) follow our theme. */
export function applySystemScheme(choice: Scheme | "system", _scheme: Scheme, pageColor: string): void {
  Appearance.setColorScheme(choice === "system" ? "unspecified" : choice);
  void setBackgroundColorAsync(pageColor);
}
