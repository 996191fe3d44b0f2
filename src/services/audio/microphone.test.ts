import { AudioModule, requestRecordingPermissionsAsync, setAudioModeAsync } from "expo-audio";
import { AppState } from "react-native";
import { openMicrophone } from "./microphone";

jest.mock("expo-audio", () => ({
  AudioModule: { AudioStream: jest.fn() },
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
}));

let stream, listeners, listener;

const listen = (name, callback) => {
  listeners.set(name, callback);
  return { remove: () => listeners.delete(name) };
};

beforeEach(() => {
  jest.clearAllMocks();
  listeners = new Map();
  listener = { onSamples: jest.fn(), onLost: jest.fn() };
  stream = { addListener: listen, start: jest.fn(async () => {}), stop: jest.fn(), release: jest.fn() };
  AudioModule.AudioStream.mockImplementation(() => stream);
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: true });
  jest.spyOn(AppState, "addEventListener").mockImplementation(listen);
});

test("touches no microphone without permission", async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await openMicrophone(listener)).toEqual({ status: "denied" });
  expect(AudioModule.AudioStream).not.toHaveBeenCalled();
});

test("passes on one channel of each buffer, with the buffer's own sample rate", async () => {
  await openMicrophone(listener);
  const data = Float32Array.of(0.5, -0.5, 1, 1).buffer;
  listeners.get("audioStreamBuffer")({ data, sampleRate: 44_100, channels: 1 });
  listeners.get("audioStreamBuffer")({ data, sampleRate: 16_000, channels: 2 });
  expect(listener.onSamples.mock.calls).toEqual([
    [Float32Array.of(0.5, -0.5, 1, 1), 44_100],
    [Float32Array.of(0.5, -0.5), 16_000],
  ]);
});

test("is lost in the background, but not under a system prompt", async () => {
  await openMicrophone(listener);
  listeners.get("change")("inactive");
  expect(listener.onLost).not.toHaveBeenCalled();
  listeners.get("change")("background");
  expect(listener.onLost).toHaveBeenCalledTimes(1);
});

test("closing stops the stream before releasing it, and gives playback back", async () => {
  (await openMicrophone(listener)).close();
  expect(stream.stop.mock.invocationCallOrder[0]).toBeLessThan(stream.release.mock.invocationCallOrder[0]);
  expect(setAudioModeAsync).toHaveBeenCalledWith({ allowsRecording: false });
  expect(listeners.size).toBe(0);
});

test("a microphone that another app holds is unavailable, and nothing is left open", async () => {
  stream.start.mockRejectedValue(new Error("busy"));
  expect(await openMicrophone(listener)).toEqual({ status: "unavailable" });
  expect(stream.release).toHaveBeenCalled();
  expect(listeners.size).toBe(0);
});
