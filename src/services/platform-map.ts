import Constants from "expo-constants";
import { Platform } from "react-native";

// Expo Go carries react-native-maps 1.27. We need 1.29: before it, Android loses track of a shape when
// another is inserted ahead of it, and leaves it on the map for good.
const isExpoGo = () => Constants.executionEnvironment === "storeClient";

/** Google's map crashes an Android build that has no key, and the web has no such map. */
export const hasPlatformMap = (): boolean =>
  !isExpoGo() &&
  (Platform.OS === "ios" ||
    (Platform.OS === "android" && Constants.expoConfig?.extra?.hasAndroidMapsKey === true));
