import { View } from "react-native";
import { AppText } from "@/src/components/ui/app-text";
import { Card } from "@/src/components/ui/card";
import { CopyButton } from "@/src/components/ui/copy-button";
import { Icon } from "@/src/components/ui/icon";
import { stylesFor } from "@/src/theme/look";
import { wash } from "@/src/theme/palette";
import { MONOSPACE, space } from "@/src/theme/tokens";

export function CompletionCard({ code, isSample }: { code: string; isSample: boolean }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <Icon name="trophy" tone="success" size={18} />
        <AppText role="heading" aria-level={2} variant="label" style={styles.words}>
          Completion code
        </AppText>
        <CopyButton text={code} subject="completion code" />
      </View>
      <AppText selectable variant="heading" style={styles.code}>
        {code}
      </AppText>
      <AppText variant="small">
        {isSample
          ? "Other cartridges end with a code like this, which logs your game at wherigo.com."
          : "Enter it on the cartridge’s page at wherigo.com to log your game."}
      </AppText>
    </Card>
  );
}

const useStyles = stylesFor((colors) => ({
  card: {
    paddingTop: space.xs,
    backgroundColor: wash(colors.success),
    borderColor: wash(colors.success, 0.3),
  },
  line: { flexDirection: "row", alignItems: "center", gap: space.sm, marginRight: -space.md },
  words: { flex: 1 },
  code: { fontFamily: MONOSPACE, letterSpacing: 1, marginBottom: space.sm },
}));
