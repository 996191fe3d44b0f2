import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { ResultArea } from "@/src/components/tools/result-area";
import { AppText } from "@/src/components/ui/app-text";
import { Field } from "@/src/components/ui/field";
import { IconButton } from "@/src/components/ui/icon-button";
import { copyShifted, type Caesar } from "@/src/features/caesar/caesar.hooks";
import { forwardShift, previewer, ringPlaceAt } from "@/src/lib/ciphers/caesar";
import type { Bars } from "@/src/lib/ciphers/caesar-guess";
import { haptics } from "@/src/services/haptics";
import { stylesFor } from "@/src/theme/look";
import { corner, space } from "@/src/theme/tokens";
import { CIPHER_FONT, ShiftedText } from "./shifted-text";
import { WheelStage } from "./wheel-stage";

const SPOKEN_LENGTH = 200;

/** The text, its result and the wheel: all that changes while the ring turns. */
export function CaesarDesk({
  caesar,
  bars,
  onHold,
}: {
  caesar: Caesar;
  bars: Bars;
  onHold(isHeld: boolean): void;
}) {
  const { text, rules, turn, setTurn } = caesar;
  const { decoding } = turn;
  // The shift is stored when the finger lifts, so that turning redraws only this part.
  const [heldShift, setHeldShift] = useState<number>();
  const [touched, setTouched] = useState<number[]>([]);

  const source = text.normalize("NFC");
  const spoken = previewer(source, SPOKEN_LENGTH, rules)(forwardShift(turn));
  const lit = touched
    .map((offset) => ({ offset, place: ringPlaceAt(source, offset, rules) }))
    .find(({ place }) => place !== undefined);

  function settle(settled: number) {
    setTurn({ shift: settled, decoding });
    setHeldShift(undefined);
    onHold(false);
  }

  return (
    <>
      <TextField caesar={caesar} onCaret={setTouched} />
      <ResultArea spoken={spoken}>
        <ResultCard caesar={caesar}>
          {source.trim() !== "" && (
            <ShiftedText
              source={source}
              shift={forwardShift({ shift: heldShift ?? turn.shift, decoding })}
              rules={rules}
              lit={lit?.offset}
              onTouch={setTouched}
            />
          )}
        </ResultCard>
      </ResultArea>
      <WheelStage
        shift={turn.shift}
        heldShift={heldShift}
        alphabet={rules.alphabet}
        decoding={decoding}
        lit={lit?.place}
        bars={bars}
        onTurn={(shift) => {
          setHeldShift(shift);
          onHold(true);
        }}
        onSettle={settle}
        onRot13={() => {
          haptics.tap();
          caesar.turnToRot13();
        }}
        onFinnishLetters={caesar.setFinnishLetters}
      />
    </>
  );
}

function TextField({ caesar, onCaret }: { caesar: Caesar; onCaret(offsets: number[]): void }) {
  const styles = useStyles();
  const { text, turn } = caesar;
  return (
    <Field
      label="Text"
      labelHidden
      multiline
      spellCheck={false}
      placeholder={turn.decoding ? "Paste or type a hint" : "Type the text to hide"}
      value={text}
      onChangeText={caesar.setText}
      onSelectionChange={({ nativeEvent: { selection } }) => {
        // A caret stands after the letter just typed; a selection starts with its letter.
        const offset =
          text.slice(0, selection.start).normalize("NFC").length + Math.max(0, selection.start - text.length);
        onCaret(selection.start === selection.end ? [offset - 1, offset] : [offset]);
      }}
      style={styles.input}
      trailing={
        <IconButton
          icon="clipboard-outline"
          size={20}
          tone="accent"
          label="Paste"
          onPress={() => void caesar.paste()}
        />
      }
    />
  );
}

function ResultCard({ caesar, children }: { caesar: Caesar; children: ReactNode }) {
  const styles = useStyles();
  const disabled = !children;
  return (
    <View style={styles.card}>
      <View style={styles.result}>
        {children || (
          <AppText variant="detail" tone="muted">
            The result appears here. Turn the inner ring to change the shift.
          </AppText>
        )}
      </View>
      <View>
        <IconButton
          icon="copy-outline"
          size={20}
          tone="accent"
          label="Copy result"
          disabled={disabled}
          onPress={() => copyShifted(caesar.turn, caesar.rules)}
        />
        <IconButton
          icon="swap-vertical"
          size={20}
          tone="accent"
          label="Swap text and result"
          disabled={disabled}
          onPress={caesar.swap}
        />
      </View>
    </View>
  );
}

const useStyles = stylesFor((colors) => ({
  input: {
    ...CIPHER_FONT,
    minHeight: 2 * CIPHER_FONT.lineHeight + 20,
    maxHeight: 3 * CIPHER_FONT.lineHeight + 20,
    paddingRight: 0,
  },
  card: {
    flexDirection: "row",
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: corner.md,
    backgroundColor: colors.recessed,
    overflow: "hidden",
  },
  result: { flex: 1, justifyContent: "center", paddingLeft: space.md, paddingVertical: space.sm },
}));
