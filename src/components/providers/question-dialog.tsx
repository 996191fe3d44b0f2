import { AppText } from "@/src/components/ui/app-text";
import { Button } from "@/src/components/ui/button";
import { Dialog } from "@/src/components/ui/dialog";
import { useNotices } from "@/src/features/notices/notices.store";

/** Shows what `ask` and `tell` have queued, one at a time. */
export function QuestionDialog() {
  const question = useNotices((notices) => notices.questions[0]);
  if (!question) return null;
  const { id, title, message, choices, alike, cancelLabel = "Cancel", settle } = question;
  const actions = (
    <>
      {choices.map(({ value, label, danger }, index) => (
        <Button
          key={value}
          label={label}
          kind={danger ? "danger" : index === 0 && !alike ? "filled" : "outline"}
          onPress={() => settle(index)}
        />
      ))}
      <Button label={cancelLabel} kind={choices.length > 0 ? "plain" : "filled"} onPress={() => settle()} />
    </>
  );
  return (
    <Dialog key={id} title={title} onDismiss={() => settle()} actions={actions}>
      {message ? <AppText>{message}</AppText> : undefined}
    </Dialog>
  );
}
