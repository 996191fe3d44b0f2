import { useEffect, useEffectEvent, useRef } from "react";
import type { ArticleLook } from "@/src/lib/article/article.types";
import type { ArticleFrameProps } from "./article-frame.types";

type PageWindow = Window & { setLook?(look: ArticleLook): void; stopPlayers?(): void };

const pageIn = (frame: HTMLIFrameElement | null): PageWindow | null | undefined => frame?.contentWindow;

export function ArticleFrame({ title, html, look, isCovered, onMessage }: ArticleFrameProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  useEffect(() => pageIn(frame.current)?.setLook?.(look), [look]);
  useEffect(() => {
    if (isCovered) pageIn(frame.current)?.stopPlayers?.();
  }, [isCovered]);

  const receive = useEffectEvent(({ source, data }: MessageEvent) => {
    if (source === pageIn(frame.current)) onMessage(data);
  });
  useEffect(() => {
    const listener = (event: MessageEvent) => receive(event);
    window.addEventListener("message", listener);
    return () => window.removeEventListener("message", listener);
  }, []);

  return (
    <iframe
      ref={frame}
      title={title}
      srcDoc={html}
      // Embedded players inherit the sandbox, and need all three.
      sandbox="allow-scripts allow-same-origin allow-presentation"
      allow="fullscreen *; encrypted-media *; picture-in-picture *"
      onLoad={() => pageIn(frame.current)?.setLook?.(look)}
      style={{ flex: 1, width: "100%", border: 0 }}
    />
  );
}
