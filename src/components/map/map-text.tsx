import { AppText, type AppTextProps } from "@/src/components/ui/app-text";
import { mapTextScale } from "./map-look";

/** Text that floats over the map. */
export function MapText({ size, ...props }: Omit<AppTextProps, "style" | "variant"> & { size: number }) {
  const fontSize = size * mapTextScale();
  return (
    <AppText
      {...props}
      allowFontScaling={false}
      style={{ flexShrink: 1, fontSize, lineHeight: fontSize * 1.4, fontWeight: "600" }}
    />
  );
}
