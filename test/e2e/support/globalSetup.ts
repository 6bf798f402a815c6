import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"

import { buildConsole } from "../../../dev/buildConsole"
import { serveWebApp } from "../../support/webApp"

/** Set E2E_APP_URL to a running `expo start dev` to skip the app's export while iterating. */
export default async function buildClients() {
  const webApp = process.env.E2E_APP_URL ? undefined : await serveWebApp()
  process.env.E2E_APP_URL ??= webApp?.url

  const consoleDirectory = await mkdtemp(path.join(tmpdir(), "jackfield-console-"))
  await buildConsole(consoleDirectory)
  process.env.E2E_CONSOLE_DIRECTORY = consoleDirectory

  return async () => {
    await webApp?.stop()
    await rm(consoleDirectory, { recursive: true })
  }
}
