import { useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { AppText } from "@/src/components/ui/app-text";
import { Field } from "@/src/components/ui/field";
import { readValue, type TypedValues } from "@/src/lib/formula/typed-values";
import { space, systemTextScale } from "@/src/theme/tokens";

const MIN_WIDTH = 104;
// The iOS number pad has neither a minus sign nor a return key.
const KEYPAD = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

interface LetterFieldsProps {
  /** Capitals, as `lettersInTemplate` and `lettersInExpression` give them. */
  letters: readonly string[];
  /** `variablesFrom` turns these into the engine's values. */
  values: TypedValues;
  onChange(letter: string, text: string): void;
}

/** A whole-number field for each letter of a formula, in as many columns as fit. A field's name is its letter. */
export function LetterFields({ letters, values, onChange }: LetterFieldsProps) {
  const [width, setWidth] = useState(0);
  if (letters.length === 0) return null;
  const columns = Math.max(1, Math.floor(width / (MIN_WIDTH * systemTextScale())));
  return (
    <View
      role="group"
      aria-label="Values of the letters"
      style={styles.grid}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {letters.map((letter) => (
        <Field
          key={letter}
          label={letter}
          labelHidden
          leading={
            <AppText aria-hidden variant="strong">
              {letter} =
            </AppText>
          }
          value={values[letter] ?? ""}
          error={readValue(values[letter] ?? "").error}
          onChangeText={(text) => onChange(letter, text)}
          keyboardType={KEYPAD}
          selectTextOnFocus
          style={styles.input}
          containerStyle={[styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -space.xs },
  cell: { padding: space.xs },
  input: { paddingHorizontal: 6 },
});
