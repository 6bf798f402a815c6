import { isAddressInNetworks } from "../../security/networkAddresses"
import { getParameter } from "../messages/headerValues"
import type { SipRequest } from "../messages/parseMessage"
import type { IncomingCall, Trunk } from "../sip.types"
import type { AddressResolver } from "../transport/addressResolver"
import type { Flow } from "../transport/transport.types"
import { listTrunkDestinations } from "./trunkDestinations"

type CallSource = IncomingCall["source"]

/** An edge proxy reports the sender as `X-Jackfield-Source: 192.0.2.1;transport=tls`. */
export function getCallSource(
  invite: SipRequest,
  flow: Flow,
  trustedProxies: readonly string[],
): CallSource {
  const reportedSource = invite.getHeaders("x-jackfield-source").at(-1)
  if (reportedSource === undefined || !isAddressInNetworks(flow.address, trustedProxies))
    return { address: flow.address, transport: flow.transport }

  const [address = ""] = reportedSource.split(";")
  const transport = getParameter(reportedSource, "transport")?.toLowerCase()
  return { address, transport: transport === "tls" || transport === "tcp" ? transport : "udp" }
}

export async function isTrunkSource(
  resolver: AddressResolver,
  trunk: Trunk,
  source: CallSource,
): Promise<boolean> {
  if (trunk.transport === "tls" && source.transport !== "tls") return false
  const networks = trunk.inboundAddresses?.length
    ? trunk.inboundAddresses
    : (await listTrunkDestinations(resolver, trunk)).map(({ address }) => address)
  return isAddressInNetworks(source.address, networks)
}
