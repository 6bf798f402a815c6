import { spawn } from "node:child_process"
import { once } from "node:events"
import { createRequire } from "node:module"
import { setTimeout as sleep } from "node:timers/promises"
import { fileURLToPath } from "node:url"

import { EXPO_ENVIRONMENT } from "./expoEnvironment"
import { DEV_HOST, DEV_PORTS } from "./ports"

const POLL_INTERVAL_MS = 250

export interface AppBundler {
  url: string
  /** Resolves once the first bundle is built, so that the page then opens without a wait. */
  waitUntilBundled: () => Promise<void>
  stop: () => Promise<void>
}

/** Runs Metro for the dev entry, with live reload. */
export function startAppBundler(): AppBundler {
  const url = `http://${DEV_HOST}:${DEV_PORTS.app}`
  const expoCli = createRequire(import.meta.url).resolve("expo/bin/cli")
  // Expo binds to "localhost", which must resolve to the IPv4 address that the pages use.
  const metro = spawn(
    process.execPath,
    [
      "--dns-result-order=ipv4first",
      expoCli,
      "start",
      "--localhost",
      "--port",
      String(DEV_PORTS.app),
    ],
    {
      cwd: fileURLToPath(new URL(".", import.meta.url)),
      env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: "development" },
      stdio: ["ignore", "ignore", "inherit"],
    },
  )
  const exit = once(metro, "exit")

  async function waitForPage(): Promise<string> {
    while (metro.exitCode === null && metro.signalCode === null) {
      const response = await fetch(url).catch(() => null)
      if (response) return response.text()
      await sleep(POLL_INTERVAL_MS)
    }
    throw new Error(`Metro exited with ${metro.exitCode ?? metro.signalCode}`)
  }

  return {
    url,
    async waitUntilBundled() {
      const bundlePath = /<script src="([^"]+)"/.exec(await waitForPage())?.[1] ?? ""
      await (await fetch(url + bundlePath)).arrayBuffer()
    },
    async stop() {
      metro.kill()
      await exit
    },
  }
}
