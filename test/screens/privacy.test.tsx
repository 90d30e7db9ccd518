import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { sealAndConfirm } from "../support/compose";
import {
  advanceTimers,
  pressControl,
  renderApp,
  setAppState,
  typeText,
} from "../support/renderApp";
import { createTestDevice } from "../support/testDevice";

test("writing, checking in and reading a day later use no network adapter", async () => {
  const device = createTestDevice();
  const networkSpies = [
    jest.spyOn(device.http, "request"),
    jest.spyOn(device.http, "upload"),
    jest.spyOn(device.http, "download"),
    jest.spyOn(device.cloudDrive, "connect"),
    jest.spyOn(device.cloudDrive, "openDirectory"),
  ];
  await renderApp({ device });

  await pressControl("Check in");
  await pressControl("Calm", "radio");
  await pressControl("Save");
  await pressControl("Write letter");
  await typeText("Title", "Thirty");
  await typeText("Letter body", "Dear me");
  await pressControl("Tomorrow");
  await sealAndConfirm();
  await pressControl("Skip");
  await setAppState("background");
  device.clock.advanceDays(1);
  await setAppState("active");
  act(() => router.navigate("/review"));
  await pressControl(/^Thirty/);
  await advanceTimers(60_000);

  expect(screen.getByText("Dear me")).toBeOnTheScreen();
  expect(networkSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
