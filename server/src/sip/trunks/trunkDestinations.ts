import { formatHost } from "../messages/headerValues"
import type { Trunk } from "../sip.types"
import type { AddressResolver } from "../transport/addressResolver"
import type { Destination } from "../transport/transport.types"

export interface TrunkDestination extends Destination {
  /** The host and port as configured, for the Request-URI. */
  uriHost: string
}

/** Every address of the trunk, in the order to try them. */
export async function listTrunkDestinations(
  resolver: AddressResolver,
  trunk: Trunk,
): Promise<TrunkDestination[]> {
  const { transport, caCertificate } = trunk

  async function resolveDestinations(
    host: string | null | undefined,
    port: number | null | undefined,
  ): Promise<TrunkDestination[]> {
    if (!host) return []
    const uriHost = formatHost(host, port)
    const addresses = await resolver.resolveHost(host, port, transport)
    return addresses.map((address) => ({ ...address, transport, host, caCertificate, uriHost }))
  }

  const destinations = await Promise.all([
    resolveDestinations(trunk.host, trunk.port),
    resolveDestinations(trunk.secondaryHost, trunk.secondaryPort),
  ])
  return destinations.flat()
}
