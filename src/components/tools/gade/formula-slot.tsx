import { View } from "react-native";
import { Tappable } from "@/src/components/ui/tappable";
import { SLOT, type Box } from "@/src/lib/ciphers/gade-layout";
import type { Piece } from "@/src/lib/ciphers/gade-parts";
import { stylesFor } from "@/src/theme/look";
import { corner, TARGET } from "@/src/theme/tokens";
import { Badge, flagsInWords, type Flags } from "./badge";
import { DrawnText, pictureScale, placedAt } from "./drawn-text";

/** A character of the formula that is not a letter to look up. */
export const FormulaSign = ({ piece }: { piece: Piece & Box }) => (
  <DrawnText
    aria-hidden
    size={20}
    leading={SLOT.digit}
    weight="500"
    style={placedAt({ ...piece, x: piece.x - 6, width: piece.width + 12 })}
  >
    {piece.text}
  </DrawnText>
);

interface FormulaSlotProps extends Flags {
  piece: Piece & Box;
  digit?: number;
  onPress(): void;
}

/** A blank in the formula: the digit on the line, its letter under it. */
export function FormulaSlot({ piece, digit, onPress, ...flags }: FormulaSlotProps) {
  const styles = useStyles();
  const { lit, blamed } = flags;
  // Where slots stand closer than a thumb is wide, their targets overlap.
  const width = Math.max(TARGET, piece.width);
  return (
    <Tappable
      aria-label={`Slot ${piece.letter}${digit === undefined ? " has no digit" : `=${digit}`}${flagsInWords(flags)}`}
      onPress={onPress}
      style={[placedAt({ ...piece, x: piece.x - (width - piece.width) / 2, width }), styles.target]}
    >
      <DrawnText
        aria-hidden
        size={13}
        leading={SLOT.label}
        weight="700"
        tone={blamed ? "danger" : lit ? "accent" : "muted"}
      >
        {piece.letter}
      </DrawnText>
      <View
        aria-hidden
        style={[
          styles.blank,
          { width: piece.width - 5 * pictureScale() },
          blamed && styles.blamed,
          lit && styles.lit,
        ]}
      >
        <DrawnText
          size={22}
          leading={SLOT.digit}
          weight="700"
          tone={lit ? "onFill" : blamed ? "danger" : digit === undefined ? "muted" : "text"}
        >
          {digit ?? "?"}
        </DrawnText>
        <Badge {...flags} />
      </View>
    </Tappable>
  );
}

const useStyles = stylesFor((colors) => ({
  // The letter comes first, as in the name that voice control listens for.
  target: {
    flexDirection: "column-reverse",
    justifyContent: "flex-end",
    alignItems: "center",
    borderRadius: corner.sm,
  },
  blank: {
    borderTopLeftRadius: corner.sm,
    borderTopRightRadius: corner.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.outline,
    backgroundColor: colors.recessed,
  },
  blamed: { borderBottomColor: colors.danger },
  lit: { backgroundColor: colors.fill, borderBottomColor: colors.fill },
}));
