import { type ChildProcess, spawn } from "node:child_process"
import { once } from "node:events"
import { createInterface } from "node:readline"
import { fileURLToPath } from "node:url"

import type { Environment } from "../../server/src/settings/settings"

export const REPOSITORY_ROOT = fileURLToPath(new URL("../..", import.meta.url))
const SOURCE_ENTRY_ARGUMENTS = ["--import", "tsx", "server/src/main.ts"]
const PINO_ERROR_LEVEL = 50

export interface ServerProcess {
  nodeId: string
  url: string
  sipPort: number
  sipTlsPort: number | null
  process: ChildProcess
  /** Sends `signal`, and resolves when the process has exited. */
  stop: (signal?: NodeJS.Signals) => Promise<void>
}

/** Runs the production entry in a child process, for tests that kill it and for benchmarks. */
export async function startServerProcess(
  environment: Environment,
  { nodeArguments = SOURCE_ENTRY_ARGUMENTS, workingDirectory = REPOSITORY_ROOT } = {},
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: workingDirectory,
    env: { ...process.env, ...environment, LOG_LEVEL: "info" },
    stdio: ["ignore", "pipe", "inherit"],
  })
  const exit = once(child, "exit")

  const addresses = await new Promise<Omit<ServerProcess, "process" | "stop">>(
    (resolve, reject) => {
      exit.then(
        ([exitCode]) => reject(new Error(`The server exited with code ${exitCode}`)),
        reject,
      )
      createInterface(child.stdout).on("line", (line) => {
        const entry = JSON.parse(line)
        if (entry.msg === "Server started") resolve(entry)
        if (entry.level >= PINO_ERROR_LEVEL || process.env.LOG_LEVEL) console.error(line)
      })
    },
  )

  return {
    ...addresses,
    process: child,
    async stop(signal = "SIGINT") {
      child.kill(signal)
      await exit
    },
  }
}
