import noop from "lodash/noop";

import type { PagedQuery } from "@/hooks/usePagedQuery";

/** Presents `items`, which are already in memory, to a `PagedList`. */
export function toLoadedQuery<Item>(items: Item[]): PagedQuery<Item> {
  return { items, error: null, hasMore: false, loadMore: noop, retry: noop };
}
