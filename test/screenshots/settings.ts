import type { Scene } from "./scene";

export const settingsScenes: Scene[] = [
  { name: "settings", hasSampleData: false, prepare: ({ openRoute }) => openRoute("/settings") },
  {
    name: "settings-notifications-denied",
    hasSampleData: false,
    async prepare({ openRoute, page }) {
      await openRoute("/settings");
      await page.evaluate("devTools.context.notifications.state.promptAnswer = 'denied'");
      await page.getByRole("switch", { name: "Daily reminder" }).click();
    },
  },
  {
    name: "settings-reminder-time",
    hasSampleData: false,
    async prepare({ openRoute, page }) {
      await openRoute("/settings");
      await page.getByRole("switch", { name: "Daily reminder" }).click();
      await page.getByRole("button", { name: "Reminder time" }).click();
    },
  },
  {
    name: "settings-data",
    hasSampleData: false,
    async prepare({ openRoute, page }) {
      await openRoute("/settings");
      await page.getByText(/^Dear Later \d/).scrollIntoViewIfNeeded();
    },
  },
  { name: "privacy", hasSampleData: false, prepare: ({ openRoute }) => openRoute("/privacy") },
  {
    name: "app-lock",
    hasSampleData: false,
    async prepare({ openRoute, page }) {
      await openRoute("/settings");
      page.once("dialog", (dialog) => void dialog.accept());
      await page.getByRole("switch", { name: "App lock" }).click();
      await page.getByText("Locks after a minute away").waitFor();
      // Playwright dismisses the launch's prompt, so the lock stays.
      await page.reload();
      await page.getByRole("button", { name: "Unlock" }).waitFor();
    },
  },
];
