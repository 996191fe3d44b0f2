import { ScrollPage, TabPage } from "@/src/components/ui/page";
import { AppearanceGroups } from "./appearance-groups";

export function SettingsView() {
  return (
    <TabPage title="Settings">
      <ScrollPage>
        <AppearanceGroups />
      </ScrollPage>
    </TabPage>
  );
}
