import { useState } from "react";
import { useTool } from "@/src/features/tools/tools.hooks";
import { variablesFrom } from "@/src/lib/formula/typed-values";
import { parseCoordinate } from "@/src/lib/geo/parse-coordinate";
import { isSameLeg, type LegText } from "@/src/lib/projection/leg-text";
import { readLeg } from "@/src/lib/projection/read-leg";
import type { EarthModel } from "@/src/lib/projection/route";
import { solve } from "@/src/lib/projection/solution";
import { activeLegIn, inputsOf, legsIn, MOST_LEGS, PROJECTION_FORM } from "./projection.inputs";

const BLANK_LEG: LegText = { bearing: "", distance: "", unit: "m" };

interface Drag {
  leg: number;
  before: LegText;
  after: LegText;
}

/** The stored inputs, and all that can be done to them. */
function useLegs() {
  const tool = useTool(PROJECTION_FORM);
  const [drags, setDrags] = useState<Drag[]>([]);
  const texts = legsIn(tool.inputs);
  const active = activeLegIn(tool.inputs, texts.length);
  const text = texts[active] ?? BLANK_LEG;
  const lastDrag = drags.at(-1);

  function edit(changed: LegText) {
    const changedTexts = texts.map((old, index) => (index === active ? changed : old));
    tool.set(inputsOf(changedTexts, active));
  }

  function addLeg() {
    const added = { ...BLANK_LEG, unit: text.unit };
    tool.set(inputsOf([...texts.slice(0, active + 1), added, ...texts.slice(active + 1)], active + 1));
  }

  function removeLeg(removed: number) {
    const rest = texts.filter((_, index) => index !== removed);
    const inputs = {
      ...tool.inputs,
      ...tool.letters,
      ...inputsOf(rest, active - (removed < active ? 1 : 0)),
    };
    tool.replace(inputs, `Leg ${removed + 1} removed`);
  }

  function keepDrag(after: LegText) {
    if (isSameLeg(text, after)) return;
    setDrags([...drags, { leg: active, before: text, after }]);
    edit(after);
  }

  function undoDrag() {
    if (lastDrag) edit(lastDrag.before);
    setDrags(drags.slice(0, -1));
  }

  return {
    tool,
    texts,
    text,
    active,
    edit,
    keepDrag,
    removeLeg,
    selectLeg: (index: number) => tool.set({ leg: String(index) }),
    addLeg: texts.length < MOST_LEGS ? addLeg : undefined,
    // Only while nothing has been typed over the drag.
    undoDrag: lastDrag?.leg === active && isSameLeg(lastDrag.after, text) ? undoDrag : undefined,
  };
}

export function useProjection() {
  const stored = useLegs();
  const { tool, texts, active } = stored;
  // A drag is stored once, when it ends.
  const [dragged, setDragged] = useState<LegText>();

  const startReading = parseCoordinate(tool.inputs.from);
  const start = startReading.status === "ok" ? startReading.coordinate : undefined;
  const model: EarthModel = tool.inputs.model === "wgs84" ? "wgs84" : "sphere";
  const variables = variablesFrom(tool.letters);
  const storedLegs = texts.map((text) => readLeg(text, variables));
  const legs = storedLegs.map((leg, index) =>
    dragged && index === active ? readLeg(dragged, variables) : leg,
  );

  return {
    stored,
    model,
    hasStart: start !== undefined,
    legs,
    leg: legs[active] ?? readLeg(BLANK_LEG, {}),
    typed: dragged ?? stored.text,
    solution: solve(start, legs, active, model),
    showDrag: setDragged,
  };
}
