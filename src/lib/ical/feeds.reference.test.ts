import { readFileSync } from "node:fs";
import { join } from "node:path";
import { describeCases } from "@/test/reference";
import { movablePhone } from "@/test/time-zone";
import { readFeed } from "./read-feed";
import { spanOf } from "./testing/feeds";
import { upcomingAt } from "./upcoming";
import { DAY } from "./wall-time";

const moveTo = movablePhone();

describeCases("calendar", (folder) => {
  const { _about, ...cases } = JSON.parse(readFileSync(join(folder, "expected.json"), "utf8"));
  test.each(Object.keys(cases))("%s", async (name) => {
    const { timeZone, horizonDays, events } = cases[name];
    const now = Date.parse(cases[name].now);
    moveTo(timeZone);
    const listed = upcomingAt(await readFeed(readFileSync(join(folder, name)), now), now)
      .filter(({ start }) => start < now + horizonDays * DAY)
      .map((event) => ({
        title: event.title,
        allDay: event.allDay,
        ongoing: event.ongoing,
        ...spanOf(event),
      }));
    expect(listed).toEqual(events);
  });
});
