import net, { type Socket } from "node:net"
import tls, { TLSSocket } from "node:tls"

interface Peer {
  transport: string
  /** The name or address that was resolved, which a TLS certificate must match. */
  host: string
  address: string
  port: number
  caCertificate?: string | null
}

/** Connects with verified TLS, unless `transport` is "tcp". */
export function createClientSocket(peer: Peer, localAddress?: string): Socket {
  const { transport, address, port, host, caCertificate } = peer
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

/** Words a socket's error for an administrator. */
export function describeSocketError(
  socket: Socket,
  peerName: string,
  { code = "", message }: NodeJS.ErrnoException,
): string {
  if (code === "ECONNREFUSED") return `${peerName} refused the connection.`
  if (code === "ABORT_ERR") return `The connection to ${peerName} timed out.`
  if (code === "ERR_TLS_CERT_ALTNAME_INVALID")
    return `The certificate of ${peerName} is for another host name.`
  if (socket instanceof TLSSocket && socket.authorizationError)
    return `The certificate of ${peerName} is not trusted: ${message}.`
  if (code === "EPROTO" || code.startsWith("ERR_SSL_"))
    return `${peerName} did not complete a TLS handshake.`
  return `The connection to ${peerName} failed (${code || message}).`
}
