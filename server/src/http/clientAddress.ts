import { getConnInfo } from "@hono/node-server/conninfo"
import type { Context } from "hono"

import { isAddressInNetworks } from "../security/networkAddresses"

/** The nearest hop that is not a trusted proxy. Earlier X-Forwarded-For entries can be forged. */
export function getClientAddress(http: Context, trustedProxies: readonly string[]): string {
  const peerAddress = getConnInfo(http).remote.address ?? ""
  const forwardedAddresses = http.req.header("x-forwarded-for")?.split(",") ?? []
  const hops = [...forwardedAddresses.map((address) => address.trim()), peerAddress]
  return hops.findLast((address) => !isAddressInNetworks(address, trustedProxies)) ?? peerAddress
}
