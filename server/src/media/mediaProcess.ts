// The entry of a media child process. Its one argument is `MediaSettings` as JSON.
import { loadLibopus } from "libopus-wasm"
import { cleanup, preload } from "node-datachannel"

import { createFileCommands } from "./engine/fileCommands"
import { createLegCommands } from "./engine/legCommands"
import { SessionRegistry } from "./engine/sessionRegistry"
import type { MediaSettings } from "./media.types"
import { convertToMediaError } from "./mediaError"
import type {
  CommandMessage,
  EndpointEvent,
  EndpointInstance,
  MediaCommands,
  ProcessMessage,
} from "./processMessages.types"
import { bindSocketPair, closeSocketPair } from "./rtp/socketPair"

const settings = JSON.parse(process.argv[2] ?? "") as MediaSettings
const sessions = new SessionRegistry()
const commands: MediaCommands = {
  ...createLegCommands(sessions, settings, emitEvent),
  ...createFileCommands(sessions, emitEvent),
  checkSettings: () => bindSocketPair(settings).then(closeSocketPair),
  ping: () => undefined,
  openSession: (sessionId) => sessions.openSession(sessionId),
  setRoutes: (sessionId, routes) => sessions.getRouter(sessionId).setRoutes(routes),
  closeEndpoint: ({ sessionId, id }) => sessions.getRouter(sessionId).removeEndpoint(id),
  closeSession: (sessionId) => sessions.closeSession(sessionId),
}

function sendMessage(message: ProcessMessage): void {
  // A send fails only once the server has gone, which the "disconnect" handler deals with.
  process.send?.(message, () => undefined)
}

function emitEvent(endpoint: EndpointInstance, event: EndpointEvent): void {
  sendMessage({ type: "event", endpoint, event })
}

async function runCommand({ requestId, name, commandArguments }: CommandMessage): Promise<void> {
  try {
    const result: unknown = await Reflect.apply(commands[name], commands, commandArguments)
    sendMessage({ type: "result", requestId, result })
  } catch (error) {
    const { code, message } = convertToMediaError(error, "internal")
    sendMessage({ type: "error", requestId, code, reason: message })
  }
}

// Terminals and service managers signal every process. Ours must outlive the server's drain.
process.on("SIGINT", () => undefined)
process.on("SIGTERM", () => undefined)
process.on("message", (message: CommandMessage) => void runCommand(message))
// With no sessions and the WebRTC threads stopped, the process exits once its last writes finish.
process.on("disconnect", () => void sessions.closeAllSessions().finally(cleanup))

// Spares the first call the start-up of both libraries.
preload()
await loadLibopus()
