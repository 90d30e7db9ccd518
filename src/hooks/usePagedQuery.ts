import { useIsFocused } from "expo-router";
import { useCallback, useRef, useState } from "react";

import { toError } from "@/domain/errors";
import type { Page, PageRequest } from "@/domain/page";
import type { ServiceContext } from "@/services/context";

import { useQuery } from "./useQuery";
import { useServiceContext } from "./useServiceContext";

const PAGE_SIZE = 30;

export type PageFunction<Item, Cursor> = (
  context: ServiceContext,
  request: PageRequest<Cursor>,
) => Promise<Page<Item, Cursor>>;

export interface PagedQuery<Item> {
  /** Undefined while the first page is loading. */
  items: Item[] | undefined;
  error: Error | null;
  hasMore: boolean;
  /** Null while the screen is not focused: a hidden list can measure as empty and never fill. */
  loadMore: (() => void) | null;
  retry(): void;
}

/** The pages appended to `firstPage`. They are dropped when the first page is queried again. */
interface Extension<Item, Cursor> {
  firstPage: Page<Item, Cursor>;
  mergedPage: Page<Item, Cursor>;
  error: Error | null;
}

/**
 * Loads keyset pages on demand. When the data revision changes it reloads as many items as are
 * shown, so the scroll position holds. `loadPage` must be stable, as for `useQuery`.
 */
export function usePagedQuery<Item, Cursor>(
  loadPage: PageFunction<Item, Cursor>,
): PagedQuery<Item> {
  const context = useServiceContext();
  const isFocused = useIsFocused();
  const loaded = useRef({ loadPage, itemCount: 0 });
  const pendingPage = useRef<Page<Item, Cursor> | null>(null);
  const [extension, setExtension] = useState<Extension<Item, Cursor> | null>(null);

  const {
    data: firstPage,
    error,
    retry,
  } = useQuery(
    useCallback(
      (queryContext: ServiceContext) => {
        const shownCount = loaded.current.loadPage === loadPage ? loaded.current.itemCount : 0;
        return loadPage(queryContext, { cursor: null, limit: Math.max(PAGE_SIZE, shownCount) });
      },
      [loadPage],
    ),
  );

  const currentExtension = extension?.firstPage === firstPage ? extension : null;
  const page = currentExtension?.mergedPage ?? firstPage;

  const loadMore = useCallback(async () => {
    if (!firstPage || !page || page.nextCursor === null || pendingPage.current === page) return;
    pendingPage.current = page;
    try {
      const nextPage = await loadPage(context, { cursor: page.nextCursor, limit: PAGE_SIZE });
      const items = [...page.items, ...nextPage.items];
      loaded.current = { loadPage, itemCount: items.length };
      setExtension({ firstPage, mergedPage: { ...nextPage, items }, error: null });
    } catch (pageError) {
      setExtension({ firstPage, mergedPage: page, error: toError(pageError) });
    }
  }, [context, firstPage, loadPage, page]);

  return {
    items: page?.items,
    error: error ?? currentExtension?.error ?? null,
    hasMore: page !== undefined && page.nextCursor !== null,
    loadMore: isFocused ? loadMore : null,
    retry,
  };
}
