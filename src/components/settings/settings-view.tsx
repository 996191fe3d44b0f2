import { ScrollPage, TabPage } from "@/src/components/ui/page";
import { AboutGroup } from "./about-group";
import { AddressGroup, type AddressGroupProps } from "./address-group";
import { AppearanceGroups } from "./appearance-groups";
import { NotificationGroup } from "./notification-group";
import { StorageGroup } from "./storage-group";

export function SettingsView(addressProps: AddressGroupProps) {
  return (
    <TabPage title="Settings">
      <ScrollPage>
        <AppearanceGroups />
        <NotificationGroup />
        <AddressGroup {...addressProps} />
        <StorageGroup />
        <AboutGroup />
      </ScrollPage>
    </TabPage>
  );
}
