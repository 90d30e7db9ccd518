import { useConfirm } from "@/components/overlay/useConfirm";
import { type ErrorCode, getErrorCode, getErrorMessage } from "@/domain/errors";
import { useAdapters } from "@/platform/AdaptersContext";

const PERMISSION_TITLES: Partial<Record<ErrorCode, string>> = {
  CAMERA_DENIED: "Camera access is off",
  MICROPHONE_DENIED: "Microphone access is off",
  PHOTO_LIBRARY_DENIED: "Photo access is off",
};

/** Returns a rejection handler that offers system settings for a denied permission, or rethrows. */
export function useSettingsPrompt(): (error: unknown) => Promise<void> {
  const confirm = useConfirm();
  const { system } = useAdapters();

  return async (error) => {
    const title = PERMISSION_TITLES[getErrorCode(error)];
    if (!title) throw error;
    const message = getErrorMessage(error);
    if (await confirm({ title, message, confirmLabel: "Open settings", cancelLabel: "Not now" })) {
      await system.openSettings();
    }
  };
}
