import dgram from "node:dgram"
import { once } from "node:events"
import net, { type AddressInfo } from "node:net"
import tls from "node:tls"

import type { SipEndpointOptions } from "../sip.types"
import { CONNECT_TIMEOUT_MS } from "../sipLimits"

const MAX_BIND_ATTEMPTS = 20
const UDP_RECEIVE_BUFFER_BYTES = 4 * 1024 * 1024

export interface Listeners {
  udpSocket: dgram.Socket
  tcpServer: net.Server
  tlsServer: tls.Server | null
  port: number
  tlsPort: number | null
}

type PlainListeners = Pick<Listeners, "udpSocket" | "tcpServer" | "port">

export async function openListeners(
  options: Pick<SipEndpointOptions, "host" | "port" | "tls">,
): Promise<Listeners> {
  const listeners = await openPlainListeners(options.host, options.port)
  if (!options.tls) return { ...listeners, tlsServer: null, tlsPort: null }
  try {
    const { certificate: cert, privateKey: key, port } = options.tls
    const tlsServer = tls.createServer({ cert, key, handshakeTimeout: CONNECT_TIMEOUT_MS })
    // Node leaves the socket open after a handshake timeout.
    tlsServer.on("tlsClientError", (_error, socket) => socket.destroy())
    return { ...listeners, tlsServer, tlsPort: await bindServer(tlsServer, options.host, port) }
  } catch (error) {
    await closeListeners(listeners)
    throw error
  }
}

export async function closeListeners(
  listeners: Pick<Listeners, "udpSocket" | "tcpServer"> & Partial<Listeners>,
): Promise<void> {
  const { udpSocket, tcpServer, tlsServer } = listeners
  const closables = tlsServer ? [udpSocket, tcpServer, tlsServer] : [udpSocket, tcpServer]
  await Promise.all(closables.map((each) => new Promise<void>((done) => each.close(() => done()))))
}

/** The port that the operating system chooses for TCP may be taken for UDP, hence the attempts. */
async function openPlainListeners(host: string, requestedPort: number): Promise<PlainListeners> {
  for (let attemptCount = 1; ; attemptCount++) {
    const tcpServer = net.createServer()
    const udpSocket = dgram.createSocket({
      type: net.isIPv6(host) ? "udp6" : "udp4",
      recvBufferSize: UDP_RECEIVE_BUFFER_BYTES,
    })
    try {
      const port = await bindServer(tcpServer, host, requestedPort)
      await once(udpSocket.bind(port, host), "listening")
      return { udpSocket, tcpServer, port }
    } catch (error) {
      await closeListeners({ udpSocket, tcpServer })
      if (requestedPort !== 0 || attemptCount === MAX_BIND_ATTEMPTS) throw error
    }
  }
}

async function bindServer(server: net.Server, host: string, port: number): Promise<number> {
  await once(server.listen(port, host), "listening")
  return (server.address() as AddressInfo).port
}
