import { act, fireEvent, render, renderHook, screen } from "@testing-library/react-native";
import { type ReactNode, useState } from "react";
import { AccessibilityInfo, BackHandler, Platform, Text } from "react-native";

import { TextField } from "../TextField";
import { ActionSheet } from "./ActionSheet";
import type { ConfirmOptions } from "./ConfirmPanel";
import { OverlayProvider } from "./OverlayProvider";
import { Sheet } from "./Sheet";
import { useConfirm } from "./useConfirm";
import { useToast } from "./useToast";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

async function renderInHost(element: ReactNode) {
  render(<>{element}</>, { wrapper: OverlayProvider });
  // Ionicons loads its font asynchronously.
  await act(async () => {});
}

function openConfirmation(options: ConfirmOptions) {
  const { result } = renderHook(useConfirm, { wrapper: OverlayProvider });
  const onAnswer = jest.fn();
  act(() => void result.current(options).then(onAnswer));
  return onAnswer;
}

async function pressButton(name: string) {
  await act(async () => fireEvent.press(screen.getByRole("button", { name })));
}

describe("useConfirm", () => {
  test.each([
    ["Seal", true],
    ["Cancel", false],
  ])("closes the dialog on %s and resolves to %s", async (buttonName, expected) => {
    const onAnswer = openConfirmation({ title: "Seal this letter?", confirmLabel: "Seal" });

    await pressButton(buttonName);

    expect(onAnswer).toHaveBeenCalledWith(expected);
    expect(screen.queryByText("Seal this letter?")).toBeNull();
  });

  test.each([
    ["", true],
    ["DELET", true],
    ["DELETE", false],
    ["delete ", false],
  ])("with %j typed for DELETE, disabled is %s", (typedText, disabled) => {
    openConfirmation({ title: "Delete all?", confirmLabel: "Delete", typedConfirmation: "DELETE" });

    fireEvent.changeText(screen.getByLabelText("Type DELETE to confirm"), typedText);

    expect(screen.getByRole("button", { name: "Delete", disabled })).toBeOnTheScreen();
  });

  test("resolves to false on Android back", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");
    const onAnswer = openConfirmation({ title: "Seal this letter?", confirmLabel: "Seal" });
    const handleBackPress = addEventListener.mock.lastCall?.[1] as () => boolean;

    await act(async () => handleBackPress());

    expect(onAnswer).toHaveBeenCalledWith(false);
  });

  test("resolves to false when the calling component unmounts", async () => {
    const onAnswer = jest.fn();
    function Caller() {
      const confirm = useConfirm();
      const askQuestion = () =>
        confirm({ title: "Delete?", confirmLabel: "Delete" }).then(onAnswer);
      return <Text onPress={askQuestion}>Ask</Text>;
    }
    await renderInHost(<Caller />);
    act(() => void fireEvent.press(screen.getByText("Ask")));

    await act(async () => screen.rerender(<></>));

    expect(onAnswer).toHaveBeenCalledWith(false);
    expect(screen.queryByText("Delete?")).toBeNull();
  });
});

describe("Sheet", () => {
  test("hides the content beneath it from screen readers", async () => {
    await renderInHost(
      <>
        <Text>Letters</Text>
        <Sheet visible title="Kind" onClose={jest.fn()}>
          <Text>Date</Text>
        </Sheet>
      </>,
    );

    expect(screen.getByText("Date")).toBeOnTheScreen();
    expect(screen.queryByText("Letters")).toBeNull();
  });

  test("keeps the same input mounted while the owner's state changes", async () => {
    function EventSheet() {
      const [name, setName] = useState("");
      return (
        <Sheet visible title="New event" onClose={jest.fn()}>
          <TextField label="Name" value={name} onChangeText={setName} />
        </Sheet>
      );
    }
    await renderInHost(<EventSheet />);
    const input = screen.getByLabelText("Name");

    fireEvent.changeText(input, "Walk");

    expect(input).toHaveDisplayValue("Walk");
  });

  test("unmounts its content after its owner unmounts", async () => {
    await renderInHost(
      <Sheet visible title="Kind" onClose={jest.fn()}>
        <Text>Date</Text>
      </Sheet>,
    );

    screen.rerender(<></>);
    act(() => jest.advanceTimersByTime(500));

    expect(screen.queryByText("Date", { includeHiddenElements: true })).toBeNull();
  });
});

test("ActionSheet calls onClose before the action", async () => {
  const calls: string[] = [];
  const actions = [{ label: "Delete", onPress: () => calls.push("action") }];
  await renderInHost(
    <ActionSheet visible title="Letter" actions={actions} onClose={() => calls.push("close")} />,
  );

  await pressButton("Delete");

  expect(calls).toEqual(["close", "action"]);
});

describe("useToast", () => {
  test("announces the message to screen readers", () => {
    const { result } = renderHook(useToast, { wrapper: OverlayProvider });

    act(() => result.current("Draft saved"));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Draft saved");
  });

  test("removes the message after its duration", () => {
    const { result } = renderHook(useToast, { wrapper: OverlayProvider });
    act(() => result.current("Draft saved"));
    expect(screen.getByText("Draft saved")).toBeOnTheScreen();

    act(() => jest.advanceTimersByTime(4000));

    expect(screen.queryByText("Draft saved")).toBeNull();
  });
});
