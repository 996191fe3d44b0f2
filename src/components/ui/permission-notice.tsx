import { useState } from "react";
import { Linking, Platform } from "react-native";
import { Banner } from "./banner";
import { Button } from "./button";
import { EmptyState } from "./empty-state";
import type { IconName } from "./icon";

interface PermissionNoticeProps {
  icon: IconName;
  title: string;
  /** Why the app needs it. */
  reason: string;
  /** As the settings name it: "Location", "Microphone". */
  permission: string;
}

/** A denied permission: the explanation, and the way to the setting. */
export function PermissionNotice({ icon, title, reason, permission }: PermissionNoticeProps) {
  const [stepsShown, setStepsShown] = useState(false);
  // A page cannot open its browser's settings.
  const openSettings = () => (Platform.OS === "web" ? setStepsShown(true) : void Linking.openSettings());
  return (
    <EmptyState icon={icon} title={title} hint={reason}>
      <Button label="Open Settings" icon="settings-outline" onPress={openSettings} />
      {stepsShown && (
        <Banner
          title="In your browser"
          detail={`Press the icon left of the address, open the site’s settings and allow ${permission}.`}
        />
      )}
    </EmptyState>
  );
}
