import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { saveDraft } from "@/services/letters/drafts";
import { updateSettings } from "@/services/settings/settings";

import { buildDraft } from "../support/builders";
import { AUTOSAVE_WAIT_MS, listStoredLetters, renderDraft } from "../support/compose";
import {
  advanceTimers,
  createTestUiAdapters,
  pressControl,
  renderApp,
  setAppState,
  typeText,
  waitForPathname,
} from "../support/renderApp";
import { launchServices } from "../support/testDevice";

describe("autosave", () => {
  test("saves a draft that has no title", async () => {
    const app = await renderApp({ url: "/compose" });

    await typeText("Letter body", "Dear me");
    await advanceTimers(AUTOSAVE_WAIT_MS);

    expect(await listStoredLetters(app)).toMatchObject([
      { title: "", body: "<p>Dear me</p>", state: "draft" },
    ]);
    expect(screen.getByText("Draft saved")).toBeOnTheScreen();
  });

  test("saves during typing that never pauses", async () => {
    const app = await renderApp({ url: "/compose" });

    for (let length = 1; length <= 8; length += 1) {
      await typeText("Letter body", "a".repeat(length));
      await advanceTimers(500);
    }

    expect(await listStoredLetters(app)).toHaveLength(1);
  });

  test("saves a keystroke in transit when the app goes to the background", async () => {
    const app = await renderApp({ url: "/compose" });
    app.editor.shouldDelayEvents = true;
    await typeText("Letter body", "Last word");

    await setAppState("background");

    expect(await listStoredLetters(app)).toMatchObject([{ body: "<p>Last word</p>" }]);
  });

  test("remounts the editor with the unsaved text when its process is terminated", async () => {
    const app = await renderApp({ url: "/compose" });
    await typeText("Letter body", "Still here");

    act(() => app.editor.terminateProcess());

    expect(app.editor.commands.filter(({ type }) => type === "load")).toEqual([
      { type: "load", html: "" },
      { type: "load", html: "<p>Still here</p>" },
    ]);
  });

  test("keeps the whole of a body that is over the limit", async () => {
    const app = await renderApp({ url: "/compose" });

    await typeText("Letter body", "a".repeat(60_000));
    await advanceTimers(AUTOSAVE_WAIT_MS);

    expect((await listStoredLetters(app))[0]?.body).toHaveLength(60_007);
  });
});

describe("leaving", () => {
  test("blurs the editor in the background when the app lock is on", async () => {
    const app = await renderApp({ url: "/compose" });
    await act(() => updateSettings(app, { appLockOn: true }));

    await setAppState("background");

    expect(app.editor.commands).toContainEqual({ type: "blur" });
  });

  test("makes no draft when the form is untouched", async () => {
    const app = await renderApp({ url: "/compose" });

    await pressControl("Close");

    await waitForPathname("/");
    expect(await listStoredLetters(app)).toEqual([]);
  });

  test("makes no draft when only the kind was changed", async () => {
    const app = await renderApp({ url: "/compose" });
    await pressControl("Mood", "radio");

    await pressControl("Close");

    await waitForPathname("/");
    expect(await listStoredLetters(app)).toEqual([]);
  });

  test("saves a keystroke in transit on the system's Back", async () => {
    const app = await renderApp({ url: "/compose" });
    app.editor.shouldDelayEvents = true;
    await typeText("Letter body", "Last word");

    act(() => router.back());

    await waitForPathname("/");
    expect(await listStoredLetters(app)).toMatchObject([{ body: "<p>Last word</p>" }]);
  });

  test("keeps the stored body when the editor has not loaded", async () => {
    const device = await launchServices();
    await saveDraft(device, buildDraft({ id: "draft-1", body: "<p>Kept</p>" }));
    const uiAdapters = createTestUiAdapters(device);
    uiAdapters.editor.shouldLoad = false;
    const app = await renderApp({ device, uiAdapters, url: "/compose?id=draft-1" });
    await typeText("Title", "New title");

    await pressControl("Close");

    await waitForPathname("/");
    expect(await listStoredLetters(app)).toMatchObject([
      { title: "New title", body: "<p>Kept</p>" },
    ]);
  });

  test("saves the open draft when a deep link replaces it with another", async () => {
    const app = await renderApp({ url: "/compose" });
    await saveDraft(app, buildDraft({ id: "draft-1", title: "Other" }));
    await typeText("Title", "First");

    act(() => router.setParams({ id: "draft-1" }));

    expect(await screen.findByDisplayValue("Other")).toBeOnTheScreen();
    expect(await listStoredLetters(app)).toMatchObject([{ title: "Other" }, { title: "First" }]);
  });
});

describe("Save draft", () => {
  test("saves and goes to Letters", async () => {
    const app = await renderApp({ url: "/compose" });
    await typeText("Title", "Thirty");

    await pressControl("Save draft");

    await waitForPathname("/letters");
    expect(await listStoredLetters(app)).toMatchObject([{ title: "Thirty", state: "draft" }]);
  });

  test("asks for some text when the form is blank", async () => {
    const app = await renderApp({ url: "/compose" });

    await pressControl("Save draft");

    expect(screen.getByText("Write something first, then save it.")).toBeOnTheScreen();
    expect(await listStoredLetters(app)).toEqual([]);
  });
});

describe("low storage", () => {
  async function renderUnsavedDraft() {
    const app = await renderDraft({ body: "<p>Old</p>" });
    const getAvailableBytes = jest.spyOn(app.fileSystem, "getAvailableBytes").mockResolvedValue(0);
    await typeText("Letter body", "New");
    await advanceTimers(AUTOSAVE_WAIT_MS);
    return { app, getAvailableBytes };
  }

  test("shows the failed autosave and keeps the text on screen", async () => {
    await renderUnsavedDraft();

    expect(screen.getByRole("alert")).toHaveTextContent(/almost out of space/);
    expect(screen.getByLabelText("Letter body")).toHaveDisplayValue("New");
  });

  test("stays in the form when the writer declines to discard", async () => {
    await renderUnsavedDraft();

    await pressControl("Close");
    await pressControl("Keep writing");

    expect(screen).toHavePathname("/compose");
  });

  test("keeps the stored draft when the writer discards the changes", async () => {
    const { app, getAvailableBytes } = await renderUnsavedDraft();
    await pressControl("Close");
    getAvailableBytes.mockRestore();

    await pressControl("Discard changes");

    await waitForPathname("/");
    expect(await listStoredLetters(app)).toMatchObject([{ body: "<p>Old</p>" }]);
  });

  test("saves once space has been freed", async () => {
    const { app, getAvailableBytes } = await renderUnsavedDraft();
    getAvailableBytes.mockRestore();

    await pressControl("Save draft");

    expect(await listStoredLetters(app)).toMatchObject([{ body: "<p>New</p>" }]);
  });
});

describe("Delete draft", () => {
  test("deletes the draft, which a pending autosave does not bring back", async () => {
    const app = await renderDraft();
    await typeText("Letter body", "Unsaved");

    await pressControl("Delete draft");
    await pressControl("Delete");
    await advanceTimers(AUTOSAVE_WAIT_MS);

    expect(await listStoredLetters(app)).toEqual([]);
  });

  test("keeps the draft when the confirmation is cancelled", async () => {
    const app = await renderDraft();

    await pressControl("Delete draft");
    await pressControl("Cancel");

    expect(await listStoredLetters(app)).toHaveLength(1);
  });
});
