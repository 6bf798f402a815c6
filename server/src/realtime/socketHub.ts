import { SOCKET_PATH } from "@jackfield/protocol/socket"
import type { Logger } from "pino"
import { Gauge, type Registry } from "prom-client"
import { type WebSocket, WebSocketServer } from "ws"

import type { Authenticator } from "../http/authenticator.types"
import { runInBackground } from "../observability/backgroundTask"
import { serveConnection } from "./socketConnection"
import type { AgentSocket, CommandHandler, SocketHub } from "./socketHub.types"

const MAX_MESSAGE_BYTES = 64 * 1024

export function createSocketHub(
  authenticator: Authenticator,
  metrics: Registry,
  logger: Logger,
): SocketHub {
  const webSocketServer = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: MAX_MESSAGE_BYTES,
  })
  const commandHandlers = new Map<string, CommandHandler>([["session.ping", () => null]])
  const authenticationHandlers: ((socket: AgentSocket) => unknown)[] = []
  const socketsByTenantId = new Map<string, Set<AgentSocket>>()
  const socketGauge = new Gauge({
    name: "jackfield_agent_sockets",
    help: "Authenticated sockets on this node",
    registers: [metrics],
  })

  function registerSocket(webSocket: WebSocket, socket: AgentSocket): void {
    if (webSocket.readyState === webSocket.CLOSED) return
    const tenantSockets = socketsByTenantId.get(socket.principal.tenantId) ?? new Set()
    socketsByTenantId.set(socket.principal.tenantId, tenantSockets.add(socket))
    socketGauge.inc()
    webSocket.on("close", () => {
      tenantSockets.delete(socket)
      socketGauge.dec()
    })
  }

  function acceptConnection(webSocket: WebSocket): void {
    serveConnection(webSocket, {
      commandHandlers,
      logger,
      async authenticateSocket(accessToken, createSocket) {
        const socket = await authenticator.runAuthenticated(accessToken, createSocket)
        registerSocket(webSocket, socket)
        // A session that ended before the socket was registered had no socket to close.
        return authenticator.runAuthenticated(accessToken, () => socket)
      },
      onAuthenticated(socket) {
        for (const handleSocket of authenticationHandlers) {
          runInBackground(logger, "Initialising a socket", () => handleSocket(socket))
        }
      },
    })
  }

  return {
    addCommand(type, handler) {
      commandHandlers.set(type, handler)
    },
    onAuthenticated(handleSocket) {
      authenticationHandlers.push(handleSocket)
    },
    listTenantSockets: (tenantId) => [...(socketsByTenantId.get(tenantId) ?? [])],
    listAllSockets: () => [...socketsByTenantId.values()].flatMap((sockets) => [...sockets]),
    acceptUpgrades(server) {
      server.on("upgrade", (request, stream, head) =>
        webSocketServer.handleUpgrade(request, stream, head, acceptConnection),
      )
    },
    close() {
      webSocketServer.close()
      for (const webSocket of webSocketServer.clients) webSocket.terminate()
    },
  }
}
