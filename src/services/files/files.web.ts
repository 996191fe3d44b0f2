import { createStore, get, promisifyRequest, set } from "idb-keyval";
import { sourceOfBlob } from "./blob-source";
import type { FileStore } from "./files.types";
import { forEachPiece } from "./pieces";

/** Keys are whole names. Bytes are kept as a Blob, which the browser reads from disk by offset. */
const database = createStore("files", "files");
const objectUrls = new Map<string, string>();

/** Safari plays a sound only when it is told the type. */
const soundTypes: Record<string, string> = { wav: "audio/wav", mp3: "audio/mpeg", ogg: "audio/ogg" };
const blobOf = (name: string, parts: BlobPart[]) =>
  new Blob(parts, { type: soundTypes[name.slice(name.lastIndexOf(".") + 1)] });

const prefixOf = (folder: string) => folder.replace(/\/?$/, "/");
const keysIn = (folder: string) => IDBKeyRange.bound(prefixOf(folder), `${prefixOf(folder)}\uffff`);

function forgetUrls(name: string) {
  for (const [key, url] of objectUrls) {
    if (key !== name && !key.startsWith(prefixOf(name))) continue;
    URL.revokeObjectURL(url);
    objectUrls.delete(key);
  }
}

async function put(name: string, content: string | Blob) {
  await set(name, content, database);
  forgetUrls(name);
}

async function readBlob(name: string) {
  const content = await get<string | Blob>(name, database);
  return typeof content === "string" ? new Blob([content]) : content;
}

export const files: FileStore = {
  write: (name, content) =>
    put(name, typeof content === "string" ? content : blobOf(name, [content as BlobPart])),
  async copyIn(name, source, onProgress) {
    const pieces: Blob[] = [];
    await forEachPiece(source, (piece) => pieces.push(new Blob([piece as BlobPart])), onProgress);
    await put(name, blobOf(name, pieces));
  },
  async readText(name) {
    const content = await get<string | Blob>(name, database);
    return content instanceof Blob ? content.text() : content;
  },
  async open(name) {
    const blob = await readBlob(name);
    return blob && sourceOfBlob(blob);
  },
  async list(folder) {
    const keys = await database("readonly", (store) => promisifyRequest(store.getAllKeys(keysIn(folder))));
    const start = prefixOf(folder).length;
    return [...new Set(keys.map((key) => String(key).slice(start).replace(/\/.*/, "")))];
  },
  async remove(name) {
    await database("readwrite", (store) => {
      store.delete(name);
      store.delete(keysIn(name));
      return promisifyRequest(store.transaction);
    });
    forgetUrls(name);
  },
  async uri(name) {
    const blob = await readBlob(name);
    if (blob && !objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(blob));
    return objectUrls.get(name);
  },
};
