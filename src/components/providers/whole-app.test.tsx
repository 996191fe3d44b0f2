/** The whole app as a phone loads it. Only what has a native half is replaced, so web-only code fails here. */
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, BackHandler, Keyboard, Platform } from "react-native";
import { AppRoot } from "@/app/root";
import { navigationRef } from "@/src/navigation/routes";
import { TOOLS } from "@/src/navigation/tool-list";

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: () => "geotoolkit:///",
}));
jest.mock("expo-asset", () => {
  const { File, Paths } = require("expo-file-system");
  async function downloadAsync() {
    const copy = new File(Paths.cache, "sample.gwc");
    copy.write(new Uint8Array(require("node:fs").readFileSync("assets/sample/sauna-elf.gwc")));
    return { localUri: copy.uri };
  }
  return { Asset: { fromModule: () => ({ downloadAsync }) } };
});
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-audio", () => ({}));
jest.mock("expo-video", () => ({}));
jest.mock("expo-notifications", () => ({
  setNotificationHandler() {},
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: () => null,
}));
jest.mock("expo-location", () => {
  const coords = { latitude: 61.4975, longitude: 23.76, accuracy: 4, altitude: null };
  const reporting = async (listener, reading) => (setTimeout(listener, 0, reading), { remove() {} });
  return {
    Accuracy: {},
    getForegroundPermissionsAsync: async () => ({ status: "granted" }),
    hasServicesEnabledAsync: async () => true,
    watchPositionAsync: (_, listener) => reporting(listener, { coords, timestamp: Date.now() }),
    watchHeadingAsync: (listener) => reporting(listener, { trueHeading: 30 }),
  };
});
jest.mock("react-native-webview", () => {
  const { Component } = require("react");
  return {
    WebView: class WebView extends Component {
      injectJavaScript() {}
      render = () => null;
    },
  };
});

// A first run compiles the whole app.
jest.setTimeout(180_000);

const layout = { x: 0, y: 0, width: 390, height: 700 };
const hosts = (matches) =>
  screen.UNSAFE_root.findAll((node) => typeof node.type === "string" && matches(node.props, node.type));
let measured;
let backListeners;

/** Lets time pass, and gives each new view a size, without which the drawings draw nothing. */
async function settle() {
  for (let round = 0; round < 3; round++) {
    await act(() => jest.advanceTimersByTimeAsync(200));
    act(() => {
      for (const view of hosts((props, type) => type === "View" && props.onLayout)) {
        if (!measured.has(view)) view.props.onLayout({ nativeEvent: { layout }, persist() {} });
        measured.add(view);
      }
    });
  }
  // Android's SVG parser ends the app at a path that a browser just skips.
  expect(hosts(({ d }) => /NaN|Infinity|undefined/.test(d ?? "")).map(({ props }) => props.d)).toEqual([]);
}

async function press(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

async function go(...route) {
  act(() => navigationRef.navigate(...route));
  await settle();
}

async function pressAndroidBack() {
  act(() => void backListeners.findLast((listener) => listener()));
  await settle();
}

async function startSample() {
  await go("Tabs", { screen: "Cartridges" });
  await press("Try the sample");
  await press("Play");
}

beforeEach(async () => {
  jest.useFakeTimers();
  // React reports each error that a boundary catches here, and much else that only a phone minds.
  jest.spyOn(console, "error");
  measured = new WeakSet();
  backListeners = [];
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, listener) => {
    backListeners.push(listener);
    return { remove: () => (backListeners = backListeners.filter((other) => other !== listener)) };
  });
  render(<AppRoot />);
  await settle();
});

afterEach(() => {
  const errors = console.error.mock.calls.map(([message]) => String(message));
  console.error.mockClear();
  expect(errors).toEqual([]);
});

test("every tab opens", async () => {
  const tabs = navigationRef.getRootState().routes[0].state.routeNames;
  expect(tabs).toEqual(expect.arrayContaining(["Blog", "Cartridges", "Tools", "Settings"]));
  for (const tab of tabs) {
    await go("Tabs", { screen: tab });
    expect(screen.getAllByRole("heading", { name: tab })[0]).toBeOnTheScreen();
  }
});

test("screens come and go without animation under reduced motion", async () => {
  const animations = () =>
    hosts(({ stackAnimation }) => stackAnimation).map(({ props }) => props.stackAnimation);
  await go("Post", { id: 1 });
  expect(animations()).toEqual(["default", "fade_from_bottom"]);
  const [, report] = AccessibilityInfo.addEventListener.mock.calls.find(
    ([name]) => name === "reduceMotionChanged",
  );
  act(() => report(true));
  expect(animations()).toEqual(["none", "none"]);
  act(() => report(false));
});

test("a post opens in a web view", async () => {
  await go("Post", { id: 1 });
  expect(screen.UNSAFE_getByType(require("react-native-webview").WebView).props.source.html).toContain("<p>");
});

test.each(TOOLS)("$title opens from the hub and works its example", async ({ id, title }) => {
  await go("Tabs", { screen: "Tools" });
  await press(new RegExp(`^\\W*${title}`));
  expect(navigationRef.getCurrentRoute().name).toBe(`tools/${id}`);
  if (id !== "gps-average") await press("Show example");
  expect(screen.getByTestId("result")).toBeOnTheScreen();
});

test("the sample plays, and each way back undoes one step", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
  await startSample();
  expect(screen.getByTestId("prompt-text")).toBeOnTheScreen();
  expect(dismissKeyboard).toHaveBeenCalled();
  // Flattened away, it could take neither a screen reader's focus nor its escape gesture.
  expect(hosts(({ role }) => role === "dialog")[0].props.collapsable).toBe(false);
  await press(/^Let.s go$/);
  expect(screen.getByTestId(Platform.OS === "ios" ? "platform-map" : "drawn-map")).toBeOnTheScreen();

  await press(/Lakeside sauna/);
  expect(screen.getByTestId("object-detail")).toBeOnTheScreen();
  const back = Platform.OS === "android" ? pressAndroidBack : undefined;
  await (back ? back() : press("Return to the list"));
  expect(screen.queryByTestId("object-detail")).toBeNull();
  expect(screen.queryByText("Save before leaving?")).toBeNull();

  await (back ? back() : press("Back"));
  await press("Save");
  expect(navigationRef.getCurrentRoute().name).toBe("Cartridge");
});
