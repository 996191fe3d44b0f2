import Constants from "expo-constants";
import { Platform } from "react-native";

/** Google's map crashes an Android build that has no key, and the web has no such map. */
export const hasPlatformMap = (): boolean =>
  Platform.OS === "ios" ||
  (Platform.OS === "android" && Constants.expoConfig?.extra?.hasAndroidMapsKey === true);
