import { infiniteQueryOptions } from "@tanstack/react-query";
import { isReferredTo } from "@/src/lib/wordpress/post-links";
import type { PostPage } from "@/src/lib/wordpress/post-lists";
import type { Post, PostReference } from "@/src/lib/wordpress/post.types";
import { serverCache } from "@/src/services/network/server-cache";
import { fetchPosts } from "./blog.api";
import { readBody, savedPosts, savePosts, summaryOf } from "./blog.storage";

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

/** The blog's pages, all posts or those that a search finds. Every post that arrives is saved. */
export const pagesQuery = (blog: string, search?: string) =>
  infiniteQueryOptions({
    queryKey: ["posts", blog, { search }],
    initialPageParam: 1,
    async queryFn({ pageParam: page, signal }): Promise<PostPage> {
      const { posts, isLast } = await fetchPosts(blog, search ? { page, search } : { page }, signal);
      await savePosts(blog, posts, search ? undefined : { number: page, isLast });
      return { number: page, posts: posts.map(summaryOf), isLast };
    },
    getNextPageParam: ({ number, isLast }) => (isLast ? undefined : number + 1),
    // A new connection always brings a fresh look, since the banner must not outlast the outage.
    refetchOnReconnect: "always",
    staleTime: 5 * MINUTE,
  });

export const renewPostList = (blog: string) =>
  serverCache.invalidateQueries(
    { queryKey: pagesQuery(blog).queryKey, exact: true },
    { cancelRefetch: false },
  );

async function fetchOne(blog: string, reference: PostReference) {
  const { id, slug } = reference;
  // An empty slug would bring the newest posts.
  if (!id && !slug) return undefined;
  const { posts } = await fetchPosts(blog, id ? { include: id } : { slug });
  const post = posts.find((candidate) => isReferredTo(candidate, reference));
  if (post) await savePosts(blog, [post]);
  return post;
}

/** The saved copy, else the blog's. Undefined if the blog has no such post; rejects if it cannot be asked. */
export async function findPost(blog: string, reference: PostReference): Promise<Post | undefined> {
  const summary = savedPosts(blog).find((post) => isReferredTo(post, reference));
  const body = summary && (await readBody(summary.id));
  if (!summary || !body) return fetchOne(blog, reference);
  // The list renews the posts on it. An old one reached by a link is renewed here, for the next time.
  if (Date.now() - summary.cachedAt > DAY) fetchOne(blog, { id: summary.id }).catch(() => undefined);
  return { ...summary, ...body };
}
