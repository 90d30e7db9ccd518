import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { ERROR_MESSAGES } from "@/domain/errors";
import { saveDraft } from "@/services/letters/drafts";

import {
  buildBytes,
  listMediaFiles,
  readJournal,
  replaceZipFile,
  seedJournal,
} from "../support/backup";
import {
  confirmDeleteAll,
  confirmRestore,
  exportAndShare,
  importZip,
  SEEDED_ZIP,
} from "../support/backupScreens";
import { buildDraft, createMediaFile } from "../support/builders";
import { pressControl, renderApp } from "../support/renderApp";
import { launchServices } from "../support/testDevice";

test("acceptance 9: an exported zip restores everything after Delete all data", async () => {
  const device = await launchServices();
  await seedJournal(device);
  const video = await createMediaFile(device, { type: "video" }, buildBytes(600_001, "video"));
  const body = `<p>${"😄a".repeat(120_000)}</p>`;
  await saveDraft(device, buildDraft({ body, attachments: [video] }));
  const app = await renderApp({ device, url: "/backup" });
  const expected = await readJournal(app);

  const { bytes } = await exportAndShare(app);
  act(() => router.navigate("/settings"));
  await pressControl("Delete all data");
  await confirmDeleteAll();
  expect(await readJournal(app)).toMatchObject({ letters: [], entries: [], attachments: [] });
  expect(await listMediaFiles(app)).toEqual([]);
  act(() => router.navigate("/backup"));
  await importZip(app, bytes);
  await confirmRestore();

  expect(await readJournal(app)).toEqual(expected);
  expect(await screen.findByLabelText("5 letters")).toBeOnTheScreen();
});

test("acceptance 10: a zip with a corrupted data.json shows an error and changes nothing", async () => {
  const device = await launchServices();
  await seedJournal(device, "current");
  const zip = await replaceZipFile(SEEDED_ZIP, "data.json", '{"letters":[{"id"');
  const app = await renderApp({ device, url: "/backup" });
  const expected = await readJournal(app);

  await importZip(app, zip);

  expect(await screen.findByText(ERROR_MESSAGES.BACKUP_CORRUPT)).toBeOnTheScreen();
  expect(await readJournal(app)).toEqual(expected);
});
