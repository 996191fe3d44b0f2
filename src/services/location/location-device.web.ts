import { wrapBearing } from "@/src/lib/geo/sphere";
import type { LocationDevice, LocationStatus, PositionFix } from "./location.types";
import { toFix } from "./to-fix";

const PERMISSION_DENIED = 1;

/** Safari's permission stays at "prompt" whatever the user answers, so the answer is kept here. */
let lastAnswer: LocationStatus | undefined;

/** While a watch runs, a browser leaves a separate request waiting until the user moves. */
let watchedFix: PositionFix | undefined;

const queryPermission = () => navigator.permissions.query({ name: "geolocation" });

const readOnce = (options: PositionOptions) =>
  new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, options),
  );

export const locationDevice: LocationDevice = {
  async readStatus() {
    const { state } = await queryPermission();
    return state === "prompt" ? (lastAnswer ?? "undecided") : state;
  },

  async askForAccess() {
    // Only asking for a position prompts. The timeout starts at the answer, and no position is needed yet.
    lastAnswer = await readOnce({ maximumAge: Infinity, timeout: 500 }).then<LocationStatus, LocationStatus>(
      () => "granted",
      (error: GeolocationPositionError) => (error.code === PERMISSION_DENIED ? "denied" : "granted"),
    );
    return lastAnswer;
  },

  watchAccess(onChange) {
    const changed = () => {
      lastAnswer = undefined;
      onChange();
    };
    const watching = queryPermission().then((permission) => {
      permission.addEventListener("change", changed);
      return permission;
    });
    return () => void watching.then((permission) => permission.removeEventListener("change", changed));
  },

  watchFixes(onFix, onFailure) {
    const id = navigator.geolocation.watchPosition(
      // With no maximum age, a reading is the browser's word on where it is now, whenever it was measured.
      (reading) => onFix((watchedFix = { ...toFix(reading), at: Date.now() })),
      // After any other error the browser keeps trying.
      (error) => error.code === PERMISSION_DENIED && onFailure(),
      { enableHighAccuracy: true, maximumAge: 0 },
    );
    return () => {
      navigator.geolocation.clearWatch(id);
      watchedFix = undefined;
    };
  },

  readFix: async () => watchedFix ?? toFix(await readOnce({ enableHighAccuracy: true, maximumAge: 0 })),

  watchHeading(onHeading) {
    // Browsers measure from magnetic north and do not give the declination.
    const turned = ({ alpha }: DeviceOrientationEvent) => {
      if (alpha !== null) onHeading(wrapBearing(screen.orientation.angle - alpha));
    };
    window.addEventListener("deviceorientationabsolute", turned);
    return () => window.removeEventListener("deviceorientationabsolute", turned);
  },
};
