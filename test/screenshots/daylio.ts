import type { Scene } from "./scene";
import type { PreviewPage } from "../browser/support/previewPage";

const HEADER = "full_date,time,mood,activities,note_title,note";
const ROWS = [
  "2024-05-30,18:50,rad,friends | gaming,,",
  "2024-05-29,09:10,good,walk,,",
  "2024-05-28,21:00,good,,,",
  "2023-11-02,08:15,meh,work,,",
  "01/02/2023,10:00,bad,,,",
  "2022-07-14,22:30,rad,an afternoon at the allotment with Sam,,",
];
const CUSTOM_MOOD_ROW = "2021-03-08,19:45,running on empty,work,,";

async function chooseFile({ page, openRoute }: PreviewPage, lines: string[]): Promise<void> {
  await openRoute("/import");
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose CSV file" }).click();
  const buffer = Buffer.from(lines.join("\n"));
  await (await fileChooser).setFiles({ name: "daylio_export.csv", mimeType: "text/csv", buffer });
}

const scenes: Scene[] = [
  { name: "import", prepare: ({ openRoute }) => openRoute("/import") },
  { name: "import-refused", prepare: (preview) => chooseFile(preview, ["year,date,mood"]) },
  {
    name: "import-preview",
    async prepare(preview) {
      await chooseFile(preview, [HEADER, ...ROWS]);
      await preview.page.getByText("Left out").waitFor();
    },
  },
  {
    name: "import-moods",
    async prepare(preview) {
      await chooseFile(preview, [HEADER, ...ROWS, CUSTOM_MOOD_ROW]);
      await preview.page.getByRole("button", { name: "Match moods" }).click();
    },
  },
  {
    name: "import-mood-picker",
    async prepare(preview) {
      await chooseFile(preview, [HEADER, CUSTOM_MOOD_ROW]);
      await preview.page.getByRole("button", { name: "Match moods" }).click();
      await preview.page.getByRole("button", { name: "running on empty" }).click();
    },
  },
  {
    name: "import-no-valid-rows",
    async prepare(preview) {
      await chooseFile(preview, [HEADER, "30 May,18:50,rad,,,"]);
      await preview.page.getByText("Nothing can be imported").waitFor();
    },
  },
  {
    name: "import-progress",
    async prepare(preview) {
      const { page } = preview;
      await chooseFile(preview, [HEADER, ...ROWS]);
      await page.getByRole("button", { name: "Match moods" }).click();
      // A free-space check that never settles holds the import at its start.
      await page.evaluate(
        "void (devTools.context.fileSystem.getAvailableBytes = () => new Promise(() => {}))",
      );
      await page.getByRole("button", { name: "Import 4 check-ins" }).click();
    },
  },
  {
    name: "import-done",
    async prepare(preview) {
      await chooseFile(preview, [HEADER, ...ROWS]);
      await preview.page.getByRole("button", { name: "Match moods" }).click();
      await preview.page.getByRole("button", { name: "Import 4 check-ins" }).click();
      await preview.page.getByText("4 check-ins added").waitFor();
    },
  },
];

export const daylioScenes = scenes.map((scene) => ({ ...scene, hasSampleData: false }));
