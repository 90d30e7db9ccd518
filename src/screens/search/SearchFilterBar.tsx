import { useState } from "react";

import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { MoodPicker } from "@/components/MoodPicker";
import { Sheet } from "@/components/overlay/Sheet";
import { MOODS } from "@/domain/moods";
import type { SearchFilters } from "@/domain/search/criteria";
import { useQuery } from "@/hooks/useQuery";
import { getEventTags } from "@/services/entries/readEntries";

import { TagFilterSheet } from "./TagFilterSheet";

const SCOPE_OPTIONS = [
  { scope: "letters", label: "Letters" },
  { scope: "entries", label: "Check-ins" },
] as const;

interface SearchFilterBarProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

export function SearchFilterBar({ filters, onChange }: SearchFilterBarProps) {
  const { data: tags } = useQuery(getEventTags);
  const [openSheet, setOpenSheet] = useState<"mood" | "tag" | null>(null);
  const mood = filters.mood && MOODS[filters.mood];
  const tagName = tags?.find((tag) => tag.id === filters.tagId)?.name;

  function applyFilter(change: Partial<SearchFilters>) {
    setOpenSheet(null);
    onChange({ ...filters, ...change });
  }

  return (
    <>
      <ChipRow isScrollable>
        <Chip
          label={mood ? `${mood.emoji} ${mood.name}` : "Mood"}
          accessibilityLabel={`Filter by mood: ${mood?.name ?? "any"}`}
          trailingIcon="chevron-down"
          isSelected={mood !== null}
          onPress={() => setOpenSheet("mood")}
        />
        <Chip
          label={tagName ?? "Event"}
          accessibilityLabel={`Filter by event: ${tagName ?? "any"}`}
          trailingIcon="chevron-down"
          isSelected={filters.tagId !== null}
          disabled={!tags}
          onPress={() => setOpenSheet("tag")}
        />
        {SCOPE_OPTIONS.map(({ scope, label }) => (
          <Chip
            key={scope}
            role="checkbox"
            label={label}
            accessibilityLabel={`${label} only`}
            isSelected={filters.scope === scope}
            onPress={() => applyFilter({ scope: filters.scope === scope ? "all" : scope })}
          />
        ))}
      </ChipRow>
      <Sheet
        visible={openSheet === "mood"}
        onClose={() => setOpenSheet(null)}
        title="Filter by mood"
        footer={
          <Button
            variant="secondary"
            label="Any mood"
            onPress={() => applyFilter({ mood: null })}
          />
        }
      >
        <MoodPicker value={filters.mood} onChange={(value) => applyFilter({ mood: value })} />
      </Sheet>
      <TagFilterSheet
        visible={openSheet === "tag"}
        onClose={() => setOpenSheet(null)}
        tags={tags ?? []}
        selectedId={filters.tagId}
        onSelect={(tagId) => applyFilter({ tagId })}
      />
    </>
  );
}
