import * as v from "valibot";
import { createPersistedStore } from "@/src/services/storage/persisted-store";

export const usePlayPrefs = createPersistedStore({
  name: "play",
  subject: "play settings",
  version: 1,
  fields: {
    muted: v.boolean(),
    toldOfBackgroundPause: v.boolean(),
    /** Counts for the sample cartridge alone. */
    practiceWalk: v.boolean(),
  },
  initial: {
    muted: false,
    toldOfBackgroundPause: false,
    practiceWalk: false,
  },
});
