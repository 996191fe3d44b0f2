import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import { useState } from "react";
import { AppText } from "@/src/components/ui/app-text";
import { Tappable } from "@/src/components/ui/tappable";
import type { PostSummary } from "@/src/lib/wordpress/post.types";
import { stylesFor } from "@/src/theme/look";
import { corner, space } from "@/src/theme/tokens";
import { publishedOn } from "./published-on";

export function PostCard({ post }: { post: PostSummary }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, slug, title, excerpt, leadImageUrl, isProtected } = post;
  // An address and not a flag, since the list reuses a card for other posts.
  const [failedUrl, setFailedUrl] = useState<string>();
  return (
    <Tappable testID="post-card" style={styles.card} onPress={() => navigation.navigate("Post", { slug })}>
      {!!leadImageUrl && leadImageUrl !== failedUrl && (
        <Image
          source={{ uri: leadImageUrl }}
          recyclingKey={String(id)}
          accessibilityLabel=""
          transition={150}
          style={styles.picture}
          onError={() => setFailedUrl(leadImageUrl)}
        />
      )}
      <AppText variant="title">{title}</AppText>
      <AppText variant="meta" tone="muted">
        {publishedOn(post)}
      </AppText>
      {(isProtected || !!excerpt) && (
        <AppText variant="detail" tone={isProtected ? "muted" : "text"} numberOfLines={3}>
          {isProtected ? "Protected by a password" : excerpt}
        </AppText>
      )}
    </Tappable>
  );
}

const useStyles = stylesFor((colors) => ({
  card: { gap: space.xs, padding: space.lg, borderBottomWidth: 1, borderBottomColor: colors.hairline },
  picture: {
    aspectRatio: 16 / 9,
    marginBottom: space.sm,
    borderRadius: corner.md,
    backgroundColor: colors.recessed,
  },
}));
