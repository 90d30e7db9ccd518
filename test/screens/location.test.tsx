import { screen } from "expo-router/testing-library";

import type { Coordinates } from "@/domain/coordinates";
import { AppError } from "@/domain/errors";
import { saveEntry } from "@/services/entries/saveEntry";

import { buildEntryInput } from "../support/builders";
import {
  advanceTimers,
  createTestUiAdapters,
  pressControl,
  renderApp,
  typeText,
} from "../support/renderApp";
import { createTestDevice, launchServices } from "../support/testDevice";

function renderAppWithoutMap(url: string) {
  const device = createTestDevice();
  const uiAdapters = createTestUiAdapters(device);
  uiAdapters.location.Map = null;
  return renderApp({ url, device, uiAdapters });
}

test("shows the current position as rounded coordinates, and mounts no map", async () => {
  const app = await renderApp({ url: "/check-in" });
  app.location.getCurrentPosition.mockResolvedValue({ latitude: -33.4489, longitude: -70.6693 });

  await pressControl("Current position");

  expect(screen.getByText("33.45° S, 70.67° W")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Map")).toBeNull();
});

test("removes a selected location", async () => {
  await renderApp({ url: "/check-in" });
  await pressControl("Current position");

  await pressControl("Remove place");

  expect(screen.getByRole("button", { name: "Pick on map" })).toBeOnTheScreen();
});

test("links to system settings when permission is denied", async () => {
  const app = await renderApp({ url: "/check-in" });
  app.location.getCurrentPosition.mockRejectedValue(
    new AppError("LOCATION_PERMISSION_DENIED", "foreground permission status is denied"),
  );
  await pressControl("Current position");

  await pressControl("Open Settings");

  expect(app.system.openSettings).toHaveBeenCalled();
});

test("shows a timeout error and enables Save again", async () => {
  const app = await renderApp({ url: "/check-in" });
  app.location.getCurrentPosition.mockRejectedValue(
    new AppError("LOCATION_TIMEOUT", "no position within 15000 ms"),
  );

  await pressControl("Current position");

  expect(screen.getByText(/Finding you took too long/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save" })).toBeEnabled();
});

test("ignores a position that arrives after a point was picked", async () => {
  const app = await renderApp({ url: "/check-in" });
  app.location.getCurrentPosition.mockReturnValue(
    new Promise<Coordinates>((resolve) =>
      setTimeout(() => resolve({ latitude: 1, longitude: 1 }), 10_000),
    ),
  );
  await pressControl("Current position");
  await pressControl("Pick on map");
  await pressControl("Map");
  await pressControl("Use this place");

  await advanceTimers(10_000);

  expect(screen.getByText("48.86° N, 2.29° E")).toBeOnTheScreen();
});

test("enables Save when a pending position request is cancelled", async () => {
  const app = await renderApp({ url: "/check-in" });
  app.location.getCurrentPosition.mockReturnValue(new Promise(() => {}));
  await pressControl("Current position");
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();

  await pressControl("Finding you. Cancel");

  expect(screen.getByRole("button", { name: "Save" })).toBeEnabled();
});

test("centers the picker on the latest entry's location, without selecting it", async () => {
  const device = await launchServices();
  await saveEntry(device, buildEntryInput({ location: { latitude: 52.37, longitude: 4.9 } }));
  await renderApp({ device, url: "/check-in" });

  await pressControl("Pick on map");

  expect(screen.getByText("Center at 52.37, 4.9")).toBeOnTheScreen();
  expect(screen.queryByText(/^Marker at/)).toBeNull();
});

test("shows one error when the picker is confirmed without a point", async () => {
  await renderApp({ url: "/check-in" });
  await pressControl("Pick on map");

  await pressControl("Use this place");

  expect(screen.getByRole("alert")).toHaveTextContent("Tap the map to choose a place.");
});

test("without a map, saves the typed coordinates 0, 0", async () => {
  await renderAppWithoutMap("/timeline");
  await pressControl("Check in");
  await pressControl("Calm", "radio");
  await pressControl("Pick on map");

  await typeText("Latitude", "0");
  await typeText("Longitude", "0");
  await pressControl("Use this place");
  await pressControl("Save");

  expect(
    await screen.findByRole("button", { name: "Show on map: 0.00° N, 0.00° E" }),
  ).toBeOnTheScreen();
});

test("refuses a typed latitude over 90 beside its field", async () => {
  await renderAppWithoutMap("/check-in");
  await pressControl("Pick on map");
  await typeText("Latitude", "91");
  await typeText("Longitude", "91");

  await pressControl("Use this place");

  expect(screen.getByRole("alert")).toHaveTextContent("Enter a number from -90 to 90.");
});

test("without a map, opens a location in the maps app", async () => {
  const app = await renderAppWithoutMap("/map?latitude=52.37&longitude=4.9");

  await pressControl("Open in Maps");

  expect(app.system.openUrl).toHaveBeenCalledWith("geo:52.37000,4.90000?q=52.37000,4.90000");
});

test("mounts no map for a link without valid coordinates", async () => {
  await renderApp({ url: "/map?latitude=200" });

  expect(await screen.findByText("This place isn’t on the map")).toBeOnTheScreen();
});
