import { defineConfig } from "@playwright/test";
import which from "which";

const EXPORT_URL = "http://127.0.0.1:4173";
const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

/** Set PREVIEW_URL to use a running `npm run dev` in place of the export in dist-preview. */
const previewUrl = process.env.PREVIEW_URL;

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`CHROMIUM_PATH is unset and PATH has none of: ${CHROMIUM_COMMANDS.join(", ")}`);
  }
  return executablePath;
}

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "dot",
  use: {
    baseURL: previewUrl ?? EXPORT_URL,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: "serve dist-preview --single --no-clipboard --listen tcp://127.0.0.1:4173",
        env: { NO_UPDATE_CHECK: "1" },
        url: EXPORT_URL,
      },
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "screenshots.ts" },
  ],
});
