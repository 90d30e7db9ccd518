import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { updateSettings } from "@/services/settings/settings";

import {
  AUTOSAVE_WAIT_MS,
  listStoredLetters,
  renderDraft,
  sealAndConfirm,
} from "../support/compose";
import { advanceTimers, pressControl, renderApp, typeText } from "../support/renderApp";

async function navigateAndWait(performNavigation: () => void): Promise<void> {
  act(performNavigation);
  await advanceTimers();
}

describe("a draft that is open in two forms", () => {
  const draft = { id: "draft-1", body: "<p>Secret</p>", unlockDate: "2030-01-01" };

  /** A notification tap pushes Review, with its own drawer, above the first form. */
  async function openSecondForm() {
    await navigateAndWait(() => router.push("/review"));
    await navigateAndWait(() => router.push("/compose?id=draft-1"));
  }

  test("shows the second form's text in the first form", async () => {
    await renderDraft(draft);
    await navigateAndWait(() => router.push("/compose?id=draft-1"));
    await typeText("Letter body", "Newer");

    await pressControl("Close");

    expect(await screen.findByLabelText("Letter body")).toHaveDisplayValue("Newer");
  });

  test("shows the first form's pending text in the second form", async () => {
    await renderDraft(draft);
    await typeText("Letter body", "Pending");

    await navigateAndWait(() => router.push("/compose?id=draft-1"));

    expect(await screen.findByLabelText("Letter body")).toHaveDisplayValue("Pending");
  });

  test("removes the body from the first form when the second form seals it", async () => {
    await renderDraft(draft);
    await openSecondForm();

    await sealAndConfirm();

    expect(screen.queryByDisplayValue("Secret", { includeHiddenElements: true })).toBeNull();
  });

  test("goes back to the sealed screen after the second form seals it", async () => {
    await renderDraft(draft);
    await openSecondForm();
    await sealAndConfirm();
    await pressControl("Skip");

    await navigateAndWait(() => router.dismiss());

    expect(screen).toHavePathname("/letter/draft-1");
  });

  test("goes back to the missing-letter screen after the second form deletes it", async () => {
    await renderDraft(draft);
    await openSecondForm();
    await pressControl("Delete draft");
    await pressControl("Delete");

    await navigateAndWait(() => router.dismiss());

    expect(await screen.findByText("This letter is no longer here")).toBeOnTheScreen();
  });
});

test("does not load the editor again for a commit that leaves the draft unchanged", async () => {
  const app = await renderApp({ url: "/compose" });
  await typeText("Letter body", "Dear me");
  await advanceTimers(AUTOSAVE_WAIT_MS);

  await act(() => updateSettings(app, { lettersView: "list" }));
  await advanceTimers();

  expect(app.editor.commands.filter(({ type }) => type === "load")).toHaveLength(1);
});

test("saves a keystroke in transit when another screen opens above the form", async () => {
  const app = await renderApp({ url: "/compose" });
  app.editor.shouldDelayEvents = true;
  await typeText("Letter body", "Last word");

  await navigateAndWait(() => router.push("/review"));

  expect(await listStoredLetters(app)).toMatchObject([{ body: "<p>Last word</p>" }]);
});

test("can be closed after sealing when a check-in below it refuses to close", async () => {
  await renderApp({ url: "/check-in" });
  await pressControl("Calm", "radio");
  await navigateAndWait(() => router.push("/compose"));
  await typeText("Title", "Thirty");
  await pressControl("Tomorrow");
  await sealAndConfirm();
  await pressControl("Skip");
  await pressControl("Keep editing");

  await pressControl("Close");

  expect(screen).toHavePathname("/check-in");
});
