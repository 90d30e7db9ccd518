import { AudioModule, requestRecordingPermissionsAsync } from "expo-audio";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { EventEmitter } from "node:events";
import { Platform } from "react-native";

import { startRecording } from "./startRecording";

jest.mock("expo-audio", () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: {
    HIGH_QUALITY: {
      extension: ".m4a",
      ios: { outputFormat: "aac " },
      android: { outputFormat: "mpeg4" },
    },
  },
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const permission = requestRecordingPermissionsAsync as jest.Mock;
const recorderClass = AudioModule.AudioRecorder as unknown as jest.Mock;

function mockRecorder(platform: "ios" | "android" = "ios") {
  jest.replaceProperty(Platform, "OS", platform);
  const recorder = Object.assign(new EventEmitter(), {
    uri: "file:///cache/recording.m4a",
    isRecording: true,
    getStatus: jest.fn((): object => ({
      isRecording: true,
      durationMillis: 42_000,
      metering: -20,
    })),
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    release: jest.fn(),
  });
  permission.mockResolvedValue({ granted: true });
  recorderClass.mockImplementation(() => recorder);
  return recorder;
}

afterEach(() => jest.clearAllMocks());

test("reports a denied microphone", async () => {
  permission.mockResolvedValue({ granted: false, status: "denied" });

  await expect(startRecording()).rejects.toMatchObject({ code: "MICROPHONE_DENIED" });
});

test.each([
  ["ios", "aac "],
  ["android", "mpeg4"],
] as const)("passes the %s outputFormat at the top level", async (platform, outputFormat) => {
  mockRecorder(platform);

  await startRecording();

  expect(recorderClass).toHaveBeenCalledWith(
    expect.objectContaining({ outputFormat, isMeteringEnabled: true }),
  );
});

test("releases a recorder that a call prevents from starting", async () => {
  const recorder = mockRecorder();
  recorder.prepareToRecordAsync.mockRejectedValue(new Error("Failed to configure audio session"));

  await expect(startRecording()).rejects.toMatchObject({ code: "RECORDING_UNAVAILABLE" });
  expect(recorder.release).toHaveBeenCalledTimes(1);
});

test("reports a record call that iOS ignores", async () => {
  mockRecorder().isRecording = false;

  await expect(startRecording()).rejects.toMatchObject({ code: "RECORDING_UNAVAILABLE" });
});

test("detects an iOS interruption that leaves the status field true", async () => {
  const recorder = mockRecorder();
  const session = await startRecording();

  recorder.isRecording = false;

  expect(session.getStatus()).toEqual({ isRecording: false, durationSec: 42, levelDb: -20 });
});

test("detects an Android media server error", async () => {
  const recorder = mockRecorder("android");
  const session = await startRecording();

  recorder.emit("recordingStatusUpdate", { isFinished: true, hasError: true });

  expect(session.getStatus().isRecording).toBe(false);
});

test("keeps the duration and the URI when iOS resets the recorder", async () => {
  const recorder = mockRecorder();
  const session = await startRecording();
  session.getStatus();

  recorder.getStatus.mockReturnValue({ durationMillis: 0 });
  recorder.uri = "file:///cache/next.m4a";

  expect(await session.stop()).toMatchObject({
    uri: "file:///cache/recording.m4a",
    durationSec: 42,
  });
});

test("returns the file once Android reports it as finished", async () => {
  const recorder = mockRecorder("android");
  recorder.stop.mockImplementation(() =>
    recorder.emit("recordingStatusUpdate", { hasError: false }),
  );

  expect(await (await startRecording()).stop()).toMatchObject({ mimeType: "audio/mp4" });
});

test("rejects when Android reports an invalid file after stop resolves", async () => {
  const recorder = mockRecorder("android");
  recorder.stop.mockImplementation(() =>
    recorder.emit("recordingStatusUpdate", { hasError: true }),
  );

  await expect((await startRecording()).stop()).rejects.toMatchObject({ code: "RECORDING_FAILED" });
});

test("keeps the screen awake until stop", async () => {
  mockRecorder();
  const session = await startRecording();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  await session.stop();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
