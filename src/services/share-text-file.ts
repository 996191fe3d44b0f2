import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Hands a text file to another app. `name` must be a plain file name. */
export async function shareTextFile(name: string, text: string, mimeType = "text/plain"): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
