import { formatBearing, formatDd, formatDistance, formatDmm, formatDms } from "./format";

test("prints the three formats", () => {
  const point = { lat: -33.856784, lon: 151.215297 };
  expect(formatDd(point)).toBe("-33.856784, 151.215297");
  expect(formatDmm(point)).toBe("S 33° 51.407 E 151° 12.918");
  expect(formatDms(point)).toBe(`S 33° 51' 24.42" E 151° 12' 55.07"`);
});

test("carries a rounded minute, and never signs a zero", () => {
  expect(formatDmm({ lat: 49 + 59.9996 / 60, lon: -1e-8 })).toBe("N 50° 00.000 E 000° 00.000");
  expect(formatDd({ lat: -1e-8, lon: 9.9999999 })).toBe("0.000000, 10.000000");
});

test.each([
  [0.4, "0 m"],
  [999.4, "999 m"],
  [999.6, "1.00 km"],
  [9996, "10.0 km"],
  [99_960, "100 km"],
])("%d metres read as %s", (metres, text) => expect(formatDistance(metres)).toBe(text));

test("a bearing that rounds up to north is 0°", () => expect(formatBearing(359.6)).toBe("0°"));
