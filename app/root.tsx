import { hide as hideSplash, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { AppFrame } from "@/src/components/providers/app-frame";
import { watchIncomingFiles } from "@/src/features/cartridges/incoming-files";
import { loadRecords } from "@/src/services/storage/records";
import { StackNavigator } from "./stack-navigator";

void preventAutoHideAsync();

export function AppRoot() {
  const [loaded, setLoaded] = useState(false);
  useEffect(() => void loadRecords().then(() => setLoaded(true)), []);
  useEffect(() => watchIncomingFiles(), []);
  if (!loaded) return null;
  return (
    <AppFrame onReady={hideSplash}>
      <StackNavigator />
    </AppFrame>
  );
}
