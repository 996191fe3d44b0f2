import { Children, type ReactNode } from "react";
import { View, type Role } from "react-native";
import { stylesFor } from "@/src/theme/look";
import { space } from "@/src/theme/tokens";
import { AppText } from "./app-text";
import { Card } from "./card";

interface GroupProps {
  title?: string;
  footnote?: string;
  /** "radiogroup" round `ChoiceRow`s. */
  role?: Role;
  children: ReactNode;
}

/** Rows in an outlined card, with a hairline between them. */
export function Group({ title, footnote, role, children }: GroupProps) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {!!title && (
        <AppText role="heading" aria-level={2} variant="section" tone="muted" style={styles.aside}>
          {title}
        </AppText>
      )}
      <Card flush role={role} aria-label={role && title}>
        {Children.map(
          children,
          (row, index) => row && <View style={[styles.row, index === 0 && styles.first]}>{row}</View>,
        )}
      </Card>
      {!!footnote && (
        <AppText variant="small" tone="muted" style={styles.aside}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const useStyles = stylesFor((colors) => ({
  group: { gap: space.sm },
  aside: { paddingHorizontal: space.xs },
  // The top row's line hides under the card's border.
  row: { borderTopWidth: 1, borderTopColor: colors.hairline, marginTop: -1, paddingBottom: 1 },
  first: { borderTopWidth: 0, marginTop: 0 },
}));
