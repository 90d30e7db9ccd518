import type { Scene } from "./scene";
import { getBodyEditor, getButton, pasteData } from "../browser/support/composePage";
import type { PreviewPage } from "../browser/support/previewPage";

const SAMPLE_BODY = `<p>Dear me,</p><p>Today the flat is still full of boxes and I am
  <b>happier than I expected</b>. Tell me: do we still walk to the river on Sundays?</p>`;

const FORMATTED_BODY = `<h2>This year</h2><ol><li>Learn to <i>really</i> swim</li><li>Call
  <u>Mum</u></li></ol><blockquote>Slow is fine.</blockquote><p>慢慢来 🌱</p><p>مرحبا بالغد</p>`;

async function writeLetter({ page, openRoute }: PreviewPage, title: string, html: string) {
  await openRoute("/compose");
  await page.getByRole("textbox", { name: "Title" }).fill(title);
  await getBodyEditor(page).click();
  await pasteData(getBodyEditor(page), "text/html", html);
  await page.getByText("Draft saved").waitFor();
}

async function writeDateLetter(preview: PreviewPage) {
  await writeLetter(preview, "Thirty", SAMPLE_BODY);
  await getButton(preview.page, "1 year").click();
  await preview.page.getByText("Draft saved").waitFor();
}

const scenes: Scene[] = [
  {
    name: "compose-empty",
    async prepare({ page, openRoute }) {
      await openRoute("/compose");
      await getBodyEditor(page).waitFor();
    },
  },
  { name: "compose", prepare: writeDateLetter },
  {
    name: "compose-formats",
    prepare: (preview) =>
      writeLetter(preview, "Everything I promised myself on the night train", FORMATTED_BODY),
  },
  {
    name: "compose-mood",
    async prepare(preview) {
      await writeLetter(preview, "For a heavy day", "<p>This passes. It did last time.</p>");
      await preview.page.getByRole("radio", { name: "Mood" }).click();
      await preview.page.getByRole("radio", { name: "Sad" }).click();
    },
  },
  {
    name: "compose-errors",
    async prepare({ page, openRoute }) {
      await openRoute("/compose");
      await page.getByRole("radio", { name: "Event" }).click();
      await getButton(page, "Seal").click();
    },
  },
  {
    name: "compose-too-long",
    prepare: (preview) => writeLetter(preview, "Long", `<p>${"On and on. ".repeat(4_550)}</p>`),
  },
  {
    name: "compose-not-saved",
    async prepare(preview) {
      await writeDateLetter(preview);
      await preview.page.evaluate("devTools.context.fileSystem.getAvailableBytes = async () => 0");
      await getButton(preview.page, "1 month").click();
      await preview.page.getByText("Not saved").waitFor();
    },
  },
  {
    name: "compose-confirm",
    async prepare(preview) {
      await writeDateLetter(preview);
      await getButton(preview.page, "Seal").click();
    },
  },
];

export const composeScenes: Scene[] = scenes.map((scene) => ({ ...scene, hasSampleData: false }));
