import { parseSocketEvent, SOCKET_CLOSE_CODES, type SocketEvent } from "@jackfield/protocol/socket"

const AUTHENTICATION_TIMEOUT_MS = 10_000
const HEARTBEAT_INTERVAL_MS = 15_000
const HEARTBEAT_TIMEOUT_MS = 5000
const AUTHENTICATE_COMMAND_ID = "authenticate"
const HEARTBEAT_MESSAGE = JSON.stringify({ id: "heartbeat", type: "session.ping", payload: {} })

interface ConnectionOptions {
  url: string
  accessToken: string
  onAuthenticated: (result: unknown) => void
  onEvent: (event: SocketEvent) => void
  /** Called at most once, and never after `close`. */
  onLost: (cause: "unauthorized" | "network") => void
}

export interface SocketConnection {
  send: (message: string) => void
  sendHeartbeat: () => void
  close: () => void
}

/** One WebSocket: it authenticates, and reports itself lost when the server stops answering. */
export function openSocketConnection(options: ConnectionOptions): SocketConnection {
  const webSocket = new WebSocket(options.url)
  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS)
  let replyTimer: ReturnType<typeof setTimeout> | undefined
  expectReply(AUTHENTICATION_TIMEOUT_MS)

  function expectReply(timeoutMs: number): void {
    replyTimer = setTimeout(() => reportLoss("network"), timeoutMs)
  }

  function sendHeartbeat(): void {
    if (replyTimer !== undefined) return
    expectReply(HEARTBEAT_TIMEOUT_MS)
    send(HEARTBEAT_MESSAGE)
  }

  /** Discards `message` if the socket is closing, whose loss is about to be reported. */
  function send(message: string): void {
    if (webSocket.readyState === webSocket.OPEN) webSocket.send(message)
  }

  function close(): void {
    clearInterval(heartbeatTimer)
    clearTimeout(replyTimer)
    webSocket.onopen = webSocket.onmessage = webSocket.onclose = null
    webSocket.close()
  }

  function reportLoss(cause: "unauthorized" | "network"): void {
    close()
    options.onLost(cause)
  }

  function handleEvent(event: SocketEvent): void {
    const isReply = event.type === "command.succeeded" || event.type === "command.failed"
    if (!isReply || event.payload.commandId !== AUTHENTICATE_COMMAND_ID) options.onEvent(event)
    else if (event.type === "command.succeeded") options.onAuthenticated(event.payload.result)
    else reportLoss(event.payload.error.code === "unauthorized" ? "unauthorized" : "network")
  }

  webSocket.onopen = () => {
    const payload = { accessToken: options.accessToken }
    webSocket.send(
      JSON.stringify({ id: AUTHENTICATE_COMMAND_ID, type: "session.authenticate", payload }),
    )
  }
  webSocket.onmessage = ({ data }) => {
    clearTimeout(replyTimer)
    replyTimer = undefined
    const event = parseKnownEvent(String(data))
    if (event) handleEvent(event)
  }
  webSocket.onclose = ({ code }) =>
    reportLoss(code === SOCKET_CLOSE_CODES.unauthorized ? "unauthorized" : "network")

  return { send, sendHeartbeat, close }
}

/** Returns null for a malformed event, or one that only a newer app understands. */
function parseKnownEvent(message: string): SocketEvent | null {
  try {
    return parseSocketEvent(message)
  } catch {
    return null
  }
}
