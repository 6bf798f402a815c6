import type { SipRequest } from "../messages/parseMessage"
import type { SocketAddress } from "./transport.types"

const DEFAULT_UDP_PORT = 5060
const RPORT_PARAMETER = /;\s*rport(?:=\d+)?(?=;|$)/i
const RECEIVED_PARAMETER = /;\s*received=[^;]*/i

/** Writes the request's true source into its top Via (RFC 3261 section 18.2.1, RFC 3581). */
export function recordSourceInVia(request: SipRequest, source: SocketAddress): void {
  const topVia = request.headers.Via?.[0]
  if (!topVia) return
  const text = topVia.raw
    .replace(RECEIVED_PARAMETER, "")
    .replace(RPORT_PARAMETER, `;rport=${source.port}`)
  topVia.raw = `${text};received=${source.address}`
}

/** Some gateways send from one UDP port and listen on the one in Via. Behind NAT, Via is wrong. */
export function getResponsePort(request: SipRequest, source: SocketAddress): number {
  const isBehindNat = request.via.host !== source.address
  const asksForSourcePort = RPORT_PARAMETER.test(request.getHeader("via") ?? "")
  return isBehindNat || asksForSourcePort ? source.port : request.via.port || DEFAULT_UDP_PORT
}
