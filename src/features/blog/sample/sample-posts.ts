import { samplePictures as pictures } from "./sample-pictures";

interface SamplePost {
  slug: string;
  title: string;
  lead?: string;
  /** The first paragraph, which is also the excerpt. */
  opening: string;
  more?: string;
}

// The .invalid domain can never be a real site.
export const sampleLink = (slug: string) => `https://sample.invalid/${slug}/`;

const link = (slug: string, text: string) => `<a href="${sampleLink(slug)}">${text}</a>`;
const figure = (src: string, caption: string) =>
  `<figure class="wp-block-image"><img src="${src}" width="1200" height="800" alt=""><figcaption>${caption}</figcaption></figure>`;
const list = (...items: string[]) => `<ul><li>${items.join("</li><li>")}</li></ul>`;
const table = (...rows: string[][]) =>
  `<table>${rows.map((cells, row) => `<tr>${cells.map((cell) => (row ? `<td>${cell}</td>` : `<th>${cell}</th>`)).join("")}</tr>`).join("")}</table>`;

/** Newest first. */
export const samplePosts: SamplePost[] = [
  {
    slug: "welcome",
    title: "Welcome to the toolkit",
    lead: pictures.lake,
    opening:
      "Your community’s blog, its souvenir calendar, a cartridge player and twelve puzzle tools, in one pocket.",
    more: `${figure(pictures.lake, "Tap any picture to see it on the whole screen.")}<p>These posts are samples that come with the app. To read your own community’s, see ${link("connect-your-blog", "Connect your blog")}.</p><h2>Where to start</h2>${list(link("a-cache-hunt-in-pictures", "A cache hunt in pictures"), link("playing-a-cartridge", "Playing a cartridge"), link("reading-offline", "Reading without a signal"))}`,
  },
  {
    slug: "a-cache-hunt-in-pictures",
    title: "A cache hunt in pictures",
    lead: pictures.box,
    opening:
      "From the signpost to the walk home, in six pictures. Tap one, then swipe to the next or pinch to zoom.",
    more: `<figure class="wp-block-gallery">${[
      figure(pictures.sign, "The signpost at the car park"),
      figure(pictures.trail, "The trail over the ridge"),
      figure(pictures.boulder, "The split boulder from the hint"),
      figure(pictures.box, "The cache, dry and well stocked"),
      figure(pictures.lake, "Sunset at the lake"),
      figure(pictures.nightTrail, "Home by moonlight"),
    ].join(
      "",
    )}</figure><p>Stuck at the boulder? Read ${link("the-last-ten-metres", "The last ten metres")}.</p>`,
  },
  {
    slug: "connect-your-blog",
    title: "Connect your blog",
    opening:
      "The app reads any public WordPress blog. Open Settings, type the blog’s address and press Save addresses.",
    more: "<p>The site’s name is enough, such as <code>example.org</code>. The calendar address below it takes the community’s iCalendar feed.</p>",
  },
  {
    slug: "winter-caching",
    title: "Winter caching: talvikätköily",
    lead: pictures.winter,
    opening:
      "Snow hides the ground and records every step. Choose caches marked as available in winter, and start early.",
    more: `${figure(pictures.winter, "Hides above the snow line stay findable all year.")}${list("Keep the phone in an inside pocket: cold drains it fast.", "Bring a pencil, since ink freezes.", "Walk on past the hide, so that your tracks do not end at it.")}`,
  },
  {
    slug: "reading-offline",
    title: "Reading without a signal",
    opening:
      "Every post that has appeared in the list is saved, up to 500 of them. Scroll through the blog before you set out.",
    more: "<p>Search works offline too, through the whole text of the saved posts. Pictures that you have not looked at yet need a connection, and so does video.</p>",
  },
  {
    slug: "playing-a-cartridge",
    title: "Playing a cartridge",
    lead: pictures.trail,
    opening:
      "A cartridge is a story that you play by walking. Import its .gwc file on the Cartridges tab and go to the start.",
    more: `<p>The map shows you and the zones nearby, and a zone’s border thickens as you approach. On a long game, ${link("save-your-game", "save as you go")}.</p>`,
  },
  {
    slug: "coordinate-formats",
    title: "One place, three ways to write it",
    opening:
      "Cache listings use degrees and minutes, and most maps use decimal degrees. The converter reads all three forms.",
    more: table(
      ["Form", "Latitude", "Longitude"],
      ["DD", "61.497500", "23.760000"],
      ["DMM", "N 61° 29.850", "E 023° 45.600"],
      ["DMS", "N 61° 29′ 51″", "E 023° 45′ 36″"],
    ),
  },
  {
    slug: "the-last-ten-metres",
    title: "The last ten metres",
    lead: pictures.boulder,
    opening:
      "When the distance drops under ten metres, put the phone away and look. Where would you hide it?",
    more: `<p>Your position and the hider’s can each be several metres off.<sup><a href="#note-1">1</a></sup> Look for sticks that lie too neatly, or one stone without moss.</p>${figure(pictures.boulder, "A crack like this is always worth a look.")}<hr><p id="note-1">1. More under wet trees and beside cliffs. Hiders can help by ${link("averaging-coordinates", "averaging")}.</p>`,
  },
  {
    slug: "projecting-a-waypoint",
    title: "Projecting a waypoint",
    opening:
      "“Go 250 metres on a bearing of 40°.” Give the projection tool the start, the bearing and the distance, and it gives the spot.",
    more: "<p>Bearings count clockwise from true north. A compass points to magnetic north, which in Finland lies about ten degrees further east.</p>",
  },
  {
    slug: "decoding-hints",
    title: "Decoding hints with ROT13",
    opening:
      "Hints are scrambled so that you do not read them by accident. Each letter moves thirteen places along the alphabet.",
    more: "<blockquote><p>Haqre gur fcehpr</p></blockquote><p>Paste that into the Caesar tool. If a text uses another shift, the table of all shifts shows which.</p>",
  },
  {
    slug: "night-caches",
    title: "Night caches",
    lead: pictures.nightTrail,
    opening:
      "Follow reflectors from tree to tree. They shine brightest when the lamp is close to your eyes, so wear it on your head.",
    more: "<p>Mark where you parked, carry a spare light, and tell someone where you are going.</p>",
  },
  {
    slug: "gade-puzzles",
    title: "How a Gade puzzle works",
    opening:
      "Sort the digits that you found, add the digits that are missing, and name them A, B, C and so on.",
    more: "<p>The year 1952 sorts to 1259, and the missing digits are 034678. So A is 1, B is 2, C is 5, D is 9 and E is 0. The Gade tool puts them into the formula for you.</p>",
  },
  {
    slug: "souvenirs",
    title: "Never miss a souvenir",
    opening:
      "Some souvenirs can be earned only on certain days. The Souvenirs tab lists those that are coming or under way.",
    more: "<p>Add one to your own calendar with a tap, and hide it once you have earned it.</p>",
  },
  {
    slug: "what-to-pack",
    title: "What to pack",
    lead: pictures.sign,
    opening: "A pen is the only thing that you cannot do without. A few more save many a trip.",
    more: list(
      "Tweezers for tiny logs",
      "A torch and a small mirror",
      "Gloves",
      "A power bank",
      "A bag for litter",
    ),
  },
  {
    slug: "multi-cache-formulas",
    title: "Formulas in a multi-cache",
    opening:
      "Paste the final’s formula into the multi-cache solver before you leave, and fill in each letter at its stage.",
    more: "<pre>N 61° 29.(A+B)C0\nE 023° 45.(A×2)00</pre><p>The solver says which letters are still missing, and warns if the result cannot be a coordinate.</p>",
  },
  {
    slug: "word-values",
    title: "Word values with Å, Ä and Ö",
    opening: "A is 1 and Z is 26. Finnish puzzles carry on with Å as 27, Ä as 28 and Ö as 29.",
    more: "<p>So <em>öljy</em> is 29 + 12 + 10 + 25 = 76, and its digit sum is 13.</p>",
  },
  {
    slug: "averaging-coordinates",
    title: "Better coordinates for your own hide",
    opening:
      "One reading can be far off. Lay the phone at the hide and let the GPS averaging tool run for a few minutes.",
    more: "<p>It drops the stray readings and trusts the accurate ones most. Come back on another day to check the result.</p>",
  },
  {
    slug: "save-your-game",
    title: "Save your game",
    opening:
      "A cartridge can take hours, and a battery may not. Press Save after each stage, and resume from the library later.",
  },
  {
    slug: "morse-code",
    title: "When the puzzle beeps",
    opening:
      "The Morse tool reads typed dots and dashes, listens through the microphone, or decodes an audio file.",
    more: "<p>Try typing <code>-.-. .- -.-. .... .</code></p>",
  },
  {
    slug: "caching-words",
    title: "Words in the logs",
    opening: "Logs are full of short forms. These are the ones that you will meet first.",
    more: table(
      ["Word", "Meaning"],
      ["FTF", "First to find"],
      ["DNF", "Did not find"],
      ["TFTC", "Thanks for the cache"],
      ["Jästi", "A muggle: someone who does not know the game"],
    ),
  },
  {
    slug: "difficulty-and-terrain",
    title: "Difficulty and terrain",
    opening:
      "Each cache has two ratings from one to five: how hard it is to find or solve, and how hard it is to reach.",
    more: "<p>Terrain one suits a wheelchair. Terrain five needs equipment, such as a boat or ropes.</p>",
  },
  {
    slug: "log-your-dnf",
    title: "Log the ones that you did not find",
    opening:
      "A “did not find” log is no defeat. It tells the owner that the cache may be gone, and the next seeker what to expect.",
  },
  {
    slug: "trackables",
    title: "Found a trackable?",
    opening:
      "A tag with a code is a traveller. Log that you took it, and move it on to another cache within a couple of weeks.",
    more: "<p>Keep the code out of your photos: it is the proof of having held the tag.</p>",
  },
  {
    slug: "leave-no-trace",
    title: "Leave no trace",
    opening:
      "Keep to paths where you can, leave moss and nests alone, and put the cache back just as you found it.",
  },
  {
    slug: "your-first-find",
    title: "Your first find",
    opening:
      "Pick a regular-sized cache with low ratings that someone has found this week. Sign the logbook, and you are a geocacher.",
    more: `<p>Before you go, see ${link("what-to-pack", "what to pack")}.</p>`,
  },
];
