import type { Fetcher } from "./download";

/** A reply made in the app, for a stand-in `fetcher`. React Native's own Response has no body stream. */
export function cannedReply(text: string, status = 200, headers: Record<string, string> = {}) {
  const body = new ReadableStream<Uint8Array>({
    start(stream) {
      stream.enqueue(new TextEncoder().encode(text));
      stream.close();
    },
  });
  return { ok: status < 400, status, headers: new Headers(headers), body } satisfies Awaited<
    ReturnType<Fetcher>
  >;
}
