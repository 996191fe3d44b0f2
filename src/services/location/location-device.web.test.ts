import { locationDevice } from "./location-device.web";

let permission, geolocation, windowListeners;

beforeEach(() => {
  permission = { state: "prompt", addEventListener: jest.fn(), removeEventListener: jest.fn() };
  geolocation = { getCurrentPosition: jest.fn(), watchPosition: jest.fn(() => 7), clearWatch: jest.fn() };
  windowListeners = {};
  Object.assign(globalThis, {
    navigator: { geolocation, permissions: { query: async () => permission } },
    screen: { orientation: { angle: 0 } },
    addEventListener: (type, listener) => (windowListeners[type] = listener),
    removeEventListener: (type) => delete windowListeners[type],
  });
});

it("keeps an answer that the browser forgets, until the permission changes", async () => {
  const onChange = jest.fn();
  locationDevice.watchAccess(onChange);
  expect(await locationDevice.readStatus()).toBe("undecided");

  geolocation.getCurrentPosition.mockImplementation((_, fail) => fail({ code: 1 }));
  expect(await locationDevice.askForAccess()).toBe("denied");
  geolocation.getCurrentPosition.mockImplementation((_, fail) => fail({ code: 3 }));
  expect(await locationDevice.askForAccess()).toBe("granted");
  expect(await locationDevice.readStatus()).toBe("granted");

  permission.addEventListener.mock.calls[0][1]();
  expect(onChange).toHaveBeenCalledTimes(1);
  expect(await locationDevice.readStatus()).toBe("undecided");
});

it("watches on through a passing error, and reads accuracy 0 as not known", () => {
  const [onFix, onFailure] = [jest.fn(), jest.fn()];
  const stop = locationDevice.watchFixes(onFix, onFailure);
  const [report, fail] = geolocation.watchPosition.mock.calls[0];
  fail({ code: 2 });
  jest.spyOn(Date, "now").mockReturnValueOnce(9000);
  report({ coords: { latitude: 1, longitude: 2, accuracy: 0, altitude: 90 }, timestamp: 5 });
  expect(onFailure).not.toHaveBeenCalled();
  expect(onFix).toHaveBeenCalledWith({ lat: 1, lon: 2, accuracyM: undefined, altitudeM: 90, at: 9000 });
  fail({ code: 1 });
  expect(onFailure).toHaveBeenCalled();
  stop();
  expect(geolocation.clearWatch).toHaveBeenCalledWith(7);
});

it("turns the anticlockwise alpha into a heading of the screen's top", () => {
  const onHeading = jest.fn();
  const stop = locationDevice.watchHeading(onHeading);
  windowListeners.deviceorientationabsolute({ alpha: null });
  windowListeners.deviceorientationabsolute({ alpha: 90 });
  screen.orientation.angle = 90;
  windowListeners.deviceorientationabsolute({ alpha: 90 });
  expect(onHeading.mock.calls).toEqual([[270], [0]]);
  stop();
  expect(windowListeners).toEqual({});
});
