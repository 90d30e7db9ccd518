import { localDateSchema } from "@/domain/dates";
import type { DraftInput } from "@/domain/letter";
import { getLetterTitle } from "@/domain/letterLabels";
import type { ServiceContext } from "@/services/context";
import { getDraft } from "@/services/letters/drafts";
import { getLetterSummary } from "@/services/letters/readLetters";

export interface ComposeParams {
  /** The draft to continue. */
  id?: string | undefined;
  /** The letter that a new draft answers. */
  replyTo?: string | undefined;
  /** The initial `unlockDate` of a new draft. A value that is not a date is ignored. */
  unlockDate?: string | undefined;
}

export interface EditableSource {
  type: "editable";
  draft: DraftInput;
  isStored: boolean;
  replyToTitle: string | null;
}

/** "notDraft" covers a letter in a later state and one that does not exist. */
export type ComposeSource = EditableSource | { type: "notDraft"; id: string };

export async function loadComposeSource(
  context: ServiceContext,
  { id, replyTo, unlockDate }: ComposeParams,
): Promise<ComposeSource> {
  const storedDraft = id ? await getDraft(context, id) : null;
  if (id && !storedDraft) return { type: "notDraft", id };

  const replyToId = storedDraft ? storedDraft.replyToId : replyTo;
  const answeredLetter = replyToId ? await getLetterSummary(context, replyToId) : null;
  // Only a letter that has been read can be answered, whatever a deep link asks for.
  const readLetter = answeredLetter?.state === "read" ? answeredLetter : null;

  return {
    type: "editable",
    isStored: storedDraft !== null,
    replyToTitle: readLetter && getLetterTitle(readLetter),
    draft: storedDraft ?? {
      id: context.generateId(),
      title: "",
      body: "",
      kind: "date",
      unlockDate: localDateSchema.safeParse(unlockDate).data ?? null,
      unlockMood: null,
      goalText: null,
      replyToId: readLetter?.id ?? null,
      attachments: [],
    },
  };
}
