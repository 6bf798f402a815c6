import { randomInt } from "node:crypto"
import { createSocket, type Socket } from "node:dgram"
import { once } from "node:events"
import { isIP } from "node:net"

import type { MediaSettings, PortRange } from "../media.types"
import { MediaError } from "../mediaError"

/** IANA's dynamic ports. */
const DEFAULT_PORT_RANGE: PortRange = { min: 49152, max: 65535 }

export type SocketPair = readonly [Socket, Socket]

/**
 * Binds an even port and the next, as RTP and RTCP need. The search starts at a random pair, so
 * ports are hard to guess, and processes share a range without coordination.
 * Aborting `signal` closes the sockets.
 */
export async function bindSocketPair(
  { host, portRange: { min, max } = DEFAULT_PORT_RANGE }: MediaSettings,
  signal?: AbortSignal,
): Promise<SocketPair> {
  const firstPort = min + (min % 2)
  const pairCount = Math.floor((max - firstPort + 1) / 2)
  const startIndex = randomInt(Math.max(1, pairCount))
  for (let attempt = 0; attempt < pairCount; attempt++) {
    const sockets = await bindPairIfFree(host, firstPort + 2 * ((startIndex + attempt) % pairCount))
    if (sockets) return closeOnAbort(sockets, signal)
  }
  throw new MediaError("no_free_port", `No pair of UDP ports is free in ${min}-${max} on ${host}`)
}

export function closeSocketPair(sockets: SocketPair): void {
  for (const socket of sockets) socket.close()
}

function closeOnAbort(sockets: SocketPair, signal: AbortSignal | undefined): SocketPair {
  if (signal?.aborted) {
    closeSocketPair(sockets)
    throw new MediaError("closed", "The leg was closed during negotiation")
  }
  signal?.addEventListener("abort", () => closeSocketPair(sockets))
  return sockets
}

async function bindPairIfFree(host: string, evenPort: number): Promise<SocketPair | null> {
  const sockets: SocketPair = [createMediaSocket(host), createMediaSocket(host)]
  try {
    await bindSocket(sockets[0], host, evenPort)
    await bindSocket(sockets[1], host, evenPort + 1)
    return sockets
  } catch (error) {
    closeSocketPair(sockets)
    if ((error as NodeJS.ErrnoException).code === "EADDRINUSE") return null
    throw error
  }
}

function createMediaSocket(host: string): Socket {
  const family = isIP(host)
  const socket = createSocket({
    type: family === 6 ? "udp6" : "udp4",
    // Destinations are IP addresses. The default lookup would defer every send to the next tick.
    lookup: (address, _options, callback) => callback(null, address, family),
  })
  // A socket error loses a packet. If errors persist, the media timeout reports them.
  return socket.on("error", () => undefined)
}

async function bindSocket(socket: Socket, host: string, port: number): Promise<void> {
  const listening = once(socket, "listening")
  socket.bind(port, host)
  await listening
}
