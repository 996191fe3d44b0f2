import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useLayoutEffect } from "react";
import type { RouteProps } from "@/src/navigation/routes";
import type { ToolId, ToolRoutes } from "@/src/navigation/tool-list";
import { replaceInputs, storedInputs, storeInputs, useStoredInputs, type Inputs } from "./tools.store";

/** Declare it once, outside the view. */
export interface ToolForm<Name extends string> {
  id: ToolId;
  /** Every input, by the name of its link parameter, with the text that it starts with. */
  blank: Record<Name, string>;
  /** The inputs of the worked example, letters included. */
  example: Inputs;
  /** Whether a link may also give values to letters: `A=3`. */
  takesLetters?: boolean;
}

export interface ToolControls {
  isBlank: boolean;
  clear(): void;
  showExample(): void;
}

export interface ToolState<Name extends string> extends ToolControls {
  inputs: Record<Name, string>;
  /** The typed values of letters, by capital. */
  letters: Inputs;
  /** Changes the named inputs and keeps the rest. */
  set(changes: Partial<Record<Name, string>>): void;
  setLetter(letter: string, text: string): void;
  /** Swaps all inputs, with a notice that offers Undo. */
  replace(inputs: Inputs, notice: string): void;
}

const LETTER = /^[A-ZÅÄÖ]$/;

function inputsInLink({ blank, takesLetters }: ToolForm<string>, params: object): Inputs {
  return Object.fromEntries(
    Object.entries(params).flatMap(([name, value]: [string, unknown]) => {
      // A parameter that is given twice arrives as a list.
      const text = String([value].flat().at(-1) ?? "");
      if (Object.hasOwn(blank, name)) return [[name, text]];
      const letter = name.normalize("NFC").toUpperCase();
      return takesLetters && LETTER.test(letter) ? [[letter, text]] : [];
    }),
  );
}

function useLinkedInputs(form: ToolForm<string>) {
  const { params } = useRoute();
  const navigation = useNavigation<RouteProps<keyof ToolRoutes>["navigation"]>();
  useLayoutEffect(() => {
    const linked = inputsInLink(form, params ?? {});
    if (Object.keys(linked).length > 0) replaceInputs(form.id, form.blank, linked, "Inputs replaced");
  }, [form, params]);
  // The link is spent: a reload must not put it back over what has been typed since.
  useEffect(() => {
    if (params && Object.keys(params).length > 0) navigation.replaceParams({});
  }, [navigation, params]);
}

/** A tool's remembered inputs, filled from its link. Call it once, in the tool's view. */
export function useTool<Name extends string>(form: ToolForm<Name>): ToolState<Name> {
  const { id, blank, example } = form;
  const stored = useStoredInputs(id);
  useLinkedInputs(form);
  const blankInputs: Inputs = blank;
  const change = (changes: object) => void storeInputs(id, { ...storedInputs(id), ...changes });
  const replace = (inputs: Inputs, notice: string) => replaceInputs(id, blank, inputs, notice);
  return {
    inputs: { ...blank, ...stored },
    letters: Object.fromEntries(Object.entries(stored).filter(([name]) => LETTER.test(name))),
    isBlank: Object.entries(stored).every(([name, text]) => text === (blankInputs[name] ?? "")),
    set: change,
    setLetter: (letter, text) => change({ [letter]: text }),
    replace,
    clear: () => replace({}, "Cleared"),
    showExample: () => replace(example, "Example filled in"),
  };
}
