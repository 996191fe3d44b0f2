import { Button } from "@/src/components/ui/button";
import { Dialog } from "@/src/components/ui/dialog";
import { PermissionNotice } from "@/src/components/ui/permission-notice";

export function CalendarDenied({ onClose }: { onClose(): void }) {
  return (
    <Dialog
      title="Add to calendar"
      onDismiss={onClose}
      actions={<Button label="Close" kind="plain" onPress={onClose} />}
    >
      <PermissionNotice
        icon="calendar-outline"
        title="Calendar access is not allowed"
        reason="Allow full access to your calendar in the system settings, then try again."
        permission="Calendar"
      />
    </Dialog>
  );
}
