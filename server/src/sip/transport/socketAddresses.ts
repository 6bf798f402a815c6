import { networkInterfaces } from "node:os"

import ipaddr from "ipaddr.js"

/** A socket bound to `::` reports IPv4 peers as `::ffff:a.b.c.d`. */
export function normalizeAddress(address: string): string {
  return ipaddr.process(address).toString()
}

export function isWildcardAddress(address: string): boolean {
  return address === "0.0.0.0" || address === "::"
}

export function findReachableAddress(boundAddress: string): string {
  if (!isWildcardAddress(boundAddress)) return boundAddress
  const externalInterface = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === "IPv4" && !each.internal)
  return externalInterface?.address ?? "127.0.0.1"
}
