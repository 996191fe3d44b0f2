import { useEffect, useRef, useState } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import { Button } from "@/src/components/ui/button";
import { Field } from "@/src/components/ui/field";
import { Group } from "@/src/components/ui/group";
import { toast } from "@/src/features/notices/notices.store";
import { saveAddresses, type AddressProblems } from "@/src/features/settings/settings.actions";
import { builtInAddresses } from "@/src/features/settings/settings.addresses";
import { useSettings } from "@/src/features/settings/settings.store";
import { space } from "@/src/theme/tokens";

const FIELDS = [
  { name: "blog", label: "Blog address", example: "example.org", kind: "A WordPress site." },
  {
    name: "calendar",
    label: "Calendar address",
    example: "example.org/events.ics",
    kind: "An iCalendar feed.",
  },
] as const;

function savedAddresses() {
  const { blogAddress, calendarAddress } = useSettings.getState();
  return { blog: blogAddress, calendar: calendarAddress };
}

export interface AddressGroupProps {
  /** The field that the user was sent here to fill in. */
  wanted?: keyof AddressProblems;
  onFocusGiven?(): void;
}

export function AddressGroup({ wanted, onFocusGiven }: AddressGroupProps) {
  const wantedField = useRef<TextInput>(null);
  useEffect(() => {
    if (!wanted) return;
    // A phone attaches the tab's views a frame later.
    const frame = requestAnimationFrame(() => {
      wantedField.current?.focus();
      onFocusGiven?.();
    });
    return () => cancelAnimationFrame(frame);
  }, [wanted, onFocusGiven]);

  const [typed, setTyped] = useState(savedAddresses);
  const [problems, setProblems] = useState<AddressProblems>();
  const [isSaving, setIsSaving] = useState(false);

  async function save() {
    setIsSaving(true);
    const found = await saveAddresses(typed.blog, typed.calendar);
    setIsSaving(false);
    setProblems(found);
    if (found) return;
    setTyped(savedAddresses());
    if (await useSettings.written()) toast("Addresses saved", { tone: "success" });
  }

  return (
    <Group title="Community">
      <View style={styles.form}>
        {FIELDS.map(({ name, label, example, kind }) => (
          <Field
            key={name}
            ref={name === wanted ? wantedField : undefined}
            label={label}
            placeholder={builtInAddresses[name] || example}
            hint={`${kind} Leave empty for ${builtInAddresses[name] ? "the app’s own" : "sample content"}.`}
            error={problems?.[name]}
            inputMode="url"
            enterKeyHint="done"
            readOnly={isSaving}
            value={typed[name]}
            onChangeText={(text) => {
              setTyped((before) => ({ ...before, [name]: text }));
              setProblems((before) => ({ ...before, [name]: undefined }));
            }}
            onSubmitEditing={() => void save()}
          />
        ))}
        <Button label="Save addresses" busy={isSaving} onPress={() => void save()} />
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({ form: { gap: space.lg, padding: space.lg } });
