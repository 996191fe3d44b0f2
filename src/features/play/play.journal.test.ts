import { shareAsync } from "expo-sharing";
import { shareJournal } from "./play.journal";

const mockWritten = {};
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: function (folder, name) {
    const uri = `${folder}/${name}`;
    return { uri, create() {}, write: (text) => (mockWritten[uri] = text) };
  },
}));

test("shares the journal as a text file, whatever the cartridge is called", () => {
  const at = new Date(2027, 0, 6, 9, 5).getTime();
  shareJournal("../Kätkö: osa 2", [
    { at, kind: "question", text: "Mikä <b>puu</b>?", media: 3 },
    { at, kind: "answer", text: "Koivu" },
  ]);
  const uri = "file:///cache/Kätkö-osa-2-journal.txt";
  expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: "text/plain" });
  expect(mockWritten[uri]).toBe(
    "../Kätkö: osa 2\n\n2027-01-06 09:05  Question\n[picture]\nMikä <b>puu</b>?\n\n2027-01-06 09:05  Your answer\nKoivu\n",
  );
});
