import { View } from "react-native";
import { useStore } from "zustand";
import { IconButton } from "@/src/components/ui/icon-button";
import type { MapCamera } from "@/src/features/map/map.camera";
import { useMapChoice } from "@/src/features/map/map.store";
import { hasPlatformMap } from "@/src/services/platform-map";
import { stylesFor } from "@/src/theme/look";
import { corner, space, TARGET } from "@/src/theme/tokens";

const BUTTON_ROOM = TARGET + 2 + space.sm;

interface MapControlsProps {
  camera: MapCamera;
  /** The column's height. Where not all fit, the zoom buttons go first: pinch, wheel and keys do their work too. */
  height: number;
}

/** The most used button is the lowest, nearest the thumb. */
export function MapControls({ camera, height }: MapControlsProps) {
  const styles = useStyles();
  const following = useStore(camera.store, (state) => state.following);
  const drawn = useMapChoice((choice) => choice.base === "drawn");
  const switchable = hasPlatformMap();
  const zoomFits = height >= BUTTON_ROOM * (switchable ? 5 : 4) - space.sm;

  return (
    <View style={[styles.column, { height }]}>
      {switchable && (
        <View style={[styles.group, styles.atTop]}>
          <IconButton
            icon={drawn ? "map-outline" : "grid-outline"}
            label={drawn ? "Show the street map" : "Show the drawn map, which needs no signal"}
            style={styles.button}
            onPress={() => useMapChoice.setState({ base: drawn ? "platform" : "drawn" })}
          />
        </View>
      )}
      {zoomFits && (
        <View style={styles.group}>
          <IconButton
            icon="add"
            label="Zoom in"
            size={24}
            style={styles.button}
            onPress={() => camera.zoomBy(2)}
          />
          <View style={styles.rule} />
          <IconButton
            icon="remove"
            label="Zoom out"
            size={24}
            style={styles.button}
            onPress={() => camera.zoomBy(0.5)}
          />
        </View>
      )}
      <View style={styles.group}>
        <IconButton icon="scan-outline" label="Fit zones" style={styles.button} onPress={camera.fit} />
      </View>
      <View style={styles.group}>
        <IconButton
          icon={following ? "navigate" : "navigate-outline"}
          tone={following ? "accent" : "text"}
          label={following ? "Recentre (following you)" : "Recentre"}
          style={styles.button}
          onPress={camera.recentre}
        />
      </View>
    </View>
  );
}

const useStyles = stylesFor((colors) => ({
  column: {
    position: "absolute",
    top: space.sm,
    right: space.sm,
    gap: space.sm,
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
  atTop: { marginBottom: "auto" },
  group: {
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  button: { borderRadius: corner.md - 1 },
  rule: { height: 1, marginHorizontal: space.sm, backgroundColor: colors.hairline },
}));
