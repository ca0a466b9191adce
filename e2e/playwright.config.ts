import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import { defineConfig } from "@playwright/test";

import { API_PORT, PREVIEW_PORT, PREVIEW_URL, SERVER_URL } from "./support/ports";

function findChromium(): string {
  const directories = (process.env.PATH ?? "").split(delimiter);
  const candidates = ["chromium", "chromium-browser", "google-chrome"].flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error("Missing prerequisite: Chromium on PATH, or its path in CHROMIUM_PATH.");
  return executablePath;
}

const env = { API_HOST: "127.0.0.1", API_PORT: `${API_PORT}`, PREVIEW_PORT: `${PREVIEW_PORT}`, PUBLIC_URL: SERVER_URL };

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  forbidOnly: Boolean(process.env.CI),
  globalSetup: "./support/buildPreview.ts",
  projects: [
    { name: "flows", testDir: "flows" },
    { name: "screenshots", testDir: "screenshots", timeout: 300_000, fullyParallel: true, retries: 0 },
  ],
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/New_York",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: ".venv/bin/python -m dev.e2e_server",
      cwd: "../server",
      url: `${SERVER_URL}/health`,
      env,
      timeout: 180_000,
      gracefulShutdown: { signal: "SIGINT", timeout: 10_000 },
    },
    {
      command: "npm start -- --no-dev",
      cwd: "../dev/preview",
      url: PREVIEW_URL,
      env,
      timeout: 180_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
