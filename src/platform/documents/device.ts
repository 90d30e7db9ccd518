import { getDocumentAsync } from "expo-document-picker";
import { isAvailableAsync, shareAsync } from "expo-sharing";

import { AppError } from "@/domain/errors";

import type { Documents } from "./types";

export const deviceDocuments: Documents = {
  async pick(mimeTypes) {
    const result = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;
    return {
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType ?? null,
      sizeBytes: asset.size ?? null,
    };
  },

  async share(uri, mimeType) {
    if (!(await isAvailableAsync())) {
      throw new AppError("SHARING_UNAVAILABLE", "Sharing.isAvailableAsync returned false");
    }
    await shareAsync(uri, { mimeType });
  },
};
