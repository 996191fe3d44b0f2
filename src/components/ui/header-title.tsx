import { StyleSheet } from "react-native";
import { space, systemTextScale } from "@/src/theme/tokens";
import { AppText } from "./app-text";

/** Two lines must still fit the bar. */
const LARGEST_SCALE = 1.25;

/** The web's title in the top bar, which wraps and grows with the text. A phone draws its own. */
export function HeaderTitle({ children }: { children: string }) {
  return (
    <AppText role="heading" aria-level={1} variant="title" numberOfLines={2} style={styles.title}>
      {children}
    </AppText>
  );
}

const scale = Math.min(systemTextScale(), LARGEST_SCALE);

const styles = StyleSheet.create({
  title: { fontSize: 17 * scale, lineHeight: 22 * scale, textAlign: "center", marginHorizontal: space.md },
});
