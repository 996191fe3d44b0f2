import { useNavigation } from "@react-navigation/native";
import { createElement } from "react";
import { View } from "react-native";
import { Group } from "@/src/components/ui/group";
import { ScrollPage } from "@/src/components/ui/page";
import { Row } from "@/src/components/ui/row";
import { TOOL_GROUPS, toolRoute, TOOLS, type ListedTool } from "@/src/navigation/tool-list";
import { stylesFor } from "@/src/theme/look";
import { corner, space, systemTextScale } from "@/src/theme/tokens";

function ToolRow({ tool }: { tool: ListedTool }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = systemTextScale() > 1.4;
  return (
    <Row
      title={tool.title}
      detail={tool.summary}
      onPress={() => navigation.navigate(toolRoute(tool.id))}
      {...("picture" in tool
        ? {
            style: styles.drawn,
            leading: (
              <View aria-hidden style={styles.picture}>
                {createElement(tool.picture(), { size: isLargeText ? 44 : 72 })}
              </View>
            ),
          }
        : { icon: tool.icon })}
    />
  );
}

const rowsOf = (tools: ListedTool[]) => tools.map((tool) => <ToolRow key={tool.id} tool={tool} />);

export function ToolsHub() {
  const sections = [undefined, ...TOOL_GROUPS]
    .map((title) => ({
      title,
      tools: TOOLS.filter((tool) => ("group" in tool ? tool.group : undefined) === title),
    }))
    .filter(({ tools }) => tools.length > 0);
  return (
    <ScrollPage>
      {sections.map(({ title, tools }) => (
        <Group key={title ?? "drawn"} title={title}>
          {rowsOf(tools)}
        </Group>
      ))}
    </ScrollPage>
  );
}

const useStyles = stylesFor((colors) => ({
  drawn: { paddingLeft: space.md },
  picture: { borderRadius: corner.md, backgroundColor: colors.recessed, overflow: "hidden" },
}));
