import type { Socket } from "node:dgram"
import { isIPv4 } from "node:net"

import { DeliveryError } from "../deliveryError"
import { formatHost } from "../messages/headerValues"
import { normalizeAddress } from "./socketAddresses"
import type { Flow, SocketAddress } from "./transport.types"

export function createUdpFlow(socket: Socket, peer: SocketAddress, sentBy: string): Flow {
  const address = normalizeAddress(peer.address)
  const { port } = peer

  function sendDatagram(message: string): Promise<void> {
    return new Promise((resolve, reject) => {
      const isMapped = socket.address().family === "IPv6" && isIPv4(address)
      const target = isMapped ? `::ffff:${address}` : address
      socket.send(message, port, target, (error) => (error ? reject(error) : resolve()))
    })
  }

  return {
    transport: "udp",
    address,
    port,
    sentBy,
    isOpen: () => true,
    sendMessage: (message) =>
      sendDatagram(message).catch((cause: unknown) => {
        throw new DeliveryError(`${formatHost(address, port)} cannot be reached.`, { cause })
      }),
    retain: () => () => undefined,
  }
}
