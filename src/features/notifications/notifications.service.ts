import { AppState } from "react-native";
import { fetchHeadlines } from "@/src/features/blog/blog.api";
import { renewPostList } from "@/src/features/blog/blog.queries";
import { toast } from "@/src/features/notices/notices.store";
import { blogAddress } from "@/src/features/settings/settings.addresses";
import { notifier } from "@/src/services/notifications/notifier";
import { forgetKnownPosts, takeNewPosts } from "./notifications.store";
import type { PushService } from "./notifications.types";

let resumes: { remove(): void } | undefined;
const openListeners = new Set<(postId: number) => void>();

async function checkForNewPosts() {
  const blog = blogAddress();
  // A check that fails is made up for by the next.
  const frontPage = await fetchHeadlines(blog).catch(() => undefined);
  if (!frontPage || !resumes || blog !== blogAddress()) return;
  const newPosts = takeNewPosts(blog, frontPage);
  if (newPosts.length > 0) void renewPostList(blog);
  for (const { id: postId, title } of newPosts.reverse()) {
    if (await notifier.show({ postId, title: "New post", body: title }).catch(() => false)) continue;
    const onPress = () => openListeners.forEach((listener) => listener(postId));
    toast(`New post: ${title}`, { action: { label: "Read", onPress } });
  }
}

/** Has no server: it looks at the blog when it is enabled, as at each start, and whenever the app is resumed. */
export const pushService: PushService = {
  register: () => notifier.requestPermission().catch(() => false),

  setEnabled(enabled) {
    resumes?.remove();
    resumes = undefined;
    // What is published while the setting is off must not be announced later.
    if (!enabled) return forgetKnownPosts();
    resumes = AppState.addEventListener("change", (state) => state === "active" && void checkForNewPosts());
    void checkForNewPosts();
  },

  onOpen(listener) {
    openListeners.add(listener);
    const stopTaps = notifier.onTap(listener);
    return () => {
      openListeners.delete(listener);
      stopTaps();
    };
  },
};
