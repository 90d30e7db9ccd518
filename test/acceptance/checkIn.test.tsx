import { screen } from "expo-router/testing-library";

import { AppError } from "@/domain/errors";
import { getLetterSummary } from "@/services/letters/readLetters";

import { createSealedLetter } from "../support/builders";
import { pressControl, renderApp, waitForPathname } from "../support/renderApp";
import { createTestDevice, launchServices } from "../support/testDevice";

const CALM_LETTER = { title: "Remember this calm", kind: "mood", unlockMood: "calm" } as const;

async function checkIn(moodName: string): Promise<void> {
  await pressControl("Check in");
  await pressControl(moodName, "radio");
  await pressControl("Save");
}

test("acceptance 3: a calm letter sealed two days ago stays sealed for sad and unlocks for calm", async () => {
  const device = await launchServices(createTestDevice("2027-01-09T12:00:00"));
  const id = await createSealedLetter(device, CALM_LETTER);
  device.clock.advanceDays(2);
  const app = await renderApp({ device });

  await checkIn("Sad");
  expect(await screen.findByText("You feel sad today")).toBeOnTheScreen();
  expect(await getLetterSummary(app, id)).toMatchObject({ state: "sealed" });

  await checkIn("Calm");
  expect(await screen.findByText("A letter has opened")).toBeOnTheScreen();
  expect(screen.getByText("Remember this calm")).toBeOnTheScreen();
  expect(await getLetterSummary(app, id)).toMatchObject({ state: "unlocked" });
});

test("acceptance 4: a mood letter stays sealed for a check-in on the day of sealing", async () => {
  const device = await launchServices(createTestDevice("2027-01-11T00:01:00"));
  const id = await createSealedLetter(device, CALM_LETTER);
  device.clock.setTime("2027-01-11T23:58:00");
  const app = await renderApp({ device });

  await checkIn("Calm");

  expect(await screen.findByText("You feel calm today")).toBeOnTheScreen();
  expect(await getLetterSummary(app, id)).toMatchObject({ state: "sealed" });
});

test("acceptance 8: with location denied, a point picked on the map shows in the timeline", async () => {
  const app = await renderApp();
  app.location.getCurrentPosition.mockRejectedValue(
    new AppError("LOCATION_PERMISSION_DENIED", "foreground permission status is denied"),
  );
  await pressControl("Check in");
  await pressControl("Calm", "radio");
  await pressControl("Current position");
  expect(await screen.findByText(/can’t see your position/)).toBeOnTheScreen();

  await pressControl("Pick on map");
  await pressControl("Map");
  await pressControl("Use this place");
  await pressControl("Save");
  await waitForPathname("/");
  await pressControl(/Open menu/);
  await pressControl("Timeline", "link");

  expect(await screen.findByText("48.86° N, 2.29° E")).toBeOnTheScreen();
});
