import { screen } from "expo-router/testing-library";

import { listStoredLetters } from "../support/compose";
import {
  advanceTimers,
  createTestUiAdapters,
  pressControl,
  renderApp,
  typeText,
} from "../support/renderApp";
import { createTestDevice } from "../support/testDevice";

/** Opens Compose with a date picker that throws while it renders. */
async function renderComposeWithFailingPicker() {
  jest.spyOn(console, "error").mockImplementation();
  const device = createTestDevice();
  const connectSqlite = jest.spyOn(device, "connectSqlite");
  const uiAdapters = createTestUiAdapters(device);
  const Component = () => {
    throw new Error("DateTimePicker failed to render");
  };
  const dateTimePicker = { presentation: "dialog", Component } as const;
  const app = await renderApp({ device, uiAdapters: { ...uiAdapters, dateTimePicker } });
  await pressControl("Write letter");
  return { app, connectSqlite };
}

test("shows the error screen when a route throws", async () => {
  await renderComposeWithFailingPicker();

  await pressControl(/^Opening day/);

  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
});

test("saves the text that was typed before the error", async () => {
  const { app } = await renderComposeWithFailingPicker();
  await typeText("Letter body", "Last word");

  await pressControl(/^Opening day/);
  await advanceTimers();

  expect(await listStoredLetters(app)).toMatchObject([{ body: "<p>Last word</p>" }]);
});

test("shows the app again on Try again, on the same database connection", async () => {
  const { connectSqlite } = await renderComposeWithFailingPicker();
  await pressControl(/^Opening day/);

  await pressControl("Try again");

  expect(await screen.findByRole("button", { name: /Open menu/ })).toBeOnTheScreen();
  expect(connectSqlite).toHaveBeenCalledTimes(1);
});
