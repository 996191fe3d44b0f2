import { useState } from "react";
import { CoordinateResult } from "@/src/components/tools/coordinate-result";
import { DistanceFromMe } from "@/src/components/tools/distance-from-me";
import { FormulaNotes } from "@/src/components/tools/formula-notes";
import { ResultArea, ResultRow } from "@/src/components/tools/result-area";
import { Banner } from "@/src/components/ui/banner";
import { Group } from "@/src/components/ui/group";
import type { Gade } from "@/src/features/gade/gade.hooks";
import { keyAsText } from "@/src/lib/ciphers/gade";
import { digitalRoot, digitSum, FINNISH_ALPHABET } from "@/src/lib/ciphers/letter-values";
import { listInWords } from "@/src/lib/formula/fault";
import { formatDmm } from "@/src/lib/geo/format";

export function GadeResult({ gade }: { gade: Gade }) {
  const { row, key, formula, solution } = gade;
  const [acceptedCarry, setAcceptedCarry] = useState<string>();
  if (row.digitCount === 0) return <ResultArea hint="Type the answer, and its digits become the key." />;

  const error = solution.ok ? undefined : solution.error;
  const isCarried = !!error?.carried && formatDmm(error.carried) === acceptedCarry;
  const point = solution.ok ? solution.coordinate : isCarried ? error?.carried : undefined;
  const dmm = point && formatDmm(point);
  const pastTheRow = error?.code === "unset" ? error.letters : [];

  return (
    <ResultArea spoken={dmm ?? (error?.code === "empty" ? undefined : error?.message)}>
      {pastTheRow.length > 0 ? (
        <Banner
          tone="warning"
          title={`${listInWords(pastTheRow)} ${pastTheRow.length === 1 ? "is" : "are"} past the end of the row`}
          detail={`The row ends at ${FINNISH_ALPHABET[row.tiles.length - 1]}. The answer may lack digits, or the puzzle may start the row again.`}
          action={{ label: "Repeat the row", onPress: () => gade.setRepeat(true) }}
        />
      ) : isCarried ? (
        <Banner tone="warning" title="The decimals had over three digits, and are carried into the minutes" />
      ) : (
        <FormulaNotes
          text={formula}
          result={solution}
          onUseCarried={(carried) => setAcceptedCarry(formatDmm(carried))}
        />
      )}
      {point && <CoordinateResult coordinate={point} name="Final" />}
      {point && <DistanceFromMe target={point} />}
      {row.withoutLetter > 0 && (
        <Banner
          tone="warning"
          title={`${row.withoutLetter === 1 ? "The last digit gets" : `The last ${row.withoutLetter} digits get`} no letter`}
          detail={`The row has ${row.tiles.length} places, and the letters end at Ö, the 29th.`}
        />
      )}
      <Group>
        {!!dmm && <ResultRow label="Digit sum" value={String(digitSum(dmm))} />}
        {!!dmm && <ResultRow label="Digital root" value={String(digitalRoot(dmm))} />}
        <ResultRow label="Key" value={keyAsText(key)} />
      </Group>
    </ResultArea>
  );
}
