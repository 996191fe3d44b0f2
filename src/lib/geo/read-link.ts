import { tidied } from "./plain-marks";
import { readPair, type CoordinateReading } from "./read-pair";
import { refusal } from "./reading";

export const LINK =
  /\b(?:geo:|maps:|https?:\/\/|www\.|google\.[a-z.]{2,6}\/maps|maps\.(?:app|apple|google)\.|goo\.gl\/)\S*/i;

const NUMBER = "([+-]?\\d{1,3}(?:\\.\\d{1,20})?)";
const pattern = (source: string) => new RegExp(source.replaceAll("#N", NUMBER), "i");

/** Where links keep a point: a pin before a search, and a search before the centre of the view. */
const PLACES = [
  pattern("^.*!3d#N!4d#N"),
  pattern("[?&]mlat=#N&mlon=#N"),
  /[?&](?:q|query|daddr|destination|coordinate)=(?:loc:)?([^&(#]{3,160})/i,
  /\/(?:place|search)\/([^/?@]{3,160})/i,
  pattern("/dir/(?:[^/@]{0,200}/){0,10}#N, ?#N(?:/@|/?$)"),
  pattern("^geo: ?#N, ?#N(?![\\d.])"),
  pattern("[?&#](?:ll|center|cp)=#N[,~] ?#N"),
  pattern("[?&#]lat=#N&(?:lon|lng)=#N"),
  pattern("@#N,#N"),
  pattern("map=[\\d.]{1,8}/#N/#N"),
];

function decoded(link: string) {
  try {
    return decodeURIComponent(link);
  } catch {
    return link;
  }
}

export function readLink(link: string): CoordinateReading {
  // Android writes geo:0,0 where the point is in the query.
  const text = decoded(link.replaceAll("+", " ")).replace(/^geo:0(?:\.0+)?,0(?:\.0+)?(?=\?(?:.*&)?q=)/i, "");
  for (const place of PLACES) {
    const [, first, second] = place.exec(text) ?? [];
    if (first === undefined) continue;
    const reading = readPair(second ? `${first}; ${second}` : tidied(first));
    if (reading.status === "ok") return { ...reading, notation: "link" };
    if (second) return reading;
  }
  return refusal(
    "link-has-no-coordinates",
    "This link holds no coordinates. Open it and copy them from the map",
  );
}
