import { StyleSheet, View } from "react-native";
import { Button } from "@/src/components/ui/button";
import { Card } from "@/src/components/ui/card";
import { useCartridge } from "@/src/features/cartridges/cartridges.hooks";
import { ask } from "@/src/features/notices/notices.store";
import { launchGame } from "@/src/features/play/play.launch";
import { usePlayPrefs } from "@/src/features/play/play.prefs";
import { useSaves } from "@/src/features/saves/saves.hooks";
import { resumable } from "@/src/features/saves/saves.storage";
import type { SaveFile } from "@/src/features/saves/saves.types";
import { whenSaved } from "@/src/features/saves/saves.words";
import { space } from "@/src/theme/tokens";
import { PracticeSwitch } from "./practice-switch";

async function startOver(latest: SaveFile) {
  const choice = await ask({
    title: "Start over?",
    message: `You have a game saved ${whenSaved(latest)}. A copy of it stays under Earlier saves.`,
    choices: [{ value: "new", label: "Start over", danger: true }],
  });
  if (choice) launchGame(latest.cartridgeId, "new");
}

export function PlayActions({ cartridgeId }: { cartridgeId: string }) {
  const isSample = useCartridge(cartridgeId)?.isSample;
  const saves = useSaves(cartridgeId);
  const latest = saves && resumable(saves)[0];
  const open = () => launchGame(cartridgeId, "latest");
  return (
    <View style={styles.actions}>
      {latest ? (
        <View style={styles.pair}>
          <Button icon="play" label="Resume" onPress={open} style={styles.main} />
          <Button
            kind="outline"
            icon="refresh"
            label="Play"
            onPress={() => void startOver(latest)}
            style={styles.other}
          />
        </View>
      ) : (
        <Button icon="play" label="Play" disabled={!saves} onPress={open} />
      )}
      {isSample && (
        <Card flush>
          <PracticeSwitch onChange={(practiceWalk) => usePlayPrefs.setState({ practiceWalk })} />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.md },
  pair: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  main: { flexGrow: 3 },
  other: { flexGrow: 1 },
});
