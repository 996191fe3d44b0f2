import Ionicons from "@expo/vector-icons/Ionicons";
import { useColors } from "@/src/theme/look";
import type { Palette } from "@/src/theme/palette";

export type IconName = keyof typeof Ionicons.glyphMap;

/** Always decoration: the words or the control's name beside it carry the meaning. */
export function Icon({
  name,
  size = 20,
  tone = "text",
}: {
  name: IconName;
  size?: number;
  tone?: keyof Palette;
}) {
  // The box is fixed, so that nothing moves when the icon font arrives.
  const box = { width: size, height: size, lineHeight: size };
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[tone]} style={box} />;
}
