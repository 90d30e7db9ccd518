import uniqBy from "lodash/uniqBy";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { IconButton } from "@/components/IconButton";
import { SectionLabel } from "@/components/SectionLabel";
import { TextField } from "@/components/TextField";
import { getTagKey, getTagNameError } from "@/domain/entry";
import { ERROR_MESSAGES } from "@/domain/errors";
import { normalizeSearchText } from "@/domain/text";
import { useQuery } from "@/hooks/useQuery";
import { getEventTags } from "@/services/entries/readEntries";
import { SPACING } from "@/theme/tokens";

import { getAllTagNames, type TagValues } from "./entryFormValues";
import { QueryErrorNotice } from "../journal/QueryErrorNotice";

const MAX_SUGGESTION_COUNT = 8;

interface EventTagFieldProps {
  values: TagValues;
  onChange(changes: Partial<TagValues>): void;
}

/** Recent tags as toggles. Typing a new name narrows them to the tags that contain it. */
export function EventTagField({ values, onChange }: EventTagFieldProps) {
  const { tagNames, pendingTagName } = values;
  const { data: storedTags = [], error, retry } = useQuery(getEventTags);
  const [isTyping, setIsTyping] = useState(false);

  const searchText = normalizeSearchText(pendingTagName.trim());
  const suggestions = storedTags
    .map((tag) => tag.name)
    .filter((name) => normalizeSearchText(name).includes(searchText))
    .slice(0, MAX_SUGGESTION_COUNT);
  const selectedKeys = new Set(tagNames.map(getTagKey));
  const nameError = searchText === "" ? null : getTagNameError(pendingTagName);

  function toggleTag(name: string): void {
    const key = getTagKey(name);
    if (selectedKeys.has(key)) {
      onChange({ tagNames: tagNames.filter((tagName) => getTagKey(tagName) !== key) });
    } else {
      onChange({ tagNames: [...tagNames, name], pendingTagName: "" });
    }
  }

  function addPendingTag(): void {
    if (nameError) return;
    onChange({ tagNames: getAllTagNames(values), pendingTagName: "" });
    setIsTyping(false);
  }

  return (
    <View style={styles.field}>
      <SectionLabel>Events</SectionLabel>
      {error && <QueryErrorNotice error={error} onRetry={retry} />}
      <ChipRow>
        {uniqBy([...suggestions, ...tagNames], getTagKey).map((name) => (
          <Chip
            key={name}
            role="checkbox"
            label={name}
            isSelected={selectedKeys.has(getTagKey(name))}
            onPress={() => toggleTag(name)}
          />
        ))}
        {!isTyping && <Chip icon="add" label="New event" onPress={() => setIsTyping(true)} />}
      </ChipRow>
      {isTyping && (
        <View style={styles.inputRow}>
          <View style={styles.input}>
            <TextField
              label="Event name"
              isLabelHidden
              autoFocus
              placeholder="Walk, work, friends…"
              returnKeyType="done"
              value={pendingTagName}
              onChangeText={(text) => onChange({ pendingTagName: text })}
              onSubmitEditing={addPendingTag}
              error={nameError && ERROR_MESSAGES[nameError]}
            />
          </View>
          <View style={styles.addButton}>
            <IconButton icon="checkmark" label="Add event" onPress={addPendingTag} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  inputRow: { flexDirection: "row", gap: SPACING.sm },
  input: { flex: 1 },
  addButton: { paddingTop: 3 },
});
