import { defineConfig } from "@playwright/test"

import { CHROMIUM_ARGUMENTS, findChromium } from "../support/chromium"

export default defineConfig({
  testMatch: "*.spec.ts",
  globalSetup: "../e2e/support/globalSetup.ts",
  outputDir: "../../test-results",
  reporter: "list",
  fullyParallel: true,
  workers: 3,
  // Timeouts only stop a hung test. They are generous so that a loaded machine fails nothing.
  timeout: 150_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    colorScheme: "dark",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
})
