import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { SettingsView } from "@/src/components/settings/settings-view";
import type { TabRoutes } from "@/src/navigation/routes";

export default function SettingsRoute({ route, navigation }: BottomTabScreenProps<TabRoutes, "Settings">) {
  return (
    <SettingsView
      wanted={route.params?.address}
      onFocusGiven={() => navigation.setParams({ address: undefined })}
    />
  );
}
