import { screen } from "expo-router/testing-library";

import { sealAndConfirm } from "../support/compose";
import { pressControl, renderApp, typeText, waitForPathname } from "../support/renderApp";
import { createTestDevice } from "../support/testDevice";

test("acceptance 2: a date letter shows only its condition, and is in Review the next day", async () => {
  const device = createTestDevice("2027-01-11T12:00:00");
  const app = await renderApp({ device });
  await pressControl("Write letter");
  await typeText("Title", "Tomorrow’s letter");
  await typeText("Letter body", "The key is under the mat.");
  await pressControl("Tomorrow");
  await sealAndConfirm();
  await pressControl("Skip");
  await waitForPathname("/letters");

  await pressControl(/^Tomorrow’s letter/);

  expect(await screen.findByRole("heading", { name: "Opens on 2027-01-12" })).toBeOnTheScreen();
  expect(JSON.stringify(screen.toJSON(), ["children", "props", "value"])).not.toContain("the mat");

  app.unmount();
  device.clock.advanceDays(1);
  await renderApp({ device, url: "/review" });
  await pressControl(/^Tomorrow’s letter.*from 1 day ago/);
  await pressControl("Skip");

  expect(await screen.findByText("The key is under the mat.")).toBeOnTheScreen();
});
