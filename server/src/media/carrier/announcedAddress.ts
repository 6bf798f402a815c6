import { isIP } from "node:net"
import { networkInterfaces } from "node:os"

import ipaddr from "ipaddr.js"

import type { MediaSettings } from "../media.types"

/** Returns the one address to which a carrier is told to send. */
export function getAnnouncedAddress({ host, announcedAddress }: MediaSettings): string {
  if (announcedAddress) return announcedAddress
  if (ipaddr.parse(host).range() !== "unspecified") return host
  const candidates = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ address, scopeid }) => isIP(address) === isIP(host) && !scopeid)
  return (candidates.find(({ internal }) => !internal) ?? candidates[0])?.address ?? host
}
