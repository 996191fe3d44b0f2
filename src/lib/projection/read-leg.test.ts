import { settleLeg } from "./leg-text";
import { readLeg } from "./read-leg";

const leg = (bearing, distance, unit = "m") => ({ bearing, distance, unit });

describe.each(["bearing", "distance"])("a phrase in the %s field", (field) => {
  test.each([
    ["187,44 m at 30,73°", leg("30,73", "187,44")],
    ["187,44m@30,73º", leg("30,73", "187,44")],
    ["187.44 M AT 30.73", leg("30.73", "187.44")],
    ["Go 1.5 km at a bearing of 270 degrees true.", leg("270", "1.5", "km")],
    ["528 ft, 45°", leg("45", "528", "ft")],
    ["2 miles north-east", leg("north-east", "2", "mi")],
    ["200 metriä suuntaan 45 astetta", leg("45", "200")],
    ["45° for 200 m", leg("45", "200")],
    ["Bearing 45°, distance 1 234,5 m", leg("45", "1 234,5")],
    ["NE 2 km", leg("NE", "2", "km")],
    ["A×10 m at BC°", leg("BC", "A×10")],
    ["(M+1)*2 km at M0°", leg("M0", "(M+1)*2", "km")],
  ])("%j fills both", (phrase, expected) =>
    expect(settleLeg({ ...leg("1", "2", "mi"), [field]: phrase })).toEqual(expected),
  );

  test.each(["187,44 m at 30,73°", "1,5 km at NE", "45° 200 m"])(
    "%j raises no alarm on the way",
    (phrase) => {
      const readings = [...phrase].map((_, last) =>
        readLeg({ ...leg("", ""), [field]: phrase.slice(0, last + 1) }, {}),
      );
      expect(readings.flatMap(({ bearing, distance }) => [bearing.status, distance.status])).not.toContain(
        "error",
      );
    },
  );
});

test.each([
  ["ne", 45, 22.5],
  ["E", 90, 22.5],
  ["WSW", 247.5, 11.25],
  ["South west", 225, 22.5],
  ["kaakkoon", 135, 22.5],
  ["30,73°", 30.73, 0.005],
  ["360", 0, 0.5],
  ["−90", 270, 0.5],
  ["(E)", 7, 0.5],
  ["E0+2", 72, 0.5],
])("reads the bearing %j", (text, value, slack) =>
  expect(readLeg(leg(text, ""), { E: 7, N: 1 }).bearing).toMatchObject({ value, slack }),
);

test.each([
  [leg("0", "1,5", "km"), 1500],
  [leg("0", "100", "ft"), 30.48],
  [leg("0", "2 mi"), 3218.688],
  [leg("0", "A×10"), 70],
  [leg("0", "AM"), 73],
])("measures %j", (text, metres) =>
  expect(readLeg(text, { A: 7, M: 3 }).course.distanceM).toBeCloseTo(metres, 9),
);

test.each([
  ["-5", "negative-distance"],
  ["A-9", "negative-distance"],
  ["1,2,3", "unreadable"],
  ["50000000", "too-far"],
  ["A/0", "division-by-zero"],
  ["100 yd", "incomplete"],
  ["B", "incomplete"],
])("gives no course for the distance %j", (text, cause) => {
  const { distance, course } = readLeg(leg("0", text), { A: 7 });
  expect([distance.cause ?? distance.status, course]).toEqual([cause, undefined]);
});

test("a compass point needs no letters, and a formula does", () => {
  expect(readLeg(leg("NE", "5"), {}).letters).toEqual([]);
  expect(readLeg(leg("BC", "A×10"), {}).letters).toEqual(["B", "C", "A"]);
});
