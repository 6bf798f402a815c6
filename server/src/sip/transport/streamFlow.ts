import type { Socket } from "node:net"

import type { Logger } from "pino"

import { DeliveryError } from "../deliveryError"
import { formatHost } from "../messages/headerValues"
import { IDLE_CONNECTION_TIMEOUT_MS, MAX_UNSENT_BYTES } from "../sipLimits"
import { createStreamFramer } from "./streamFramer"
import type { Flow, MessageHandler } from "./transport.types"

const PING = "\r\n\r\n"
const PONG = "\r\n"

/** Takes over a connected TCP or TLS socket, whichever side opened it. */
export function createStreamFlow(
  socket: Socket,
  identity: Pick<Flow, "transport" | "address" | "port" | "sentBy">,
  logger: Logger,
  onMessage: MessageHandler,
): Flow {
  const peer = formatHost(identity.address, identity.port)
  const retainers = new Set<symbol>()

  function writeText(text: string): void {
    socket.write(text)
    if (socket.writableLength > MAX_UNSENT_BYTES)
      socket.destroy(new RangeError(`The peer has not read ${socket.writableLength} bytes`))
  }

  const flow: Flow = {
    ...identity,
    isOpen: () => socket.writable,
    sendMessage(message) {
      if (!socket.writable)
        return Promise.reject(new DeliveryError(`${peer} closed the connection.`))
      writeText(message)
      return Promise.resolve()
    },
    retain() {
      const retainer = Symbol()
      retainers.add(retainer)
      return () => retainers.delete(retainer)
    },
  }

  const pushChunk = createStreamFramer({
    onMessage: (bytes) => onMessage(bytes, flow),
    onPing: () => writeText(PONG),
  })

  socket.setNoDelay().setTimeout(IDLE_CONNECTION_TIMEOUT_MS)
  socket.on("timeout", () => (retainers.size > 0 ? writeText(PING) : socket.destroy()))
  socket.on("error", (error) => logger.info({ err: error, peer }, "SIP connection closed"))
  socket.on("data", (chunk) => {
    try {
      pushChunk(chunk)
    } catch (error) {
      socket.destroy(error as Error)
    }
  })
  return flow
}
