import { useState } from "react";
import { Linking } from "react-native";
import { Banner } from "@/src/components/ui/banner";
import { Group } from "@/src/components/ui/group";
import { SwitchRow } from "@/src/components/ui/row";
import { pushService } from "@/src/features/notifications/notifications.service";
import { useSettings } from "@/src/features/settings/settings.store";

export function NotificationGroup() {
  const enabled = useSettings((settings) => settings.notifyNewPosts);
  const [isDenied, setIsDenied] = useState(false);

  async function change(wanted: boolean) {
    const notifyNewPosts = wanted && (await pushService.register());
    setIsDenied(wanted && !notifyNewPosts);
    useSettings.setState({ notifyNewPosts });
  }

  return (
    <>
      <Group title="Notifications">
        <SwitchRow
          icon="notifications-outline"
          title="Notify me of new posts"
          detail="Checks when you open the app or return to it, not in the background."
          value={enabled}
          onChange={(wanted) => void change(wanted)}
        />
      </Group>
      {isDenied && (
        <Banner
          tone="warning"
          title="Notifications are not allowed"
          detail="Allow them for this app, then try the switch again."
          action={{ label: "Open Settings", onPress: () => void Linking.openSettings() }}
        />
      )}
    </>
  );
}
