import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { AppError, ERROR_MESSAGES } from "@/domain/errors";

import { QueryView } from "./QueryView";

function renderQuery(data: number | null | undefined, error: Error | null = null) {
  const retry = jest.fn();
  render(
    <QueryView query={{ data, error, retry }}>
      {(value) => <Text>{`Value: ${value}`}</Text>}
    </QueryView>,
  );
  return { retry };
}

test("renders the loading state while data is undefined", () => {
  renderQuery(undefined);

  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

test.each([0, null])("renders the children when data is %s", (data) => {
  renderQuery(data);

  expect(screen.getByText(`Value: ${data}`)).toBeOnTheScreen();
});

test("shows the user message of an AppError", () => {
  renderQuery(undefined, new AppError("STORAGE_FULL", "availableBytes is 0"));

  expect(screen.getByText(ERROR_MESSAGES.STORAGE_FULL)).toBeOnTheScreen();
});

test("shows the generic message for any other error", () => {
  renderQuery(undefined, new Error("SQLITE_IOERR"));

  expect(screen.getByText(ERROR_MESSAGES.UNEXPECTED)).toBeOnTheScreen();
});

test("calls retry on Try again", () => {
  const { retry } = renderQuery(undefined, new Error("SQLITE_IOERR"));

  fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(retry).toHaveBeenCalledTimes(1);
});
