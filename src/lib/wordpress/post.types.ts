/** All of a post but its body, which is what lists hold. */
export type PostSummary = {
  id: number;
  /** Decoded and in lower case. */
  slug: string;
  title: string;
  excerpt: string;
  /** ISO 8601, in UTC. */
  publishedAt: string;
  link: string;
  leadImageUrl?: string;
  isProtected?: boolean;
  cachedAt: number;
};

export type PostBody = {
  html: string;
  /** The title, excerpt and text, folded for offline search. */
  searchText: string;
};

export type Post = PostSummary & PostBody;

export type PostReference = { id?: number; slug?: string };
