import { readFileSync } from "node:fs";
import { join } from "node:path";
import { plainText } from "@/src/lib/article/dom";
import { prepareArticle } from "@/src/lib/article/prepare-article";
import { describeCases } from "@/test/reference";
import { leadsTo } from "./post-links";
import { readReply, toPost } from "./read-posts";

describeCases("wordpress", (folder) => {
  const reply = (name: string) => readReply(readFileSync(join(folder, name), "utf8"));
  const postsIn = (name: string) => reply(name).map((wire) => toPost(wire, 0));
  const posts = [1, 2, 3, 4].flatMap((page) => postsIn(`list-page-${page}.json`));
  const post = (id: number) => posts.find((candidate) => candidate.id === id);
  const article = (id: number) => prepareArticle(post(id).html, post(id).link);

  test("all 62 posts have clean titles and excerpts, and are found by their own links", () => {
    expect(posts).toHaveLength(62);
    for (const each of [...posts, ...postsIn("bare-theme.json")]) {
      expect(each.title).not.toMatch(/^$|&#?\w+;|<\/?[a-z]+>/);
      expect(each.excerpt).not.toMatch(/Continue reading|\[…\]/);
      expect(leadsTo(each.link, each)).toBe(true);
    }
  });

  test("no picture is lost, and no word outside galleries and embeds", () => {
    for (const { id, html } of posts) {
      const prepared = article(id);
      expect([id, prepared.albums.flat().length]).toEqual([id, html.match(/<img /g)?.length ?? 0]);
      if (/gallery|<video|<iframe|embed|>https?:/.test(html)) continue;
      const kept = plainText(prepared.html);
      expect(
        plainText(html)
          .split(" ")
          .filter((word) => !kept.includes(word)),
      ).toEqual([]);
    }
  });

  test("galleries, embeds and protected posts are recognised", () => {
    const galleries = (id: number) => article(id).html.match(/class="grid"/g).length;
    expect([galleries(555), galleries(1787)]).toEqual([10, 8]);
    expect(article(9007).albums[0].filter(({ caption }) => caption)).toHaveLength(4);
    expect(article(9007).videos).toHaveLength(1);
    expect(article(1781).html.match(/(?<=<iframe src="https:\/\/)[^/]+/g)).toEqual([
      "www.youtube-nocookie.com",
      "videopress.com",
    ]);
    expect(post(1168).isProtected).toBe(true);
  });

  test("a forbidden lead image and an HTML reply are handled", () => {
    expect(postsIn("featured-media-forbidden.json")[0].leadImageUrl).toBeUndefined();
    expect(reply("plain-permalinks-wp-json.html")).toBeUndefined();
  });
});
