export const postsPerPage = 20;

// Without `_links`, WordPress silently leaves out the embedded lead image.
const wholePosts =
  "_embed=wp:featuredmedia&_fields=id,slug,link,date_gmt,title,excerpt,content,_links,_embedded";

/** `blog` is a site's address or its whole API root. */
function postsUrl(blog: string, query: string) {
  const hosted = /^https?:\/\/(?!public-api\.)(?:www\.)?([\w-]+\.wordpress\.com)$/.exec(blog)?.[1];
  if (hosted) return `https://public-api.wordpress.com/wp/v2/sites/${hosted}/posts?${query}`;
  if (/\/wp\/v2(?:\/sites\/[^/]+)?$/.test(blog)) return `${blog}/posts?${query}`;
  if (blog.endsWith("/wp-json")) return `${blog}/wp/v2/posts?${query}`;
  // Unlike /wp-json, this form works whether or not the site has pretty permalinks.
  return `${blog}/?rest_route=/wp/v2/posts&${query}`;
}

export type PostQuery = { page?: number; search?: string; slug?: string; include?: number };

export function postsRequest(blog: string, query: PostQuery) {
  const filters = Object.entries(query).map(([name, value]) => `${name}=${encodeURIComponent(value)}&`);
  return postsUrl(blog, `per_page=${postsPerPage}&${filters.join("")}${wholePosts}`);
}

/** The newest posts without their content: a hundredth of the size. */
export const headlinesRequest = (blog: string) =>
  postsUrl(blog, `per_page=${postsPerPage}&_fields=id,slug,link,date_gmt,title`);
