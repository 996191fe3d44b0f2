import { randomUUID } from "expo-crypto";
import { useTool, type ToolForm } from "@/src/features/tools/tools.hooks";
import { fitsToolLimit, storeInputs } from "@/src/features/tools/tools.store";
import { deleteSession, saveSession, useFormulaSessions, type FormulaSession } from "./multi-cache.store";

type SessionContent = Omit<FormulaSession, "id" | "updatedAt">;

const FORM: ToolForm<"formula" | "session"> = {
  id: "multi-cache",
  blank: { formula: "", session: "" },
  example: { formula: "N 61° 29.(A+B)B0 E 023° 45.(A×2)CC", A: "3", B: "5", C: "0" },
  takesLetters: true,
};

function save(id: string, content: SessionContent) {
  const { name, note, template, variables } = content;
  const texts = [name, note, template, ...Object.values(variables)];
  if (!fitsToolLimit(texts)) return;
  if (texts.every((text) => text === "")) deleteSession(id);
  else saveSession({ ...content, id, updatedAt: Date.now() });
  storeInputs(FORM.id, { session: id });
}

/**
 * The tool's inputs hold either the id of the open session or a draft from a link or the example. So a link,
 * Clear and the example only turn away from a session and never change it. Typing makes a draft a new session.
 */
export function useMultiCache() {
  const tool = useTool(FORM);
  const sessions = useFormulaSessions((state) => state.sessions);
  const open = sessions.find(({ id }) => id === tool.inputs.session);
  const content: SessionContent = open ?? {
    name: "",
    note: "",
    template: tool.inputs.formula,
    variables: tool.letters,
  };
  return {
    tool: { ...tool, isBlank: !open && content.template === "" },
    sessions,
    openId: open?.id,
    content,
    edit: (changes: Partial<SessionContent>) => save(open?.id ?? randomUUID(), { ...content, ...changes }),
    /** Without an id, starts a new session. */
    turnTo(session = "") {
      if (open || content.template === "") storeInputs(FORM.id, { session });
      else tool.replace({ session }, "Session opened");
    },
  };
}
