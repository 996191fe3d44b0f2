import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import { useState } from "react";
import { View } from "react-native";
import poster from "@/assets/sample/media/lake.jpg";
import { AppText } from "@/src/components/ui/app-text";
import { Button } from "@/src/components/ui/button";
import { Card } from "@/src/components/ui/card";
import { addSample } from "@/src/features/cartridges/cartridges.actions";
import { stylesFor } from "@/src/theme/look";
import { corner, space } from "@/src/theme/tokens";

function useSampleButton() {
  const navigation = useNavigation();
  const [busy, setBusy] = useState(false);
  async function add() {
    setBusy(true);
    const cartridgeId = await addSample();
    setBusy(false);
    if (cartridgeId) navigation.navigate("Cartridge", { cartridgeId });
  }
  return { label: "Try the sample", busy, onPress: () => void add() };
}

/** What an empty library opens with. */
export function SampleOffer() {
  const styles = useStyles();
  const button = useSampleButton();
  return (
    <Card flush style={styles.card}>
      <Image accessibilityLabel="" source={poster} style={styles.poster} />
      <View style={styles.body}>
        <AppText role="heading" aria-level={2} variant="heading">
          Your first adventure
        </AppText>
        <AppText variant="detail" tone="muted">
          A cartridge is a story that you play by walking. Help a sauna elf who has overslept: it takes ten
          minutes, in any park or right where you sit.
        </AppText>
        <Button {...button} style={styles.button} />
      </View>
    </Card>
  );
}

/** Keeps the sample within reach once the library has other cartridges. */
export function SampleButton() {
  return <Button {...useSampleButton()} kind="plain" icon="gift-outline" />;
}

const useStyles = stylesFor(() => ({
  card: { borderRadius: corner.lg, overflow: "hidden" },
  poster: { width: "100%", aspectRatio: 3 / 2 },
  body: { gap: space.xs, padding: space.lg },
  button: { marginTop: space.md },
}));
