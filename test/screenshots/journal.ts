import type { Scene } from "./scene";
import type { PreviewPage } from "../browser/support/previewPage";

async function pressButtons({ page }: PreviewPage, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole("button", { name }).first().click();
}

async function selectOption({ page }: PreviewPage, name: string): Promise<void> {
  await page.getByRole("radio", { name }).click();
}

async function openRoute(preview: PreviewPage, route: string, loadedText: RegExp): Promise<void> {
  await preview.goto(route);
  await preview.page.getByText(loadedText).first().waitFor();
}

export const journalScenes: Scene[] = [
  {
    name: "check-in",
    async prepare(preview) {
      await preview.goto("/check-in");
      await selectOption(preview, "Calm");
      await preview.page.getByLabel("Note").fill("Long walk by the river. Nothing to fix today.");
      await preview.page.getByRole("checkbox", { name: "Walk" }).click();
    },
  },
  {
    name: "check-in-problems",
    hasSampleData: false,
    async prepare(preview) {
      await preview.goto("/check-in");
      await pressButtons(preview, "New event");
      await preview.page.getByLabel("Event name").fill("An afternoon at the allotment with Sam");
      await pressButtons(preview, "Current position");
      await preview.page.getByRole("button", { name: "Pick on map" }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "check-in-edit",
    async prepare(preview) {
      await preview.goto("/timeline");
      await pressButtons(preview, /^Calm, /);
      await preview.page.getByRole("button", { name: "Delete check-in" }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "check-in-opens-letter",
    async prepare(preview) {
      await preview.goto("/check-in");
      await selectOption(preview, "Sad");
      await pressButtons(preview, "Save");
      await preview.page.getByRole("dialog").waitFor();
    },
  },
  {
    name: "place-picker",
    hasSampleData: false,
    async prepare(preview) {
      await preview.goto("/check-in");
      await pressButtons(preview, "Pick on map");
      await preview.page.getByRole("img", { name: "Map" }).click();
    },
  },
  {
    name: "place",
    hasSampleData: false,
    prepare: (preview) => preview.goto("/map?latitude=52.37&longitude=4.9"),
  },
  {
    name: "calendar",
    async prepare(preview) {
      await preview.goto("/calendar");
      await preview.page
        .getByRole("button", { name: /, 1 check-in$/ })
        .last()
        .click();
    },
  },
  {
    name: "calendar-empty",
    hasSampleData: false,
    prepare: (preview) => openRoute(preview, "/calendar", /No check-in on this day/),
  },
  {
    name: "calendar-jump",
    hasSampleData: false,
    async prepare(preview) {
      await preview.goto("/calendar");
      await pressButtons(preview, /Jump to a month/);
    },
  },
  {
    name: "calendar-year",
    async prepare(preview) {
      await preview.goto("/calendar?unit=year");
      await pressButtons(preview, "Previous year");
      await preview.page
        .getByText(/^Often with/)
        .first()
        .waitFor();
    },
  },
  {
    name: "calendar-year-totals",
    async prepare(preview) {
      await preview.goto("/calendar?unit=year");
      await pressButtons(preview, "Previous year");
      await preview.page
        .getByText(/^Often with/)
        .last()
        .scrollIntoViewIfNeeded();
    },
  },
  { name: "timeline", prepare: (preview) => openRoute(preview, "/timeline", /Yesterday/) },
  {
    name: "timeline-empty",
    hasSampleData: false,
    prepare: (preview) => openRoute(preview, "/timeline", /Your days will gather/),
  },
];
