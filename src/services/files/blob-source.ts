import type { ByteSource } from "@/src/lib/gwc/byte-source";

export const sourceOfBlob = (blob: Blob): ByteSource => ({
  size: blob.size,
  read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
});
