import Constants from "expo-constants";
import { useEffect, useRef, useState } from "react";
import { Platform } from "react-native";
import { WebView } from "react-native-webview";
import type { ShouldStartLoadRequest } from "react-native-webview/lib/WebViewTypes";
import { playerOrigins } from "@/src/lib/article/players";
import type { ArticleFrameProps } from "./article-frame.types";

// YouTube plays only for a page with a referrer, and asks apps to use their id for it.
const baseUrl = `https://${Constants.expoConfig?.android?.package ?? "localhost"}/`.toLowerCase();

/** Nothing may replace the article. Taps on its links arrive as messages, never as navigation. */
function mayLoad({ url, isTopFrame }: ShouldStartLoadRequest) {
  if (url === baseUrl || url === "about:blank") return true;
  // Android calls every frame the top one. There the players' sandbox keeps them from navigating the page.
  if (Platform.OS === "android") return playerOrigins.some((origin) => url.startsWith(`${origin}/`));
  return !isTopFrame && /^(?:https|about):/.test(url);
}

export function ArticleFrame({ html, look, isCovered, onMessage }: ArticleFrameProps) {
  const view = useRef<WebView>(null);
  const [loads, setLoads] = useState(0);
  const [crashes, setCrashes] = useState(0);
  const lookJson = JSON.stringify(look);
  // Again after each load, since a change made before the page's script has run is lost.
  useEffect(() => {
    view.current?.injectJavaScript(`window.setLook?.(${lookJson}); true`);
  }, [lookJson, loads]);
  useEffect(() => {
    if (isCovered) view.current?.injectJavaScript("window.stopPlayers?.(); true");
  }, [isCovered]);

  // The system ends a web view's process when memory is short, which leaves it blank.
  const startAgain = () => setCrashes(crashes + 1);
  return (
    <WebView
      key={crashes}
      ref={view}
      source={{ html, baseUrl }}
      // An address outside this list would go to the system without asking `mayLoad`.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={mayLoad}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onLoadEnd={() => setLoads((count) => count + 1)}
      onContentProcessDidTerminate={startAgain}
      onRenderProcessGone={startAgain}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      allowsLinkPreview={false}
      // The look's scale already includes the system's text size.
      textZoom={100}
      decelerationRate={0.998}
      style={{ backgroundColor: look.colors.page }}
    />
  );
}
