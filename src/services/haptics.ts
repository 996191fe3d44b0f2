import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

// A cue that the hardware refuses is not worth an error.
const cue = (play: () => Promise<void>) => () => {
  if (Platform.OS !== "web") play().catch(() => undefined);
};

export const haptics = {
  /** One step of a wheel or a handle. */
  tick: cue(() => Haptics.selectionAsync()),
  tap: cue(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  success: cue(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
