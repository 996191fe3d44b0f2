type Player = {
  name: string;
  /** Matches a page or embed address after its scheme, and captures the video's id. */
  pattern: RegExp;
  embedRoot: string;
  /** The query that carries over. Autoplay never does. */
  query?: (url: string) => string | undefined;
};

function youTubeStart(url: string) {
  const [, hours = 0, minutes = 0, seconds = 0] =
    /[?&#](?:t|start)=(?:(\d+)h)?(?:(\d+)m)?(\d+)?/.exec(url) ?? [];
  const start = Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
  const list = /[?&]list=([\w-]+)/.exec(url)?.[1];
  return `playsinline=1${start ? `&start=${start}` : ""}${list ? `&list=${list}` : ""}`;
}

/** The only sites whose frames an article may hold. */
const players: Player[] = [
  {
    name: "YouTube",
    pattern:
      /^(?:(?:www\.|m\.)?youtube(?:-nocookie)?\.com\/(?:(?:embed|shorts|live|v)\/|watch\?(?:[^#]*&)?v=)|youtu\.be\/)([\w-]+)/,
    embedRoot: "https://www.youtube-nocookie.com/embed/",
    query: youTubeStart,
  },
  {
    name: "Vimeo",
    pattern: /^(?:player\.vimeo\.com\/video|(?:www\.)?vimeo\.com)\/(\d+)/,
    embedRoot: "https://player.vimeo.com/video/",
    // An unlisted video plays only with its hash.
    query: (url) => /(?:[?&]h=|\/\d+\/)(\w+)/.exec(url)?.[1]?.replace(/^/, "h="),
  },
  {
    name: "VideoPress",
    pattern: /^(?:videopress\.com|video\.wordpress\.com)\/(?:embed|v)\/(\w+)/,
    embedRoot: "https://videopress.com/embed/",
  },
  {
    name: "Dailymotion",
    pattern:
      /^(?:(?:www\.)?dailymotion\.com\/(?:embed\/)?video\/|geo\.dailymotion\.com\/[^?]*\?video=)([a-z\d]+)/,
    embedRoot: "https://geo.dailymotion.com/player.html?video=",
  },
];

/** For the content security policy. VideoPress redirects to the last. */
export const playerOrigins = [
  ...players.map(({ embedRoot }) => embedRoot.split("/", 3).join("/")),
  "https://video.wordpress.com",
];

/** The player for a video's address. Its own address is built from the id, never copied from the post. */
export function playerFor(url: string): { name: string; src: string } | undefined {
  const rest = url.replace(/^https?:\/\//, "");
  for (const { name, pattern, embedRoot, query } of players) {
    const id = pattern.exec(rest)?.[1];
    if (!id) continue;
    const extra = query?.(rest);
    return { name, src: embedRoot + id + (extra ? `?${extra}` : "") };
  }
  return undefined;
}
