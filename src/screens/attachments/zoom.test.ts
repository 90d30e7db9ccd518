import { clampZoom, NO_ZOOM, scaleZoom } from "./zoom";

const VIEW_SIZE = { width: 400, height: 800 };

test("keeps the focused pixel in position while scaling", () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 300, y: 400 }, VIEW_SIZE)).toEqual({ scale: 2, x: -100, y: 0 });
});

test.each([
  [0.2, 1],
  [40, 5],
])("limits a factor of %p to a scale of %p", (factor, expectedScale) => {
  expect(scaleZoom(NO_ZOOM, factor, { x: 200, y: 400 }, VIEW_SIZE).scale).toBe(expectedScale);
});

test("pans a landscape photo only along the axis that overflows the view", () => {
  expect(clampZoom({ scale: 2, x: 900, y: 900 }, VIEW_SIZE, 2)).toEqual({ scale: 2, x: 200, y: 0 });
});
