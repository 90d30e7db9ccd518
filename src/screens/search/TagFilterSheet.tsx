import { useState } from "react";

import { AppText } from "@/components/AppText";
import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { Sheet } from "@/components/overlay/Sheet";
import { TextField } from "@/components/TextField";
import type { EventTag } from "@/domain/entry";
import { normalizeSearchText } from "@/domain/text";

const MAX_VISIBLE_TAG_COUNT = 30;

interface TagFilterSheetProps {
  visible: boolean;
  onClose: () => void;
  tags: EventTag[];
  selectedId: string | null;
  onSelect: (tagId: string | null) => void;
}

export function TagFilterSheet({ visible, onClose, ...pickerProps }: TagFilterSheetProps) {
  return (
    <Sheet visible={visible} onClose={onClose} title="Filter by event">
      <TagPicker {...pickerProps} />
    </Sheet>
  );
}

function TagPicker({
  tags,
  selectedId,
  onSelect,
}: Omit<TagFilterSheetProps, "visible" | "onClose">) {
  const [text, setText] = useState("");
  const term = normalizeSearchText(text.trim());
  const matchingTags = tags.filter((tag) => normalizeSearchText(tag.name).includes(term));
  const options = [
    { id: null, name: "Any event" },
    ...matchingTags.slice(0, MAX_VISIBLE_TAG_COUNT),
  ];

  return (
    <>
      {tags.length > MAX_VISIBLE_TAG_COUNT && (
        <TextField
          label="Find an event"
          isLabelHidden
          icon="search-outline"
          placeholder="Find an event"
          hint={
            matchingTags.length === 0
              ? "No event has that name."
              : "These are your most recent. Type to find another."
          }
          value={text}
          onChangeText={setText}
        />
      )}
      <ChipRow>
        {options.map(({ id, name }) => (
          <Chip
            key={id ?? "any"}
            role="radio"
            label={name}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
      </ChipRow>
      {tags.length === 0 && (
        <AppText color="textSecondary">Events that you add to a check-in will appear here.</AppText>
      )}
    </>
  );
}
