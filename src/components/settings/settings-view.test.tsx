import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { requestPermissionsAsync } from "expo-notifications";
import { fakeBlog } from "@/src/features/blog/testing/fake-blog";
import { useNotices } from "@/src/features/notices/notices.store";
import { useSettings } from "@/src/features/settings/settings.store";
import { cannedReply } from "@/src/services/network/canned-reply";
import { loadRecords } from "@/src/services/storage/records";
import { SettingsView } from "./settings-view";

const mockClearCache = jest.fn();
jest.mock("react-native-webview", () => ({
  WebView({ ref, onLoadEnd }) {
    const { useEffect, useImperativeHandle } = require("react");
    useImperativeHandle(ref, () => ({ clearCache: mockClearCache }));
    useEffect(() => void onLoadEnd(), [onLoadEnd]);
    return null;
  },
}));
jest.mock("@/src/services/files/files", () => require("@/src/services/files/testing/memory-files"));
jest.mock("expo-image", () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

async function press(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

async function save(blog: string, calendar = "") {
  fireEvent.changeText(screen.getByLabelText("Blog address"), blog);
  fireEvent.changeText(screen.getByLabelText("Calendar address"), calendar);
  await press("button", "Save addresses");
}

beforeAll(loadRecords);
beforeEach(() => {
  jest.useFakeTimers();
  useSettings.setState({ blogAddress: "", calendarAddress: "", notifyNewPosts: false });
  render(<SettingsView />);
});

test("saves both addresses, and asks only the blog", async () => {
  const blog = fakeBlog(1);
  await save("blog.example", "webcal://blog.example/events.ics");
  expect(useSettings.getState()).toMatchObject({
    blogAddress: "https://blog.example",
    calendarAddress: "https://blog.example/events.ics",
  });
  expect(blog.requests).toHaveLength(1);
});

test.each([
  [/could not be reached/, () => Promise.reject(new TypeError("Failed to fetch"))],
  [/not as a WordPress blog/, async () => cannedReply("", 404)],
  [/not public/, async () => cannedReply("", 401)],
  [/error 503/, async () => cannedReply("", 503)],
])("a blog that fails is not saved, and the text stays: %s", async (message, reply) => {
  globalThis.fetch = reply;
  await save("blog.example");
  expect(screen.getByText(message)).toBeTruthy();
  expect(screen.getByLabelText("Blog address")).toHaveDisplayValue("blog.example");
  expect(useSettings.getState().blogAddress).toBe("");
});

test("the switch stays off until notifications are allowed", async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false }).mockResolvedValueOnce({ granted: true });
  await press("switch", /Notify/);
  expect(screen.getByText("Notifications are not allowed")).toBeTruthy();
  expect(useSettings.getState().notifyNewPosts).toBe(false);
  await press("switch", /Notify/);
  expect(useSettings.getState().notifyNewPosts).toBe(true);
});

test("clearing the caches asks first, and reaches the web view's too", async () => {
  await press("button", /Clear caches/);
  expect(mockClearCache).not.toHaveBeenCalled();
  await act(async () => useNotices.getState().questions[0].settle(0));
  expect(mockClearCache).toHaveBeenCalledWith(true);
});
