import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { Button } from "./Button";
import { IconButton } from "./IconButton";

function pressAt(name: string, timeStamp: number) {
  fireEvent.press(screen.getByRole("button", { name }), { timeStamp });
}

test("calls onPress once for a double tap", () => {
  const onPress = jest.fn();
  render(<Button label="Seal" onPress={onPress} />);

  pressAt("Seal", 1000);
  pressAt("Seal", 1150);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test("calls onPress again for a tap after the double-tap interval", () => {
  const onPress = jest.fn();
  render(<Button label="Seal" onPress={onPress} />);

  pressAt("Seal", 1000);
  pressAt("Seal", 1400);

  expect(onPress).toHaveBeenCalledTimes(2);
});

test("ignores presses until the promise returned by onPress settles", async () => {
  let resolveSave = () => {};
  const onPress = jest.fn(() => new Promise<void>((resolve) => (resolveSave = resolve)));
  render(<Button label="Save" onPress={onPress} />);

  pressAt("Save", 1000);
  pressAt("Save", 5000);
  expect(onPress).toHaveBeenCalledTimes(1);

  await act(async () => resolveSave());
  pressAt("Save", 9000);
  expect(onPress).toHaveBeenCalledTimes(2);
});

test("ignores a press while busy", () => {
  const onPress = jest.fn();
  render(<Button label="Save" isBusy onPress={onPress} />);

  pressAt("Save", 1000);

  expect(onPress).not.toHaveBeenCalled();
});

test("calls onPress for every tap on a repeatable control", async () => {
  const onPress = jest.fn();
  render(<IconButton icon="chevron-forward" label="Next month" isRepeatable onPress={onPress} />);
  await screen.findByRole("button", { name: "Next month" });

  pressAt("Next month", 1000);
  pressAt("Next month", 1100);

  expect(onPress).toHaveBeenCalledTimes(2);
});
