import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import { useState } from "react";
import { View } from "react-native";
import { AppText } from "@/src/components/ui/app-text";
import { Tappable } from "@/src/components/ui/tappable";
import type { PostSummary } from "@/src/lib/wordpress/post.types";
import { useWantsStillness } from "@/src/services/reduced-motion";
import { stylesFor } from "@/src/theme/look";
import { corner, space } from "@/src/theme/tokens";
import { publishedOn } from "./published-on";

/** A `compact` card has its picture beside the words, so that more search results fit above the keyboard. */
export function PostCard({ post, compact }: { post: PostSummary; compact?: boolean }) {
  const isStill = useWantsStillness();
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, slug, title, excerpt, leadImageUrl, isProtected } = post;
  // An address and not a flag, since the list reuses a card for other posts.
  const [failedUrl, setFailedUrl] = useState<string>();
  return (
    <Tappable
      testID="post-card"
      style={[styles.card, compact && styles.compactCard]}
      onPress={() => navigation.navigate("Post", { slug })}
    >
      {!!leadImageUrl && leadImageUrl !== failedUrl && (
        <Image
          source={{ uri: leadImageUrl }}
          recyclingKey={String(id)}
          accessibilityLabel=""
          transition={isStill ? 0 : 150}
          style={[styles.picture, compact && styles.thumbnail]}
          onError={() => setFailedUrl(leadImageUrl)}
        />
      )}
      <View style={[styles.words, compact && styles.beside]}>
        <AppText variant="title">{title}</AppText>
        <AppText variant="meta" tone="muted">
          {publishedOn(post)}
        </AppText>
        {(isProtected || !!excerpt) && (
          <AppText variant="detail" tone={isProtected ? "muted" : "text"} numberOfLines={compact ? 2 : 3}>
            {isProtected ? "Protected by a password" : excerpt}
          </AppText>
        )}
      </View>
    </Tappable>
  );
}

const useStyles = stylesFor((colors) => ({
  card: { gap: space.md, padding: space.lg, borderBottomWidth: 1, borderBottomColor: colors.hairline },
  compactCard: { flexDirection: "row-reverse", alignItems: "flex-start" },
  picture: { aspectRatio: 16 / 9, borderRadius: corner.md, backgroundColor: colors.recessed },
  thumbnail: { width: 72, aspectRatio: 1 },
  words: { gap: space.xs },
  beside: { flex: 1 },
}));
