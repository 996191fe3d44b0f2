import { Platform, Share } from "react-native";

/** Opens the share sheet. Gives false where there is none, as in most desktop browsers. */
export async function shareLink(url: string, title: string): Promise<boolean> {
  try {
    // Android ignores `url`, and iOS would send a `message` beside it.
    await Share.share(Platform.OS === "android" ? { title, message: url } : { title, url });
    return true;
  } catch (error) {
    // A browser reports a closed sheet as an error.
    return error instanceof Error && error.name === "AbortError";
  }
}
