/** ITU-R M.1677 with the Finnish letters and the usual unofficial marks. */
const TABLE = `
  A .-     B -...   C -.-.   D -..    E .      F ..-.   G --.    H ....   I ..     J .---
  K -.-    L .-..   M --     N -.     O ---    P .--.   Q --.-   R .-.    S ...    T -
  U ..-    V ...-   W .--    X -..-   Y -.--   Z --..   Å .--.-  Ä .-.-   Ö ---.   É ..-..  Ü ..--
  0 -----  1 .----  2 ..---  3 ...--  4 ....-  5 .....  6 -....  7 --...  8 ---..  9 ----.
  . .-.-.- , --..-- ? ..--.. ' .----. ! -.-.-- / -..-.  ( -.--.  ) -.--.- & .-...  : ---...
  ; -.-.-. = -...-  + .-.-.  - -....- _ ..--.- " .-..-. $ ...-..-         @ .--.-. SOS ...---...
`;

export const CHARACTER_OF_CODE: ReadonlyMap<string, string> = new Map(
  Array.from(TABLE.matchAll(/(\S+) (\S+)/g), ([, character, code]) => [code!, character!]),
);

/** Stands for a code that means nothing. Morse has no code for it, so it cannot be mistaken for text. */
export const UNKNOWN_CHARACTER = "#";

export const characterOf = (code: string): string => CHARACTER_OF_CODE.get(code) ?? UNKNOWN_CHARACTER;
