import { StyleSheet } from "react-native";
import type { Palette } from "@/src/theme/palette";
import { corner } from "@/src/theme/tokens";
import { Icon, type IconName } from "./icon";
import { Tappable, type TappableProps } from "./tappable";

interface IconButtonProps extends Omit<TappableProps, "children"> {
  icon: IconName;
  /** Its name for screen readers and voice control. */
  label: string;
  tone?: keyof Palette;
  size?: number;
}

export function IconButton({ icon, label, tone, size = 22, style, ...props }: IconButtonProps) {
  return (
    <Tappable {...props} aria-label={label} style={[styles.box, style]}>
      <Icon name={icon} size={size} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: "center", justifyContent: "center", borderRadius: corner.pill },
});
