import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useRef, type RefObject } from "react";
import { Loading } from "@/src/components/ui/empty-state";
import { FaultBoundary } from "@/src/components/ui/fault-boundary";
import { useKeptPlace } from "@/src/components/ui/list-place";
import type { PostSummary } from "@/src/lib/wordpress/post.types";
import { PostCard } from "./post-card";

interface PostListProps extends Omit<FlashListProps<PostSummary>, "renderItem"> {
  isLoadingMore: boolean;
  compact?: boolean;
  ref?: RefObject<FlashListRef<PostSummary> | null>;
}

export function PostList({ isLoadingMore, compact, ref, ...props }: PostListProps) {
  const ownRef = useRef<FlashListRef<PostSummary>>(null);
  const list = ref ?? ownRef;
  const notePlace = useKeptPlace(list);
  return (
    <FlashList
      {...props}
      ref={list}
      onScroll={notePlace}
      renderItem={({ item }) => (
        <FaultBoundary fallback={<></>}>
          <PostCard post={item} compact={compact} />
        </FaultBoundary>
      )}
      keyExtractor={({ id }) => String(id)}
      getItemType={({ leadImageUrl }) => (leadImageUrl ? "picture" : "text")}
      // Otherwise a new post would arrive above the top edge, unseen.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      ListFooterComponent={isLoadingMore ? <Loading label="Loading more posts" /> : null}
    />
  );
}
