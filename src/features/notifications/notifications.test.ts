import { act, renderHook } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { AppState } from "react-native";
import { fakeBlog, wirePost } from "@/src/features/blog/testing/fake-blog";
import { useSettings } from "@/src/features/settings/settings.store";
import { navigationRef } from "@/src/navigation/routes";
import { loadRecords } from "@/src/services/storage/records";
import { useNewPostAlerts } from "./notifications.hooks";
import { pushService } from "./notifications.service";
import { noteRead } from "./notifications.store";
import { scriptedPush } from "./testing/scripted-push";

jest.mock("@/src/services/files/files", () => require("@/src/services/files/testing/memory-files"));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const resumeListeners = new Set();
const settle = () => jest.advanceTimersByTimeAsync(100);
const notified = () =>
  Notifications.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content.data.postId);

async function resume() {
  resumeListeners.forEach((listener) => listener("active"));
  await settle();
}

async function enabledFor(count: number) {
  const blog = fakeBlog(count);
  pushService.setEnabled(true);
  await settle();
  return blog;
}

beforeAll(loadRecords);
beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  jest.spyOn(AppState, "addEventListener").mockImplementation((_type, listener) => {
    resumeListeners.add(listener);
    return { remove: () => resumeListeners.delete(listener) };
  });
  useSettings.setState({ blogAddress: "https://blog.example", notifyNewPosts: false });
  pushService.setEnabled(false);
});

test("announces each new post once, a back-dated one too, and nothing that was there at first", async () => {
  const blog = await enabledFor(30);
  blog.posts.unshift(wirePost(32), wirePost(31, "Late", 25));
  void resume();
  await resume();
  await resume();
  expect(notified()).toEqual([31, 32]);
});

test("does not announce a post that was read, or an old one that moved up the list", async () => {
  const blog = await enabledFor(30);
  blog.posts.splice(0, 3, wirePost(31));
  noteRead(31);
  await resume();
  expect(notified()).toEqual([]);
});

test("does not announce another blog's posts", async () => {
  await enabledFor(2);
  useSettings.setState({ blogAddress: "https://other.example" });
  fakeBlog(9);
  await resume();
  expect(notified()).toEqual([]);
});

test("while off it asks nothing, and does not catch up afterwards", async () => {
  await enabledFor(2);
  pushService.setEnabled(false);
  const blog = fakeBlog(3);
  await resume();
  expect(blog.requests).toEqual([]);
  await enabledFor(3);
  expect(notified()).toEqual([]);
});

test("the tap that started the app is told once", () => {
  const tap = { notification: { request: { identifier: "a", content: { data: { postId: 7 } } } } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tap);
  const opened = jest.fn();
  pushService.onOpen(opened);
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](tap);
  expect(opened.mock.calls).toEqual([[7]]);
});

test("the app follows the switch, and opens a tapped post once it can navigate", () => {
  const dispatch = jest.spyOn(navigationRef, "dispatch").mockImplementation(() => {});
  const push = scriptedPush();
  push.tap(7);
  const { rerender } = renderHook((ready) => useNewPostAlerts(push, ready), { initialProps: false });
  expect(dispatch).not.toHaveBeenCalled();
  rerender(true);
  push.tap(8);
  expect(dispatch.mock.calls.map(([{ payload }]) => payload)).toEqual([
    { name: "Post", params: { id: 7 } },
    { name: "Post", params: { id: 8 } },
  ]);
  act(() => void useSettings.setState({ notifyNewPosts: true }));
  expect(push.setEnabled.mock.calls).toEqual([[false], [true]]);
});
