import { defineConfig } from "@playwright/test";
import { existsSync } from "node:fs";
import path from "node:path";

const PORT = 4817;
const BROWSER_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const candidates = directories.flatMap((directory) =>
    BROWSER_COMMANDS.map((command) => path.join(directory, command)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

export default defineConfig({
  outputDir: "build/playwright",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "dot",
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    { name: "screenshots", testDir: "test/screenshots" },
    { name: "benchmarks", testDir: "benchmarks", workers: 1 },
  ],
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: "en",
    timezoneId: "Asia/Tokyo",
    actionTimeout: 30_000,
  },
  webServer: {
    command: `serve build/preview --single --no-clipboard --listen tcp://127.0.0.1:${PORT}`,
    env: { NO_UPDATE_CHECK: "1" },
    port: PORT,
  },
});
