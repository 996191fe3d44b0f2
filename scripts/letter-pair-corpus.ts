import { readFileSync } from "node:fs";
import { DomUtils, parseDocument } from "htmlparser2";

const CODES = { Finnish: { udhr: "fin", cldr: "fi" }, English: { udhr: "eng", cldr: "en" } };

export type Language = keyof typeof CODES;

interface Annotations {
  annotations: { annotations: Record<string, { default?: string[]; tts?: string[] }> };
}

// npm runs scripts from the project's root.
const packageFile = (path: string) => readFileSync(`node_modules/${path}`, "utf8");

/** The text that the letter statistics are counted from. */
export function trainingText(language: Language) {
  const { udhr, cldr } = CODES[language];
  const declaration = DomUtils.textContent(parseDocument(packageFile(`udhr/declaration/${udhr}.html`)));
  const emoji: Annotations = JSON.parse(
    packageFile(`cldr-annotations-full/annotations/${cldr}/annotations.json`),
  );
  const names = Object.values(emoji.annotations.annotations).flatMap((entry) => [
    ...(entry.default ?? []),
    ...(entry.tts ?? []),
  ]);
  // Each name counts once, or "face" and "hand" would stand for the language.
  return [declaration, ...new Set(names)].join(" ").normalize("NFC");
}
