import { test as callTest } from "../e2e/support/callTest"
import { waitForSilence } from "../support/audio/waitForAudio"
import { CHROMIUM_ARGUMENTS, findChromium } from "../support/chromium"
import { startTestServer } from "../support/testServer"
import { startCoturn } from "./support/coturn"

const test = callTest.extend<object, { coturn: Awaited<ReturnType<typeof startCoturn>> }>({
  coturn: [
    async ({}, provide) => {
      const coturn = await startCoturn()
      await provide(coturn)
      await coturn.stop()
    },
    { scope: "worker" },
  ],
  server: [
    async ({ coturn }, provide) => {
      const environment = { CORS_ORIGINS: process.env.E2E_APP_URL, ...coturn.environment }
      const server = await startTestServer({ environment })
      await provide(server)
      await server.stop()
    },
    { scope: "worker" },
  ],
})

test.use({
  launchOptions: {
    executablePath: findChromium(),
    args: [...CHROMIUM_ARGUMENTS, "--webrtc-ip-handling-policy=disable_non_proxied_udp"],
  },
})

test("a phone that cannot use UDP talks through coturn", async ({ customer, coturn }) => {
  // The `customer` fixture has measured audio both ways. Losing it with coturn shows its path.
  await coturn.stop()
  await waitForSilence(customer)
})
