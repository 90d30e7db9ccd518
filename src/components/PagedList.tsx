import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getErrorMessage } from "@/domain/errors";
import { SPACING } from "@/theme/tokens";

import { ErrorState } from "./ErrorState";
import { LoadingState } from "./LoadingState";
import { Notice } from "./Notice";

const CELL_PADDING = SPACING.cardGap / 2;

interface PagedQuery<Item> {
  items: readonly Item[] | undefined;
  error: Error | null;
  retry: () => void;
  loadMore: (() => void) | null;
  hasMore: boolean;
}

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  "getItemType" | "onViewableItemsChanged" | "testID"
> {
  query: PagedQuery<Item>;
  renderItem: (info: { item: Item; index: number }) => ReactNode;
  keyExtractor: (item: Item) => string;
  /** Rendered when the query has loaded with no items. */
  empty: ReactElement;
  /** Scrolls with the items, and stays mounted in the loading, empty and error states. */
  header?: ReactNode;
  numColumns?: number;
  rowGap?: number;
}

/** A virtualised list with the screen padding. Render it in `<Screen isScrollable={false}>`. */
export function PagedList<Item>({
  query,
  renderItem,
  empty,
  header,
  numColumns = 1,
  rowGap = SPACING.cardGap,
  ...listProps
}: PagedListProps<Item>) {
  const insets = useSafeAreaInsets();
  const { items, error, retry, loadMore, hasMore } = query;

  function renderEmptyState() {
    if (error) return <ErrorState message={getErrorMessage(error)} onRetry={retry} />;
    return items ? empty : <LoadingState />;
  }

  function renderFooter() {
    if (!items?.length) return null;
    if (!error) return hasMore ? <LoadingState /> : null;
    const action = { label: "Try again", onPress: retry };
    return <Notice tone="error" message={getErrorMessage(error)} action={action} />;
  }

  return (
    <FlashList
      {...listProps}
      // Recycled cells keep their measured size, so a new column count needs a new list.
      key={numColumns}
      data={items}
      numColumns={numColumns}
      renderItem={({ item, index }) => (
        <View style={[styles.cell, { paddingBottom: rowGap }]}>{renderItem({ item, index })}</View>
      )}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={<View style={styles.emptyState}>{renderEmptyState()}</View>}
      ListFooterComponent={<View style={styles.cell}>{renderFooter()}</View>}
      onEndReached={hasMore && !error ? loadMore : null}
      onEndReachedThreshold={1}
      // Anchoring would insert a new first item above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: SPACING.screen - CELL_PADDING,
        paddingTop: SPACING.xs,
        paddingBottom: insets.bottom + SPACING.lg,
      }}
    />
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: CELL_PADDING },
  header: { gap: SPACING.cardGap, paddingHorizontal: CELL_PADDING, paddingBottom: SPACING.cardGap },
  emptyState: { minHeight: 360, paddingHorizontal: CELL_PADDING },
});
