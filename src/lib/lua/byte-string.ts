import { stepOver } from "./guard";
import type { ByteString } from "./lua.types";

/** Engines limit the number of arguments in a call. */
const BYTES_PER_CALL = 4096;

export function fromBytes(bytes: Uint8Array): ByteString {
  stepOver(bytes.length);
  let text = "";
  for (let start = 0; start < bytes.length; start += BYTES_PER_CALL)
    text += Reflect.apply(String.fromCharCode, undefined, bytes.subarray(start, start + BYTES_PER_CALL));
  return text;
}

export function toBytes(text: ByteString): Uint8Array {
  stepOver(text.length);
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes;
}
