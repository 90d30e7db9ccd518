import { getDocumentAsync } from "expo-document-picker";
import { isAvailableAsync, shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { AppError } from "@/domain/errors";

import { toPickedFile } from "./pickedFile";
import type { Documents, PickedDocument } from "./types";

/** Android passes on a null display name, although the library's type excludes it. */
const UNNAMED_FILE_NAME = "File";

async function pickDocument(
  mimeTypes: string[],
  copyToCacheDirectory: boolean,
): Promise<PickedDocument | null> {
  const result = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory }).catch(
    (cause: unknown) => {
      throw new AppError("ATTACHMENT_UNREADABLE", "getDocumentAsync rejected", { cause });
    },
  );
  const asset = result.assets?.[0];
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: asset.name || UNNAMED_FILE_NAME,
    mimeType: asset.mimeType ?? null,
    sizeBytes: asset.size ?? null,
  };
}

export const deviceDocuments: Documents = {
  // The iOS system picker always makes a copy. Copying that one would leave it behind.
  pick: (mimeTypes) => pickDocument(mimeTypes, Platform.OS === "android"),

  async pickInPlace(mimeTypes) {
    const document = await pickDocument(mimeTypes, false);
    return document && { ...document, ...toPickedFile(document.uri) };
  },

  async share(uri, mimeType) {
    if (!(await isAvailableAsync())) {
      throw new AppError("SHARING_UNAVAILABLE", "Sharing.isAvailableAsync returned false");
    }
    await shareAsync(uri, { mimeType });
  },
};
