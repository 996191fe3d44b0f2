import { copyText } from "@/src/features/notices/notices.actions";
import { IconButton } from "./icon-button";

/** `subject` completes its name: "Copy DMM". */
export function CopyButton({ text, subject }: { text: string; subject: string }) {
  return (
    <IconButton
      icon="copy-outline"
      size={20}
      tone="accent"
      label={`Copy ${subject}`}
      onPress={() => void copyText(text)}
    />
  );
}
