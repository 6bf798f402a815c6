import { type ChildProcess, fork } from "node:child_process"
import { isIP } from "node:net"
import { setTimeout as sleep } from "node:timers/promises"

import type { Logger } from "pino"

import { runInBackground } from "../observability/backgroundTask"
import { resolveChildEntry } from "../paths"
import { ProcessClient } from "./client/processClient"
import { SessionClient } from "./client/sessionClient"
import type { MediaPool, MediaSettings } from "./media.types"

/** Keeps a process that dies as it starts from being restarted in a tight loop. */
const RESTART_DELAY_MS = 1000

export interface MediaPoolOptions extends MediaSettings {
  processCount: number
  logger: Logger
}

/** Resolves when every process is ready for calls. A process that exits later is replaced. */
export async function startMediaPool(options: MediaPoolOptions): Promise<MediaPool> {
  const { processCount, logger, ...settings } = options
  for (const address of [settings.host, settings.announcedAddress ?? settings.host]) {
    if (!isIP(address)) throw new Error(`The media address "${address}" is not an IP address`)
  }

  const startProcess = (): ProcessClient => new ProcessClient(forkMediaProcess(settings), logger)
  const clients = Array.from({ length: processCount }, startProcess)
  let isClosed = false

  function superviseProcess(client: ProcessClient, index: number): void {
    runInBackground(logger, "Replacing a media process", async () => {
      const reason = await client.exited
      if (!client.hasStarted) await sleep(RESTART_DELAY_MS)
      if (isClosed) return
      logger.error({ mediaProcessId: client.child.pid, reason }, "Media process exited")
      clients[index] = startProcess()
      superviseProcess(clients[index], index)
    })
  }

  async function close(): Promise<void> {
    isClosed = true
    await Promise.all(clients.map((client) => client.close()))
  }

  try {
    await Promise.all(clients.map((client) => client.request("checkSettings")))
  } catch (error) {
    await close()
    throw new Error(`Media could not start on ${settings.host}: ${(error as Error).message}`)
  }
  clients.forEach(superviseProcess)

  return {
    createSession: ({ onFailure }) => new SessionClient(selectLeastLoaded(clients), onFailure),
    listProcessIds: () =>
      clients.filter((client) => client.isRunning).flatMap((client) => client.child.pid ?? []),
    close,
  }
}

function forkMediaProcess(settings: MediaSettings): ChildProcess {
  const { modulePath, execArgv } = resolveChildEntry(import.meta.url, "mediaProcess")
  return fork(modulePath, [JSON.stringify(settings)], {
    execArgv,
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  })
}

function selectLeastLoaded(clients: ProcessClient[]): ProcessClient {
  const getLoad = (client: ProcessClient): number =>
    client.isRunning ? client.sessions.size : Infinity
  return clients.reduce((best, client) => (getLoad(client) < getLoad(best) ? client : best))
}
