import { CoordinateField } from "@/src/components/tools/coordinate-field";
import { CoordinateResult } from "@/src/components/tools/coordinate-result";
import { ResultArea } from "@/src/components/tools/result-area";
import { ToolPage } from "@/src/components/tools/tool-page";
import { useTool, type ToolForm } from "@/src/features/tools/tools.hooks";
import { antipodeOf } from "@/src/lib/geo/antipode";
import { formatDmm } from "@/src/lib/geo/format";
import { parseCoordinate } from "@/src/lib/geo/parse-coordinate";

const FORM: ToolForm<"coordinate"> = {
  id: "antipode",
  blank: { coordinate: "" },
  example: { coordinate: "N 61° 29.850 E 023° 45.600" },
};

export function AntipodeView() {
  const tool = useTool(FORM);
  const reading = parseCoordinate(tool.inputs.coordinate);
  const antipode = reading.status === "ok" ? antipodeOf(reading.coordinate) : undefined;
  return (
    <ToolPage
      tool={tool}
      example="North and south trade places, and the longitude moves by 180°. Straight through the Earth from Tampere lies S 61° 29.850 W 156° 14.400, in the South Pacific."
    >
      <CoordinateField
        label="Coordinate"
        value={tool.inputs.coordinate}
        onChangeText={(coordinate) => tool.set({ coordinate })}
      />
      <ResultArea spoken={antipode && formatDmm(antipode)} hint="Enter a point to find the one opposite it.">
        {antipode && <CoordinateResult coordinate={antipode} name="Antipode" />}
      </ResultArea>
    </ToolPage>
  );
}
