import debounce from "lodash/debounce";
import isEqual from "lodash/isEqual";
import { createStore } from "zustand";

import type { LocalDate } from "@/domain/dates";
import { AppError, toError } from "@/domain/errors";
import type { DraftInput } from "@/domain/letter";
import { sanitizeHtml } from "@/domain/richText";
import { getSealViolations, type SealViolation } from "@/domain/sealing";
import { createSerialQueue } from "@/domain/serialQueue";
import { getCurrentTime, type ServiceContext } from "@/services/context";
import { deleteLetter } from "@/services/letters/deleteLetter";
import { getDraft, saveDraft } from "@/services/letters/drafts";
import { sealLetter } from "@/services/letters/sealLetter";

const AUTOSAVE_DELAY_MS = 800;
/** Bounds what uninterrupted typing can lose if the app is killed. */
const AUTOSAVE_MAX_DELAY_MS = 3000;

export interface DraftState {
  draft: DraftInput;
  /** Whether `draft` differs from what was last saved. */
  isDirty: boolean;
  /** Whether the draft has a row in the database. */
  isStored: boolean;
  saveError: Error | null;
  /** The day of the last `validateDraft` call. Missing fields are reported only after one. */
  validationDate: LocalDate | null;
  updateDraft(changes: Partial<DraftInput>): void;
  /** Saves pending changes now. Returns false, and sets `saveError`, if that fails. */
  saveChanges(): Promise<boolean>;
  validateDraft(): SealViolation[];
  sealDraft(): Promise<void>;
  deleteDraft(): Promise<void>;
  /** Drops pending changes and keeps the stored draft. */
  discardChanges(): void;
  /**
   * Closes this store and calls `listener` when another writer (a second form, a restore) edits,
   * seals or deletes the stored draft. Returns the unsubscribe function.
   */
  subscribeToExternalChange(listener: () => void): () => void;
}

export type DraftStore = ReturnType<typeof createDraftStore>;

/** A kind, a date or a mood alone is not worth a draft. */
function isBlankDraft({ title, body, goalText, attachments }: DraftInput): boolean {
  return `${title}${body}${goalText ?? ""}`.trim() === "" && attachments.length === 0;
}

function getComparableContent(draft: DraftInput) {
  const { title, body, kind, unlockDate, unlockMood, goalText, attachments } = draft;
  const attachmentIds = attachments.map(({ id }) => id);
  return { title, body: sanitizeHtml(body), kind, unlockDate, unlockMood, goalText, attachmentIds };
}

/** The state of one open Compose form, with its autosave. Components select what they show. */
export function createDraftStore(context: ServiceContext, draft: DraftInput, isStored: boolean) {
  const enqueueTask = createSerialQueue();
  /** Set once the draft is sealed, deleted or discarded, after which nothing may save it again. */
  let isClosed = false;
  let isSaving = false;

  return createStore<DraftState>((setState, getState) => {
    const scheduleSave = debounce(saveChanges, AUTOSAVE_DELAY_MS, {
      maxWait: AUTOSAVE_MAX_DELAY_MS,
    });

    async function writeChanges(): Promise<boolean> {
      const state = getState();
      if (!state.isDirty) return true;
      const shouldStore = state.isStored || !isBlankDraft(state.draft);
      isSaving = true;
      try {
        if (shouldStore) await saveDraft(context, state.draft);
      } catch (error) {
        if (!(error instanceof AppError)) console.error(error);
        setState({ saveError: toError(error) });
        return false;
      } finally {
        isSaving = false;
      }
      const isDirty = !isClosed && getState().draft !== state.draft;
      setState({ isDirty, isStored: shouldStore, saveError: null });
      return true;
    }

    function saveChanges(): Promise<boolean> {
      scheduleSave.cancel();
      return enqueueTask(writeChanges);
    }

    function closeDraft(): void {
      isClosed = true;
      scheduleSave.cancel();
      setState({ isDirty: false, saveError: null });
    }

    async function hasExternalChange(): Promise<boolean> {
      if (isClosed || !getState().isStored) return false;
      const storedDraft = await getDraft(context, draft.id);
      if (!storedDraft) return true;
      // Unsaved text is kept for as long as its draft exists.
      if (getState().isDirty) return false;
      return !isEqual(getComparableContent(storedDraft), getComparableContent(getState().draft));
    }

    function subscribeToExternalChange(listener: () => void): () => void {
      async function closeIfChanged(): Promise<void> {
        if (!(await hasExternalChange())) return;
        closeDraft();
        listener();
      }

      function scheduleCheck(): void {
        if (!isSaving) enqueueTask(closeIfChanged).catch(console.error);
      }

      // A commit can fall between the loading of `draft` and this subscription.
      scheduleCheck();
      return context.database.subscribe(scheduleCheck);
    }

    return {
      draft,
      isDirty: false,
      isStored,
      saveError: null,
      validationDate: null,
      updateDraft(changes) {
        if (isClosed) return;
        setState((state) => ({ draft: { ...state.draft, ...changes }, isDirty: true }));
        void scheduleSave();
      },
      saveChanges,
      validateDraft() {
        const { today } = getCurrentTime(context);
        setState({ validationDate: today });
        return getSealViolations(getState().draft, today);
      },
      sealDraft: () => enqueueTask(() => sealLetter(context, getState().draft).then(closeDraft)),
      deleteDraft: () => enqueueTask(() => deleteLetter(context, draft.id).then(closeDraft)),
      discardChanges: closeDraft,
      subscribeToExternalChange,
    };
  });
}
