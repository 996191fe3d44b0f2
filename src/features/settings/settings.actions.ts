import { Image } from "expo-image";
import { fetchHeadlines } from "@/src/features/blog/blog.api";
import { removeSavedPosts } from "@/src/features/blog/blog.storage";
import { readBlogAddress, readCalendarAddress } from "@/src/lib/address/typed-address";
import { DownloadError } from "@/src/services/network/download-error";
import { serverCache } from "@/src/services/network/server-cache";
import { useSettings } from "./settings.store";

export type AddressProblems = { blog?: string; calendar?: string };

function explained(error: unknown, address: string) {
  if (!(error instanceof DownloadError)) return "The blog could not be checked. Try again.";
  if (error.failure === "wrong-content" || error.status === 404)
    return "This site answered, but not as a WordPress blog. Check the address.";
  if (error.status === 401 || error.status === 403)
    return `${error.message} The blog’s posts are not public.`;
  if (error.failure !== "unreachable") return `${error.message} Try again later.`;
  return `${error.message} Check the spelling and your connection${address.startsWith("http:") ? ", or try https://" : "."}`;
}

/** Saves both addresses, or neither and says why. A new blog address is tried first. */
export async function saveAddresses(
  typedBlog: string,
  typedCalendar: string,
): Promise<AddressProblems | undefined> {
  const blog = readBlogAddress(typedBlog);
  const calendar = readCalendarAddress(typedCalendar);
  if (blog.address === undefined || calendar.address === undefined)
    return { blog: blog.problem, calendar: calendar.problem };
  try {
    if (blog.address && blog.address !== useSettings.getState().blogAddress)
      await fetchHeadlines(blog.address);
  } catch (error) {
    return { blog: explained(error, blog.address) };
  }
  useSettings.setState({ blogAddress: blog.address, calendarAddress: calendar.address });
  return undefined;
}

/** Removes what can be fetched again: posts, pictures, and every query, which includes the calendar feed. */
export async function clearCaches(): Promise<void> {
  await serverCache.cancelQueries();
  await removeSavedPosts();
  void serverCache.resetQueries();
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
