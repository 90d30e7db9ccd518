import type { Scene } from "./scene";
import { getBodyEditor, pasteData } from "../browser/support/composePage";
import type { PreviewPage } from "../browser/support/previewPage";

async function pressButtons({ page }: PreviewPage, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole("button", { name, exact: true }).last().click();
}

async function openLetter(preview: PreviewPage, title: string): Promise<void> {
  await preview.openRoute("/letters");
  await pressButtons(preview, new RegExp(`^${title}, `));
}

async function readLetter(preview: PreviewPage, title: string): Promise<void> {
  await openLetter(preview, title);
  const skipButton = preview.page.getByRole("button", { name: "Skip" });
  await skipButton.waitFor();
  await skipButton.waitFor({ state: "detached" });
}

async function saveDraft(preview: PreviewPage, title: string): Promise<void> {
  await preview.page.getByLabel("Title", { exact: true }).fill(title);
  await pressButtons(preview, "Save draft");
  await preview.page.waitForURL("**/letters");
}

/** Seals an event letter from Home, and opens it by completing its goal. */
async function sealAndReadLetter(preview: PreviewPage, title: string, html: string): Promise<void> {
  const { page } = preview;
  await pressButtons(preview, "Write letter");
  await page.getByLabel("Title", { exact: true }).fill(title);
  await getBodyEditor(page).click();
  await pasteData(getBodyEditor(page), "text/html", html);
  await page.getByRole("radio", { name: "Event" }).click();
  await page.getByLabel("Your goal").fill("Learn Arabic");
  await pressButtons(preview, "Seal", "Seal letter", new RegExp(`^${title}, `));
  await pressButtons(preview, "Mark goal completed", "Yes, open it");
  await page.getByRole("button", { name: "Write back" }).waitFor();
}

const FAIL_WEBDAV_TARGET_SCRIPT = `devTools.context.database.write((sql) =>
  sql.run("INSERT INTO backup_targets (kind, value) VALUES ('webdav', ?)", [
    JSON.stringify({ kind: "webdav", isEnabled: true, lastStatus: "failed" }),
  ]))`;

export const lettersScenes: Scene[] = [
  { name: "home", prepare: ({ openRoute }) => openRoute("/") },
  { name: "home-empty", hasSampleData: false, prepare: ({ openRoute }) => openRoute("/") },
  {
    name: "home-draft",
    hasSampleData: false,
    async prepare(preview) {
      await pressButtons(preview, "Write letter");
      await saveDraft(
        preview,
        "To the person who finally unpacked every box 📦 致未来的我, and kept the plants alive",
      );
      await preview.openRoute("/");
    },
  },
  {
    name: "home-waiting",
    async prepare(preview) {
      await readLetter(preview, "One year into the new city");
      await readLetter(preview, "When it all feels possible");
      await preview.openRoute("/");
    },
  },
  { name: "home-backup-failed", prepare: ({ page }) => page.evaluate(FAIL_WEBDAV_TARGET_SCRIPT) },
  { name: "letters-wall", prepare: ({ openRoute }) => openRoute("/letters") },
  {
    name: "letters-list",
    async prepare({ openRoute, page }) {
      await openRoute("/letters");
      await page.getByRole("radio", { name: "List" }).click();
    },
  },
  {
    name: "letters-empty",
    hasSampleData: false,
    prepare: ({ openRoute }) => openRoute("/letters"),
  },
  {
    name: "letters-no-matches",
    prepare: ({ openRoute }) => openRoute("/letters?kind=event&state=draft"),
  },
  { name: "sealed-date", prepare: (preview) => openLetter(preview, "Before the race") },
  { name: "sealed-mood", prepare: (preview) => openLetter(preview, "For a heavy day") },
  { name: "sealed-event", prepare: (preview) => openLetter(preview, "Thesis handed in") },
  {
    name: "sealed-ready",
    async prepare(preview) {
      await openLetter(preview, "Before the race");
      await preview.page.getByText(/^Arrives in/).waitFor();
      await preview.advanceDays(13);
      await preview.page.getByRole("button", { name: "Open letter" }).waitFor();
    },
  },
  {
    name: "sealed-delete",
    async prepare(preview) {
      await openLetter(preview, "Thirty");
      await pressButtons(preview, "More options", "Delete letter");
    },
  },
  { name: "reader", prepare: (preview) => readLetter(preview, "One year into the new city") },
  {
    name: "reader-chain",
    async prepare(preview) {
      await openLetter(preview, "First ten kilometres");
      await pressButtons(preview, "Write back");
      await saveDraft(preview, "Next, a half marathon");
      await openLetter(preview, "First ten kilometres");
      await preview.page.getByRole("button", { name: /, Reply$/ }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "reader-arabic",
    hasSampleData: false,
    prepare: (preview) =>
      sealAndReadLetter(
        preview,
        "رسالة إلى نفسي بعد أن أتعلم القراءة",
        "<p>مرحبا بالغد</p><ol><li>اقرأ كتابا</li><li>اكتب رسالة</li></ol><blockquote>على مهل</blockquote><p>慢慢来 🌱</p>",
      ),
  },
  {
    name: "write-back",
    async prepare(preview) {
      await openLetter(preview, "First ten kilometres");
      await pressButtons(preview, "Write back");
    },
  },
  {
    name: "letter-missing",
    hasSampleData: false,
    prepare: ({ openRoute }) => openRoute("/letter/unknown"),
  },
  { name: "review", prepare: ({ openRoute }) => openRoute("/review") },
  { name: "review-empty", hasSampleData: false, prepare: ({ openRoute }) => openRoute("/review") },
];
