import type { ByteSource } from "@/src/lib/gwc/byte-source";
import type { ProgressListener } from "./files.types";

const pieceSize = 1024 * 1024;

/** Hands over a source in pieces, and gives way to drawing and touches between them. */
export async function forEachPiece(
  source: ByteSource,
  take: (piece: Uint8Array) => void,
  onProgress?: ProgressListener,
) {
  for (let offset = 0; offset < source.size; offset += pieceSize) {
    if (offset > 0) await new Promise((resume) => setTimeout(resume));
    const length = Math.min(pieceSize, source.size - offset);
    const piece = await source.read(offset, length);
    if (piece.length !== length) throw new Error("The file changed while it was being read.");
    take(piece);
    onProgress?.((offset + length) / source.size);
  }
}
