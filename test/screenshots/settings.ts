import type { Scene } from "./scene";

export const settingsScenes: Scene[] = [
  { name: "settings", hasSampleData: false, prepare: ({ goto }) => goto("/settings") },
  {
    name: "settings-notifications-denied",
    hasSampleData: false,
    async prepare({ goto, page }) {
      await goto("/settings");
      await page.evaluate("devTools.context.notifications.state.promptAnswer = 'denied'");
      await page.getByRole("switch", { name: "Daily reminder" }).click();
    },
  },
  {
    name: "settings-reminder-time",
    hasSampleData: false,
    async prepare({ goto, page }) {
      await goto("/settings");
      await page.getByRole("switch", { name: "Daily reminder" }).click();
      await page.getByRole("button", { name: "Reminder time" }).click();
    },
  },
  {
    name: "settings-data",
    hasSampleData: false,
    async prepare({ goto, page }) {
      await goto("/settings");
      await page.getByText(/^Dear Later \d/).scrollIntoViewIfNeeded();
    },
  },
  { name: "privacy", hasSampleData: false, prepare: ({ goto }) => goto("/privacy") },
  {
    name: "app-lock",
    hasSampleData: false,
    async prepare({ goto, page }) {
      await goto("/settings");
      page.once("dialog", (dialog) => void dialog.accept());
      await page.getByRole("switch", { name: "App lock" }).click();
      await page.getByText("Locks after a minute away").waitFor();
      // Playwright dismisses the launch's prompt, so the lock stays.
      await page.reload();
      await page.getByRole("button", { name: "Unlock" }).waitFor();
    },
  },
];
