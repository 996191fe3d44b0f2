import { useState, type Ref } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import { MIXED_KEYBOARD } from "@/src/components/tools/coordinate-field";
import { readingNote } from "@/src/components/tools/reading-note";
import { useIsNarrow } from "@/src/components/tools/use-is-narrow";
import { Field, type FieldProps } from "@/src/components/ui/field";
import { IconButton } from "@/src/components/ui/icon-button";
import { SegmentedTabs } from "@/src/components/ui/segmented-tabs";
import { usePacedDragged } from "@/src/features/projection/projection.store";
import { DISTANCE_UNITS } from "@/src/lib/geo/units";
import { steppedBearing, steppedDistance } from "@/src/lib/projection/adjust-leg";
import { nearestCompassPoint } from "@/src/lib/projection/compass-points";
import { shortNumber } from "@/src/lib/projection/describe-leg";
import { isSameLeg, settleLeg, type LegText } from "@/src/lib/projection/leg-text";
import type { Leg } from "@/src/lib/projection/read-leg";
import { announce } from "@/src/services/announce";
import { haptics } from "@/src/services/haptics";
import { space } from "@/src/theme/tokens";

type Name = "bearing" | "distance";

const NOTES = { bearing: "From true north", distance: "As dragged" };
const UNITS = DISTANCE_UNITS.map((unit) => ({ value: unit, label: unit }));
/** A longer text, such as a formula, needs the whole width. */
const LONGEST_SIDE_BY_SIDE = 8;

interface LegFieldsProps {
  /** As typed, which may be a whole phrase in one field. */
  typed: LegText;
  leg: Leg;
  /** Set when there are several legs. */
  number?: number;
  onChange(leg: LegText): void;
  bearingRef: Ref<TextInput>;
}

function bearingNote({ bearing, text }: Leg) {
  if (bearing.status !== "ok") return { hint: NOTES.bearing, ...readingNote(text.bearing, bearing) };
  const value = bearing.isPlainNumber ? "" : `${shortNumber(bearing.value)}°, `;
  return { hint: `${value}${nearestCompassPoint(bearing.value)}, true north` };
}

function distanceNote({ distance, text }: Leg) {
  if (distance.status !== "ok") return readingNote(text.distance, distance);
  return distance.isPlainNumber ? {} : { hint: `Comes to ${shortNumber(distance.value)} ${text.unit}` };
}

export function LegFields({ typed, leg, number, onChange, bearingRef }: LegFieldsProps) {
  const [focused, setFocused] = useState<Name>();
  const isNarrow = useIsNarrow();
  const isLong = Math.max(leg.text.bearing.length, leg.text.distance.length) > LONGEST_SIDE_BY_SIDE;
  const isStacked = isNarrow || isLong;

  // A phrase stays in its field while it is being typed. It is shared out when pasted or left.
  const propsOf = (name: Name, title: string, stepped: (leg: Leg, direction: 1 | -1) => string) => {
    const value = (focused === name ? typed : leg.text)[name];
    return {
      name,
      label: number ? `${title}, leg ${number}` : title,
      value,
      onChangeText(text: string) {
        const changed = { ...leg.text, [name]: text };
        const isPasted = Math.abs(text.length - value.length) > 1 || !text.startsWith(value.slice(0, -1));
        onChange(isPasted && /\d/.test(text) ? settleLeg(changed) : changed);
      },
      onFocus: () => setFocused(name),
      onBlur() {
        setFocused(undefined);
        if (!isSameLeg(typed, leg.text)) onChange(leg.text);
      },
      onStep(direction: 1 | -1) {
        const text = stepped(leg, direction);
        onChange({ ...leg.text, [name]: text });
        announce(name === "bearing" ? `${text}°` : `${text} ${leg.text.unit}`);
      },
    };
  };

  return (
    <View style={isStacked ? styles.column : styles.row}>
      <View style={!isStacked && styles.half}>
        <SteppedField
          {...propsOf("bearing", "Bearing", steppedBearing)}
          {...bearingNote(leg)}
          ref={bearingRef}
          placeholder="45 or NE"
          stepLabels={["Turn left", "Turn right"]}
        />
      </View>
      <View style={!isStacked && styles.half}>
        <SteppedField
          {...propsOf("distance", "Distance", steppedDistance)}
          {...distanceNote(leg)}
          placeholder="How far"
          stepLabels={["Shorter", "Longer"]}
        />
        <SegmentedTabs
          label="Unit"
          segments={UNITS}
          value={leg.text.unit}
          onChange={(unit) => onChange({ ...leg.text, unit })}
        />
      </View>
    </View>
  );
}

interface SteppedFieldProps extends FieldProps {
  name: Name;
  stepLabels: [string, string];
  onStep(direction: 1 | -1): void;
}

function SteppedField({
  name,
  value,
  hint,
  error,
  stepLabels: [less, more],
  onStep,
  ...props
}: SteppedFieldProps) {
  const dragged = usePacedDragged()?.[name] ?? value;
  const isMoved = dragged !== value;
  function step(direction: 1 | -1) {
    haptics.tick();
    onStep(direction);
  }
  return (
    <Field
      {...props}
      value={dragged}
      // A note on the typed value would be wrong now, but its line stays so that nothing shifts under the finger.
      hint={isMoved && (hint ?? error) ? NOTES[name] : hint}
      error={isMoved ? undefined : error}
      keyboardType={MIXED_KEYBOARD}
      autoComplete="off"
      returnKeyType="done"
      style={styles.input}
      leading={
        <IconButton icon="remove" label={less} tone="accent" style={styles.less} onPress={() => step(-1)} />
      }
      trailing={<IconButton icon="add" label={more} tone="accent" onPress={() => step(1)} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6 },
  column: { gap: space.md },
  half: { flex: 1 },
  input: { paddingHorizontal: 0, textAlign: "center" },
  less: { marginLeft: -space.md },
});
