import { copyText, pastedText } from "@/src/features/notices/notices.actions";
import { toast } from "@/src/features/notices/notices.store";
import { useTool, type ToolForm } from "@/src/features/tools/tools.hooks";
import { storedInputs } from "@/src/features/tools/tools.store";
import {
  forwardShift,
  readTurn,
  ROT13,
  shiftText,
  type CaesarRules,
  type Turn,
} from "@/src/lib/ciphers/caesar";

const FIRST_TURN: Turn = { shift: ROT13, decoding: true };
const asInput = (turn: Turn) => String(forwardShift(turn));

const FORM: ToolForm<"text" | "shift" | "alphabet" | "brackets"> = {
  id: "caesar",
  blank: { text: "", shift: asInput(FIRST_TURN), alphabet: "26", brackets: "keep" },
  example: { text: "[Hint] Bukly aol ipn yvjr, ilopuk aol zwybjl" },
};

/** Reads the text when it is pressed, so that the table's rows need not be redrawn at each keystroke. */
export const copyShifted = (turn: Turn, rules: CaesarRules) =>
  void copyText(shiftText(storedInputs(FORM.id).text ?? "", forwardShift(turn), rules));

function useRules(alphabet: string, brackets: string): CaesarRules {
  return { alphabet: alphabet === "29" ? 29 : 26, keepBrackets: brackets !== "shift" };
}

export function useCaesar() {
  const tool = useTool(FORM);
  const { inputs, set, replace } = tool;
  const { text } = inputs;
  const rules = useRules(inputs.alphabet, inputs.brackets);
  const linkedTurn = readTurn(inputs.shift, rules.alphabet);
  const turn = linkedTurn ?? FIRST_TURN;
  const setTurn = (next: Turn) => set({ shift: asInput(next) });

  return {
    tool,
    text,
    rules,
    turn,
    /** Only a link can give a shift that cannot be used. */
    isShiftUnusable: !linkedTurn && inputs.shift.trim() !== "",
    setTurn,
    /** ROT13 is a shift of 13 on A–Z; on 29 letters the same shift is another cipher. */
    turnToRot13: () => set({ alphabet: "26", shift: asInput({ ...turn, shift: ROT13 }) }),
    setText: (typed: string) => set({ text: typed }),
    setKeepBrackets: (keep: boolean) => set({ brackets: keep ? "keep" : "shift" }),
    setFinnishLetters(included: boolean) {
      const alphabet = included ? 29 : 26;
      set({
        alphabet: String(alphabet),
        shift: asInput({ ...turn, shift: Math.min(turn.shift, alphabet - 1) }),
      });
    },
    /** The result becomes the text and the direction flips, so the old text is the new result. */
    swap: () =>
      set({
        text: shiftText(text, forwardShift(turn), rules),
        shift: asInput({ ...turn, decoding: !turn.decoding }),
      }),
    async paste() {
      const pasted = await pastedText();
      if (pasted) replace({ ...inputs, text: pasted }, "Pasted");
      else toast("Nothing to paste. Copy a hint first");
    },
  };
}

export type Caesar = ReturnType<typeof useCaesar>;
