import { Button } from "@/src/components/ui/button";
import { DeadEnd } from "@/src/components/ui/dead-end";
import { EmptyState, Loading } from "@/src/components/ui/empty-state";
import { ScrollPage } from "@/src/components/ui/page";
import { openInBrowser } from "@/src/features/blog/blog.actions";
import type { useWholePost } from "@/src/features/blog/blog.hooks";
import { ArticleView } from "./article-view";

interface PostViewProps {
  query: ReturnType<typeof useWholePost>;
  anchor?: string;
}

export function PostView({
  query: { data: post, error, isPending, isFetching, refetch },
  anchor,
}: PostViewProps) {
  if (isPending) return <Loading label="Loading the post" />;
  if (post && !post.isProtected) return <ArticleView key={post.id} post={post} anchor={anchor} />;
  if (!post && !error)
    return (
      <DeadEnd
        tab="Blog"
        icon="newspaper-outline"
        title="The blog has no such post"
        hint="It may have been renamed or taken down."
      />
    );
  return (
    <ScrollPage>
      {post ? (
        <EmptyState
          icon="lock-closed-outline"
          title={post.title}
          hint="This post is protected by a password, which you can enter on the blog’s site."
        >
          <Button label="Open in browser" onPress={() => openInBrowser(post.link)} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          title="This post is not saved. Connect to load."
          hint={error?.message}
        >
          <Button label="Try again" busy={isFetching} onPress={() => void refetch()} />
        </EmptyState>
      )}
    </ScrollPage>
  );
}
