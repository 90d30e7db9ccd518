import type { Scene } from "./scene";
import type { PreviewPage } from "../browser/support/previewPage";

async function pressButtons({ page }: PreviewPage, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole("button", { name }).first().click();
}

async function selectOption({ page }: PreviewPage, name: string): Promise<void> {
  await page.getByRole("radio", { name }).click();
}

async function openRoute(preview: PreviewPage, route: string, loadedText: RegExp): Promise<void> {
  await preview.openRoute(route);
  await preview.page.getByText(loadedText).first().waitFor();
}

export const journalScenes: Scene[] = [
  {
    name: "check-in",
    async prepare(preview) {
      await preview.openRoute("/check-in");
      await selectOption(preview, "Calm");
      await preview.page.getByLabel("Note").fill("Long walk by the river. Nothing to fix today.");
      await preview.page.getByRole("checkbox", { name: "Walk" }).click();
    },
  },
  {
    name: "check-in-errors",
    hasSampleData: false,
    async prepare(preview) {
      await preview.openRoute("/check-in");
      await pressButtons(preview, "New event");
      await preview.page.getByLabel("Event name").fill("An afternoon at the allotment with Sam");
      await pressButtons(preview, "Current position");
      await preview.page.getByRole("button", { name: "Pick on map" }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "check-in-edit",
    async prepare(preview) {
      await preview.openRoute("/timeline");
      await pressButtons(preview, /^Calm, /);
      await preview.page.getByRole("checkbox", { name: "Cooking" }).waitFor();
      await preview.page.getByRole("button", { name: "Delete check-in" }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "check-in-mood-required",
    hasSampleData: false,
    async prepare(preview) {
      await preview.openRoute("/check-in");
      await pressButtons(preview, "Save");
    },
  },
  {
    name: "check-in-discard",
    hasSampleData: false,
    async prepare(preview) {
      await preview.openRoute("/check-in");
      await preview.page.getByLabel("Note").fill("今天很好 🌱 يوم هادئ");
      await pressButtons(preview, "Close");
    },
  },
  {
    name: "check-in-not-found",
    hasSampleData: false,
    prepare: (preview) => openRoute(preview, "/check-in?id=missing", /no longer here/),
  },
  {
    name: "check-in-unlocks-letter",
    async prepare(preview) {
      await preview.openRoute("/check-in");
      await selectOption(preview, "Sad");
      await pressButtons(preview, "Save");
      await preview.page.getByRole("dialog").waitFor();
    },
  },
  {
    name: "location-picker",
    hasSampleData: false,
    async prepare(preview) {
      await preview.openRoute("/check-in");
      await pressButtons(preview, "Pick on map");
      await preview.page.getByRole("img", { name: "Map" }).click();
    },
  },
  {
    name: "location-picker-error",
    hasSampleData: false,
    async prepare(preview) {
      await preview.openRoute("/check-in");
      await pressButtons(preview, "Pick on map");
      await preview.page.getByLabel("Latitude").fill("123");
      await pressButtons(preview, "Use this place");
    },
  },
  {
    name: "map-invalid-coordinates",
    hasSampleData: false,
    prepare: (preview) => openRoute(preview, "/map?latitude=200", /isn’t on the map/),
  },
  {
    name: "map",
    hasSampleData: false,
    prepare: (preview) => preview.openRoute("/map?latitude=52.37&longitude=4.9"),
  },
  {
    name: "calendar",
    async prepare(preview) {
      await preview.openRoute("/calendar");
      await preview.page
        .getByRole("button", { name: /, 1 check-in$/ })
        .last()
        .click();
    },
  },
  {
    name: "calendar-sealed-letter",
    async prepare(preview) {
      await preview.openRoute("/calendar");
      const day = preview.page.getByRole("button", { name: /letter opens$/ });
      await preview.page.getByText(/No check-in on this day/).waitFor();
      if ((await day.count()) === 0) await pressButtons(preview, "Next month");
      await day.first().click();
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
      await preview.openRoute("/calendar");
      await pressButtons(preview, /Jump to a month/);
    },
  },
  {
    name: "calendar-year",
    async prepare(preview) {
      await preview.openRoute("/calendar?unit=year");
      await pressButtons(preview, "Previous year");
      await preview.page
        .getByText(/^Often with/)
        .first()
        .waitFor();
    },
  },
  {
    name: "calendar-year-empty",
    hasSampleData: false,
    prepare: (preview) => openRoute(preview, "/calendar?unit=year", /No check-ins in this year/),
  },
  {
    name: "calendar-year-totals",
    async prepare(preview) {
      await preview.openRoute("/calendar?unit=year");
      await pressButtons(preview, "Previous year");
      await preview.page
        .getByText(/^Often with/)
        .last()
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: "week-strip",
    prepare: ({ page }) =>
      page
        .getByRole("button", { name: /, no check-in$/ })
        .last()
        .scrollIntoViewIfNeeded(),
  },
  {
    name: "on-this-day",
    prepare: ({ page }) =>
      page.getByRole("button", { name: /1 year ago/ }).scrollIntoViewIfNeeded(),
  },
  { name: "timeline", prepare: (preview) => openRoute(preview, "/timeline", /Yesterday/) },
  {
    name: "timeline-empty",
    hasSampleData: false,
    prepare: (preview) => openRoute(preview, "/timeline", /Your days will gather/),
  },
];
