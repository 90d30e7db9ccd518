import { recordAudio } from "./recordings";
import { launchAsMember } from "../../../test/support/attachments";
import { launchServices } from "../../../test/support/testDevice";

const EMPTY_LETTER = { ownerType: "letter" as const, attachments: [] };

test("does not open the microphone for a non-member", async () => {
  const startRecording = jest.fn();

  const recording = recordAudio(
    await launchServices(),
    EMPTY_LETTER,
    { startRecording },
    jest.fn(),
  );

  await expect(recording).rejects.toMatchObject({ code: "ATTACHMENT_REQUIRES_MEMBERSHIP" });
  expect(startRecording).not.toHaveBeenCalled();
});

test("does not open the microphone when 30 minutes of audio would not fit", async () => {
  const context = await launchAsMember();
  jest.spyOn(context.fileSystem, "getAvailableBytes").mockResolvedValue(20_000_000);
  const startRecording = jest.fn();

  const recording = recordAudio(context, EMPTY_LETTER, { startRecording }, jest.fn());

  await expect(recording).rejects.toMatchObject({ code: "STORAGE_FULL" });
  expect(startRecording).not.toHaveBeenCalled();
});
