import { Platform } from "react-native";
import { Button } from "@/src/components/ui/button";
import { EmptyState } from "@/src/components/ui/empty-state";
import { PermissionNotice } from "@/src/components/ui/permission-notice";
import { useLocationAccess } from "@/src/services/location/location-access";

/** `reason` says, in whole sentences, what the screen needs the position for. */
export function LocationDenied({ reason }: { reason: string }) {
  const { status, request } = useLocationAccess();
  if (status !== "off") {
    return (
      <PermissionNotice
        icon="location-outline"
        title="Location is not allowed"
        reason={reason}
        permission="Location"
      />
    );
  }

  // The device's own switch is not on the app's page in Settings.
  const steps =
    Platform.OS === "ios" ? " Switch on Location Services in Settings, under Privacy & Security." : "";
  return (
    <EmptyState icon="location-outline" title="Location is switched off" hint={reason + steps}>
      <Button
        label={Platform.OS === "android" ? "Switch on location" : "Try again"}
        onPress={() => void request()}
      />
    </EmptyState>
  );
}
