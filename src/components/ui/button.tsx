import { ActivityIndicator } from "react-native";
import { stylesFor, useColors } from "@/src/theme/look";
import { corner, space, TARGET } from "@/src/theme/tokens";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Tappable, type TappableProps } from "./tappable";

interface LabelledButtonProps extends Omit<TappableProps, "children"> {
  label: string;
  kind?: "filled" | "outline" | "plain" | "danger";
  icon?: IconName;
  /** For a row of small actions. */
  compact?: boolean;
  busy?: boolean;
}

const TONES = { filled: "onFill", outline: "accent", plain: "accent", danger: "danger" } as const;

export function Button({
  label,
  kind = "filled",
  icon,
  compact,
  busy,
  disabled,
  style,
  ...props
}: LabelledButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const tone = TONES[kind];
  return (
    <Tappable
      {...props}
      disabled={disabled || busy}
      style={[styles.base, styles[kind], compact && styles.compact, style]}
      pressedStyle={kind === "filled" ? styles.filledPressed : undefined}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={compact ? 18 : 20} tone={tone} />
      )}
      <AppText variant={compact ? "label" : "strong"} tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = stylesFor((colors) => ({
  base: {
    minHeight: 48,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.md,
  },
  compact: { minHeight: TARGET, gap: 6, paddingHorizontal: space.md },
  filled: { backgroundColor: colors.fill },
  filledPressed: { backgroundColor: colors.fillPressed },
  outline: { borderWidth: 1, borderColor: colors.outline },
  plain: {},
  danger: { borderWidth: 1, borderColor: colors.danger },
  label: { flexShrink: 1, textAlign: "center" },
}));
