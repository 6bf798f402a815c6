import { lookup } from "node:dns/promises"

import ipaddr from "ipaddr.js"

export function isLoopbackHost(host: string): boolean {
  const address = host.replace(/^\[|\]$/g, "")
  return (
    address === "localhost" ||
    (ipaddr.isValid(address) && ipaddr.process(address).range() === "loopback")
  )
}

/** Accepts a single address or a CIDR range. */
export function isValidNetwork(network: string): boolean {
  return (
    ipaddr.IPv4.isValidFourPartDecimal(network) ||
    ipaddr.IPv6.isValid(network) ||
    ipaddr.isValidCIDR(network)
  )
}

export function isAddressInNetworks(address: string, networks: readonly string[]): boolean {
  if (!ipaddr.isValid(address)) return false
  const parsedAddress = ipaddr.process(address)
  return networks.some((network) => {
    if (!network.includes("/"))
      return ipaddr.process(network).toString() === parsedAddress.toString()
    const [baseAddress, prefixLength] = ipaddr.parseCIDR(network)
    return (
      baseAddress.kind() === parsedAddress.kind() && parsedAddress.match(baseAddress, prefixLength)
    )
  })
}

/** Whether the server may send traffic to an address that a tenant or a device supplied. */
export function isPermittedDestination(
  address: string,
  allowedPrivateNetworks: readonly string[],
): boolean {
  const isPublic = ipaddr.isValid(address) && ipaddr.process(address).range() === "unicast"
  return isPublic || isAddressInNetworks(address, allowedPrivateNetworks)
}

/** Connect to the returned address, not to `host`, so that a second DNS answer cannot differ. */
export async function resolvePermittedAddress(
  host: string,
  allowedPrivateNetworks: readonly string[],
): Promise<string> {
  const addresses = (await lookup(host, { all: true })).map((result) => result.address)
  const address = addresses.find((each) => isPermittedDestination(each, allowedPrivateNetworks))
  if (address === undefined) {
    throw new Error(
      `${host} is on a private network that ALLOWED_PRIVATE_NETWORKS does not include`,
    )
  }
  return address
}
