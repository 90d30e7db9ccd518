/** One page of a keyset query. `nextCursor` is null on the last page. */
export interface Page<Item, Cursor> {
  items: Item[];
  nextCursor: Cursor | null;
}

export interface PageRequest<Cursor> {
  /** The `nextCursor` of the previous page, or null for the first page. */
  cursor: Cursor | null;
  limit: number;
}

/** Builds a page from `rows`, which were queried with `limit + 1` to detect a next page. */
export function toPage<Item, Cursor>(
  rows: Item[],
  limit: number,
  getCursor: (item: Item) => Cursor,
): Page<Item, Cursor> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return { items, nextCursor: rows.length > limit && lastItem ? getCursor(lastItem) : null };
}
