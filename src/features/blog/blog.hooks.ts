import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useBlogAddress } from "@/src/features/settings/settings.addresses";
import { normalSlug } from "@/src/lib/wordpress/post-links";
import { mergePosts, type PostPage } from "@/src/lib/wordpress/post-lists";
import type { PostReference } from "@/src/lib/wordpress/post.types";
import { postsPerPage } from "@/src/lib/wordpress/requests";
import { useIsOnline } from "@/src/services/network/online";
import { serverCache } from "@/src/services/network/server-cache";
import { findPost, pagesQuery } from "./blog.queries";
import { postsOnShelf, searchSavedPosts, shelfQuery } from "./blog.storage";

const SEARCH_DELAY_MS = 400;
const MIN_QUERY_LENGTH = 2;

const postsIn = (data?: { pages: PostPage[] }) =>
  mergePosts(...(data?.pages.map((page) => page.posts) ?? []));

/** The blog's pages as far as they have come, and the saved posts wherever they have not. */
export function usePostList() {
  const blog = useBlogAddress();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const query = pagesQuery(blog);
  const live = useInfiniteQuery({ ...query, enabled: isFocused });
  const saved = postsOnShelf(useQuery(shelfQuery).data, blog);
  /** How far the reader has paged through saved posts, so that a returning connection does not cut the list. */
  const [savedDepth, setSavedDepth] = useState(0);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const fetched = postsIn(live.data);
  const isOffline = !isOnline || live.isError;
  const known = live.data ? mergePosts(saved, fetched) : saved;
  // A blog with no posts leaves nothing to show, whatever was saved before.
  const depth = live.data && fetched.length === 0 ? 0 : Math.max(fetched.length || postsPerPage, savedDepth);
  const posts = known.slice(0, depth);

  async function loadMore() {
    // In a browser a covered list has no height, and so is always at its end.
    if (!isFocused) return;
    let result = live;
    if (!isOffline && live.data) {
      while (result.hasNextPage && !result.isError && postsIn(result.data).length <= posts.length)
        result = await live.fetchNextPage({ cancelRefetch: false });
      if (!result.isError) return;
    }
    setSavedDepth(posts.length + postsPerPage);
  }

  async function refresh() {
    setIsRefreshing(true);
    // From the top, and not again through every page that was read.
    serverCache.setQueryData(
      query.queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    );
    setSavedDepth(0);
    await live.refetch();
    setIsRefreshing(false);
  }

  return {
    posts,
    isSample: !blog,
    isOffline,
    /** Why the blog could not be read, when the device itself is connected. */
    problem: isOnline ? live.error?.message : undefined,
    isLoading: live.isPending,
    isLoadingMore: live.isFetchingNextPage,
    isRefreshing,
    loadMore,
    refresh,
  };
}

function useSettledQuery(typed: string) {
  const trimmed = typed.trim();
  const query = [...trimmed].length >= MIN_QUERY_LENGTH ? trimmed : "";
  const [settled, setSettled] = useState("");
  useEffect(() => {
    const timer = setTimeout(() => setSettled(query), query ? SEARCH_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [query]);
  return { query: query && settled, isTooShort: !query };
}

/** The blog's own search, or the saved posts' when it cannot be asked. Each query has its own cache entry. */
export function usePostSearch(typed: string) {
  const blog = useBlogAddress();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { query, isTooShort } = useSettledQuery(typed);
  const live = useInfiniteQuery({ ...pagesQuery(blog, query), enabled: !!query && isOnline });
  const isOffline = !isOnline || live.isError;
  const local = useQuery({
    queryKey: ["saved-post-search", blog, query],
    queryFn: ({ signal }) => searchSavedPosts(blog, query, signal),
    enabled: !!query && isOffline,
    gcTime: 0,
  });
  return {
    posts: mergePosts(isOffline ? (local.data ?? []) : [], postsIn(live.data)),
    query,
    isTooShort,
    isOffline,
    isSearching: isOffline ? local.isPending : live.isPending,
    isLoadingMore: live.isFetchingNextPage,
    loadMore() {
      if (isFocused && !isOffline && live.hasNextPage) void live.fetchNextPage({ cancelRefetch: false });
    },
  };
}

/** `data` is null if the blog has no such post. An open post is never replaced under its reader. */
export function useWholePost({ id, slug }: PostReference) {
  const blog = useBlogAddress();
  return useQuery({
    queryKey: ["post", blog, id, slug],
    queryFn: async () => (await findPost(blog, { id, slug: slug && normalSlug(slug) })) ?? null,
    staleTime: Infinity,
    gcTime: 0,
  });
}
