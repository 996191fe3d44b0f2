import fc from "fast-check";
import { articlePage, readTap } from "./article-page";
import { findAll, parse, plainText } from "./dom";
import { prepareArticle } from "./prepare-article";

const postUrl = "https://blog.example/2024/05/walk/";
const prepare = (html: string) => prepareArticle(html, postUrl);
const at = (name: string) => `https://blog.example/${name}`;
const everyElement = (html: string) => {
  const all = [];
  findAll(parse(html.replace(/<(\/?)(script|style|svg)/gi, "<$1x-$2")), (element) => all.push(element) < 0);
  return all;
};

describe("untrusted markup", () => {
  const pieces = [
    ...[
      "<script>x()</script>",
      "<style>",
      "<svg onload=x()>",
      "<math><mi>",
      "<noscript>",
      "</noscript>",
      "<!--",
    ],
    ...[
      "-->",
      "<![CDATA[",
      '"',
      "'",
      ">",
      "<",
      "&lt;script&gt;",
      "&quot; onload=&quot;x()",
      "</a>",
      "<form>",
    ],
    ...[
      '<a href="',
      "<img src=",
      '<iframe src="',
      '<p id="',
      '<img src=a.png alt="',
      "<video src=",
      " onerror=x() ",
    ],
    ...[
      "javascript:x()",
      " jaVa\tscript:x()",
      "data:text/html,x",
      "https://youtu.be/abc",
      "<base href=//e.example>",
    ],
    ...[
      '<td colspan="',
      '<p style="',
      '<iframe srcdoc="',
      '<div class="gallery">',
      "<meta http-equiv=refresh>",
    ],
  ];

  test("no mix of hostile pieces yields a script, a handler or a foreign address", () => {
    const markup = fc
      .array(fc.constantFrom(...pieces), { maxLength: 12, size: "max" })
      .map((parts) => parts.join(""));
    fc.assert(
      fc.property(markup, (html) => {
        const article = prepare(html);
        for (const { name, attribs } of everyElement(article.html)) {
          expect(name).toMatch(/^(?:a|p|td|div|span|figure|button|img|iframe)$/);
          expect(Object.keys(attribs).join(" ")).not.toMatch(/\bon|style|srcdoc/);
          expect(attribs.href ?? attribs.src ?? "#").toMatch(/^(?:https:|#)/);
          if (name === "iframe")
            expect(attribs.src).toMatch(/^https:\/\/www\.youtube-nocookie\.com\/embed\//);
        }
        for (const url of [...article.links, ...article.videos]) expect(url).toMatch(/^https:/);
      }),
      { seed: 7, numRuns: 2000 },
    );
  });

  test("a frame from an unlisted or look-alike host becomes a link", () => {
    const article = prepare('<iframe src="https://www.youtube.com.evil.example/embed/abc"></iframe>');
    expect(article.html).not.toContain("<iframe");
    expect(plainText(article.html)).toBe("Open embedded content on youtube.com.evil.example");
  });

  test("very deep markup keeps its text", () => {
    expect(plainText(prepare(`${"<div>".repeat(20_000)}deep`).html)).toBe("deep");
  });

  test("the title and the anchor stay text in the page", () => {
    const trap = "</title></script><script>x()</script>";
    const page = articlePage({
      title: trap,
      date: "",
      article: prepare(""),
      look: {},
      anchor: trap,
      nonce: "n",
      secret: "s",
    });
    expect(page.match(/<script/g)).toHaveLength(1);
  });

  test("a message counts only with the secret, and only for what the article holds", () => {
    const article = prepare('<a href="/other/">Other</a>');
    const read = (message) => readTap(JSON.stringify(message), "secret", article);
    expect(read({ secret: "secret", link: "0" })).toEqual({ kind: "link", url: at("other/") });
    expect(read({ secret: "guess", link: "0" })).toBeUndefined();
    expect(read({ secret: "secret", link: "length" })).toBeUndefined();
    expect(readTap({ not: "text" }, "secret", article)).toBeUndefined();
  });
});

describe("galleries", () => {
  const both = (item: (name: string) => string) => item("a") + item("b");
  test.each(
    Object.entries({
      classic: `<div class='galleryid-1 gallery'>${both((n) => `<figure class='gallery-item'><div><a href='/walk/${n}/'><img src='/${n}-150x150.jpg'></a></div><figcaption class='gallery-caption'> ${n} </figcaption></figure>`)}</div>`,
      "classic, old theme": `<style>p{}</style><div class="gallery">${both((n) => `<dl class="gallery-item"><dt><img src="/${n}.jpg?w=150"></dt><dd class="gallery-caption">${n}</dd></dl><br>`)}</div>`,
      "block v1": `<figure class="wp-block-gallery"><ul>${both((n) => `<li><figure><a href="/${n}.jpg"><img src="/small.jpg"></a><figcaption>${n}</figcaption></figure></li>`)}</ul></figure>`,
      "block v2": `<figure class="wp-block-gallery has-nested-images">${both((n) => `<figure class="wp-block-image"><img src="/s.jpg" srcset="/${n}.jpg 2000w,/s.jpg?resize=300,200 300w"><figcaption><em>${n}</em></figcaption></figure>`)}</figure>`,
      "Jetpack tiled block": `<div class="wp-block-jetpack-tiled-gallery"><div>${both((n) => `<figure class="tiled-gallery__item"><img src="/s.jpg" data-url="/${n}.jpg" data-image-caption="&lt;p&gt;${n}&lt;/p&gt;"></figure>`)}</div></div>`,
      "Jetpack tiled": `<div class="tiled-gallery">${both((n) => `<div class="tiled-gallery-item"><img src="/s.jpg" data-orig-file="/${n}.jpg"><img class="grayscale" src="/g.jpg"><div class="tiled-gallery-caption">${n}</div></div>`)}</div>`,
      "Jetpack slideshow block": `<div class="wp-block-jetpack-slideshow"><ul>${both((n) => `<li><figure><img src="/${n}.jpg"><figcaption>${n}</figcaption></figure></li>`)}</ul><a role="button"></a></div>`,
      "Jetpack slideshow": `<p class="jetpack-slideshow-noscript">Needs JavaScript.</p><div class="jetpack-slideshow" data-gallery='[{"src":"/a.jpg","caption":"a"},{"src":"/b.jpg","caption":"b"}]'></div>`,
    }),
  )("%s becomes one album of full-size pictures", (_kind, html) => {
    const article = prepare(html);
    expect(article.albums).toMatchObject([
      [
        { uri: at("a.jpg"), caption: "a" },
        { uri: at("b.jpg"), caption: "b" },
      ],
    ]);
    expect(plainText(article.html)).toBe("");
  });

  test("the caption of a whole gallery stays in the article", () => {
    const { html } = prepare(
      '<figure class="wp-block-gallery"><figure><img src="/a.jpg"></figure><figcaption>All of it</figcaption></figure>',
    );
    expect(plainText(html)).toBe("All of it");
  });
});

describe("a picture that stands alone", () => {
  test("keeps its caption, is upgraded to https and falls back to the copy in the post", () => {
    const { albums } = prepare(
      '<div class="wp-caption"><img src="http://blog.example/a-300x200.jpg" alt="Pine"><p class="wp-caption-text">Old &amp; bent</p></div><img src="/b.jpg">',
    );
    expect(albums).toEqual([
      [{ uri: at("a.jpg"), fallbackUri: at("a-300x200.jpg"), caption: "Old & bent", alt: "Pine" }],
      [{ uri: at("b.jpg") }],
    ]);
  });

  test("is found behind a lazy-loading placeholder, once", () => {
    const { albums } = prepare(
      '<img src="data:image/gif;base64,R0" srcset="data:x 1w" data-lazy-src="/a.jpg"><noscript><img src="/a.jpg"></noscript>',
    );
    expect(albums).toEqual([[{ uri: at("a.jpg") }]]);
  });

  test("keeps a link that leads elsewhere, but not one to its own page", () => {
    const { links, albums } = prepare(
      `<a href="https://shop.example/x"><img src="/a.jpg"></a><a href="${postUrl}b/"><img src="/b.jpg"></a>`,
    );
    expect(albums).toHaveLength(2);
    expect(links).toEqual(["https://shop.example/x"]);
  });
});

describe("video", () => {
  test.each([
    [
      "<p>https://youtu.be/ab-c_d?t=1m5s</p>",
      "https://www.youtube-nocookie.com/embed/ab-c_d?playsinline=1&start=65",
    ],
    [
      '<iframe src="//www.youtube.com/embed/abc?autoplay=1"></iframe>',
      "https://www.youtube-nocookie.com/embed/abc?playsinline=1",
    ],
    [
      '<div class="wp-block-embed__wrapper">\nhttps://vimeo.com/12/ab3\n</div>',
      "https://player.vimeo.com/video/12?h=ab3",
    ],
  ])("%s plays in a frame that cannot navigate the page", (html, src) => {
    const frame = everyElement(prepare(html).html).find(({ name }) => name === "iframe");
    expect(frame.attribs.src).toBe(src);
    expect(frame.attribs.sandbox).not.toMatch(/top-navigation|popups/);
  });

  test("a file becomes a tile, in the format that phones play, and a backdrop is left out", () => {
    const { videos } = prepare(
      '<video controls><source src="/a.webm"><source src="/a.mp4?_=1"></video><video autoplay muted loop src="/b.mp4"></video>',
    );
    expect(videos).toEqual([at("a.mp4?_=1")]);
  });
});

test("a footnote link scrolls, whether or not it names the post", () => {
  const { html, links } = prepare(`<a href="#n%C3%A4">1</a><a href="${postUrl}#nä">2</a><p id="nä">Note</p>`);
  expect(links).toEqual([]);
  expect(html.match(/data-anchor="nä"/g)).toHaveLength(2);
  expect(html).toContain('id="post-nä"');
});

test("an embed of another post keeps its link and loses its frame", () => {
  const { links } = prepare(
    '<blockquote class="wp-embedded-content"><a href="/other/">Other</a></blockquote><iframe class="wp-embedded-content" src="/other/embed/"></iframe>',
  );
  expect(links).toEqual([at("other/")]);
});
