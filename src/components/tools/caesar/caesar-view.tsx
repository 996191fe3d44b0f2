import { Fragment, useDeferredValue, useRef, useState } from "react";
import { CoordinateResult } from "@/src/components/tools/coordinate-result";
import { DistanceFromMe } from "@/src/components/tools/distance-from-me";
import { ToolPage, type ToolPageHandle } from "@/src/components/tools/tool-page";
import { Banner } from "@/src/components/ui/banner";
import { Group } from "@/src/components/ui/group";
import { SwitchRow } from "@/src/components/ui/row";
import { SegmentedTabs } from "@/src/components/ui/segmented-tabs";
import { useCaesar } from "@/src/features/caesar/caesar.hooks";
import { forwardShift, shiftText, type CaesarRules, type Turn } from "@/src/lib/ciphers/caesar";
import { barsOf, guessShift } from "@/src/lib/ciphers/caesar-guess";
import { findCoordinates } from "@/src/lib/geo/find-coordinates";
import { CaesarDesk } from "./caesar-desk";
import { LikeliestReading } from "./likeliest-reading";
import { ShiftTable } from "./shift-table";

const DIRECTIONS = [
  { value: "decode", label: "Decode" },
  { value: "encode", label: "Encode" },
] as const;
const MOST_PANELS = 3;

export function CaesarView() {
  const caesar = useCaesar();
  const { text, rules, turn, setTurn } = caesar;
  const page = useRef<ToolPageHandle>(null);
  const [isHeld, setHeld] = useState(false);

  const guess = guessShift(text, rules);
  const bars = barsOf(guess, turn.decoding);
  // What lies further down may lag a keystroke behind.
  const laggingText = useDeferredValue(text);
  const laggingBars = useDeferredValue(bars);

  function showOnWheel(chosen: Turn) {
    setTurn(chosen);
    page.current?.scrollToTop();
  }

  return (
    <ToolPage
      ref={page}
      tool={caesar.tool}
      example="Each letter moves the same number of places along the alphabet. With a shift of 7, “rock” is encoded as “yvjr”. Cache hints use ROT13, a shift of 13, which undoes itself. Touch a letter to see its spoke on the wheel."
    >
      <SegmentedTabs
        label="Direction"
        segments={DIRECTIONS}
        value={turn.decoding ? "decode" : "encode"}
        onChange={(direction) => setTurn({ shift: turn.shift, decoding: direction === "decode" })}
      />
      {caesar.isShiftUnusable && (
        <Banner
          tone="warning"
          title={`The link’s shift is not 1–${rules.alphabet - 1}, so the wheel is at 13`}
        />
      )}
      <CaesarDesk caesar={caesar} bars={bars} onHold={setHeld} />
      <LikeliestReading text={text} rules={rules} guess={guess} turn={turn} onChoose={showOnWheel} />
      <CoordinatesInResult text={laggingText} shift={forwardShift(turn)} rules={rules} />
      <Group>
        <SwitchRow
          title="Keep [bracketed] text"
          detail="As cache hints do"
          value={rules.keepBrackets}
          onChange={caesar.setKeepBrackets}
        />
        <SwitchRow
          title="Å Ä Ö in the ring"
          detail="The 29-letter alphabet"
          value={rules.alphabet === 29}
          onChange={caesar.setFinnishLetters}
        />
      </Group>
      {guess.verdict !== "no-letters" && laggingText !== "" && (
        <ShiftTable
          text={laggingText}
          rules={rules}
          bars={laggingBars}
          shift={turn.shift}
          decoding={turn.decoding}
          isHeld={isHeld}
          onChoose={showOnWheel}
        />
      )}
    </ToolPage>
  );
}

function CoordinatesInResult({ text, shift, rules }: { text: string; shift: number; rules: CaesarRules }) {
  return findCoordinates(shiftText(text, shift, rules))
    .slice(0, MOST_PANELS)
    .map(({ coordinate, start }) => (
      <Fragment key={start}>
        <CoordinateResult coordinate={coordinate} />
        <DistanceFromMe target={coordinate} />
      </Fragment>
    ));
}
