import type { ChildProcess } from "node:child_process"

import type { Logger } from "pino"

import { runInBackground } from "../../observability/backgroundTask"
import { MediaError } from "../mediaError"
import type {
  CommandArguments,
  CommandMessage,
  CommandName,
  CommandResult,
  EndpointEventHandler,
  ProcessMessage,
} from "../processMessages.types"

const PING_INTERVAL_MS = 1000
const MAX_UNANSWERED_PINGS = 10

interface SessionListener {
  onEvent: EndpointEventHandler
  onProcessExit: () => void
}

interface PendingRequest {
  resolve: (result: unknown) => void
  reject: (error: MediaError) => void
}

/** The server's end of the IPC channel to one media process. */
export class ProcessClient {
  readonly sessions = new Map<number, SessionListener>()
  /** Resolves, with the exit code or signal, after the process's sessions have been told. */
  readonly exited: Promise<string>
  hasStarted = false
  isRunning = true
  private readonly pendingRequests = new Map<number, PendingRequest>()
  private lastId = 0
  private unansweredPingCount = 0

  constructor(
    readonly child: ChildProcess,
    readonly logger: Logger,
  ) {
    child.on("message", (message: ProcessMessage) => this.handleMessage(message))
    child.once("message", () => {
      this.hasStarted = true
      this.startWatchdog()
    })
    this.exited = new Promise<string>((resolve) => {
      child.on("exit", (exitCode, signal) => resolve(signal ?? `exit code ${exitCode}`))
      child.on("error", (error) => resolve(error.message))
    }).finally(() => this.handleExit())
    this.notify("ping")
  }

  /** Returns a number that is unique among this process's requests, sessions and endpoints. */
  allocateId(): number {
    return ++this.lastId
  }

  request<Name extends CommandName>(
    name: Name,
    ...commandArguments: CommandArguments<Name>
  ): Promise<CommandResult<Name>> {
    if (!this.isRunning) return Promise.reject(createExitError())
    const message: CommandMessage = { requestId: this.allocateId(), name, commandArguments }
    const result = new Promise((resolve, reject) => {
      this.pendingRequests.set(message.requestId, { resolve, reject })
    })
    // A send fails only when the process is exiting, and its exit rejects the request.
    this.child.send(message, () => undefined)
    return result as Promise<CommandResult<Name>>
  }

  /** Sends a command whose result nobody awaits. */
  notify<Name extends CommandName>(name: Name, ...commandArguments: CommandArguments<Name>): void {
    this.request(name, ...commandArguments).catch((error: MediaError) => {
      if (error.code !== "closed") this.logger.error({ err: error }, `Media command ${name} failed`)
    })
  }

  /** The process completes its recordings and exits. */
  async close(): Promise<void> {
    this.sessions.clear()
    if (this.child.connected) this.child.disconnect()
    await this.exited
  }

  /** Kills the process if it stops answering, since its calls would otherwise hang in silence. */
  private startWatchdog(): void {
    const timer = setInterval(() => {
      if (this.unansweredPingCount++ < MAX_UNANSWERED_PINGS) return this.notify("ping")
      this.logger.error({ mediaProcessId: this.child.pid }, "Media process is unresponsive")
      this.child.kill("SIGKILL")
    }, PING_INTERVAL_MS)
    void this.exited.finally(() => clearInterval(timer))
  }

  private handleMessage(message: ProcessMessage): void {
    this.unansweredPingCount = 0
    if (message.type === "event") {
      const session = this.sessions.get(message.endpoint.sessionId)
      return runInBackground(this.logger, `Handling media event ${message.event.type}`, () =>
        session?.onEvent(message.endpoint, message.event),
      )
    }
    const request = this.pendingRequests.get(message.requestId)
    this.pendingRequests.delete(message.requestId)
    if (message.type === "result") request?.resolve(message.result)
    else request?.reject(new MediaError(message.code, message.reason))
  }

  private handleExit(): void {
    this.isRunning = false
    for (const request of this.pendingRequests.values()) request.reject(createExitError())
    this.pendingRequests.clear()
    for (const session of this.sessions.values()) {
      runInBackground(this.logger, "Handling a media process's exit", session.onProcessExit)
    }
  }
}

function createExitError(): MediaError {
  return new MediaError("closed", "The media process has exited")
}
