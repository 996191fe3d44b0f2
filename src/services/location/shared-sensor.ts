import { useSyncExternalStore } from "react";
import { locationStatus, watchLocationAccess } from "./location-access";
import type { Stop } from "./location.types";

interface SharedSensor<Reading> {
  /** A listener that joins a running sensor is given its latest reading first. */
  watch(listener: (reading: Reading) => void): Stop;
  latest(): Reading | undefined;
}

/**
 * One device watch for any number of listeners, running only while location is allowed. Android keeps a single
 * heading watch, and a browser gives a second position watch nothing until the user moves.
 */
export function shareSensor<Reading>(
  start: (emit: (reading: Reading) => void) => Stop,
): SharedSensor<Reading> {
  const listeners = new Set<(reading: Reading) => void>();
  let latest: Reading | undefined;
  let stopSensor: Stop | undefined;
  let stopWatchingAccess: Stop | undefined;

  function emit(reading: Reading) {
    if (listeners.size === 0) return;
    latest = reading;
    listeners.forEach((listener) => listener(reading));
  }

  function startOrStop() {
    if (listeners.size > 0 && locationStatus() === "granted") {
      stopSensor ??= start(emit);
    } else {
      stopSensor?.();
      stopSensor = latest = undefined;
    }
  }

  return {
    latest: () => latest,
    watch(onReading) {
      const listener = (reading: Reading) => onReading(reading);
      const replayed = latest;
      listeners.add(listener);
      if (listeners.size === 1) stopWatchingAccess = watchLocationAccess(startOrStop);
      startOrStop();
      // Later, so that the caller holds its stop function by then.
      if (replayed !== undefined) {
        void Promise.resolve().then(
          () => listeners.has(listener) && latest === replayed && listener(replayed),
        );
      }
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) stopWatchingAccess?.();
        startOrStop();
      };
    },
  };
}

const idle: SharedSensor<never> = { watch: () => () => {}, latest: () => undefined };

export function useSensor<Reading>(sensor: SharedSensor<Reading>, enabled: boolean): Reading | undefined {
  const { watch, latest } = enabled ? sensor : idle;
  return useSyncExternalStore(watch, latest);
}
