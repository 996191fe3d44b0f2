import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { stylesFor } from "@/src/theme/look";
import { TARGET } from "@/src/theme/tokens";

export interface TappableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The web build presses only buttons with the space bar; switches, radios and tabs need it too. */
const spaceBarProps = (onPress: () => void) => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== " ") return;
    event.preventDefault();
    onPress();
  },
});

/** Anything that can be pressed: a button by default, large enough for a thumb, and darker while held. */
export function Tappable({
  style,
  pressedStyle,
  role = "button",
  onPress,
  disabled,
  ...props
}: TappableProps) {
  const styles = useStyles();
  return (
    <Pressable
      {...props}
      {...(Platform.OS === "web" && role !== "button" && !disabled && spaceBarProps(onPress))}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && (pressedStyle ?? styles.pressed),
        disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = stylesFor((colors) => ({
  target: { minWidth: TARGET, minHeight: TARGET },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.45 },
}));
