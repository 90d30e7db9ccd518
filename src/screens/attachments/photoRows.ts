const MAX_COLUMN_COUNT = 3;

/** Splits `photos` into full rows of three. A remainder leads, as a wider row of one or two. */
export function splitPhotoRows<Item>(photos: Item[]): Item[][] {
  const rows: Item[][] = [];
  for (let end = photos.length; end > 0; end -= MAX_COLUMN_COUNT) {
    rows.unshift(photos.slice(Math.max(0, end - MAX_COLUMN_COUNT), end));
  }
  return rows;
}
