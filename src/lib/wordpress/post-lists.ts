import type { PostSummary } from "./post.types";
import { postsPerPage } from "./requests";

const maxSavedPosts = 500;

const newestFirst = (a: PostSummary, b: PostSummary) =>
  a.publishedAt === b.publishedAt ? b.id - a.id : a.publishedAt < b.publishedAt ? 1 : -1;

/** Newest first, each post once. Of two copies the one in the later list wins. */
export const mergePosts = (...lists: PostSummary[][]) =>
  [...new Map(lists.flat().map((post) => [post.id, post])).values()].sort(newestFirst);

/** Drops the posts that were fetched longest ago, but never the front page. `posts` is newest first. */
export function withinLimit(posts: PostSummary[]) {
  if (posts.length <= maxSavedPosts) return posts;
  const rest = posts.slice(postsPerPage).sort((a, b) => b.cachedAt - a.cachedAt);
  return mergePosts(posts.slice(0, postsPerPage), rest.slice(0, maxSavedPosts - postsPerPage));
}

export type PostPage = { number: number; posts: PostSummary[]; isLast: boolean };

/** Drops the saved posts that the blog has taken down: those that belong on the page and are not on it. */
export function withoutWithdrawn(saved: PostSummary[], { number, posts, isLast }: PostPage) {
  const [newest, oldest] = [posts[0]?.publishedAt, posts.at(-1)?.publishedAt];
  if (!newest || !oldest) return saved;
  const listed = new Set(posts.map(({ id }) => id));
  const belongs = ({ publishedAt }: PostSummary) =>
    (number === 1 || publishedAt < newest) && (isLast || publishedAt > oldest);
  return saved.filter((post) => listed.has(post.id) || !belongs(post));
}
