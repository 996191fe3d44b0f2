import { Asset } from "expo-asset";
import { getDocumentAsync } from "expo-document-picker";
import type { ByteSource } from "@/src/lib/gwc/byte-source";
import { sourceOfBlob } from "./blob-source";
import type { OutsideFile } from "./files.types";

export async function pickFile(extension: string): Promise<OutsideFile | undefined> {
  const { assets } = await getDocumentAsync({ type: extension, base64: false });
  const picked = assets?.[0];
  return picked?.file && { ...sourceOfBlob(picked.file), release: () => URL.revokeObjectURL(picked.uri) };
}

export const openBundledFile = (asset: number): Promise<ByteSource> =>
  openOutsideFile(Asset.fromModule(asset).uri);

export async function openOutsideFile(uri: string): Promise<OutsideFile> {
  const reply = await fetch(uri);
  if (!reply.ok) throw new Error(`The server answered ${reply.status}.`);
  return sourceOfBlob(await reply.blob());
}
