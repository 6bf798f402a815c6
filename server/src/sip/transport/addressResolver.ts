import type { SrvRecord } from "node:dns"
import dns from "node:dns/promises"
import { isIP } from "node:net"
import { setTimeout as sleep } from "node:timers/promises"

import type { SipTransport } from "../sip.types"
import type { SocketAddress } from "./transport.types"

const DEFAULT_PORTS = { udp: 5060, tcp: 5060, tls: 5061 }
const SRV_PREFIXES = { udp: "_sip._udp", tcp: "_sip._tcp", tls: "_sips._tcp" }
const NO_RECORD_CODES: unknown[] = [dns.NOTFOUND, dns.NODATA]
const CACHE_TTL_MS = 20_000
const REFRESH_TIMEOUT_MS = 1000
const CACHE_SIZE = 10_000

export interface AddressResolver {
  /** The addresses to try, in order (RFC 3263, without NAPTR). Empty if the name is not found. */
  resolveHost: (
    host: string,
    port: number | null | undefined,
    transport: SipTransport,
  ) => Promise<SocketAddress[]>
}

export function createAddressResolver(boundAddress: string): AddressResolver {
  const family = boundAddress === "::" ? 0 : isIP(boundAddress)
  const lookUpServices = cacheLookups((name) => dns.resolveSrv(name))
  const lookUpAddresses = cacheLookups((name) => dns.lookup(name, { all: true, family }))

  async function resolveAddresses(host: string, port: number): Promise<SocketAddress[]> {
    const records = isIP(host) ? [{ address: host }] : await lookUpAddresses(host)
    return records.map(({ address }) => ({ address, port }))
  }

  return {
    async resolveHost(host, port, transport) {
      const usesSrv = !port && !isIP(host)
      const services = usesSrv ? await lookUpServices(`${SRV_PREFIXES[transport]}.${host}`) : []
      if (services.length === 0) return resolveAddresses(host, port ?? DEFAULT_PORTS[transport])
      const addresses = orderServices(services).map((each) =>
        resolveAddresses(each.name, each.port),
      )
      return (await Promise.all(addresses)).flat()
    },
  }
}

/** While DNS fails or stalls the last answer stays in use, so that an outage refuses no calls. */
function cacheLookups<DnsRecord>(
  lookUp: (name: string) => Promise<DnsRecord[]>,
): (name: string) => Promise<DnsRecord[]> {
  const cache = new Map<string, { records: Promise<DnsRecord[]>; expiresAt: number }>()
  return (name) => {
    const entry = cache.get(name)
    if (entry && entry.expiresAt > performance.now()) return entry.records
    if (cache.size >= CACHE_SIZE) cache.clear()
    const lookup = lookUp(name).catch(({ code }: NodeJS.ErrnoException) =>
      NO_RECORD_CODES.includes(code) ? [] : (entry?.records ?? []),
    )
    const records = entry
      ? Promise.race([lookup, sleep(REFRESH_TIMEOUT_MS, entry.records, { ref: false })])
      : lookup
    const newEntry = { records, expiresAt: performance.now() + CACHE_TTL_MS }
    cache.set(name, newEntry)
    // An answer that comes too late for this caller serves the next.
    void lookup.then(() => (newEntry.records = lookup))
    return records
  }
}

/** By priority, then at random in proportion to weight (RFC 2782). */
function orderServices(services: SrvRecord[]): SrvRecord[] {
  return services
    .map((service) => ({ ...service, rank: Math.random() ** (1 / service.weight) }))
    .sort((left, right) => left.priority - right.priority || right.rank - left.rank)
}
