import {
  formatCoordinates,
  parseCoordinates,
  parseDegrees,
  toCoordinateTexts,
} from "./coordinates";

test.each([
  [{ latitude: 52.3731, longitude: 4.8962 }, "52.37° N, 4.90° E"],
  [{ latitude: -33.4489, longitude: -70.6693 }, "33.45° S, 70.67° W"],
  [{ latitude: 0, longitude: 0 }, "0.00° N, 0.00° E"],
])("formats %j as %s", (coordinates, expected) => {
  expect(formatCoordinates(coordinates)).toBe(expected);
});

test.each([
  ["0", 0],
  [" -33.45 ", -33.45],
  ["52,37", 52.37],
  ["+.5", 0.5],
  ["90", 90],
])("parses the latitude %j", (text, expected) => {
  expect(parseDegrees(text, "latitude")).toBe(expected);
});

test.each(["", " ", "-", "90.01", "1e1", "0x10", "52.3.7", "1,2,3", "52 N", "NaN"])(
  "rejects the latitude %j",
  (text) => {
    expect(parseDegrees(text, "latitude")).toBeNull();
  },
);

test("allows a longitude up to 180 degrees", () => {
  expect(parseDegrees("-180", "longitude")).toBe(-180);
  expect(parseDegrees("180.1", "longitude")).toBeNull();
});

test("parses the texts of a value that JavaScript prints with an exponent", () => {
  const texts = toCoordinateTexts({ latitude: 1e-7, longitude: 4.9 });

  expect(parseCoordinates(texts)).toEqual({ latitude: 0, longitude: 4.9 });
});
