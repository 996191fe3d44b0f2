import { NavigationContainer, type DocumentTitleOptions, type Theme } from "@react-navigation/native";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { Dimensions, useColorScheme } from "react-native";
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

/** A browser tells its insets only after a render, and without any the provider would render nothing. */
const UNMEASURED = {
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  frame: { x: 0, y: 0, ...Dimensions.get("window") },
};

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

const browserTitle: DocumentTitleOptions = {
  formatter: (options, route) => `${options?.title ?? route?.name} · ${Constants.expoConfig?.name}`,
};

/** The one provider stack. */
export function AppFrame({ children, onReady }: { children: ReactNode; onReady(): void }) {
  const choice = useSettings((settings) => settings.theme);
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = choice === "system" ? system : choice;
  useEffect(() => applySystemScheme(choice, scheme, palettes[scheme].page), [choice, scheme]);

  return (
    <GestureRoot style={{ flex: 1 }}>
      <SchemeContext value={scheme}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics ?? UNMEASURED}>
          <KeyboardProvider>
            <StatusBar style={scheme === "dark" ? "light" : "dark"} />
            {/* Outside, so that the saved posts are read while the navigator waits for the opening link. */}
            <PersistQueryClientProvider client={serverCache} persistOptions={serverCachePersistence}>
              <NavigationContainer
                ref={navigationRef}
                linking={appLinks}
                documentTitle={browserTitle}
                theme={navigationTheme(scheme)}
                onReady={onReady}
              >
                <OverlayHost>{children}</OverlayHost>
                <QuestionDialog />
                <StorageAlert />
                <ToastOutlet />
              </NavigationContainer>
            </PersistQueryClientProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </SchemeContext>
    </GestureRoot>
  );
}
