import { plainText } from "@/src/lib/article/dom";
import { postsPerPage } from "@/src/lib/wordpress/requests";
import { foldForSearch, searchMatcher } from "@/src/lib/wordpress/text-search";
import { cannedReply } from "@/src/services/network/canned-reply";
import type { Fetcher } from "@/src/services/network/download";
import { sampleLink, samplePosts } from "./sample-posts";

const NEWEST = Date.UTC(2026, 11, 20, 10);
const DAYS_APART = 9;

const posts = samplePosts.map(({ slug, title, lead, opening, more = "" }, index) => ({
  id: samplePosts.length - index,
  slug,
  link: sampleLink(slug),
  date_gmt: new Date(NEWEST - index * DAYS_APART * 86_400_000).toISOString().slice(0, 19),
  title: { rendered: title },
  excerpt: { rendered: `<p>${opening}</p>` },
  content: { rendered: `<p>${opening}</p>${more}` },
  _embedded: lead && { "wp:featuredmedia": [{ source_url: lead }] },
}));

/** Answers the app's requests as WordPress would, from the bundled posts. */
export const fetchSample: Fetcher = async (url) => {
  const { page = "1", search, slug, include } = Object.fromEntries(new URLSearchParams(url.split("?")[1]));
  const matches = searchMatcher(search ?? "");
  const found = posts.filter(
    (post) =>
      (!slug || post.slug === slug) &&
      (!include || post.id === Number(include)) &&
      (!search || matches(foldForSearch(plainText(`${post.title.rendered} ${post.content.rendered}`)))),
  );
  const end = Number(page) * postsPerPage;
  return cannedReply(JSON.stringify(found.slice(end - postsPerPage, end)), 200, {
    "X-WP-TotalPages": String(Math.ceil(found.length / postsPerPage)),
  });
};
