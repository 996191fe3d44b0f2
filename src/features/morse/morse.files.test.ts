import { audioAddress } from "./morse.files";

test.each([
  [" https://example.org/a.mp3\n", "https://example.org/a.mp3"],
  ["HTTP://Example.org/kätkö 1.mp3", "http://example.org/k%C3%A4tk%C3%B6%201.mp3"],
  ["example.org:8443/a.wav", "https://example.org:8443/a.wav"],
  ["", undefined],
  ["my sound", undefined],
  ["file:///a.wav", undefined],
  ["data:audio/wav,", undefined],
])("the address %j is %s", (typed, address) => expect(audioAddress(typed)).toBe(address));
