import { act, screen, waitFor } from "expo-router/testing-library";
import { Text } from "react-native";

import { saveEntry } from "@/services/entries/saveEntry";
import { updateSettings } from "@/services/settings/settings";

import {
  backgroundAppUntil,
  createLockedDevice,
  launchApp,
  LOCKED_TEXT,
  unlockApp,
} from "../support/appLock";
import { buildEntryInput } from "../support/builders";
import { advanceTimers, createTestUiAdapters, pressControl } from "../support/renderApp";

const INCLUDE_HIDDEN = { includeHiddenElements: true };

test("holds the share sheet of an export that finishes behind the lock", async () => {
  const device = await createLockedDevice();
  await saveEntry(device, buildEntryInput());
  const app = await launchApp(device, "authenticated", "/settings");
  jest
    .spyOn(app.fileSystem, "getAvailableBytes")
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 2_000, 1e9)));
  const moveFile = jest.spyOn(app.fileSystem, "moveFile");
  await pressControl("Export a readable copy");

  await backgroundAppUntil(app, "2027-01-11T13:00:00");
  await advanceTimers(2_000);
  // Moving the zip is the last step before the share sheet.
  await waitFor(() => expect(moveFile).toHaveBeenCalled());
  await advanceTimers(1_000);
  expect(app.documents.sharedFiles).toEqual([]);

  await unlockApp(app);
  await waitFor(() => expect(app.documents.sharedFiles).toHaveLength(1));
});

describe("Android's time picker dialog", () => {
  async function openDialog() {
    const device = await createLockedDevice();
    await updateSettings(device, { reminderOn: true });
    const app = await launchApp(device, "authenticated", "/settings", {
      ...createTestUiAdapters(device),
      dateTimePicker: { presentation: "dialog", Component: () => <Text>Native dialog</Text> },
    });
    await pressControl("Reminder time");
    return app;
  }

  test("is dismissed when the app locks", async () => {
    const app = await openDialog();

    await backgroundAppUntil(app, "2027-01-11T13:00:00");

    expect(screen.queryByText("Native dialog", INCLUDE_HIDDEN)).toBeNull();
  });

  test("stays open after 10 seconds in the background", async () => {
    const app = await openDialog();

    await backgroundAppUntil(app, "2027-01-11T12:00:10");

    expect(screen.getByText("Native dialog")).toBeOnTheScreen();
  });
});

test("stops a hardware keyboard's click before it reaches a control behind the lock", async () => {
  const app = await launchApp(await createLockedDevice(), "authenticated");
  await backgroundAppUntil(app, "2027-01-11T13:00:00");
  const event = { stopPropagation: jest.fn() };

  screen.getByTestId("lock-content", INCLUDE_HIDDEN).props.onClickCapture(event);

  expect(event.stopPropagation).toHaveBeenCalled();
});

test("asks for authentication again when a render error is retried", async () => {
  const app = await launchApp(await createLockedDevice(), "authenticated", "/settings");
  await backgroundAppUntil(app, "2027-01-11T13:00:00");
  jest.spyOn(console, "error").mockImplementation(() => {});
  app.system.getLocaleSettings.mockImplementation(() => {
    throw new Error("getLocaleSettings failed");
  });
  await act(() => updateSettings(app, { reminderOn: true }));
  await advanceTimers();

  await pressControl("Try again");

  expect(await screen.findByText(LOCKED_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText("Daily reminder", INCLUDE_HIDDEN)).toBeNull();
});
