import { Platform, StyleSheet } from "react-native";
import { AppText } from "@/src/components/ui/app-text";
import { toast } from "@/src/features/notices/notices.store";
import { readDescription } from "@/src/lib/ical/description";
import { openOutside } from "@/src/services/open-outside";

/** On the web a real anchor, which the keyboard can follow. */
const linkProps = (url: string) =>
  Platform.OS === "web"
    ? { href: url, hrefAttrs: { target: "_blank", rel: "noopener noreferrer" } }
    : {
        onPress: () =>
          void openOutside(url).catch(() => toast("No app can open this link", { tone: "danger" })),
      };

export function DescriptionText({ description }: { description: string }) {
  return (
    // On Android, selectable text can swallow presses on its links.
    <AppText reading selectable={Platform.OS !== "android"}>
      {readDescription(description).map(({ text, url }, index) =>
        url ? (
          <AppText key={index} reading role="link" tone="accent" style={styles.link} {...linkProps(url)}>
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } });
