import { StyleSheet } from "react-native";
import { AppText } from "@/src/components/ui/app-text";
import { Group } from "@/src/components/ui/group";
import { ChoiceRow, Row } from "@/src/components/ui/row";
import { useSettings } from "@/src/features/settings/settings.store";
import { space } from "@/src/theme/tokens";
import { TextScaleButtons } from "./text-scale-buttons";

const THEMES = [
  { theme: "system", title: "System", icon: "phone-portrait-outline" },
  { theme: "light", title: "Light", icon: "sunny-outline" },
  { theme: "dark", title: "Dark", icon: "moon-outline" },
] as const;

export function AppearanceGroups() {
  const chosen = useSettings((settings) => settings.theme);
  const scale = useSettings((settings) => settings.textScale);
  return (
    <>
      <Group title="Reading">
        <Row
          icon="text-outline"
          title="Text size"
          detail={`${scale}×`}
          trailing={<TextScaleButtons />}
          style={styles.sizeRow}
        />
        <AppText reading style={styles.preview}>
          Posts and cartridge messages look like this.
        </AppText>
      </Group>
      <Group title="Theme" role="radiogroup">
        {THEMES.map(({ theme, ...row }) => (
          <ChoiceRow
            key={theme}
            {...row}
            chosen={theme === chosen}
            onChoose={() => useSettings.setState({ theme })}
          />
        ))}
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  sizeRow: { paddingVertical: space.sm, paddingRight: space.sm },
  preview: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
