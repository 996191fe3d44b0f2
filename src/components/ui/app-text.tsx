import { Text, type TextProps } from "react-native";
import { useSettings } from "@/src/features/settings/settings.store";
import { useColors } from "@/src/theme/look";
import type { Palette } from "@/src/theme/palette";
import { textStyles } from "@/src/theme/tokens";

export interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  tone?: keyof Palette;
  /** Prose, which follows the user's text scale. */
  reading?: boolean;
  /** Digits of equal width, for figures that change. */
  tabular?: boolean;
}

export function AppText({
  variant = "body",
  tone = "text",
  reading,
  tabular,
  style,
  ...props
}: AppTextProps) {
  const colors = useColors();
  const scale = useSettings((settings) => (reading ? settings.textScale : 1));
  const base = textStyles[variant];
  const scaled = scale !== 1 && { fontSize: base.fontSize * scale, lineHeight: base.lineHeight * scale };
  return (
    <Text
      {...props}
      style={[base, { color: colors[tone] }, scaled, tabular && { fontVariant: ["tabular-nums"] }, style]}
    />
  );
}
