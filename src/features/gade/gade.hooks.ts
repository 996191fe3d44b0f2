import { useState } from "react";
import { toast } from "@/src/features/notices/notices.store";
import { useTool, type ToolForm } from "@/src/features/tools/tools.hooks";
import { gadeKey, gadeRow, keyAsText, usualLetterMode, type LetterMode } from "@/src/lib/ciphers/gade";
import type { Variables } from "@/src/lib/formula/formula.types";
import { solveTemplate } from "@/src/lib/formula/template";

const FORM: ToolForm<"answer" | "formula" | "letters" | "repeat"> = {
  id: "gade",
  // `letters` is blank while the answer decides it.
  blank: { answer: "", formula: "", letters: "", repeat: "off" },
  example: { answer: "1779", formula: "N ja° fd.kie E efg° hi.jee" },
};

const NO_KEY: Variables = {};
const FLIP_NOTICES = {
  skip: "The answer has a digit, so its letters are now skipped",
  convert: "The answer has no digits, so its letters now count",
};

const hasLetters = (text: string) => /\p{L}/u.test(text);

/** The letters whose digit the last edit changed. */
function useChangedLetters(key: Variables) {
  const [seen, setSeen] = useState({ key, changed: "" });
  if (keyAsText(key) !== keyAsText(seen.key)) {
    const changed = Object.keys(key).filter(
      (letter) => seen.key[letter] !== undefined && seen.key[letter] !== key[letter],
    );
    setSeen({ key, changed: changed.join("") });
  }
  return seen.changed;
}

export function useGade() {
  const tool = useTool(FORM);
  const { inputs, set } = tool;
  const { answer, formula } = inputs;
  const chosenMode = inputs.letters === "convert" || inputs.letters === "skip" ? inputs.letters : undefined;
  const letterMode = chosenMode ?? usualLetterMode(answer);
  const repeat = inputs.repeat === "on";
  const row = gadeRow(answer, letterMode);
  // No digits would give the key 0123456789, and with it a coordinate that looks real.
  const key = row.digitCount > 0 ? gadeKey(row, repeat) : NO_KEY;
  const changed = useChangedLetters(key);

  return {
    tool,
    answer,
    formula,
    letterMode,
    /** The answer's letters are skipped by the rule, and not by the user's choice. */
    skipsByRule: !chosenMode && letterMode === "skip" && hasLetters(answer),
    repeat,
    row,
    key,
    changed,
    solution: solveTemplate(formula, key),
    setAnswer(typed: string) {
      const mode = usualLetterMode(typed);
      if (!chosenMode && mode !== letterMode && hasLetters(answer) && hasLetters(typed))
        toast(FLIP_NOTICES[mode]);
      // A choice made for one puzzle must not carry over to the next.
      set(typed === "" ? { answer: "", letters: "" } : { answer: typed });
    },
    setFormula: (typed: string) => set({ formula: typed }),
    setLetterMode: (mode: LetterMode) => set({ letters: mode }),
    setRepeat: (on: boolean) => set({ repeat: on ? "on" : "off" }),
  };
}

export type Gade = ReturnType<typeof useGade>;
