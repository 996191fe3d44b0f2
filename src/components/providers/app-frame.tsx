import { NavigationContainer, type Theme } from "@react-navigation/native";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { OverlayHost } from "@/src/components/ui/overlay";
import { useSettings } from "@/src/features/settings/settings.store";
import { appLinks } from "@/src/navigation/links";
import { navigationRef } from "@/src/navigation/routes";
import { GestureRoot } from "@/src/services/gesture-root";
import { KeyboardProvider } from "@/src/services/keyboard";
import { serverCache, serverCachePersistence } from "@/src/services/network/server-cache";
import { applySystemScheme } from "@/src/services/system-scheme";
import { SchemeContext } from "@/src/theme/look";
import { palettes, type Scheme } from "@/src/theme/palette";
import { QuestionDialog } from "./question-dialog";
import { StorageAlert } from "./storage-alert";
import { ToastOutlet } from "./toast-outlet";

const systemFont = (fontWeight: "400" | "500" | "600" | "700") => ({ fontFamily: "System", fontWeight });

function navigationTheme(scheme: Scheme): Theme {
  const { accent, page, text, hairline, danger } = palettes[scheme];
  return {
    dark: scheme === "dark",
    fonts: {
      regular: systemFont("400"),
      medium: systemFont("500"),
      bold: systemFont("600"),
      heavy: systemFont("700"),
    },
    colors: { primary: accent, background: page, card: page, text, border: hairline, notification: danger },
  };
}

/** The one provider stack. */
export function AppFrame({ children, onReady }: { children: ReactNode; onReady(): void }) {
  const choice = useSettings((settings) => settings.theme);
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = choice === "system" ? system : choice;
  useEffect(() => applySystemScheme(choice, scheme, palettes[scheme].page), [choice, scheme]);

  return (
    <GestureRoot style={{ flex: 1 }}>
      <SchemeContext value={scheme}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StatusBar style={scheme === "dark" ? "light" : "dark"} />
            <NavigationContainer
              ref={navigationRef}
              linking={appLinks}
              theme={navigationTheme(scheme)}
              onReady={onReady}
            >
              <PersistQueryClientProvider client={serverCache} persistOptions={serverCachePersistence}>
                <OverlayHost>{children}</OverlayHost>
              </PersistQueryClientProvider>
              <QuestionDialog />
              <StorageAlert />
              <ToastOutlet />
            </NavigationContainer>
          </KeyboardProvider>
        </SafeAreaProvider>
      </SchemeContext>
    </GestureRoot>
  );
}
