import * as Notifications from "expo-notifications";
import type { Notifier } from "./notifier.types";

const channelId = "new-posts";

// Checks run while the app is in front, where the default is to show nothing.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android needs a channel before it will ask or show. Elsewhere this does nothing. */
const ensureChannel = () =>
  Notifications.setNotificationChannelAsync(channelId, {
    name: "New posts",
    importance: Notifications.AndroidImportance.HIGH,
  });

export const notifier: Notifier = {
  async requestPermission() {
    await ensureChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async show({ postId, title, body }) {
    if (!(await Notifications.getPermissionsAsync()).granted) return false;
    await ensureChannel();
    // A trigger that names only a channel fires at once.
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { postId } },
      trigger: { channelId },
    });
    return true;
  },

  onTap(listener) {
    let lastHandled: string | undefined;
    function handle(response: Notifications.NotificationResponse | null) {
      const request = response?.notification.request;
      const postId = request?.content.data?.postId;
      // The tap that starts the app can arrive by both ways.
      if (typeof postId !== "number" || request?.identifier === lastHandled) return;
      lastHandled = request?.identifier;
      Notifications.clearLastNotificationResponse();
      listener(postId);
    }
    const taps = Notifications.addNotificationResponseReceivedListener(handle);
    handle(Notifications.getLastNotificationResponse());
    return () => taps.remove();
  },
};
