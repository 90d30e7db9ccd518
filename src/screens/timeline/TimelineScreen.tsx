import { router } from "expo-router";
import { useState } from "react";

import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { formatDate } from "@/domain/dates";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { getTimelinePage } from "@/services/entries/readEntries";
import { useToday } from "@/state/today";

import { TimelineRow } from "./TimelineRow";

export function TimelineScreen() {
  const today = useToday();
  const query = usePagedQuery(getTimelinePage);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const visibleDate = query.items?.[firstVisibleIndex]?.date ?? today;

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          leading="menu"
          overline={formatDate(visibleDate, "monthYear")}
          title="Timeline"
          trailing={
            <IconButton
              icon="search-outline"
              label="Search"
              onPress={() => router.push("/search")}
            />
          }
        />
      }
    >
      <PagedList
        testID="timeline"
        query={query}
        rowGap={0}
        keyExtractor={(item) => `${item.type}:${item.id}`}
        getItemType={(item) => item.type}
        onViewableItemsChanged={({ viewableItems }) =>
          setFirstVisibleIndex(viewableItems[0]?.index ?? 0)
        }
        renderItem={({ item, index }) => (
          <TimelineRow
            item={item}
            today={today}
            isFirstOfDay={query.items?.[index - 1]?.date !== item.date}
          />
        )}
        empty={
          <EmptyState
            icon="time-outline"
            title="Your days will gather here"
            message="Every check-in and every letter you open, newest first."
            action={{
              label: "Check in",
              icon: "happy-outline",
              onPress: () => router.push("/check-in"),
            }}
          />
        }
      />
    </Screen>
  );
}
