import { cannedReply } from "@/src/services/network/canned-reply";

export const wirePost = (id: number, text = `Text ${id}`, day = id) => ({
  id,
  slug: `post-${id}`,
  link: `https://blog.example/post-${id}/`,
  date_gmt: new Date(Date.UTC(2020, 0, day)).toISOString().slice(0, 19),
  title: { rendered: `Post ${id}` },
  content: { rendered: `<p>${text}</p>` },
});

/** Replaces `fetch` with a blog whose posts have the ids `count` down to 1. */
export function fakeBlog(count: number) {
  const blog = {
    posts: Array.from({ length: count }, (_, index) => wirePost(count - index)),
    isDown: false,
    requests: [] as Record<string, string>[],
    /** Awaited before each reply. */
    delay: async (_query: Record<string, string>) => {},
  };
  globalThis.fetch = async (url: string) => {
    const query = Object.fromEntries(new URLSearchParams(url.split("?")[1]));
    blog.requests.push(query);
    await blog.delay(query);
    if (blog.isDown) throw new TypeError("Failed to fetch");
    const { page = 1, search = "", slug, include } = query;
    const found = blog.posts.filter(
      (post) =>
        post.content.rendered.includes(search) &&
        (!slug || post.slug === slug) &&
        (!include || post.id === +include),
    );
    const posts = found.slice((+page - 1) * 20, +page * 20);
    // With no paging headers, as behind a proxy that strips them.
    return +page > 1 && posts.length === 0 ? cannedReply("{}", 400) : cannedReply(JSON.stringify(posts));
  };
  return blog;
}
