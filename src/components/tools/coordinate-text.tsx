import { Fragment, useState } from "react";
import { Platform, Text } from "react-native";
import { AppText, type AppTextProps } from "@/src/components/ui/app-text";
import { Dialog } from "@/src/components/ui/dialog";
import { IconButton } from "@/src/components/ui/icon-button";
import type { Coordinate } from "@/src/lib/geo/coordinate";
import { findCoordinates } from "@/src/lib/geo/find-coordinates";
import { stylesFor } from "@/src/theme/look";
import { CoordinateResult } from "./coordinate-result";

interface CoordinateTextProps extends Omit<AppTextProps, "children"> {
  text: string;
  /** Called before "Send to" opens a tool. */
  onLeave?(): void;
}

/** The web build gives pressable text no keys of its own. */
const keyProps = (onPress: () => void) =>
  Platform.OS === "web" && {
    tabIndex: 0,
    onKeyDown: ({ key }: KeyboardEvent) => key === "Enter" && onPress(),
  };

/** Selectable text in which each coordinate opens the result panel. */
export function CoordinateText({ text, onLeave, ...props }: CoordinateTextProps) {
  const styles = useStyles();
  const [opened, setOpened] = useState<Coordinate>();
  const found = findCoordinates(text);
  const close = () => setOpened(undefined);
  return (
    <>
      <AppText selectable {...props}>
        {found.map(({ coordinate, start, end }, index) => (
          <Fragment key={start}>
            {text.slice(found[index - 1]?.end ?? 0, start)}
            <Text
              role="link"
              style={styles.link}
              onPress={() => setOpened(coordinate)}
              {...keyProps(() => setOpened(coordinate))}
            >
              {text.slice(start, end)}
            </Text>
          </Fragment>
        ))}
        {text.slice(found.at(-1)?.end ?? 0)}
      </AppText>
      {opened && (
        <Dialog
          title="Coordinates"
          onDismiss={close}
          headAction={<IconButton icon="close" label="Close" onPress={close} />}
        >
          <CoordinateResult
            coordinate={opened}
            onLeave={() => {
              close();
              onLeave?.();
            }}
          />
        </Dialog>
      )}
    </>
  );
}

const useStyles = stylesFor((colors) => ({
  link: { color: colors.accent, fontWeight: "600", textDecorationLine: "underline" },
}));
