import { CoordinateField } from "@/src/components/tools/coordinate-field";
import { CoordinateResult } from "@/src/components/tools/coordinate-result";
import { DistanceFromMe } from "@/src/components/tools/distance-from-me";
import { ResultArea } from "@/src/components/tools/result-area";
import { ToolPage } from "@/src/components/tools/tool-page";
import { useTool, type ToolForm } from "@/src/features/tools/tools.hooks";
import { formatDmm } from "@/src/lib/geo/format";
import { parseCoordinate } from "@/src/lib/geo/parse-coordinate";

const FORM: ToolForm<"coordinate"> = {
  id: "converter",
  blank: { coordinate: "" },
  example: { coordinate: "N 61° 29.850 E 023° 45.600" },
};

export function ConverterView() {
  const tool = useTool(FORM);
  const reading = parseCoordinate(tool.inputs.coordinate);
  const point = reading.status === "ok" ? reading.coordinate : undefined;
  return (
    <ToolPage
      tool={tool}
      example="A degree has 60 minutes and a minute 60 seconds. So 61° 29.850 (DMM) is 61.4975° (DD) and 61° 29' 51″ (DMS)."
    >
      <CoordinateField
        label="Coordinate"
        value={tool.inputs.coordinate}
        onChangeText={(coordinate) => tool.set({ coordinate })}
      />
      <ResultArea spoken={point && formatDmm(point)} hint="Type or paste a coordinate in any format.">
        {point && (
          <>
            <CoordinateResult coordinate={point} />
            <DistanceFromMe target={point} />
          </>
        )}
      </ResultArea>
    </ToolPage>
  );
}
