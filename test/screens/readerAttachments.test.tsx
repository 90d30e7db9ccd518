import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Dimensions } from "react-native";

import type { AttachmentType } from "@/domain/attachment";
import { AppError } from "@/domain/errors";

import { createMediaFiles, launchAsMember } from "../support/attachments";
import { createSealedLetter } from "../support/builders";
import { advanceTimers, pressControl, renderApp, setAppState } from "../support/renderApp";

const OVERLAY_EXIT_WAIT_MS = 500;

/** Opens a letter that was sealed during a membership which has since lapsed. */
async function renderReader(types: AttachmentType[], { areFilesMissing = false } = {}) {
  const device = await launchAsMember();
  const attachments = await createMediaFiles(device, types);
  const id = await createSealedLetter(device, { attachments, body: "<p>Dear me</p>" });
  if (areFilesMissing) await device.fileSystem.remove(device.fileSystem.getDocumentUri("media"));
  device.billing.endSubscription();
  device.clock.advanceDays(90);

  const app = await renderApp({ device, url: `/letter/${id}` });
  await pressControl("Skip");
  await advanceTimers(OVERLAY_EXIT_WAIT_MS);
  return { ...app, uris: attachments.map((file) => app.fileSystem.getDocumentUri(file.localUri)) };
}

describe("photos", () => {
  test("downscales a thumbnail while decoding, without a disk cache", async () => {
    await renderReader(["photo"]);

    expect(screen.getByTestId("photo-thumbnail").props).toMatchObject({
      allowDownscaling: true,
      enforceEarlyResizing: true,
      cachePolicy: "none",
    });
  });

  test("lays an iOS thumbnail out at twice the size of its cell", async () => {
    await renderReader(["photo"]);

    expect(screen.getByTestId("photo-thumbnail")).toHaveStyle({
      width: "200%",
      transform: [{ scale: 0.5 }],
    });
  });

  test("opens the viewer at the pressed photo", async () => {
    await renderReader(["photo", "photo", "photo"]);

    await pressControl("View photo 2 of 3");

    expect(screen.getByText("Photo 2 of 3")).toBeOnTheScreen();
  });

  test("follows a swipe", async () => {
    await renderReader(["photo", "photo"]);
    await pressControl("View photo 1 of 2");
    const { width, height } = Dimensions.get("window");

    fireEvent.scroll(screen.getByTestId("photo-pager"), {
      nativeEvent: {
        contentOffset: { x: width, y: 0 },
        contentSize: { width: 2 * width, height },
        layoutMeasurement: { width, height },
      },
    });

    expect(screen.getByText("Photo 2 of 2")).toBeOnTheScreen();
  });

  test("saves the photo on screen to the photo library", async () => {
    const app = await renderReader(["photo", "photo"]);
    const saveToLibrary = jest.spyOn(app.media, "saveToLibrary");
    await pressControl("View photo 1 of 2");
    await pressControl("Next photo");

    await pressControl("Save to device");

    expect(saveToLibrary.mock.calls).toEqual([[app.uris[1]]]);
    expect(screen.getByText("Saved to your photos")).toBeOnTheScreen();
  });

  test("points to system settings when adding to the library is denied", async () => {
    const app = await renderReader(["photo"]);
    jest
      .spyOn(app.media, "saveToLibrary")
      .mockRejectedValue(new AppError("PHOTO_LIBRARY_DENIED", "denied"));
    await pressControl("View photo 1 of 1");

    await pressControl("Save to device");
    await pressControl("Open settings");

    expect(app.system.openSettings).toHaveBeenCalledTimes(1);
  });

  test("shows a placeholder for a photo that does not load", async () => {
    await renderReader(["photo"]);

    fireEvent(screen.getByTestId("photo-thumbnail"), "error", { nativeEvent: { error: "ENOENT" } });

    expect(screen.getByText("Missing")).toBeOnTheScreen();
  });
});

describe("audio", () => {
  test("shows the position while playing", async () => {
    const { playback } = await renderReader(["audio"]);
    await pressControl("Play Voice note");

    act(() => playback.playingAudio[0]?.listener.onProgress(42));

    expect(screen.getByText("0:42 of 2:01")).toBeOnTheScreen();
  });

  test("resumes at the paused position", async () => {
    const { playback } = await renderReader(["audio"]);
    await pressControl("Play Voice note");
    act(() => playback.playingAudio[0]?.listener.onProgress(42));
    await pressControl("Pause Voice note");

    await pressControl("Play Voice note");

    expect(playback.playingAudio).toMatchObject([{ positionSec: 42 }]);
  });

  test("rewinds at the end", async () => {
    const { playback } = await renderReader(["audio"]);
    await pressControl("Play Voice note");
    act(() => playback.playingAudio[0]?.listener.onProgress(121));

    act(() => playback.playingAudio[0]?.listener.onEnd());

    expect(screen.getByText("0:00 of 2:01")).toBeOnTheScreen();
    expect(playback.playingAudio).toEqual([]);
  });

  test("seeks 10 seconds on a screen reader's increment", async () => {
    const { playback } = await renderReader(["audio"]);
    await pressControl("Play Voice note");

    fireEvent(screen.getByRole("slider"), "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    });

    expect(playback.playingAudio).toMatchObject([{ positionSec: 10 }]);
  });

  test("plays one recording at a time", async () => {
    const { playback, uris } = await renderReader(["audio", "audio"]);
    await pressControl("Play Voice note 1");

    await pressControl("Play Voice note 2");

    expect(playback.playingAudio).toMatchObject([{ uri: uris[1] }]);
  });

  test.each<[string, () => unknown]>([
    ["another screen opens", () => act(async () => router.push("/search"))],
    ["the app enters the background", () => setAppState("background")],
    ["a video starts", () => pressControl("Play Beach.mp4")],
  ])("stops when %s", async (_, trigger) => {
    const { playback } = await renderReader(["audio", "video"]);
    await pressControl("Play Voice note");

    await trigger();
    await advanceTimers();

    expect(playback.playingAudio).toEqual([]);
  });

  test("reports a recording that does not play", async () => {
    const { playback } = await renderReader(["audio"]);
    await pressControl("Play Voice note");

    act(() => playback.playingAudio[0]?.listener.onError(new Error("Source error")));

    expect(screen.getByText(/can’t be played here/)).toBeOnTheScreen();
  });
});

describe("video", () => {
  test("plays full screen", async () => {
    const { uris } = await renderReader(["video"]);

    await pressControl("Play Beach.mp4");

    expect(screen.getByTestId("video-player")).toHaveProp("uri", uris[0]);
  });

  test("unmounts the player on Close", async () => {
    await renderReader(["video"]);
    await pressControl("Play Beach.mp4");

    await pressControl("Close");
    await advanceTimers(OVERLAY_EXIT_WAIT_MS);

    expect(screen.queryByTestId("video-player", { includeHiddenElements: true })).toBeNull();
  });
});

test("shows a file's name, type and size", async () => {
  await renderReader(["file"]);

  expect(screen.getByText("Lease.pdf")).toBeOnTheScreen();
  expect(screen.getByText("PDF · 3 bytes")).toBeOnTheScreen();
});

test("a lapsed member shares every type under its original name", async () => {
  const app = await renderReader(["photo", "audio", "video", "file"]);

  await pressControl("Share: Voice note");
  await pressControl("Share: Beach.mp4");
  await pressControl("Share: Lease.pdf");
  await pressControl("View photo 1 of 1");
  await pressControl("Share");

  expect(app.documents.sharedFiles.map(({ name }) => name)).toEqual([
    "Voice note 2027-01-11.m4a",
    "Beach.mp4",
    "Lease.pdf",
    "photo.jpg",
  ]);
});

test("shows the letter and a placeholder for each missing file", async () => {
  await renderReader(["audio", "video", "file"], { areFilesMissing: true });

  expect(screen.getByText("Dear me")).toBeOnTheScreen();
  expect(screen.getAllByText("No longer on your phone")).toHaveLength(3);
});
