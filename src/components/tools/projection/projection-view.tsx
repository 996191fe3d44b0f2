import { useRef } from "react";
import type { TextInput } from "react-native";
import { CoordinateField } from "@/src/components/tools/coordinate-field";
import { LetterFields } from "@/src/components/tools/letter-fields";
import { ToolPage, type ToolPageHandle } from "@/src/components/tools/tool-page";
import { Button } from "@/src/components/ui/button";
import { readProjection, useLegs, workOut } from "@/src/features/projection/projection.hooks";
import { CompassPlot } from "./compass-plot";
import { LegFields } from "./leg-fields";
import { LegList } from "./leg-list";
import { ProjectionAnswer } from "./projection-answer";

const EXAMPLE =
  "“187,44 m at 30,73°” means: face 30.73° clockwise from true north and go 187.44 m. " +
  "From N 61° 29.850 E 023° 45.600 that ends at N 61° 29.937 E 023° 45.708. Formulas work too: A×10 m at BC°.";

export function ProjectionView() {
  const stored = useLegs();
  const { tool, text, active, addLeg, selectLeg } = stored;
  const projection = readProjection(stored);
  const { legs, leg, solution } = workOut(projection);
  const page = useRef<ToolPageHandle>(null);
  const bearingField = useRef<TextInput>(null);
  return (
    <ToolPage ref={page} tool={tool} example={EXAMPLE}>
      <CoordinateField label="Start" value={tool.inputs.from} onChangeText={(from) => tool.set({ from })} />
      <CompassPlot projection={projection} onDrop={stored.keepDrag} onUndo={stored.undoDrag} />
      <LegFields
        typed={text}
        leg={leg}
        number={legs.length > 1 ? active + 1 : undefined}
        onChange={stored.edit}
        bearingRef={bearingField}
      />
      <LetterFields letters={solution.letters} values={tool.letters} onChange={tool.setLetter} />
      <ProjectionAnswer projection={projection} onUseModel={(model) => tool.set({ model })} />
      {solution.target && addLeg && (
        <Button
          label="Continue from here"
          icon="git-commit-outline"
          kind="outline"
          onPress={() => {
            addLeg();
            bearingField.current?.focus();
            page.current?.scrollToTop();
          }}
        />
      )}
      {legs.length > 1 && (
        <LegList
          legs={legs}
          active={active}
          stretches={solution.stretches}
          onSelect={(index) => {
            selectLeg(index);
            page.current?.scrollToTop();
          }}
          onRemove={stored.removeLeg}
        />
      )}
    </ToolPage>
  );
}
