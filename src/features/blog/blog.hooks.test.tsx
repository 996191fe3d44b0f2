import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { clearCaches } from "@/src/features/settings/settings.actions";
import { useSettings } from "@/src/features/settings/settings.store";
import { prepareArticle } from "@/src/lib/article/prepare-article";
import { leadsTo, linkedPost } from "@/src/lib/wordpress/post-links";
import { files, memoryFiles } from "@/src/services/files/testing/memory-files";
import { serverCache } from "@/src/services/network/server-cache";
import { loadRecords } from "@/src/services/storage/records";
import { fetchPosts } from "./blog.api";
import { usePostList, usePostSearch } from "./blog.hooks";
import { findPost } from "./blog.queries";
import { savedPosts, savePosts } from "./blog.storage";
import { fakeBlog, wirePost } from "./testing/fake-blog";

jest.mock("@/src/services/files/files", () => require("@/src/services/files/testing/memory-files"));
jest.mock("@react-navigation/native", () => ({ useIsFocused: () => true }));
jest.mock("expo-image", () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));

const address = "https://blog.example";
const wrapper = ({ children }) => <QueryClientProvider client={serverCache}>{children}</QueryClientProvider>;
const ids = (posts) => posts.map(({ id }) => id);
const countdown = (from: number, to = 1) => Array.from({ length: from - to + 1 }, (_, index) => from - index);
const pass = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));
const savePage = async (page: number) => savePosts(address, (await fetchPosts(address, { page })).posts);

async function openList() {
  const { result } = renderHook(usePostList, { wrapper });
  await waitFor(() => expect(result.current.isLoading).toBe(false));
  const run = async (action: "loadMore" | "refresh") => {
    act(() => void result.current[action]());
    await pass();
  };
  return { list: result, run };
}

beforeAll(loadRecords);
beforeEach(() => {
  jest.useFakeTimers();
  serverCache.clear();
  memoryFiles.reset();
  useSettings.setState({ blogAddress: address });
});

describe("the list", () => {
  test("repeats no post when one is published between pages, and takes a 400 for the end", async () => {
    const blog = fakeBlog(39);
    const { list, run } = await openList();
    blog.posts.unshift(wirePost(40));
    await run("loadMore");
    await run("loadMore");
    expect(ids(list.current.posts)).toEqual(countdown(39));
    expect(list.current.isOffline).toBe(false);
  });

  test("pages through saved posts offline, and keeps its length when the blog is back", async () => {
    const blog = fakeBlog(60);
    for (const page of [1, 2, 3]) await savePage(page);
    blog.isDown = true;
    const { list, run } = await openList();
    expect(list.current).toMatchObject({ isOffline: true, posts: { length: 20 } });
    await run("loadMore");
    blog.isDown = false;
    act(() => void serverCache.invalidateQueries());
    await pass();
    expect(list.current).toMatchObject({ isOffline: false, posts: { length: 40 } });
    await run("loadMore");
    expect(ids(list.current.posts)).toEqual(countdown(60));
  });

  test("a refresh brings new posts and removes a withdrawn one, with its file", async () => {
    const blog = fakeBlog(3);
    const { list, run } = await openList();
    blog.posts = [wirePost(4), wirePost(3), wirePost(1)];
    await run("refresh");
    expect(ids(list.current.posts)).toEqual([4, 3, 1]);
    expect(memoryFiles.names()).toEqual(["posts/1.json", "posts/3.json", "posts/4.json"]);
  });

  test("works online with a full disk", async () => {
    fakeBlog(2);
    memoryFiles.full = true;
    const { list } = await openList();
    expect(list.current).toMatchObject({ isOffline: false, posts: { length: 2 } });
    expect((await findPost(address, { id: 1 })).html).toContain("Text 1");
  });
});

describe("search", () => {
  test("waits for two characters and a pause, and a late reply replaces nothing", async () => {
    const blog = fakeBlog(0);
    blog.posts = [wirePost(2, "pine"), wirePost(1, "birch")];
    blog.delay = ({ search }) => new Promise((resume) => setTimeout(resume, search === "pine" ? 3000 : 0));
    const { result, rerender } = renderHook(usePostSearch, { wrapper, initialProps: " p " });
    await pass(1000);
    rerender("pi");
    await pass(399);
    rerender("pine ");
    await pass(400);
    rerender("birch");
    await pass(400);
    await pass(5000);
    expect(blog.requests.map(({ search }) => search)).toEqual(["pine", "birch"]);
    expect(ids(result.current.posts)).toEqual([1]);
  });
});

describe("saved posts", () => {
  beforeEach(() => jest.useRealTimers());
  afterEach(() => serverCache.clear());

  test("are at most 500, on the list and on the disk", async () => {
    fakeBlog(520);
    for (const page of countdown(26).reverse()) await savePage(page);
    expect(savedPosts(address)).toHaveLength(500);
    expect(memoryFiles.names()).toHaveLength(500);
  });

  test("never pass for another blog's, even when a reply comes late", async () => {
    fakeBlog(2);
    await savePage(1);
    const other = "https://other.example";
    useSettings.setState({ blogAddress: other });
    expect(savedPosts(other)).toEqual([]);
    await savePosts(other, (await fetchPosts(other, { include: 1 })).posts);
    await savePage(1);
    expect(ids(savedPosts(other))).toEqual([1]);
    expect(memoryFiles.names()).toEqual(["posts/1.json"]);
  });

  test("are fetched again if their file is damaged", async () => {
    fakeBlog(1);
    await savePage(1);
    await files.write("posts/1.json", '{"html":');
    expect((await findPost(address, { slug: "post-1" })).html).toContain("Text 1");
  });

  test("and every other query go with the caches, and nothing else does", async () => {
    fakeBlog(1);
    await savePage(1);
    await files.write("cartridges/1/game.gwc", "mine");
    serverCache.setQueryData(["calendar"], "feed");
    await clearCaches();
    expect([savedPosts(address), serverCache.getQueryData(["calendar"])]).toEqual([[], undefined]);
    expect(memoryFiles.names()).toEqual(["cartridges/1/game.gwc"]);
  });

  test("every link in the sample blog leads to one of its posts", async () => {
    const pages = await Promise.all([1, 2].map((page) => fetchPosts("", { page })));
    expect(pages.map(({ posts, isLast }) => [posts.length, isLast])).toEqual([
      [20, false],
      [5, true],
    ]);
    const links = pages
      .flatMap(({ posts }) => posts)
      .flatMap(({ html, link }) => prepareArticle(html, link).links);
    expect(links.length).toBeGreaterThan(5);
    for (const url of links) expect(leadsTo(url, await findPost("", linkedPost(url, [url])))).toBe(true);
  });
});
