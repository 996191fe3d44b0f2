import { decoded, hostOf } from "@/src/lib/article/urls";
import type { PostReference, PostSummary } from "./post.types";

export const normalSlug = (slug: string) => decoded(slug).toLowerCase();

const pathOf = (url: string) =>
  normalSlug(/^\w+:\/\/[^/?#]*([^?#]*)/.exec(url)?.[1] ?? "").replace(/\/+$/, "");
const idInQuery = (url: string) => Number(/^[^#]*[?&]p=(\d+)(?:[&#]|$)/.exec(url)?.[1]) || undefined;

/** The post that a link may lead to, if it stays on one of the blog's sites. `leadsTo` settles it. */
export function linkedPost(url: string, sites: string[]): PostReference | undefined {
  const host = hostOf(url);
  if (!host || !sites.some((site) => hostOf(site) === host)) return undefined;
  const path = pathOf(url);
  const id = idInQuery(url) ?? Number(/\/archives\/(\d+)$/.exec(path)?.[1]);
  if (id) return { id };
  const slug = /\/([^/.,]+)(?:\.html)?$/.exec(path)?.[1];
  return slug ? { slug } : undefined;
}

export const isReferredTo = (post: PostSummary, { id, slug }: PostReference) =>
  id === undefined ? post.slug === slug : post.id === id;

/** A page, a tag or a category can end in the same slug as a post, so the whole path must agree. */
export function leadsTo(url: string, post: PostSummary) {
  const reference = linkedPost(url, [url]);
  if (!reference || !isReferredTo(post, reference)) return false;
  const path = pathOf(url);
  // Only posts have dated paths, and old links keep theirs when a site changes its permalinks.
  return (
    reference.id !== undefined || path === pathOf(post.link) || /\/\d{4}(?:\/\d\d){1,2}\/[^/]+$/.test(path)
  );
}

export const fragmentOf = (url: string) => decoded(/#(.*)/.exec(url)?.[1] ?? "") || undefined;
