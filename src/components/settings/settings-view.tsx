import { ScrollPage, TabPage } from "@/src/components/ui/page";
import { AboutGroup } from "./about-group";
import { AddressGroup } from "./address-group";
import { AppearanceGroups } from "./appearance-groups";
import { NotificationGroup } from "./notification-group";
import { StorageGroup } from "./storage-group";

export function SettingsView() {
  return (
    <TabPage title="Settings">
      <ScrollPage>
        <AppearanceGroups />
        <NotificationGroup />
        <AddressGroup />
        <StorageGroup />
        <AboutGroup />
      </ScrollPage>
    </TabPage>
  );
}
