// Serves the preview's files (dev/browser/fileSystem.ts) to <img>, <audio> and <video>.

self.addEventListener("install", () => self.skipWaiting());
self.addEventListener("message", (event) => event.waitUntil(self.clients.claim()));

async function serveFile(request) {
  const response = await caches.match(request.url);
  if (!response) return new Response(null, { status: 404 });

  const range = /^bytes=(\d+)-(\d*)$/.exec(request.headers.get("Range") ?? "");
  if (!range) return response;

  const blob = await response.blob();
  const start = Number(range[1]);
  const end = range[2] ? Number(range[2]) : blob.size - 1;
  return new Response(blob.slice(start, end + 1), {
    status: 206,
    headers: { "Content-Range": `bytes ${start}-${end}/${blob.size}` },
  });
}

self.addEventListener("fetch", (event) => {
  if (new URL(event.request.url).pathname.startsWith("/preview-files/")) {
    event.respondWith(serveFile(event.request));
  }
});
