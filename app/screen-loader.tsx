import { SCREENS, type ScreenName } from "./screens";

/** A screen's `getComponent`. */
export const screenOf = (name: ScreenName) => SCREENS[name];

/** A phone has every screen in its bundle. */
export function fetchScreens(): void {}
