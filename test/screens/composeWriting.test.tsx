import { act, screen } from "expo-router/testing-library";
import { Dimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { openLetter } from "@/services/letters/readLetters";
import { unlockDueLetters } from "@/services/letters/unlockLetters";

import { createSealedLetter } from "../support/builders";
import { registerCleanup } from "../support/cleanup";
import { listStoredLetters, renderDraft } from "../support/compose";
import { createTestUiAdapters, pressControl, renderApp, typeText } from "../support/renderApp";
import { createTestDevice, launchServices } from "../support/testDevice";

describe("toolbar", () => {
  test.each([
    ["Bold", "bold"],
    ["Italic", "italic"],
    ["Underline", "underline"],
    ["Heading", "heading"],
    ["Bulleted list", "bulletList"],
    ["Numbered list", "orderedList"],
    ["Quote", "blockquote"],
  ])("sends the %s button's format to the editor", async (label, format) => {
    const app = await renderApp({ url: "/compose" });

    await pressControl(label);

    expect(app.editor.commands.at(-1)).toEqual({ type: "toggleFormat", format });
  });

  test("marks the formats at the caret as selected", async () => {
    const app = await renderApp({ url: "/compose" });

    act(() =>
      app.editor.emitEvent({
        type: "status",
        status: { activeFormats: ["italic"], canUndo: false, isFocused: true },
      }),
    );

    expect(screen.getByRole("button", { name: "Italic" })).toBeSelected();
    expect(screen.getByRole("button", { name: "Bold" })).not.toBeSelected();
  });

  describe("with the keyboard open", () => {
    const keyboardStateMock = jest.mocked(useKeyboardState);
    const defaultImplementation = keyboardStateMock.getMockImplementation();

    beforeEach(() => void keyboardStateMock.mockImplementation(() => true));
    afterEach(() => void keyboardStateMock.mockImplementation(defaultImplementation));

    test("keeps the formats and Seal in reach", async () => {
      await renderApp({ url: "/compose" });

      await typeText("Letter body", "Dear me");

      expect(screen.getByRole("button", { name: "Bold" })).toBeEnabled();
      expect(screen.getByRole("button", { name: "Seal" })).toBeEnabled();
    });

    test.each([320, 390])("has one Undo button at a window width of %i", async (width) => {
      const initialWindow = Dimensions.get("window");
      Dimensions.set({ window: { ...initialWindow, width } });
      registerCleanup(() => act(() => Dimensions.set({ window: initialWindow })));
      const app = await renderApp({ url: "/compose" });
      await typeText("Letter body", "Dear me");

      await pressControl("Undo");

      expect(app.editor.commands.at(-1)).toEqual({ type: "undo" });
    });

    test("blurs the editor on Hide keyboard", async () => {
      const app = await renderApp({ url: "/compose" });
      await typeText("Letter body", "Dear me");

      await pressControl("Hide keyboard");

      expect(app.editor.commands.at(-1)).toEqual({ type: "blur" });
    });
  });
});

test("replaces a line break pasted into the title with a space", async () => {
  await renderApp({ url: "/compose" });

  await typeText("Title", "Thirty\nand counting");

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Thirty and counting");
});

test("does not render the form again for a keystroke in the body", async () => {
  const device = createTestDevice();
  const uiAdapters = createTestUiAdapters(device);
  const EditorView = jest.fn(uiAdapters.EditorView as () => null);
  const app = await renderApp({
    device,
    uiAdapters: { ...uiAdapters, EditorView },
    url: "/compose",
  });
  act(() => app.editor.emitEvent({ type: "change", html: "<p>a</p>" }));
  EditorView.mockClear();

  act(() => app.editor.emitEvent({ type: "change", html: "<p>ab</p>" }));

  expect(EditorView).not.toHaveBeenCalled();
});

describe("length counter", () => {
  test("is hidden below 45,000 characters", async () => {
    await renderDraft({ body: `<p>${"a".repeat(44_992)}</p>` });

    expect(screen.queryByText(/characters left/)).toBeNull();
  });

  test.each([
    [45_000, "5,000 characters left"],
    [49_999, "1 character left"],
    [50_002, "2 characters too long to seal"],
  ])("for %i characters of HTML reads %j", async (htmlLength, expectedText) => {
    await renderDraft({ body: `<p>${"a".repeat(htmlLength - "<p></p>".length)}</p>` });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe("prompts", () => {
  test.each([
    ["Date", "What does today look like?"],
    ["Mood", "What do I need to hear?"],
    ["Event", "Why did I start?"],
  ])("offers the %s kind %j", async (kindName, prompt) => {
    await renderApp({ url: "/compose" });

    await pressControl(kindName, "radio");

    expect(screen.getByRole("button", { name: `Start with: ${prompt}` })).toBeOnTheScreen();
  });

  test("starts the body with the chosen prompt", async () => {
    await renderApp({ url: "/compose" });

    await pressControl("Start with: What does today look like?");

    expect(screen.getByLabelText("Letter body")).toHaveDisplayValue("What does today look like?");
  });

  test("are hidden once the body has text", async () => {
    await renderApp({ url: "/compose" });

    await typeText("Letter body", "D");

    expect(screen.queryByRole("button", { name: /Start with/ })).toBeNull();
  });
});

describe("Write back", () => {
  async function renderReply() {
    const device = await launchServices();
    const id = await createSealedLetter(device, { title: "Thirty" });
    device.clock.advanceDays(1);
    await unlockDueLetters(device);
    await openLetter(device, id);
    return { id, app: await renderApp({ device, url: `/compose?replyTo=${id}` }) };
  }

  test("names the letter that it answers", async () => {
    await renderReply();

    expect(screen.getByText("In reply to “Thirty”")).toBeOnTheScreen();
  });

  test("stores the link with the draft", async () => {
    const { id, app } = await renderReply();
    await typeText("Title", "Thirty-one");

    await pressControl("Save draft");

    expect((await listStoredLetters(app))[1]).toMatchObject({ title: "Thirty-one", replyToId: id });
  });

  test("starts an unlinked letter when the deep link names a sealed one", async () => {
    const device = await launchServices();
    const id = await createSealedLetter(device);

    await renderApp({ device, url: `/compose?replyTo=${id}` });

    expect(screen.getByText("New letter")).toBeOnTheScreen();
  });
});
