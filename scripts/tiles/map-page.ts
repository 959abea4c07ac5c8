import { build } from "esbuild";
import { readFileSync } from "node:fs";

const PAGE_DIRECTORY = "src/features/map/page";
const LEAFLET_LICENSE_PATH = "node_modules/leaflet/LICENSE";
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline'",
  "style-src 'unsafe-inline'",
  "base-uri 'none'",
  "form-action 'none'",
].join("; ");

/** Returns the WebView page with Leaflet inlined. It holds no content: that arrives in messages. */
export async function buildMapPage(): Promise<string> {
  const [script, styles] = await Promise.all([bundleFile("main.ts"), bundleFile("page.css")]);
  const leafletLicense = readFileSync(LEAFLET_LICENSE_PATH, "utf8").replaceAll("\r\n", "\n");
  // Screen readers skip the drawing: the native list under it has the same pins.
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Iriro</title>
<style>${styles}</style>
</head>
<body>
<div id="map" aria-hidden="true"></div>
<div id="compass" aria-hidden="true">N</div>
<script>${script}</script>
<!-- Leaflet: ${leafletLicense} -->
</body>
</html>
`;
}

async function bundleFile(fileName: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [`${PAGE_DIRECTORY}/${fileName}`],
    bundle: true,
    minify: true,
    write: false,
    target: ["safari16", "chrome90"],
    // Leaflet's style sheet refers to the images of controls that the page does not use.
    loader: { ".png": "empty" },
  });
  return outputFiles.map((file) => file.text).join("");
}
