import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { WebView } from "react-native-webview";

/** Empties the cache that holds articles' pictures when it mounts. Only a live web view can do that. */
export function WebCacheSweep() {
  const view = useRef<WebView>(null);
  return (
    <View aria-hidden style={styles.unseen}>
      <WebView ref={view} source={{ html: "<p></p>" }} onLoadEnd={() => view.current?.clearCache(true)} />
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: "absolute", width: 1, height: 1, opacity: 0, pointerEvents: "none" },
});
