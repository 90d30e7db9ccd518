// Bundles the editor's script, styles and fonts into one HTML string in generated/page.json.
import { build } from "esbuild";
import { createHash } from "node:crypto";
import { mkdir, writeFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";

const outputDirectory = new URL("generated/", import.meta.url);

async function bundleFile(fileName) {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL(fileName, import.meta.url))],
    bundle: true,
    minify: true,
    write: false,
    target: ["safari16", "chrome90"],
    loader: { ".ttf": "dataurl" },
  });
  return outputFiles[0].text;
}

const [script, styleSheet] = await Promise.all([bundleFile("main.ts"), bundleFile("page.css")]);

const contentSecurityPolicy = [
  "default-src 'none'",
  `script-src 'sha256-${createHash("sha256").update(script).digest("base64")}'`,
  "style-src 'unsafe-inline'",
  "font-src data:",
  "base-uri 'none'",
  "form-action 'none'",
].join("; ");

const html = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>${styleSheet}</style>
</head>
<body><script>${script}</script></body>
</html>`;

await mkdir(outputDirectory, { recursive: true });
await writeFile(new URL("page.json", outputDirectory), JSON.stringify({ html }));
