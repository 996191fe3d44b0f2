import { CHARACTER_OF_CODE } from "./alphabet";
import { decodeTypedMorse } from "./typed-morse";

test.each([
  ["... --- ...", "SOS"],
  ["...---...", "SOS"],
  [".--.- .-.- ---.", "ÅÄÖ"],
  ["-.... .---- .-.-.- ..... ----- --..-- ..--..", "61.50,?"],
  [".- -... / -.-.", "AB C"],
  [".- -.../-.-.", "AB C"],
  [".- -... | -.-.", "AB C"],
  [".- -...   -.-.", "AB C"],
  ["\ufeff.-\u00a0-... \r\n-.-.\r\n", "AB C"],
  [".-  -...     -.-.", "AB C"],
  [".-/-...//-.-.", "AB C"],
  [".-|-...||-.-.|", "AB C"],
  [".- / -...", "A B"],
  ["·− –••• _∙_∙", "ABC"],
  ["··· ——— ···", "SOS"],
  ["… —- …", "SOS"],
  [" / ", ""],
])("%j is %s", (typed, text) => {
  expect(decodeTypedMorse(typed)).toEqual({ kind: "text", text, unknownCodes: [] });
});

test("marks and lists codes that mean nothing", () => {
  expect(decodeTypedMorse(".- ------ -... ------")).toEqual({
    kind: "text",
    text: "A#B#",
    unknownCodes: ["------"],
  });
});

test("names a character that is no part of Morse", () => {
  expect(decodeTypedMorse(".- 😀 x")).toEqual({ kind: "stray-character", character: "😀" });
});

test("knows every Finnish letter and digit", () => {
  expect([...CHARACTER_OF_CODE.values()]).toEqual(
    expect.arrayContaining([..."ABCDEFGHIJKLMNOPQRSTUVWXYZÅÄÖ0123456789"]),
  );
});
