import * as v from "valibot";
import { createPersistedStore } from "@/src/services/storage/persisted-store";

/** "platform" is the phone's own map, which needs a signal. */
export const useMapChoice = createPersistedStore({
  name: "map",
  subject: "choice of map",
  version: 1,
  fields: { base: v.picklist(["platform", "drawn"]) },
  initial: { base: "platform" },
});
