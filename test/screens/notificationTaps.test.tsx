import { screen } from "expo-router/testing-library";

import { createSealedLetter } from "../support/builders";
import { renderApp, waitForPathname } from "../support/renderApp";
import { launchServices } from "../support/testDevice";

test("opens the letter when the tap arrives before the foreground event", async () => {
  const app = await renderApp();
  const letterId = await createSealedLetter(app, { body: "<p>Hello again</p>" });
  app.clock.advanceDays(1);

  app.notifications.simulateTap({ screen: "letter", letterId });

  expect(await screen.findByText("Hello again", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("opens Review for several letters", async () => {
  const app = await renderApp();

  app.notifications.simulateTap({ screen: "review" });

  await waitForPathname("/review");
});

test("opens the check-in for a reminder", async () => {
  const app = await renderApp();

  app.notifications.simulateTap({ screen: "checkIn" });

  await waitForPathname("/check-in");
});

test("opens the letter from a cold start", async () => {
  const device = await launchServices();
  const letterId = await createSealedLetter(device);
  device.clock.advanceDays(1);
  device.notifications.simulateTap({ screen: "letter", letterId });

  await renderApp({ device });

  await waitForPathname(`/letter/${letterId}`);
});
