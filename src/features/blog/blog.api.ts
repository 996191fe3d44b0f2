import { mapInSlices } from "@/src/lib/in-slices";
import type { Post } from "@/src/lib/wordpress/post.types";
import { headlinesRequest, postsPerPage, postsRequest, type PostQuery } from "@/src/lib/wordpress/requests";
import { download, type Fetcher } from "@/src/services/network/download";
import { DownloadError } from "@/src/services/network/download-error";

/* eslint-disable @typescript-eslint/no-require-imports -- the saved list must show without loading an HTML parser */
const replyReader = (): typeof import("@/src/lib/wordpress/read-posts") =>
  require("@/src/lib/wordpress/read-posts");
const fetchSample: Fetcher = async (url, init) => {
  // As from a server, the reply comes after the saved list has been drawn.
  await new Promise((resume) => setTimeout(resume));
  const sample: typeof import("./sample/sample-blog").fetchSample =
    require("./sample/sample-blog").fetchSample;
  return sample(url, init);
};
/* eslint-enable @typescript-eslint/no-require-imports */

async function request(blog: string, url: string, signal?: AbortSignal) {
  const { bytes, headers } = await download(url, {
    signal,
    fetcher: blog ? undefined : fetchSample,
  });
  const { readReply, toPost } = replyReader();
  const reply = readReply(new TextDecoder().decode(bytes));
  if (!reply) throw new DownloadError("wrong-content", "The server did not answer with WordPress posts.");
  const now = Date.now();
  const posts = await mapInSlices(reply, (post) => toPost(post, now));
  return { posts, pageCount: Number(headers.get("X-WP-TotalPages")) };
}

/** An empty `blog` is the sample blog. */
export async function fetchPosts(
  blog: string,
  query: PostQuery,
  signal?: AbortSignal,
): Promise<{ posts: Post[]; isLast: boolean }> {
  const { page = 1 } = query;
  try {
    const { posts, pageCount } = await request(blog, postsRequest(blog, query), signal);
    return { posts, isLast: pageCount ? page >= pageCount : posts.length < postsPerPage };
  } catch (error) {
    // This is how WordPress says that a page is past the end.
    if (page > 1 && error instanceof DownloadError && error.status === 400)
      return { posts: [], isLast: true };
    throw error;
  }
}

/** The newest posts, without their text. */
export const fetchHeadlines = async (blog: string) => (await request(blog, headlinesRequest(blog))).posts;
