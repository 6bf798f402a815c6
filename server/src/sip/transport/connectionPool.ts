import type { Socket } from "node:net"

import type { Logger } from "pino"

import { createClientSocket } from "../../security/clientSocket"
import { formatHost } from "../messages/headerValues"
import type { SipTransport } from "../sip.types"
import { MAX_CONNECTIONS, MAX_CONNECTIONS_PER_ADDRESS } from "../sipLimits"
import type { Listeners } from "./listeners"
import { isWildcardAddress, normalizeAddress } from "./socketAddresses"
import { createStreamFlow } from "./streamFlow"
import type { Destination, Flow, MessageHandler, SocketAddress } from "./transport.types"
import { waitUntilConnected } from "./waitUntilConnected"

interface ConnectionPoolOptions {
  listeners: Listeners
  boundAddress: string
  advertisedHost: string
  logger: Logger
  onMessage: MessageHandler
}

/** Every TCP and TLS connection of an endpoint, accepted or opened. */
export interface ConnectionPool {
  openFlow: (destination: Destination) => Promise<Flow>
  evictFlow: (destination: Destination) => void
  countConnections: () => number
  close: () => void
}

export function createConnectionPool(options: ConnectionPoolOptions): ConnectionPool {
  const { listeners, boundAddress, advertisedHost, logger, onMessage } = options
  const sockets = new Set<Socket>()
  const outboundFlows = new Map<string, Promise<Flow>>()

  function trackSocket(socket: Socket): void {
    sockets.add(socket)
    socket.once("close", () => sockets.delete(socket))
  }

  function createFlow(socket: Socket, transport: SipTransport, peer: SocketAddress): Flow {
    // With no TLS listener, the peer can reach us only through this connection.
    const localPort = transport === "tls" ? (listeners.tlsPort ?? socket.localPort) : listeners.port
    const sentBy = formatHost(advertisedHost, localPort)
    const identity = { transport, address: normalizeAddress(peer.address), port: peer.port, sentBy }
    return createStreamFlow(socket, identity, logger, onMessage)
  }

  function admitSocket(socket: Socket): void {
    const siblings = [...sockets].filter((each) => each.remoteAddress === socket.remoteAddress)
    if (sockets.size >= MAX_CONNECTIONS || siblings.length >= MAX_CONNECTIONS_PER_ADDRESS)
      socket.destroy()
    else trackSocket(socket)
  }

  function acceptSocket(socket: Socket, transport: SipTransport): void {
    const { remoteAddress: address, remotePort: port } = socket
    // A socket that was refused or reset has no address.
    if (address === undefined || port === undefined) socket.destroy()
    else createFlow(socket, transport, { address, port })
  }

  function connectFlow(destination: Destination): Promise<Flow> {
    const key = getPoolKey(destination)
    const localAddress = isWildcardAddress(boundAddress) ? undefined : boundAddress
    const socket = createClientSocket(destination, localAddress)
    trackSocket(socket)
    const flow = waitUntilConnected(socket, destination).then(() =>
      createFlow(socket, destination.transport, destination),
    )
    outboundFlows.set(key, flow)
    socket.once("close", () => {
      if (outboundFlows.get(key) === flow) outboundFlows.delete(key)
    })
    return flow
  }

  for (const server of [listeners.tcpServer, listeners.tlsServer]) {
    server?.on("connection", admitSocket)
    server?.on("error", (error) => logger.error({ err: error }, "Accepting a connection failed"))
  }
  listeners.tcpServer.on("connection", (socket) => acceptSocket(socket, "tcp"))
  listeners.tlsServer?.on("secureConnection", (socket) => acceptSocket(socket, "tls"))

  return {
    openFlow: (destination) =>
      outboundFlows.get(getPoolKey(destination)) ?? connectFlow(destination),
    evictFlow: (destination) => outboundFlows.delete(getPoolKey(destination)),
    countConnections: () => sockets.size,
    close: () => sockets.forEach((socket) => socket.destroy()),
  }
}

/** A connection verified for one trunk's name and authority must not serve another's. */
function getPoolKey({ transport, address, port, host, caCertificate }: Destination): string {
  return [transport, address, port, host, caCertificate].join(" ")
}
