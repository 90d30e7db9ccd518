import type { ServiceContext } from "../context";

/** The cache directories that the Expo pickers, image manipulator and recorder write to. */
const PICKER_DIRECTORIES = [
  "Audio",
  "DocumentPicker",
  "ExpoAudio",
  "ImageManipulator",
  "ImagePicker",
];

/**
 * Removes the copies that a killed process or a failed picker left in the cache. Call it only
 * while no picker or recorder is open.
 */
export async function removePickerFiles({ fileSystem }: ServiceContext): Promise<void> {
  for (const name of PICKER_DIRECTORIES) await fileSystem.remove(fileSystem.getCacheUri(name));
}
