import type { Scene } from "./scene";
import type { PreviewPage } from "../browser/support/previewPage";

async function searchFor({ page, openRoute }: PreviewPage, text: string): Promise<void> {
  await openRoute("/search");
  await page.getByLabel("Search your journal").fill(text);
  await page.getByText("Find a moment").waitFor({ state: "detached" });
}

export const searchScenes: Scene[] = [
  { name: "search", hasSampleData: false, prepare: ({ openRoute }) => openRoute("/search") },
  { name: "search-results", prepare: (preview) => searchFor(preview, "walk") },
  { name: "search-sealed-titles", prepare: (preview) => searchFor(preview, "the") },
  {
    name: "search-no-matches",
    hasSampleData: false,
    prepare: (preview) => searchFor(preview, "heron"),
  },
  {
    name: "search-mood-filter",
    hasSampleData: false,
    async prepare({ page, openRoute }) {
      await openRoute("/search");
      await page.getByRole("button", { name: "Filter by mood" }).click();
    },
  },
  {
    name: "search-event-filter",
    async prepare({ page, openRoute }) {
      await openRoute("/search");
      await page.getByRole("button", { name: "Filter by event" }).click();
    },
  },
];
