/** A phone takes a covered screen out of reach, and moves the screen reader's focus, by itself. */
export { FaultBoundary as ScreenFrame } from "./fault-boundary";
