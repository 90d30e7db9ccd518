import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from "expo-audio";

import { playAudio } from "./playAudio";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: async () => {},
  deactivateKeepAwake: async () => {},
}));

function startSession(startSec = 0) {
  const player = {
    addListener: jest.fn((_name: string, _listener: (status: object) => void) => ({ remove() {} })),
    seekTo: jest.fn(async () => {}),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  (createAudioPlayer as jest.Mock).mockReturnValue(player);
  const listener = {
    onProgress: jest.fn(),
    onInterrupt: jest.fn(),
    onEnd: jest.fn(),
    onError: jest.fn(),
  };
  const session = playAudio("file:///media/a.m4a", startSec, listener);

  async function emitStatus(status: Partial<AudioStatus>): Promise<void> {
    player.addListener.mock.calls[0]?.[1]({ isLoaded: true, duration: 60, ...status });
    await new Promise((resolve) => setTimeout(resolve));
  }

  return { player, listener, session, emitStatus };
}

test("plays in silent mode from the exact start position, once loaded", async () => {
  const { player, emitStatus } = startSession(42);
  await emitStatus({ isLoaded: false });
  expect(player.play).not.toHaveBeenCalled();

  await emitStatus({ isLoaded: true });

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, allowsRecording: false }),
  );
  expect(player.seekTo).toHaveBeenCalledWith(42, 0, 0);
  expect(player.play).toHaveBeenCalledTimes(1);
});

test("defers a seek until the file is loaded", async () => {
  const { player, session, emitStatus } = startSession();

  session.seekTo(30);
  await emitStatus({ isLoaded: true });

  expect(player.seekTo.mock.calls).toEqual([[30, 0, 0]]);
});

test("does not play a released player when stopped while starting", async () => {
  const { player, session, emitStatus } = startSession();

  const loading = emitStatus({ isLoaded: true });
  session.stop();
  await loading;

  expect(player.release).toHaveBeenCalledTimes(1);
  expect(player.play).not.toHaveBeenCalled();
});

test.each([
  [{ timeControlStatus: "paused", currentTime: 10 }, ["onInterrupt"]],
  [{ timeControlStatus: "paused", currentTime: 60 }, ["onEnd"]],
  [{ timeControlStatus: "waitingToPlayAtSpecifiedRate", currentTime: 10 }, []],
  [{ didJustFinish: true }, ["onEnd"]],
  [{ error: "Source error" }, ["onError"]],
])("on status %j during playback, calls %j", async (status, expectedNames) => {
  const { listener, emitStatus } = startSession();
  await emitStatus({ isLoaded: true });
  await emitStatus({ playing: true, currentTime: 9 });

  await emitStatus({ playing: false, ...status });

  const calledEntries = Object.entries(listener).filter(
    ([, callback]) => callback.mock.calls.length > 0,
  );
  expect(calledEntries.map(([name]) => name)).toEqual(["onProgress", ...expectedNames]);
});
