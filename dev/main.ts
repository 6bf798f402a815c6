import { randomBytes } from "node:crypto"
import { existsSync } from "node:fs"
import { mkdir, readFile, writeFile } from "node:fs/promises"
import path from "node:path"
import { fileURLToPath } from "node:url"

import pretty from "pino-pretty"

import { createCleanupStack } from "../server/src/nodes/cleanupStack"
import { exitWithError } from "../server/src/observability/exitWithError"
import { createLogger } from "../server/src/observability/logger"
import { startAppBundler } from "./appBundler"
import { buildConsole } from "./buildConsole"
import logins from "./logins.json" with { type: "json" }
import { assertDevPortsAreFree, DEV_HOST, DEV_PORTS } from "./ports"
import { ensureDevDatabase } from "./server/databases"
import { startDevStack } from "./server/devStack"
import { LOOPBACK_ENVIRONMENT } from "./server/loopbackEnvironment"

const DATA_DIRECTORY = fileURLToPath(new URL(".data", import.meta.url))
const CONSOLE_DIRECTORY = path.join(DATA_DIRECTORY, "console")

const logger = createLogger("warn", pretty({ ignore: "pid,hostname", sync: true }))
const cleanups = createCleanupStack(logger)

/** Generated once for each checkout, so that sessions survive a restart. */
async function loadSecretKey(): Promise<string> {
  const keyPath = path.join(DATA_DIRECTORY, "secret-key")
  await mkdir(DATA_DIRECTORY, { recursive: true })
  if (!existsSync(keyPath)) await writeFile(keyPath, randomBytes(32).toString("hex"))
  return readFile(keyPath, "utf8")
}

async function startDevelopment(): Promise<void> {
  await assertDevPortsAreFree()
  const environment = {
    ...LOOPBACK_ENVIRONMENT,
    DATABASE_URL: await ensureDevDatabase(),
    SECRET_KEY: await loadSecretKey(),
    FILES_DIRECTORY: path.join(DATA_DIRECTORY, "files"),
    PUBLIC_URL: `http://${DEV_HOST}:${DEV_PORTS.server}`,
    HTTP_PORT: String(DEV_PORTS.server),
    SIP_PORT: String(DEV_PORTS.sip),
  }

  console.log("Starting Jackfield. The first bundle of the app can take a minute.")
  const appBundler = startAppBundler()
  cleanups.add(appBundler.stop)
  await buildConsole(CONSOLE_DIRECTORY, { watch: true })
  const { serverUrl, workbenchUrl } = await startDevStack(
    {
      environment,
      appUrl: appBundler.url,
      workbenchPort: DEV_PORTS.workbench,
      workbenchDirectory: path.join(DATA_DIRECTORY, "workbench"),
      consoleDirectory: CONSOLE_DIRECTORY,
      logger,
    },
    cleanups,
  )
  await appBundler.waitUntilBundled()

  console.log(`\n  Workbench  ${workbenchUrl}\n  Console    ${serverUrl}/console\n`)
  for (const { email, password, role, status } of logins) {
    console.log(`  ${email.padEnd(26)}${password.padEnd(23)}${role}, ${status}`)
  }
  console.log("\nPress Ctrl-C to stop.")
}

process.on("unhandledRejection", (error) => logger.error({ err: error }, "Unhandled rejection"))
const stopSignal = new Promise((resolve) =>
  process.on("SIGINT", resolve).on("SIGTERM", resolve).on("SIGHUP", resolve),
)

await Promise.race([startDevelopment().then(() => stopSignal), stopSignal])
  .finally(cleanups.runAll)
  .catch(exitWithError)
// The console's watcher would keep the process alive.
process.exit(0)
