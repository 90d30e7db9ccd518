import { getStoredPhotoSize } from "./attachmentLimits";

test.each([
  [4032, 3024, 2560, 1920],
  [3024, 4032, 1920, 2560],
  [2560, 2560, 2560, 2560],
  [640, 480, 640, 480],
  [20_000, 2, 2560, 1],
])("stores a %i x %i photo at %i x %i", (width, height, expectedWidth, expectedHeight) => {
  expect(getStoredPhotoSize({ width, height })).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});
