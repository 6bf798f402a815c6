import { RateLimiterMemory } from "rate-limiter-flexible"

import { runInBackground } from "../../observability/backgroundTask"
import { isAddressInNetworks } from "../../security/networkAddresses"
import { DeliveryError } from "../deliveryError"
import { formatHost } from "../messages/headerValues"
import { parseMessage } from "../messages/parseMessage"
import type { SipEndpointOptions } from "../sip.types"
import { MAX_MESSAGE_BYTES, RATE_LIMIT } from "../sipLimits"
import { createConnectionPool } from "./connectionPool"
import { closeListeners, type Listeners } from "./listeners"
import { findReachableAddress } from "./socketAddresses"
import type { Flow, TransportHandlers, TransportLayer } from "./transport.types"
import { createUdpFlow } from "./udpFlow"
import { getResponsePort, recordSourceInVia } from "./viaHeader"

export function createTransportLayer(
  listeners: Listeners,
  options: SipEndpointOptions,
  handlers: TransportHandlers,
): TransportLayer {
  const { logger, trustedProxies = [] } = options
  const { udpSocket, port, tlsPort } = listeners
  const advertisedHost = options.publicHost ?? findReachableAddress(options.host)
  const udpSentBy = formatHost(advertisedHost, port)
  const limiter = new RateLimiterMemory({
    points: RATE_LIMIT.points,
    duration: RATE_LIMIT.windowSec,
  })
  let isClosed = false

  async function isWithinRateLimit(address: string, byteCount: number): Promise<boolean> {
    if (isAddressInNetworks(address, trustedProxies)) return true
    const cost = Math.ceil(byteCount / 1024)
    const excess = (await limiter.penalty(address, cost)).consumedPoints - RATE_LIMIT.points
    const isFirstExcess = excess > 0 && excess <= cost
    if (isFirstExcess) logger.warn({ address }, "SIP rate limit exceeded; dropping messages")
    return excess <= 0
  }

  function dispatchMessage(bytes: Buffer, flow: Flow): void {
    const { address, transport } = flow
    const message = parseMessage(bytes)
    if (message === null) return logger.debug({ address }, "Dropped a malformed SIP message")
    if ("statusCode" in message) return handlers.onResponse(message)

    const responseFlow =
      transport === "udp"
        ? createUdpFlow(udpSocket, { address, port: getResponsePort(message, flow) }, udpSentBy)
        : flow
    recordSourceInVia(message, flow)
    handlers.onRequest(message, responseFlow)
  }

  function receiveMessage(bytes: Buffer, flow: Flow): void {
    if (bytes.length > MAX_MESSAGE_BYTES) return
    runInBackground(logger, "Handling a SIP message", async () => {
      const isAdmitted = await isWithinRateLimit(flow.address, bytes.length)
      if (isAdmitted && !isClosed) dispatchMessage(bytes, flow)
    })
  }

  const connections = createConnectionPool({
    listeners,
    boundAddress: options.host,
    advertisedHost,
    logger,
    onMessage: receiveMessage,
  })
  udpSocket.on("error", (error) => logger.error({ err: error }, "The SIP UDP socket failed"))
  udpSocket.on("message", (bytes, source) =>
    receiveMessage(bytes, createUdpFlow(udpSocket, source, udpSentBy)),
  )

  return {
    port,
    tlsPort,
    async openFlow(destination) {
      if (isClosed) throw new DeliveryError("The server is shutting down.")
      if (!options.isPermittedDestination(destination.address)) {
        throw new DeliveryError(
          `${destination.host} is on a private network that this server is not allowed to reach.`,
        )
      }
      return destination.transport === "udp"
        ? createUdpFlow(udpSocket, destination, udpSentBy)
        : connections.openFlow(destination)
    },
    evictFlow: connections.evictFlow,
    countConnections: connections.countConnections,
    close() {
      isClosed = true
      connections.close()
      return closeListeners(listeners)
    },
  }
}
