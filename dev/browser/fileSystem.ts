import type { FileSystem } from "@/platform/fileSystem/types";

// Files are entries of one Cache Storage cache, keyed by URL. A service worker serves those URLs.
const CACHE_NAME = "preview-files";

function resolveUri(root: string, relativePath: string): string {
  const encodedPath = relativePath.split("/").map(encodeURIComponent).join("/");
  return `${location.origin}/${CACHE_NAME}/${root}/${encodedPath}`;
}

export async function startFileServer(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register("/preview-files-worker.js");
  const registration = await serviceWorker.ready;
  if (serviceWorker.controller) return;

  // The first load and a forced reload start without a controller.
  await new Promise((resolve) => {
    serviceWorker.addEventListener("controllerchange", resolve, { once: true });
    registration.active?.postMessage("claim");
  });
}

async function findBlob(uri: string): Promise<Blob | null> {
  const response = await caches.match(uri);
  return response ? response.blob() : null;
}

export async function readBlob(uri: string): Promise<Blob> {
  const blob = await findBlob(uri);
  if (!blob) throw new Error(`No file at uri ${uri}`);
  return blob;
}

export async function writeBlob(uri: string, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(uri, new Response(blob));
}

async function listDescendantUris(directoryUri: string): Promise<string[]> {
  const requests = await (await caches.open(CACHE_NAME)).keys();
  return requests.map((request) => request.url).filter((url) => url.startsWith(`${directoryUri}/`));
}

export const browserFileSystem: FileSystem = {
  getDocumentUri: (relativePath) => resolveUri("documents", relativePath),
  getCacheUri: (relativePath) => resolveUri("cache", relativePath),

  async getAvailableBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  getFileSize: async (uri) => (await findBlob(uri))?.size ?? null,

  async listDirectory(uri) {
    const paths = (await listDescendantUris(uri)).map((url) => url.slice(uri.length + 1));
    return [...new Set(paths.map((path) => decodeURIComponent(path.replace(/\/.*/, ""))))];
  },

  // A directory exists only as a prefix of its files' URLs.
  createDirectory: async () => {},

  copyFile: async (sourceUri, destinationUri) =>
    writeBlob(destinationUri, await readBlob(sourceUri)),

  async moveFile(sourceUri, destinationUri) {
    await browserFileSystem.copyFile(sourceUri, destinationUri);
    await browserFileSystem.remove(sourceUri);
  },

  async remove(uri) {
    const cache = await caches.open(CACHE_NAME);
    for (const url of [uri, ...(await listDescendantUris(uri))]) await cache.delete(url);
  },

  async openReader(uri) {
    const blob = await readBlob(uri);
    return {
      read: async (offset, length) =>
        new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      close: async () => {},
    };
  },

  async openWriter(uri) {
    let blob = new Blob();
    let nextOffset = 0;
    return {
      async write(bytes, offset = nextOffset) {
        nextOffset = offset + bytes.length;
        blob = new Blob([blob.slice(0, offset), new Uint8Array(bytes), blob.slice(nextOffset)]);
      },
      close: () => writeBlob(uri, blob),
    };
  },
};
