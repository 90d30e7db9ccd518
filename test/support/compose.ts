import type { DraftInput } from "@/domain/letter";
import type { ServiceContext } from "@/services/context";
import { saveDraft } from "@/services/letters/drafts";

import { buildDraft } from "./builders";
import { pressControl, renderApp } from "./renderApp";
import { launchServices } from "./testDevice";

/** Longer than the autosave delay. */
export const AUTOSAVE_WAIT_MS = 1000;

/** Reads the stored rows directly, because no service returns a sealed letter's body. */
export function listStoredLetters(context: ServiceContext) {
  return context.database.read((sql) =>
    sql.getAll<{ id: string; title: string; body: string; state: string }>(
      `SELECT id, title, body, state, kind, unlock_date AS unlockDate, unlock_mood AS unlockMood,
         goal_text AS goalText, reply_to_id AS replyToId
       FROM letters ORDER BY rowid`,
    ),
  );
}

/** Launches the app in Compose, on a stored draft. */
export async function renderDraft(overrides: Partial<DraftInput> = {}) {
  const device = await launchServices();
  const draft = buildDraft(overrides);
  await saveDraft(device, draft);
  return renderApp({ device, url: `/compose?id=${draft.id}` });
}

export async function sealAndConfirm(): Promise<void> {
  await pressControl("Seal");
  await pressControl("Seal letter");
}
