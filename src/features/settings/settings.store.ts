import * as v from "valibot";
import { createPersistedStore } from "@/src/services/storage/persisted-store";

export const TEXT_SCALES = [0.9, 1.05, 1.2, 1.35, 1.5] as const;

export const useSettings = createPersistedStore({
  name: "settings",
  subject: "settings",
  version: 1,
  fields: {
    theme: v.picklist(["system", "light", "dark"]),
    textScale: v.picklist(TEXT_SCALES),
    notifyNewPosts: v.boolean(),
    /** Empty for the build's own address. */
    blogAddress: v.string(),
    calendarAddress: v.string(),
  },
  initial: { theme: "system", textScale: 1.05, notifyNewPosts: false, blogAddress: "", calendarAddress: "" },
});

export function stepTextScale(step: 1 | -1): void {
  useSettings.setState(({ textScale }) => ({
    textScale: TEXT_SCALES[TEXT_SCALES.indexOf(textScale) + step] ?? textScale,
  }));
}
