import { StyleSheet, View } from "react-native";
import { CoordinateResult } from "@/src/components/tools/coordinate-result";
import { DistanceFromMe } from "@/src/components/tools/distance-from-me";
import { ResultArea } from "@/src/components/tools/result-area";
import { AppText } from "@/src/components/ui/app-text";
import { Button } from "@/src/components/ui/button";
import { Icon } from "@/src/components/ui/icon";
import { workOut, type Projection } from "@/src/features/projection/projection.hooks";
import { usePacedDragged } from "@/src/features/projection/projection.store";
import { formatDmm, formatMargin } from "@/src/lib/geo/format";
import { searchAreaOf, type EarthModel } from "@/src/lib/projection/route";
import { alternativeTo, type Alternative } from "@/src/lib/projection/solution";
import { space } from "@/src/theme/tokens";

interface ProjectionAnswerProps {
  projection: Projection;
  onUseModel(model: EarthModel): void;
}

function nextStep({ legs, active, start: origin }: Projection) {
  const unfinished = legs.findIndex((leg) => !leg.course);
  const leg = legs[unfinished];
  if (!leg || unfinished > active) return "Add the start to get the target’s coordinates.";
  if (unfinished < active) return `Finish leg ${unfinished + 1} first.`;
  const start = origin ? "" : " The target also needs a start.";
  if (leg.text.bearing === "" && leg.text.distance === "")
    return `Drag the ring, or type a bearing and a distance. A whole phrase works too: 187,44 m at 30,73°.${start}`;
  const [name, text] =
    leg.bearing.status === "ok" ? ["distance", leg.text.distance] : ["bearing", leg.text.bearing];
  return `${text === "" ? "Add" : "Finish"} the ${name}.${start}`;
}

export function ProjectionAnswer({ projection, onUseModel }: ProjectionAnswerProps) {
  const { active, model } = projection;
  const { legs, leg, solution } = workOut(projection, usePacedDragged());
  const { target } = solution;
  const other = alternativeTo(solution, active, model);
  const area = searchAreaOf(leg);
  const title = legs.length > 1 ? `End of leg ${active + 1}` : "Target";
  return (
    <ResultArea spoken={target && formatDmm(target)} hint={nextStep({ ...projection, legs })}>
      {target && (
        <CoordinateResult coordinate={target} title={model === "wgs84" ? `${title} on WGS84` : title}>
          {other && (other.printsDifferently || model === "wgs84") && (
            <OtherModel {...other} onUse={onUseModel} />
          )}
          <View style={styles.facts}>
            {area && (
              <View style={styles.fact}>
                <Icon name="scan-outline" size={16} tone="muted" />
                <AppText variant="detail" tabular style={styles.words}>
                  {`Search ±${formatMargin(area.sidewaysM)} sideways, ±${formatMargin(area.alongM)} along`}
                </AppText>
              </View>
            )}
            <DistanceFromMe target={target} />
          </View>
        </CoordinateResult>
      )}
    </ResultArea>
  );
}

type OtherModelProps = Alternative & { onUse(model: EarthModel): void };

function OtherModel({ model, target, gapM, onUse }: OtherModelProps) {
  const isWgs84 = model === "wgs84";
  return (
    <View style={styles.other}>
      <View style={styles.otherWords}>
        <AppText variant="meta" tone="muted" tabular>
          {`${isWgs84 ? "WGS84, as in c:geo" : "On the sphere"}: ${formatMargin(gapM)} away`}
        </AppText>
        <AppText variant="row" tabular selectable>
          {formatDmm(target)}
        </AppText>
      </View>
      <Button
        label="Use"
        aria-label={isWgs84 ? "Use WGS84" : "Use the sphere"}
        kind="plain"
        compact
        onPress={() => onUse(model)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.xs, padding: space.sm },
  fact: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingHorizontal: space.xs },
  words: { flex: 1 },
  other: { flexDirection: "row", alignItems: "center", paddingLeft: space.md, paddingVertical: space.xs },
  otherWords: { flex: 1 },
});
