import { parseNumber } from "./parse-number";

test.each([
  ["187.44", 187.44, 2],
  ["187,44", 187.44, 2],
  ["1,500", 1.5, 3],
  [" 1\u00a0234,5\n", 1234.5, 1],
  ["1,234.5", 1234.5, 1],
  ["1.234,5", 1234.5, 1],
  ["−90", -90, 0],
  ["-0", 0, 0],
  [",5", 0.5, 1],
  ["12,", 12, 0],
])("reads %j as %d", (text, value, decimals) =>
  expect(parseNumber(text)).toEqual({ status: "ok", value, decimals }),
);

test.each(["", "-", ",", "1 2"])("waits for more after %j", (text) =>
  expect(parseNumber(text).status).toBe("incomplete"),
);

test.each(["1,2,3", "1e3", "0x10", "Infinity", "1 2345", "--1", "9".repeat(400)])("refuses %j", (text) =>
  expect(parseNumber(text).status).toBe("error"),
);
