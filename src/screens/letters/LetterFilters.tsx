import { useState } from "react";

import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import type { IconName } from "@/components/Icon";
import { ActionSheet } from "@/components/overlay/ActionSheet";
import { LETTER_KINDS, LETTER_STATES, type LetterKind } from "@/domain/letter";
import { LETTER_KIND_NAMES, LETTER_STATE_NAMES } from "@/domain/letterLabels";
import type { LetterFilter } from "@/services/letters/listLetters";

const KIND_OPTIONS: Record<LetterKind, { icon: IconName; description: string }> = {
  date: { icon: "calendar-outline", description: "Open on a day you chose" },
  mood: { icon: "happy-outline", description: "Open when you feel a certain way" },
  event: { icon: "flag-outline", description: "Open when a goal is done" },
};

function getKindLabel(kind: LetterKind | null): string {
  return kind ? `${LETTER_KIND_NAMES[kind]} letters` : "All kinds";
}

interface LetterFiltersProps {
  filter: LetterFilter;
  onChange: (filter: LetterFilter) => void;
}

export function LetterFilters({ filter, onChange }: LetterFiltersProps) {
  const [isKindSheetVisible, setIsKindSheetVisible] = useState(false);

  return (
    <>
      <ChipRow isScrollable>
        <Chip
          label={getKindLabel(filter.kind)}
          accessibilityLabel={`Filter by kind: ${getKindLabel(filter.kind)}`}
          trailingIcon="chevron-down"
          isSelected={filter.kind !== null}
          onPress={() => setIsKindSheetVisible(true)}
        />
        {[null, ...LETTER_STATES].map((state) => (
          <Chip
            key={state ?? "all"}
            role="radio"
            label={state ? LETTER_STATE_NAMES[state] : "All"}
            isSelected={filter.state === state}
            onPress={() => onChange({ ...filter, state })}
          />
        ))}
      </ChipRow>
      <ActionSheet
        visible={isKindSheetVisible}
        onClose={() => setIsKindSheetVisible(false)}
        title="Show"
        actions={[null, ...LETTER_KINDS].map((kind) => ({
          label: getKindLabel(kind),
          icon: "albums-outline",
          ...(kind && KIND_OPTIONS[kind]),
          isSelected: filter.kind === kind,
          onPress: () => onChange({ ...filter, kind }),
        }))}
      />
    </>
  );
}
