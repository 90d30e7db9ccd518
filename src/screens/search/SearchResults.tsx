import { useCallback } from "react";

import { EmptyState } from "@/components/EmptyState";
import { PagedList } from "@/components/PagedList";
import type { PageRequest } from "@/domain/page";
import { hasActiveFilters, type SearchCriteria } from "@/domain/search/criteria";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import type { ServiceContext } from "@/services/context";
import {
  searchJournal,
  type SearchCursor,
  type SearchResult,
} from "@/services/search/searchJournal";

import { SearchResultRow } from "./SearchResultRow";

function getResultKey(result: SearchResult): string {
  return `${result.type}:${result.type === "letter" ? result.letter.id : result.entry.id}`;
}

interface SearchResultsProps extends SearchCriteria {
  onClearFilters: () => void;
}

export function SearchResults({ text, scope, mood, tagId, onClearFilters }: SearchResultsProps) {
  const query = usePagedQuery(
    useCallback(
      (context: ServiceContext, request: PageRequest<SearchCursor>) =>
        searchJournal(context, { text, scope, mood, tagId }, request),
      [text, scope, mood, tagId],
    ),
  );

  const emptyState = hasActiveFilters({ scope, mood, tagId }) ? (
    <EmptyState
      icon="search-outline"
      title="No matches"
      message="Nothing fits these filters."
      action={{ label: "Clear filters", variant: "secondary", onPress: onClearFilters }}
    />
  ) : (
    <EmptyState
      icon="search-outline"
      title="No matches"
      message="Try fewer or different words. Letters you haven’t opened are found by title only."
    />
  );

  return (
    <PagedList
      testID="search-results"
      query={query}
      keyExtractor={getResultKey}
      getItemType={(result) => result.type}
      renderItem={({ item, index }) => (
        <SearchResultRow
          result={item}
          isFirstOfType={query.items?.[index - 1]?.type !== item.type}
        />
      )}
      empty={emptyState}
    />
  );
}
