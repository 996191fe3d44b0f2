import { Field, type FieldProps } from "@/src/components/ui/field";
import { parseNumber } from "@/src/lib/geo/parse-number";
import { readingNote } from "./reading-note";

/** Takes a decimal comma or point. Read its text with `parseNumber`; pass `error` for a value out of range. */
export function NumberField({ hint, error, ...props }: FieldProps & { value: string }) {
  const note = readingNote(props.value, parseNumber(props.value));
  return <Field inputMode="decimal" {...props} hint={note.hint ?? hint} error={note.error ?? error} />;
}
