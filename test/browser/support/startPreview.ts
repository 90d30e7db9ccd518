import { startPreviewServer, type PreviewServer } from "./previewServer";

declare global {
  var previewServer: PreviewServer | undefined;
}

export default async function startPreview(): Promise<void> {
  globalThis.previewServer = await startPreviewServer();
  process.env.PREVIEW_URL = globalThis.previewServer.url;
}
