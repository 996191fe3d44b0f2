import { locationStatus, recheckLocationAccess, requestLocationAccess } from "./location-access";
import { locationDevice } from "./location-device";
import type { PositionFix, Stop } from "./location.types";
import { shareSensor, useSensor } from "./shared-sensor";

const RESTART_AFTER_MS = 3000;
const FIX_TIMEOUT_MS = 30_000;

const positions = shareSensor<PositionFix>((emit) => {
  let stopped = false;
  let restart: ReturnType<typeof setTimeout> | undefined;
  let stop = locationDevice.watchFixes(emit, failed);

  // iOS ends a watch for good at its first error.
  function failed() {
    if (stopped) return;
    recheckLocationAccess();
    clearTimeout(restart);
    restart = setTimeout(() => {
      stop();
      stop = locationDevice.watchFixes(emit, failed);
    }, RESTART_AFTER_MS);
  }

  return () => {
    stopped = true;
    clearTimeout(restart);
    stop();
  };
});

/**
 * About one fix a second on a phone; a browser reports only changes. Never prompts: fixes begin once location is
 * allowed. The first may be a cached one, which its `at` shows.
 */
export const watchPosition = (onFix: (fix: PositionFix) => void): Stop => positions.watch(onFix);

export const usePosition = (enabled: boolean): PositionFix | undefined => useSensor(positions, enabled);

const FAILURE_MESSAGES = {
  denied: "Location is not allowed for this app. Allow it in settings and try again.",
  off: "Location is switched off on this device. Switch it on and try again.",
  unavailable: "Your position could not be found. Move into the open and try again.",
};

/** Its message is fit to show. */
export class PositionError extends Error {
  readonly reason: keyof typeof FAILURE_MESSAGES;

  constructor(reason: PositionError["reason"]) {
    super(FAILURE_MESSAGES[reason]);
    this.name = "PositionError";
    this.reason = reason;
  }
}

/** One new fix, after asking for permission if need be. Rejects with a `PositionError`. */
export async function currentPosition(): Promise<PositionFix> {
  if (!(await requestLocationAccess()))
    throw new PositionError(locationStatus() === "off" ? "off" : "denied");
  return new Promise((resolve, reject) => {
    const giveUp = () => reject(new PositionError("unavailable"));
    const timeout = setTimeout(giveUp, FIX_TIMEOUT_MS);
    void locationDevice
      .readFix()
      .then(resolve, giveUp)
      .finally(() => clearTimeout(timeout));
  });
}
