import { once } from "node:events"
import type { Socket } from "node:net"

import { describeSocketError } from "../../security/clientSocket"
import { DeliveryError } from "../deliveryError"
import { formatHost } from "../messages/headerValues"
import { CONNECT_TIMEOUT_MS } from "../sipLimits"
import type { Destination } from "./transport.types"

export async function waitUntilConnected(
  socket: Socket,
  { transport, host, port }: Destination,
): Promise<void> {
  const event = transport === "tls" ? "secureConnect" : "connect"
  try {
    await once(socket, event, { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) })
  } catch (error) {
    socket.destroy()
    const reason = describeSocketError(socket, formatHost(host, port), error as Error)
    throw new DeliveryError(reason, { cause: error })
  }
}
