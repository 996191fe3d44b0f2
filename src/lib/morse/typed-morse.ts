import { CHARACTER_OF_CODE, characterOf } from "./alphabet";

type TypedMorse =
  { kind: "text"; text: string; unknownCodes: string[] } | { kind: "stray-character"; character: string };

function toPlainSigns(typed: string): string {
  // Phone keyboards turn "--" into an em dash, which shows when plain hyphens stand beside it.
  const emDash = typed.includes("-") ? "--" : "-";
  return typed
    .replace(/[\u200b-\u200d\ufeff]/g, "")
    .replace(/…/g, "...")
    .replace(/—/g, emDash)
    .replace(/[·•∙⋅●・*]/g, ".")
    .replace(/[_‐‑‒–―−─▬]/g, "-")
    .replace(/[|\\,;]/g, "/")
    .replace(/[\r\n]+/g, "\n")
    .replace(/[^\S\n]/g, " ");
}

/** The narrowest run of spaces parts letters. Where no spaces do, a bare slash does. */
function letterSeparatorAmong(separators: string[]): string {
  const widths = new Set(separators.filter((text) => /^ +$/.test(text)).map((text) => text.length));
  return widths.size > 0 ? " ".repeat(Math.min(...widths)) : "/";
}

export function decodeTypedMorse(typed: string): TypedMorse {
  const signs = toPlainSigns(typed);
  const stray = /[^-./\s]/u.exec(signs);
  if (stray) return { kind: "stray-character", character: stray[0] };

  const codes = signs.match(/[-.]+/g) ?? [];
  const separators = signs.split(/[-.]+/).slice(1, -1);
  const letterSeparator = letterSeparatorAmong(separators);
  const text = codes
    .map((code, index) => {
      const startsWord = index > 0 && separators[index - 1] !== letterSeparator;
      return (startsWord ? " " : "") + characterOf(code);
    })
    .join("");
  return {
    kind: "text",
    text,
    unknownCodes: [...new Set(codes.filter((code) => !CHARACTER_OF_CODE.has(code)))],
  };
}
