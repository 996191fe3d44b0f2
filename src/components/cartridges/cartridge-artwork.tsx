import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useArtwork } from "@/src/features/cartridges/cartridges.hooks";
import type { Cartridge } from "@/src/features/cartridges/cartridges.store";
import { stylesFor } from "@/src/theme/look";
import { wash } from "@/src/theme/palette";
import { ArtworkPlaceholder } from "./artwork-placeholder";

/** Many pictures were made for a GPS unit's screen, and some are 32 px icons. */
const MOST_ENLARGEMENT = 3;

interface ArtworkProps {
  cartridge: Cartridge;
  /** Shows the whole picture over a blur of itself, where a thumbnail crops it. */
  large?: boolean;
  style: StyleProp<ViewStyle>;
}

export function CartridgeArtwork({ cartridge, large, style }: ArtworkProps) {
  const styles = useStyles();
  const { uri, loading } = useArtwork(cartridge);
  const [brokenUri, setBrokenUri] = useState<string>();
  const shown = uri === brokenUri ? undefined : uri;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {shown && (
        <Image
          testID="artwork"
          accessibilityLabel=""
          source={{ uri: shown }}
          recyclingKey={shown}
          cachePolicy="memory"
          blurRadius={large ? 24 : 0}
          onError={() => setBrokenUri(shown)}
          style={large ? styles.blur : StyleSheet.absoluteFill}
        />
      )}
      {shown && large && <WholePicture key={shown} uri={shown} />}
      {!shown && !loading && <ArtworkPlaceholder seed={cartridge.name} large={large} />}
    </View>
  );
}

function WholePicture({ uri }: { uri: string }) {
  const styles = useStyles();
  const [size, setSize] = useState<{ width: number; height: number }>();
  const limit = size && {
    maxWidth: size.width * MOST_ENLARGEMENT,
    maxHeight: size.height * MOST_ENLARGEMENT,
  };
  return (
    <Image
      accessibilityLabel=""
      source={{ uri }}
      contentFit="contain"
      cachePolicy="memory"
      onLoad={({ source }) => setSize((known) => known ?? source)}
      style={[styles.whole, limit ?? styles.unmeasured]}
    />
  );
}

const useStyles = stylesFor((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: wash(colors.accent),
  },
  // A blur fades out at its edges, so they lie outside the frame.
  blur: { position: "absolute", top: -48, right: -48, bottom: -48, left: -48, opacity: 0.6 },
  whole: { width: "100%", height: "100%" },
  unmeasured: { opacity: 0 },
}));
