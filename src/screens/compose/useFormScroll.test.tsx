import { getRevealOffset } from "./useFormScroll";

test.each([
  ["keeps the offset for a visible caret", { top: 600, bottom: 628 }, 500],
  ["scrolls a caret under the keyboard one line above it", { top: 900, bottom: 928 }, 656],
  ["scrolls a caret above the viewport one line into it", { top: 200, bottom: 228 }, 172],
  ["stops at the top of the content", { top: 10, bottom: 38 }, 0],
  ["shows the bottom of a field taller than the viewport", { top: 100, bottom: 600 }, 328],
])("%s", (_name, bounds, expectedOffset) => {
  expect(getRevealOffset(bounds, { offset: 500, height: 300 })).toBe(expectedOffset);
});
