import { playSound } from "./sound";

const mockPlayer = {
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
  addListener: jest.fn(() => ({ remove() {} })),
};
jest.mock("expo-audio", () => ({ createAudioPlayer: () => mockPlayer, setAudioModeAsync: async () => {} }));

const report = (status) =>
  mockPlayer.addListener.mock.lastCall[1]({ error: null, didJustFinish: false, ...status });

beforeEach(jest.clearAllMocks);

test("keeps the player until the sound ends, and never touches it after releasing it", () => {
  const stop = playSound("file:///bell.mp3", jest.fn());
  report({ playing: true });
  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
  expect(mockPlayer.release).not.toHaveBeenCalled();
  report({ didJustFinish: true });
  stop();
  expect(mockPlayer.pause).toHaveBeenCalledTimes(1);
  expect(mockPlayer.release).toHaveBeenCalledTimes(1);
});

test("reports a file that the platform cannot play", () => {
  const onFailure = jest.fn();
  playSound("file:///bell.ogg", onFailure);
  report({ error: "Cannot Open" });
  expect(onFailure).toHaveBeenCalledTimes(1);
  expect(mockPlayer.release).toHaveBeenCalledTimes(1);
});
