import * as v from "valibot";
import { toast } from "@/src/features/notices/notices.store";
import type { ToolId } from "@/src/navigation/tool-list";
import { createPersistedStore } from "@/src/services/storage/persisted-store";

/** A tool's inputs as typed, by the names of its link's parameters. A letter's value stands under its capital. */
export type Inputs = Readonly<Record<string, string>>;

const LONGEST_TEXT = 20_000;
const NO_INPUTS: Inputs = {};

const useStore = createPersistedStore({
  name: "tool-inputs",
  subject: "tool inputs",
  version: 1,
  fields: { byTool: v.record(v.string(), v.record(v.string(), v.string())) },
  initial: { byTool: {} },
});

export const useStoredInputs = (id: ToolId): Inputs => useStore(({ byTool }) => byTool[id] ?? NO_INPUTS);

export const storedInputs = (id: ToolId): Inputs => useStore.getState().byTool[id] ?? NO_INPUTS;

/** Refuses text past the limit, and says so. */
export function fitsToolLimit(texts: string[]): boolean {
  const fits = texts.every((text) => text.length <= LONGEST_TEXT);
  if (!fits) toast("Too long: a tool takes 20,000 characters at most", { tone: "danger" });
  return fits;
}

export function storeInputs(id: ToolId, inputs: Inputs): boolean {
  const fits = fitsToolLimit(Object.values(inputs));
  if (fits) useStore.setState(({ byTool }) => ({ byTool: { ...byTool, [id]: inputs } }));
  return fits;
}

/** Swaps all of a tool's inputs. If that loses anything typed, the notice offers it back. */
export function replaceInputs(id: ToolId, blank: Inputs, inputs: Inputs, notice: string): void {
  const before = storedInputs(id);
  const losesSomething = Object.entries(before).some(
    ([name, text]) => text !== (blank[name] ?? "") && text !== inputs[name],
  );
  if (storeInputs(id, inputs) && losesSomething)
    toast(notice, { action: { label: "Undo", onPress: () => storeInputs(id, before) } });
}
