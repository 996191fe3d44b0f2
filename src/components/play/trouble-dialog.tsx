import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/src/components/ui/app-text";
import { Button } from "@/src/components/ui/button";
import { Dialog } from "@/src/components/ui/dialog";
import type { PlaySession } from "@/src/features/play/play.session";
import { usePlay } from "@/src/features/play/play.store";
import type { PlayState } from "@/src/features/play/play.types";
import { whenSaved } from "@/src/features/saves/saves.words";
import { MONOSPACE } from "@/src/theme/tokens";

interface TroubleDialogProps {
  session: PlaySession;
  trouble: NonNullable<PlayState["trouble"]>;
}

export function TroubleDialog({ session, trouble: { problem, lastSave } }: TroubleDialogProps) {
  const navigation = useNavigation();
  const [detailed, setDetailed] = useState(false);
  const carryOn = () => usePlay.setState({ trouble: undefined });
  const leave = () => navigation.goBack();
  const actions = (
    <>
      {!problem.fatal && <Button label="Continue" onPress={carryOn} />}
      {lastSave && (
        <Button
          kind={problem.fatal ? "filled" : "outline"}
          label="Back to last save"
          onPress={() => void session.open(lastSave)}
        />
      )}
      {problem.fatal && <Button kind="outline" label="Leave the game" onPress={leave} />}
    </>
  );
  return (
    <Dialog
      title={problem.fatal ? "The cartridge had to be stopped" : "The cartridge ran into an error"}
      onDismiss={problem.fatal ? leave : carryOn}
      actions={actions}
    >
      <AppText>{problem.summary}</AppText>
      {lastSave && (
        <AppText tone="muted">
          Your last save, from {whenSaved(lastSave)}, is kept whatever you choose.
        </AppText>
      )}
      <Button
        compact
        kind="plain"
        label={detailed ? "Hide details" : "Show details"}
        aria-expanded={detailed}
        onPress={() => setDetailed(!detailed)}
        style={styles.toggle}
      />
      {detailed && (
        <AppText selectable variant="small" style={styles.details}>
          {problem.details}
        </AppText>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: "flex-start", paddingHorizontal: 0 },
  details: { fontFamily: MONOSPACE },
});
