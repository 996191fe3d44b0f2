import type { Coordinate } from "@/src/lib/geo/coordinate";
import type { ByteString } from "@/src/lib/lua/lua.types";
import type { ByteCursor } from "./byte-cursor";
import { displayText } from "./text";

export interface CartridgeHeader {
  name: string;
  author: string;
  company: string;
  description: string;
  startDescription: string;
  /** Free text; builders offer "TourGuide", "Geocache", "Puzzle" and "Fiction". */
  activity: string;
  version: string;
  /** Unset for a cartridge that plays anywhere. */
  start?: Coordinate;
  /** 65535 when there is none, which is no object's id. */
  posterId: number;
  iconId: number;
  /** These three go to the script, so they stay bytes. */
  playerName: ByteString;
  completionCode: ByteString;
  device: ByteString;
}

/** "Play anywhere" is written as 360, 360. Builders leave 0, 0 when the author set no start. */
const startAt = (lat: number, lon: number): Coordinate | undefined =>
  Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0) ? { lat, lon } : undefined;

export function parseHeader(cursor: ByteCursor): CartridgeHeader {
  const text = () => displayText(cursor.string()).trim();

  const start = startAt(cursor.f64(), cursor.f64());
  cursor.skip(16); // Altitude and build time.
  const posterId = cursor.u16();
  const iconId = cursor.u16();
  const activity = text();
  const playerName = cursor.string();
  cursor.skip(8); // Player id.
  const name = text();
  cursor.string(); // GUID, which does not identify a cartridge reliably.
  const description = text();
  const startDescription = text();
  const version = text();
  const author = text();
  const company = text();
  const device = cursor.string();
  cursor.skip(4); // The length of the code, which also ends in a zero.
  const completionCode = cursor.string();

  return {
    name,
    author,
    company,
    description,
    startDescription,
    activity,
    version,
    start,
    posterId,
    iconId,
    playerName,
    completionCode,
    device,
  };
}
