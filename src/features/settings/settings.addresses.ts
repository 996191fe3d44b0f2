import { readBlogAddress, readCalendarAddress } from "@/src/lib/address/typed-address";
import { useSettings } from "./settings.store";

/** A community's own addresses, set when its app is built. */
export const builtInAddresses = {
  blog: readBlogAddress(process.env.EXPO_PUBLIC_BLOG_URL ?? "").address ?? "",
  calendar: readCalendarAddress(process.env.EXPO_PUBLIC_CALENDAR_URL ?? "").address ?? "",
};

// Each is the user's address, else the build's, else empty, which stands for the sample content.
export const blogAddress = (settings = useSettings.getState()) =>
  settings.blogAddress || builtInAddresses.blog;
export const useBlogAddress = () => useSettings(blogAddress);
export const useCalendarAddress = () =>
  useSettings((settings) => settings.calendarAddress || builtInAddresses.calendar);
