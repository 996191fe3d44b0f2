import { act, renderHook } from "@testing-library/react-native";
import * as Location from "expo-location";
import { AppState, Platform } from "react-native";
import { useHeading } from "./heading";
import { useLocationAccess } from "./location-access";
import { currentPosition, PositionError, usePosition, watchPosition } from "./position";

jest.mock("expo-location", () => ({
  Accuracy: { BestForNavigation: 6 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  enableNetworkProviderAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));

let phone;
const settle = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
const reading = (latitude, accuracy = 5) => ({
  coords: { latitude, longitude: 23.76, accuracy, altitude: null },
  timestamp: 1234,
});
const subscribe = async (watches, watch) => {
  watches.add(watch);
  return { remove: () => watches.delete(watch) };
};
const emitAppState = (type, value) =>
  act(async () => phone.appState.forEach((entry) => entry.type === type && entry.listener(value)));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  phone = { status: "granted", answer: "granted", on: true };
  Object.assign(phone, { watches: new Set(), compasses: new Set(), appState: new Set() });
  const permission = async () => ({ status: phone.status, granted: phone.status === "granted" });
  Location.getForegroundPermissionsAsync.mockImplementation(permission);
  Location.requestForegroundPermissionsAsync.mockImplementation(() => {
    phone.status = phone.answer;
    return permission();
  });
  Location.hasServicesEnabledAsync.mockImplementation(async () => phone.on);
  Location.enableNetworkProviderAsync.mockImplementation(async () => (phone.on = true));
  Location.watchPositionAsync.mockImplementation((_, report, fail) =>
    subscribe(phone.watches, { report, fail }),
  );
  Location.watchHeadingAsync.mockImplementation((report) => subscribe(phone.compasses, report));
  jest.spyOn(AppState, "addEventListener").mockImplementation((type, listener) => {
    const entry = { type, listener };
    phone.appState.add(entry);
    return { remove: () => phone.appState.delete(entry) };
  });
});

describe("access", () => {
  it("prompts only when asked to, and once for two who ask", async () => {
    phone.status = "undetermined";
    const { result } = renderHook(() => useLocationAccess());
    await settle();
    expect(result.current.status).toBe("undecided");
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

    const answers = await act(() => Promise.all([result.current.request(), result.current.request()]));
    expect(answers).toEqual([true, true]);
    expect(result.current.status).toBe("granted");
    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it("notices a grant made in settings, and then starts the waiting watch", async () => {
    phone.status = "denied";
    const { result } = renderHook(() => [useLocationAccess().status, usePosition(true)]);
    await settle();
    expect(result.current[0]).toBe("denied");
    expect(phone.watches.size).toBe(0);

    phone.status = "granted";
    await emitAppState("change", "active");
    act(() => phone.watches.forEach(({ report }) => report(reading(61))));
    expect(result.current).toEqual(["granted", { lat: 61, lon: 23.76, accuracyM: 5, at: 1234 }]);
  });

  it("tells the device's switch from a refusal, and offers Android's dialog for it", async () => {
    phone.on = false;
    const { result } = renderHook(() => useLocationAccess());
    await settle();
    expect(result.current.status).toBe("off");
    expect(await act(() => result.current.request())).toBe(Platform.OS === "android");
  });

  it("sees Android's quick settings, and asks iOS for no such event", async () => {
    const { result } = renderHook(() => useLocationAccess());
    await settle();
    phone.on = false;
    await emitAppState("focus");
    expect(result.current.status).toBe(Platform.OS === "android" ? "off" : "granted");
  });
});

describe("positions", () => {
  it("shares one watch that also reports while standing still, and ends it with the last listener", async () => {
    const [first, second] = [jest.fn(), jest.fn()];
    const stopFirst = watchPosition(first);
    await settle();
    phone.watches.forEach(({ report }) => report(reading(61, -1)));
    const stopSecond = watchPosition(second);
    await settle();

    expect(Location.watchPositionAsync.mock.calls.map(([options]) => options)).toEqual([
      expect.objectContaining({ timeInterval: 1000, distanceInterval: 0 }),
    ]);
    expect(first.mock.calls).toEqual([[{ lat: 61, lon: 23.76, accuracyM: undefined, at: 1234 }]]);
    expect(second.mock.calls).toEqual(first.mock.calls);
    stopFirst();
    await settle();
    expect(phone.watches.size).toBe(1);
    stopSecond();
    await settle();
    expect(phone.watches.size).toBe(0);
  });

  it("leaves no watch behind when stopped before it has started", async () => {
    renderHook(() => useLocationAccess());
    await settle();
    watchPosition(jest.fn())();
    await settle();
    expect(Location.watchPositionAsync).toHaveBeenCalledTimes(1);
    expect(phone.watches.size).toBe(0);
  });

  it("starts again after an error", async () => {
    const { result } = renderHook(() => usePosition(true));
    await settle();
    const [broken] = phone.watches;
    broken.fail("Location unavailable");
    await settle(3000);
    expect(phone.watches.has(broken)).toBe(false);
    act(() => phone.watches.forEach(({ report }) => report(reading(62))));
    expect(result.current.lat).toBe(62);
  });

  it("gives one position, or the reason why not", async () => {
    Location.getCurrentPositionAsync.mockResolvedValueOnce(reading(60));
    expect(await currentPosition()).toMatchObject({ lat: 60 });

    Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));
    const waiting = currentPosition().catch((error) => error);
    await settle(30_000);
    expect(await waiting).toBeInstanceOf(PositionError);
    expect(await waiting).toMatchObject({ reason: "unavailable" });

    phone.status = phone.answer = "denied";
    await expect(currentPosition()).rejects.toMatchObject({ reason: "denied" });
    phone.on = false;
    await expect(currentPosition()).rejects.toMatchObject({ reason: "off" });
  });
});

describe("heading", () => {
  const turn = (trueHeading) => act(() => phone.compasses.forEach((report) => report({ trueHeading })));

  it("shares the one compass watch that Android keeps, and runs none while disabled", async () => {
    renderHook(() => useHeading(false));
    await settle();
    expect(phone.compasses.size).toBe(0);
    const { result } = renderHook(() => [useHeading(true), useHeading(true)]);
    await settle();
    turn(-1);
    expect(result.current).toEqual([undefined, undefined]);
    turn(-4.2);
    expect(result.current).toEqual([356, 356]);
    expect(phone.compasses.size).toBe(1);
  });

  it("skips tremors and bursts, and ends on the last heading", async () => {
    const { result } = renderHook(() => useHeading(true));
    await settle();
    turn(359);
    await settle(200);
    turn(0);
    expect(result.current).toBe(359);
    [20, 30, 40].forEach(turn);
    expect(result.current).toBe(20);
    await settle(200);
    expect(result.current).toBe(40);
  });
});
