import { runInThisContext } from "node:vm";

// A test's `process` is a copy, and only the real one tells the engine of a new zone.
const { env }: NodeJS.Process = runInThisContext("process");

/** Gives a function that moves the phone to a zone until the test ends. */
export function movablePhone() {
  const home = env.TZ;
  afterEach(() => {
    if (home === undefined) delete env.TZ;
    else env.TZ = home;
  });
  return (zone: string) => void (env.TZ = zone);
}
