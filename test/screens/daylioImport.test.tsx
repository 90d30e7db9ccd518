import { screen } from "expo-router/testing-library";

import { buildDaylioCsv, importCsv } from "../support/daylioFiles";
import { advanceTimers, pressControl, renderApp, waitForPathname } from "../support/renderApp";
import { listStoredEntries } from "../support/storedEntries";
import { launchServices, type TestDevice } from "../support/testDevice";

async function chooseFile(csv: string, device?: TestDevice) {
  const app = await renderApp({ url: "/import", ...(device && { device }) });
  await app.documents.queuePick("daylio_export.csv", Buffer.from(csv));
  await pressControl("Choose CSV file");
  return app;
}

test("imports a file and shows its entries in the Timeline", async () => {
  await chooseFile(buildDaylioCsv(["2020-05-30,6:50 pm,rad,friends,,Fireworks"]));
  await pressControl("Match moods");
  await pressControl("Import 1 check-in");
  expect(await screen.findByText("1 check-in added")).toBeOnTheScreen();

  await pressControl("Open Timeline");

  await waitForPathname("/timeline");
  expect(await screen.findByText("Fireworks")).toBeOnTheScreen();
});

test("lists a skipped row by its physical line before anything is saved", async () => {
  const app = await chooseFile(
    buildDaylioCsv(['2020-05-30,18:50,rad,,,"Two\nlines"', "2020-05-29,18:50,,,,"]),
  );

  expect(await screen.findByText("1 new check-in")).toBeOnTheScreen();
  expect(screen.getByText("Line 4")).toBeOnTheScreen();
  expect(screen.getByText("The mood is missing.")).toBeOnTheScreen();
  expect(await listStoredEntries(app)).toEqual([]);
});

test("imports a custom mood once it has been matched", async () => {
  const app = await chooseFile(buildDaylioCsv(["2020-05-30,18:50,müde,,,"]));
  await pressControl("Match moods");
  expect(screen.getByRole("button", { name: "Import 1 check-in" })).toBeDisabled();

  await pressControl("müde, 1 check-in: Choose");
  await pressControl("Tired", "radio");
  await pressControl("Import 1 check-in");

  await screen.findByText("1 check-in added");
  expect(await listStoredEntries(app)).toMatchObject([{ mood: "tired" }]);
});

test("has nothing to import from a file that was imported before", async () => {
  const csv = buildDaylioCsv(["2020-05-30,18:50,rad,,,"]);
  const device = await launchServices();
  await importCsv(device, csv);

  await chooseFile(csv, device);

  expect(await screen.findByText("1 check-in already here")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Match moods" })).toBeNull();
});

test("names the missing column of a 2018 export", async () => {
  await chooseFile("year,date,weekday,time,mood,activities,note\n");

  expect(await screen.findByText(/no “full_date” column/)).toBeOnTheScreen();
});

test("shows no error when the picker is cancelled", async () => {
  await renderApp({ url: "/import" });

  await pressControl("Choose CSV file");

  expect(screen.getByRole("button", { name: "Choose CSV file" })).toBeEnabled();
  expect(screen.queryByText("Nothing was imported")).toBeNull();
});

test("stays on the moods, with the reason, when the phone is full", async () => {
  const app = await chooseFile(buildDaylioCsv(["2020-05-30,18:50,rad,,,"]));
  await pressControl("Match moods");
  jest.spyOn(app.fileSystem, "getAvailableBytes").mockResolvedValue(0);

  await pressControl("Import 1 check-in");

  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
  await pressControl("OK");
  expect(screen.getByRole("button", { name: "Import 1 check-in" })).toBeEnabled();
});

test("Cancel during the import saves nothing and returns to the moods", async () => {
  const app = await chooseFile(buildDaylioCsv(["2020-05-30,18:50,rad,,,"]));
  await pressControl("Match moods");
  jest
    .spyOn(app.fileSystem, "getAvailableBytes")
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 2_000, 1e9)));
  await pressControl("Import 1 check-in");

  await pressControl("Cancel");
  await advanceTimers(2_000);

  expect(await screen.findByRole("button", { name: "Import 1 check-in" })).toBeEnabled();
  expect(await listStoredEntries(app)).toEqual([]);
});

test("Back returns to the preview, then asks before it discards the matched moods", async () => {
  await chooseFile(buildDaylioCsv(["2020-05-30,18:50,müde,,,"]));
  await pressControl("Match moods");
  await pressControl(/^müde/);
  await pressControl("Tired", "radio");

  await pressControl("Back");
  expect(await screen.findByText("1 new check-in")).toBeOnTheScreen();
  await pressControl("Back");

  expect(await screen.findByText("Leave without importing?")).toBeOnTheScreen();
});
