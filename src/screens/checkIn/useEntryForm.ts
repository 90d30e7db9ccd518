import isEqual from "lodash/isEqual";
import { useState } from "react";

import { navigateBack } from "@/components/navigateBack";
import { useConfirm } from "@/components/overlay/useConfirm";
import { useToast } from "@/components/overlay/useToast";
import type { LocalDate } from "@/domain/dates";
import type { Entry } from "@/domain/entry";
import { AppError } from "@/domain/errors";
import type { LetterSummary } from "@/domain/letter";
import { useAction } from "@/hooks/useAction";
import { useServiceContext } from "@/hooks/useServiceContext";
import { useAdapters } from "@/platform/AdaptersContext";
import { deleteEntry } from "@/services/entries/deleteEntry";
import { saveEntry } from "@/services/entries/saveEntry";

import { getAllTagNames, getInitialValues, type EntryFormValues } from "./entryFormValues";
import { useDiscardGuard } from "./useDiscardGuard";
import { useUnsavedPhotoCleanup } from "./useUnsavedPhotoCleanup";

/** The state and actions of the form for `entry`, or for a new entry when it is null. */
export function useEntryForm(entry: Entry | null, initialDate: LocalDate) {
  const context = useServiceContext();
  const { system } = useAdapters();
  const confirm = useConfirm();
  const showToast = useToast();
  const [id] = useState(() => entry?.id ?? context.generateId());
  // Until the first edit the values follow `initialDate`, which advances at midnight.
  const initialValues = getInitialValues(entry, initialDate);
  const [editedValues, setEditedValues] = useState<EntryFormValues | null>(null);
  const values = editedValues ?? initialValues;
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isAddingPhotos, setIsAddingPhotos] = useState(false);
  const [unlockedLetters, setUnlockedLetters] = useState<LetterSummary[]>([]);
  const commitForm = useDiscardGuard(isAddingPhotos || !isEqual(values, initialValues));
  useUnsavedPhotoCleanup(values.photos);

  const save = useAction(async () => {
    const { date, mood, note, photos, location } = values;
    setHasSubmitted(true);
    if (mood === null) throw new AppError("ENTRY_MOOD_REQUIRED", "mood is null");

    const input = { id, date, mood, note, tagNames: getAllTagNames(values), photos, location };
    const letters = await commitForm(() => saveEntry(context, input));
    system.playHaptic("success");
    if (letters.length > 0) return setUnlockedLetters(letters);
    showToast("Check-in saved");
    navigateBack();
  });

  const remove = useAction(async () => {
    const isConfirmed = await confirm({
      title: "Delete this check-in?",
      message: "Its note and photos go with it. This can’t be undone.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await commitForm(() => deleteEntry(context, id));
    showToast("Check-in deleted");
    navigateBack();
  });

  function updateValues(changes: Partial<EntryFormValues>): void {
    setEditedValues((currentValues) => ({ ...(currentValues ?? initialValues), ...changes }));
  }

  return {
    values,
    updateValues,
    isMoodMissing: hasSubmitted && values.mood === null,
    isAddingPhotos,
    setIsAddingPhotos,
    unlockedLetters,
    save,
    remove,
  };
}
