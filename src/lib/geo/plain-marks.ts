const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Gives each mark its plain form, one character for one, so that places in the text stay the same. */
export const withPlainMarks = (text: string): string =>
  text
    .replace(/[º˚⁰ᵒ∘◦]/g, "°")
    .replace(/[’‘′´`ʹʼ‛]/g, "'")
    .replace(/[”“″„ʺ˝¨]/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(INVISIBLE, " ")
    .replace(/\s/g, " ");

/** The text with plain marks, single spaces and nothing invisible. */
export const tidied = (text: string): string =>
  withPlainMarks(text.replace(INVISIBLE, "")).replace(/ +/g, " ").trim();
