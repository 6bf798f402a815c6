import type { SocketPair } from "../rtp/socketPair"
import { replaceZeroTiebreaker } from "./stunTiebreaker"

interface SocketAddress {
  address: string
  port: number
}

export interface IceAgentAddress extends SocketAddress {
  password: string
}

/**
 * Through TURN over TCP or TLS, libwebrtc sends connectivity checks with the tiebreaker 0, which
 * the libjuice in node-datachannel 0.33 refuses. This relays one such phone to `agent` with its
 * checks repaired, and ignores all other senders. It is unnecessary with libjuice pull request 356.
 *
 * Returns the port to offer the phone. The proxy stops when its sockets are closed.
 */
export function startTiebreakerProxy(
  [phoneSocket, agentSocket]: SocketPair,
  agent: IceAgentAddress,
): number {
  let phone: SocketAddress | undefined

  phoneSocket.on("message", (datagram, source) => {
    const repairedCheck = replaceZeroTiebreaker(datagram, agent.password)
    // Node throws on a send to port 0.
    if (repairedCheck && source.port !== 0) phone ??= source
    if (phone && isSameAddress(source, phone)) {
      agentSocket.send(repairedCheck ?? datagram, agent.port, agent.address)
    }
  })
  agentSocket.on("message", (datagram, source) => {
    if (phone && isSameAddress(source, agent)) phoneSocket.send(datagram, phone.port, phone.address)
  })
  return phoneSocket.address().port
}

function isSameAddress(left: SocketAddress, right: SocketAddress): boolean {
  return left.address === right.address && left.port === right.port
}
