import { Directory, File, Paths } from "expo-file-system";
import { sourceOfBytes } from "@/src/lib/gwc/byte-source";
import { files as phoneFiles } from "./files";
import { files as standIn } from "./testing/memory-files";

describe.each([
  ["the phone's files", phoneFiles],
  ["the stand-in", standIn],
])("%s", (_, files) => {
  afterEach(() => files.remove("a"));

  test("text comes back as it was last written", async () => {
    await files.write("a/b/note.txt", "a much longer first version");
    await files.write("a/b/note.txt", "Hyvää yötä");
    expect(await files.readText("a/b/note.txt")).toBe("Hyvää yötä");
  });

  test("bytes are read by offset", async () => {
    await files.write("a/data.bin", Uint8Array.of(1, 2, 3, 4, 5));
    const source = await files.open("a/data.bin");
    expect(source.size).toBe(5);
    expect([...(await source.read(1, 3))]).toEqual([2, 3, 4]);
  });

  test("what does not exist is empty, and can be removed", async () => {
    expect(await files.readText("a/none")).toBeUndefined();
    expect(await files.open("a/none")).toBeUndefined();
    expect(await files.uri("a/none")).toBeUndefined();
    expect(await files.list("a/none")).toEqual([]);
    await files.remove("a/none");
  });

  test("a folder lists its own entries, and is removed without its neighbours", async () => {
    for (const name of ["a/1/x", "a/1/deep/y", "a/10/x", "a/z"]) await files.write(name, "");
    expect((await files.list("a")).sort()).toEqual(["1", "10", "z"]);
    await files.remove("a/1");
    await files.remove("a/z");
    expect(await files.list("a")).toEqual(["10"]);
  });
});

describe("on a phone", () => {
  const megabyte = 1024 * 1024;
  const leftovers = () => new Directory(Paths.cache, "unfinished-files").list();
  afterEach(() => jest.restoreAllMocks());

  test("a large source is copied in pieces, with progress", async () => {
    const bytes = new Uint8Array(2.5 * megabyte).fill(7, megabyte);
    const shares = [];
    await phoneFiles.copyIn("big.bin", sourceOfBytes(bytes), (share) => shares.push(share));
    expect(shares).toEqual([0.4, 0.8, 1]);
    const copy = await phoneFiles.open("big.bin");
    expect(copy.size).toBe(bytes.length);
    expect([...(await copy.read(megabyte - 1, 2))]).toEqual([0, 7]);
  });

  test("a write that fails rejects, keeps the old file and leaves nothing else", async () => {
    await phoneFiles.write("save.json", "old");
    jest.spyOn(File.prototype, "write").mockImplementation(() => {
      throw new Error("No space left on device");
    });
    await expect(phoneFiles.write("save.json", "new")).rejects.toThrow("No space");
    expect(await phoneFiles.readText("save.json")).toBe("old");
    expect(leftovers()).toEqual([]);
  });

  test("a source that comes up short is not kept", async () => {
    const short = { size: 10, read: async () => new Uint8Array(4) };
    await expect(phoneFiles.copyIn("short.bin", short)).rejects.toThrow("changed");
    expect(await phoneFiles.open("short.bin")).toBeUndefined();
    expect(leftovers()).toEqual([]);
  });
});
