import range from "lodash/range";

import { splitPhotoRows } from "./photoRows";

test.each([
  [1, [1]],
  [2, [2]],
  [3, [3]],
  [4, [1, 3]],
  [20, [2, 3, 3, 3, 3, 3, 3]],
])("lays out %i photos, in order, in rows of %j", (photoCount, expectedLengths) => {
  const rows = splitPhotoRows(range(photoCount));

  expect(rows.map((row) => row.length)).toEqual(expectedLengths);
  expect(rows.flat()).toEqual(range(photoCount));
});
