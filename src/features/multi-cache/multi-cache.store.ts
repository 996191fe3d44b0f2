import * as v from "valibot";
import { createPersistedStore } from "@/src/services/storage/persisted-store";

const formulaSession = v.object({
  id: v.string(),
  name: v.string(),
  note: v.string(),
  template: v.string(),
  /** As typed, by capital letter, so that a half-typed value is kept too. */
  variables: v.record(v.string(), v.string()),
  updatedAt: v.pipe(v.number(), v.minValue(0), v.maxValue(8.64e15)),
});

export type FormulaSession = v.InferOutput<typeof formulaSession>;

/** The most recently changed comes first. */
export const useFormulaSessions = createPersistedStore({
  name: "formula-sessions",
  subject: "multi-cache sessions",
  version: 1,
  fields: { sessions: v.array(formulaSession) },
  initial: { sessions: [] },
});

const without = (id: string) => useFormulaSessions.getState().sessions.filter((session) => session.id !== id);

export const saveSession = (session: FormulaSession): void =>
  useFormulaSessions.setState({ sessions: [session, ...without(session.id)] });

export const deleteSession = (id: string): void => useFormulaSessions.setState({ sessions: without(id) });
