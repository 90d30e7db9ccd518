import { act, screen } from "expo-router/testing-library";

import { AppError } from "@/domain/errors";
import type { ServiceContext } from "@/services/context";
import { getDraft, saveDraft } from "@/services/letters/drafts";

import { createMediaFiles, launchAsMember, listFiles } from "../support/attachments";
import { buildDraft } from "../support/builders";
import { listStoredLetters } from "../support/compose";
import { advanceTimers, pressControl, renderApp, setAppState } from "../support/renderApp";

const STATUS_WAIT_MS = 150;

async function openRecorder() {
  const app = await renderApp({ device: await launchAsMember(), url: "/compose" });
  await pressControl("Add audio");
  return app;
}

async function recordAudioFor(durationSec: number) {
  const app = await openRecorder();
  await pressControl("Start recording");
  app.playback.microphone.durationSec = durationSec;
  await advanceTimers(STATUS_WAIT_MS);
  return app;
}

async function listStoredAttachments(context: ServiceContext) {
  const [letter] = await listStoredLetters(context);
  return letter ? (await getDraft(context, letter.id))?.attachments : [];
}

async function pressRecordAgain(): Promise<void> {
  await pressControl("Stop recording");
  await pressControl("Record again");
  await pressControl("Replace");
}

test("shows the elapsed time", async () => {
  await recordAudioFor(65);

  expect(screen.getByText("1:05")).toBeOnTheScreen();
});

test("counts down the last minute", async () => {
  await recordAudioFor(1770);

  expect(screen.getByText("0:30 left")).toBeOnTheScreen();
});

test("stops and keeps a recording at 30 minutes", async () => {
  const app = await recordAudioFor(1800.1);

  expect(screen.getByText(/stopped at 30 minutes/)).toBeOnTheScreen();
  expect(app.playback.microphone.isRecording).toBe(false);
  expect(await listStoredAttachments(app)).toMatchObject([{ type: "audio", durationSec: 1800 }]);
});

test("stops and keeps a recording when a call arrives", async () => {
  const app = await recordAudioFor(42);

  app.playback.microphone.isRecording = false;
  await advanceTimers(STATUS_WAIT_MS);

  expect(screen.getByText(/was interrupted/)).toBeOnTheScreen();
  expect(await listStoredAttachments(app)).toMatchObject([{ durationSec: 42 }]);
});

test("stores a recording in the draft on entering the background, without a timer", async () => {
  const app = await recordAudioFor(42);

  await setAppState("background");

  expect(app.playback.microphone.isRecording).toBe(false);
  expect(await listStoredAttachments(app)).toMatchObject([{ durationSec: 42 }]);
});

test("keeps recording while the app is only inactive", async () => {
  const app = await recordAudioFor(42);

  await setAppState("inactive");

  expect(app.playback.microphone.isRecording).toBe(true);
});

test("keeps a recording when the sheet is closed during it", async () => {
  const app = await recordAudioFor(42);

  await pressControl("Close");

  expect(await screen.findByRole("button", { name: "Play Voice note" })).toBeOnTheScreen();
  expect(await listStoredAttachments(app)).toMatchObject([{ durationSec: 42 }]);
});

test("keeps a recording when the membership ends during it", async () => {
  const app = await recordAudioFor(42);
  act(() => app.billing.endSubscription());
  await advanceTimers();

  await pressControl("Stop recording");

  expect(await listStoredAttachments(app)).toMatchObject([{ durationSec: 42 }]);
});

test("plays a recording in the sheet", async () => {
  const app = await recordAudioFor(42);
  await pressControl("Stop recording");

  await pressControl("Play Your recording");

  expect(app.playback.playingAudio).toHaveLength(1);
});

test("replaces the earlier recording and its file", async () => {
  const app = await recordAudioFor(42);
  await pressRecordAgain();

  app.playback.microphone.durationSec = 7;
  await pressControl("Stop recording");

  expect(await listStoredAttachments(app)).toMatchObject([{ durationSec: 7 }]);
  expect(listFiles(app, "documents")).toHaveLength(1);
});

test("keeps the earlier recording when the next one cannot start", async () => {
  const app = await recordAudioFor(42);
  jest
    .spyOn(app.playback, "startRecording")
    .mockRejectedValue(new AppError("RECORDING_UNAVAILABLE", "busy"));

  await pressRecordAgain();

  expect(screen.getByText(/Recording couldn’t start/)).toBeOnTheScreen();
  expect(await listStoredAttachments(app)).toMatchObject([{ durationSec: 42 }]);
});

test("records the 20th attachment again", async () => {
  const device = await launchAsMember();
  const draft = buildDraft({
    attachments: await createMediaFiles(device, Array(19).fill("photo")),
  });
  await saveDraft(device, draft);
  const app = await renderApp({ device, url: `/compose?id=${draft.id}` });
  await pressControl("Add audio");
  await pressControl("Start recording");

  await pressRecordAgain();

  expect(app.playback.microphone.isRecording).toBe(true);
});

test("points to system settings when the microphone is denied", async () => {
  const app = await openRecorder();
  app.playback.microphone.isAllowed = false;

  await pressControl("Start recording");
  await pressControl("Open settings");

  expect(app.system.openSettings).toHaveBeenCalledTimes(1);
});
