import { execFile } from "node:child_process"
import { availableParallelism } from "node:os"
import path from "node:path"
import { promisify } from "node:util"

import { preview } from "vite"

import { EXPO_ENVIRONMENT } from "../../dev/expoEnvironment"
import { REPOSITORY_ROOT } from "./serverProcess"

const DEV_DIRECTORY = path.join(REPOSITORY_ROOT, "dev")

/** Exports the dev entry for the web, minified, and serves it on loopback. */
export async function serveWebApp(): Promise<{ url: string; stop: () => Promise<void> }> {
  // By default Metro uses only one of two cores.
  const workersOption = `--max-workers=${availableParallelism()}`
  await promisify(execFile)("npx", ["expo", "export", "--platform=web", workersOption], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  })
  const server = await preview({
    configFile: false,
    root: DEV_DIRECTORY,
    logLevel: "warn",
    preview: { host: "127.0.0.1", port: 0 },
  })
  return { url: new URL(server.resolvedUrls!.local[0]!).origin, stop: () => server.close() }
}
