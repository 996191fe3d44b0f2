import type { Scheme } from "@/src/theme/palette";

export function applySystemScheme(_choice: Scheme | "system", scheme: Scheme, pageColor: string): void {
  document.documentElement.style.colorScheme = scheme;
  document.body.style.backgroundColor = pageColor;
}
