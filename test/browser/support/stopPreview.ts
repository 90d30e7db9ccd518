export default async function stopPreview(): Promise<void> {
  globalThis.previewServer?.stop();
}
