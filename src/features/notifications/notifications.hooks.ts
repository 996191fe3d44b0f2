import { StackActions } from "@react-navigation/native";
import { useEffect } from "react";
import { useBlogAddress } from "@/src/features/settings/settings.addresses";
import { useSettings } from "@/src/features/settings/settings.store";
import { navigationRef } from "@/src/navigation/routes";
import type { PushService } from "./notifications.types";

/** Keeps the service in step with the settings, and opens the post of a tapped notification. */
export function useNewPostAlerts(service: PushService, isNavigationReady: boolean): void {
  const enabled = useSettings((settings) => settings.notifyNewPosts);
  const blog = useBlogAddress();
  // A new address gets its first check at once, so that its next post is news.
  useEffect(() => service.setEnabled(enabled), [service, enabled, blog]);
  useEffect(() => {
    if (isNavigationReady)
      return service.onOpen((id) => navigationRef.dispatch(StackActions.push("Post", { id })));
  }, [service, isNavigationReady]);
}
