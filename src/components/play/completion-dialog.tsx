import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/components/ui/app-text";
import { Button } from "@/src/components/ui/button";
import { Card } from "@/src/components/ui/card";
import { CopyButton } from "@/src/components/ui/copy-button";
import { Dialog } from "@/src/components/ui/dialog";
import { Icon } from "@/src/components/ui/icon";
import { usePlay } from "@/src/features/play/play.store";
import { MONOSPACE, space } from "@/src/theme/tokens";

const close = () => usePlay.setState({ completionDue: false, cover: undefined });

export function CompletionDialog({ name }: { name: string }) {
  const code = usePlay((state) => state.view?.completionCode);
  return (
    <Dialog
      title="Cartridge completed"
      onDismiss={close}
      actions={<Button label="Back to the map" onPress={close} />}
    >
      <View style={styles.praise}>
        <Icon name="trophy" size={48} tone="warning" />
        <AppText variant="heading" style={styles.centred}>
          You finished {name}
        </AppText>
      </View>
      {!!code && (
        <>
          <Card flush style={styles.codeCard}>
            <AppText selectable variant="heading" style={styles.code}>
              {code}
            </AppText>
            <CopyButton text={code} subject="the completion code" />
          </Card>
          <AppText variant="detail" tone="muted">
            This code unlocks the cartridge at wherigo.com. It stays on the cartridge’s page in your library.
          </AppText>
        </>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  praise: { alignItems: "center", gap: space.sm, paddingVertical: space.sm },
  centred: { textAlign: "center" },
  codeCard: { flexDirection: "row", alignItems: "center", padding: space.xs, paddingLeft: space.lg },
  code: { flex: 1, fontFamily: MONOSPACE },
});
