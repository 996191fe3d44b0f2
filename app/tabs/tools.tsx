import { ToolsHub } from "@/src/components/tools/tools-hub";
import { TabPage } from "@/src/components/ui/page";

export default function ToolsRoute() {
  return (
    <TabPage title="Tools">
      <ToolsHub />
    </TabPage>
  );
}
