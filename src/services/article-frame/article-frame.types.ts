import type { ArticleLook } from "@/src/lib/article/article.types";

export interface ArticleFrameProps {
  title: string;
  /** A whole document from `articlePage`. Changing it reloads the frame. */
  html: string;
  /** Applied to the open page, with no reload. */
  look: ArticleLook;
  /** Something has opened over the article, so its players must stop. */
  isCovered: boolean;
  /** Untrusted: any frame in the page may be the sender. */
  onMessage(message: unknown): void;
}
