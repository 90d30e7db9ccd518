import { isRightToLeftText } from "./textDirection";

test.each(["مرحبا", "שלום", "1. مرحبا", "🌱 مرحبا hello"])("reads %s right to left", (text) => {
  expect(isRightToLeftText(text)).toBe(true);
});

test.each(["", "2027", "Hello مرحبا", "致未来的我", "٣ apples"])(
  "reads %j left to right",
  (text) => {
    expect(isRightToLeftText(text)).toBe(false);
  },
);
