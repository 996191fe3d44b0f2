import { DAY, phoneZone, wallText } from "@/src/lib/ical/wall-time";

/** A stand-in calendar, whose dates are counted from today. */
export function sampleFeed(now: number): string {
  const day = (daysAhead: number) => wallText(phoneZone.toWall(now) + daysAhead * DAY).slice(0, 8);
  return String.raw`BEGIN:VCALENDAR
VERSION:2.0
PRODID:-//Geocaching Blog Toolkit//Sample//EN
BEGIN:VEVENT
UID:sample-trail-days
SUMMARY:Trail Days
DTSTART;VALUE=DATE:${day(-1)}
DTEND;VALUE=DATE:${day(2)}
LOCATION:Anywhere
DESCRIPTION:Find any cache on one of these three days.\n\nEarned it already? Hide it\, and the list shows what is left.
END:VEVENT
BEGIN:VEVENT
UID:sample-torchlight
SUMMARY:Torchlight Meet
DTSTART:${day(5)}T180000
DTEND:${day(5)}T200000
LOCATION:Pyynikki observation tower\, Tampere
DESCRIPTION:<p>Attend the event and sign its log.</p><ul><li>Bring a torch</li><li>Dress for the weather</li></ul><p>Read <a href="https://en.wikipedia.org/wiki/Pyynikki">about the ridge</a> before you come.</p>
END:VEVENT
BEGIN:VEVENT
UID:sample-clean-up
SUMMARY:Shoreline Clean-up Week
DTSTART;VALUE=DATE:${day(16)}
DTEND;VALUE=DATE:${day(23)}
DESCRIPTION:Take part in any clean-up event during the week.
END:VEVENT
BEGIN:VEVENT
UID:sample-puzzle-day
SUMMARY:Puzzle Day
DTSTART;VALUE=DATE:${day(41)}
DESCRIPTION:Solve and find one mystery cache. The Tools tab can help.
END:VEVENT
END:VCALENDAR
`;
}
