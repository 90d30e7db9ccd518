import type { Documents, PickedDocument } from "@/platform/documents/types";

import { browserFileSystem, readBlob, writeBlob } from "./fileSystem";

/** Opens the browser's file chooser, and copies the chosen files into the cache directory. */
export async function chooseFiles(accept: string, multiple = false): Promise<PickedDocument[]> {
  const input = Object.assign(document.createElement("input"), { type: "file", accept, multiple });
  await new Promise((resolve) => {
    input.addEventListener("change", resolve);
    input.addEventListener("cancel", resolve);
    input.click();
  });

  return Promise.all(
    Array.from(input.files ?? [], async (file) => {
      const uri = browserFileSystem.getCacheUri(`picker/${crypto.randomUUID()}/${file.name}`);
      await writeBlob(uri, file);
      return { uri, name: file.name, mimeType: file.type || null, sizeBytes: file.size };
    }),
  );
}

export async function downloadFile(uri: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(await readBlob(uri));
  link.download = decodeURIComponent(uri.slice(uri.lastIndexOf("/") + 1));
  link.click();
}

export const browserDocuments: Documents = {
  pick: async (mimeTypes) => (await chooseFiles(mimeTypes.join(",")))[0] ?? null,
  async pickInPlace(mimeTypes) {
    const [file] = await chooseFiles(mimeTypes.join(","));
    return file ? { ...file, isCopy: true } : null;
  },
  share: downloadFile,
};
