import { View, type ViewProps } from "react-native";
import { stylesFor } from "@/src/theme/look";
import { corner, space } from "@/src/theme/tokens";

/** `flush` leaves the padding to its rows. */
export function Card({ flush, style, ...props }: ViewProps & { flush?: boolean }) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, !flush && styles.padded, style]} />;
}

const useStyles = stylesFor((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: corner.md,
    overflow: "hidden",
  },
  padded: { padding: space.lg, gap: space.sm },
}));
