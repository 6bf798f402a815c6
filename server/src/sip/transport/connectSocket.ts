import { once } from "node:events"
import net, { type Socket } from "node:net"
import tls, { TLSSocket } from "node:tls"

import { DeliveryError } from "../deliveryError"
import { formatHost } from "../messages/headerValues"
import { CONNECT_TIMEOUT_MS } from "../sipLimits"
import type { Destination } from "./transport.types"

export function createClientSocket(destination: Destination, localAddress?: string): Socket {
  const { transport, address, port, host, caCertificate } = destination
  const options = { host: address, port, localAddress }
  if (transport === "tcp") return net.connect(options)
  return tls.connect({
    ...options,
    ca: caCertificate ?? undefined,
    // Server Name Indication may not carry an IP address.
    servername: net.isIP(host) ? undefined : host,
    checkServerIdentity: (_name, certificate) => tls.checkServerIdentity(host, certificate),
  })
}

export async function waitUntilConnected(socket: Socket, destination: Destination): Promise<void> {
  const event = destination.transport === "tls" ? "secureConnect" : "connect"
  try {
    await once(socket, event, { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) })
  } catch (error) {
    socket.destroy()
    const reason = describeFailure(socket, destination, error as NodeJS.ErrnoException)
    throw new DeliveryError(reason, { cause: error })
  }
}

function describeFailure(
  socket: Socket,
  { host, port }: Destination,
  { code = "", message }: NodeJS.ErrnoException,
): string {
  const peer = formatHost(host, port)
  if (code === "ECONNREFUSED") return `${peer} refused the connection.`
  if (code === "ABORT_ERR") return `The connection to ${peer} timed out.`
  if (code === "ERR_TLS_CERT_ALTNAME_INVALID")
    return `The certificate of ${peer} is for another host name.`
  if (socket instanceof TLSSocket && socket.authorizationError)
    return `The certificate of ${peer} is not trusted: ${message}.`
  if (code.startsWith("ERR_SSL_")) return `${peer} did not complete a TLS handshake.`
  return `The connection to ${peer} failed (${code || message}).`
}
