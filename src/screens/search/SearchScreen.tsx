import { useEffect, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { TextField } from "@/components/TextField";
import {
  getSearchTerms,
  hasActiveFilters,
  MAX_SEARCH_TEXT_LENGTH,
  NO_FILTERS,
} from "@/domain/search/criteria";
import { SIZES, SPACING } from "@/theme/tokens";

import { SearchFilterBar } from "./SearchFilterBar";
import { SearchResults } from "./SearchResults";

const DEBOUNCE_DELAY_MS = 200;

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

export function SearchScreen() {
  const [text, setText] = useState("");
  const [filters, setFilters] = useState(NO_FILTERS);
  const searchText = useDebouncedText(text.trim());
  const isIdle = getSearchTerms(searchText).length === 0 && !hasActiveFilters(filters);

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader leading="back" overline="Your journal" title="Search" />}
    >
      <View style={styles.controls}>
        <View style={styles.field}>
          <TextField
            label="Search your journal"
            isLabelHidden
            icon="search-outline"
            placeholder="Word, title or event"
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            maxLength={MAX_SEARCH_TEXT_LENGTH}
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
          {text !== "" && (
            <View style={styles.clearButton}>
              <IconButton
                variant="plain"
                icon="close-circle"
                label="Clear search"
                onPress={() => setText("")}
              />
            </View>
          )}
        </View>
        <SearchFilterBar filters={filters} onChange={setFilters} />
      </View>
      {isIdle ? (
        <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.idleState}>
          <EmptyState
            icon="search-outline"
            title="Find a moment"
            message="Search your notes, events and letters. Sealed letters keep their secrets: only their titles are searched."
          />
        </ScrollView>
      ) : (
        <SearchResults
          // A new list starts at the top.
          key={JSON.stringify([searchText, filters])}
          text={searchText}
          {...filters}
          onClearFilters={() => setFilters(NO_FILTERS)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.xs },
  field: { justifyContent: "center" },
  input: { paddingRight: SIZES.touchTarget },
  clearButton: { position: "absolute", right: SPACING.xs },
  idleState: { minHeight: 364, paddingHorizontal: SPACING.screen },
});
