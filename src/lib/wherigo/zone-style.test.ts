import { zoneStyle } from "./zone-style";

const zone = { open: true, entered: false, proximityM: 60 };
const away = (distanceM) => ({ distanceM, bearing: 0, inside: false, claimable: false });
const inside = { ...away(0), inside: true };

it.each([
  ["no position yet", zone, undefined, 2, true],
  ["just out of range", zone, away(60.1), 2, true],
  ["at the limit of its range", zone, away(60), 2, false],
  ["half way", zone, away(30), 4, false],
  ["a quarter of the way left", zone, away(15), 5, false],
  ["on the edge", zone, away(0), 6, false],
  ["inside", zone, inside, 6, false],
  ["outside, with no proximity", { ...zone, proximityM: 0 }, away(0.5), 2, true],
  ["on the edge, with no proximity", { ...zone, proximityM: 0 }, away(0), 6, false],
  ["inside, with no proximity", { ...zone, proximityM: 0 }, inside, 6, false],
  ["outside, with a negative proximity", { ...zone, proximityM: -0.3 }, away(1), 2, true],
])("draws an open zone's border: %s", (_, given, range, borderWidth, dashed) => {
  expect(zoneStyle(given, range)).toMatchObject({ borderWidth, dashed, check: "none" });
  expect(zoneStyle({ ...given, entered: true }, range)).toMatchObject({
    borderWidth,
    dashed,
    check: "filled",
  });
});

it("marks a closed zone with a check, hollow if it was never entered, wherever the player is", () => {
  for (const range of [undefined, away(10), inside]) {
    const closed = { state: "closed", dashed: false, borderWidth: 1.5 };
    expect(zoneStyle({ ...zone, open: false }, range)).toMatchObject({ ...closed, check: "hollow" });
    expect(zoneStyle({ ...zone, open: false, entered: true }, range)).toMatchObject({
      ...closed,
      check: "filled",
    });
  }
});

it("says each state in words", () => {
  const entered = { ...zone, entered: true };
  expect(
    [
      zoneStyle(zone, away(100)),
      zoneStyle(zone, away(10)),
      zoneStyle(entered, inside),
      zoneStyle({ ...entered, open: false }, inside),
      zoneStyle({ ...zone, open: false }, inside),
    ].map(({ summary }) => summary),
  ).toEqual([
    "out of range",
    "in range",
    "visited, you are here",
    "visited",
    "marked visited, never entered",
  ]);
});
