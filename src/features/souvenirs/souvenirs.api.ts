import { FeedError, type FeedEvent } from "@/src/lib/ical/ical.types";
import { cannedReply } from "@/src/services/network/canned-reply";
import { download } from "@/src/services/network/download";
import { DownloadError } from "@/src/services/network/download-error";
import { sampleFeed } from "./sample-feed";

// eslint-disable-next-line @typescript-eslint/no-require-imports -- the saved list must show without loading the parser
const feedReader = (): typeof import("@/src/lib/ical/read-feed") => require("@/src/lib/ical/read-feed");

const fetchSample = async () => cannedReply(sampleFeed(Date.now()));

/** An empty address is the sample calendar. */
export async function fetchFeed(address: string, signal?: AbortSignal): Promise<FeedEvent[]> {
  const { bytes } = await download(address, { signal, fetcher: address ? undefined : fetchSample });
  return feedReader().readFeed(bytes, Date.now());
}

export const explainFailure = (error: Error) =>
  error instanceof DownloadError || error instanceof FeedError
    ? error.message
    : "The calendar could not be read.";
