import { isIP } from "node:net"

import { Grammar } from "sip.js/lib/core/index.js"

import { DeliveryError } from "../deliveryError"
import type { SipTransport, Trunk } from "../sip.types"
import type { SipContext } from "../sipContext.types"
import type { Destination, Flow } from "../transport/transport.types"

/**
 * Opens the flow for a request within a dialog. `initialFlow`, which carried the INVITE, is used
 * whenever `uri` cannot be, as when a peer behind NAT gives its private address.
 */
export async function openNextHopFlow(
  context: SipContext,
  uri: string,
  initialFlow: Flow,
  trunk: Trunk | undefined,
): Promise<Flow> {
  const destinations = await resolveUri(context, uri, initialFlow.transport, trunk)
  const isSamePeer = destinations.some(({ address }) => address === initialFlow.address)
  const isReusable =
    initialFlow.transport === "tls" || (initialFlow.transport === "tcp" && isSamePeer)
  if (isReusable && initialFlow.isOpen()) return initialFlow

  for (const destination of destinations) {
    try {
      return await context.transport.openFlow(destination)
    } catch (error) {
      if (!(error instanceof DeliveryError)) throw error
    }
  }
  return initialFlow
}

async function resolveUri(
  context: SipContext,
  text: string,
  initialTransport: SipTransport,
  trunk: Trunk | undefined,
): Promise<Destination[]> {
  // The user plays no part in routing, and may hold characters that sip.js refuses.
  const uri = Grammar.URIParse(text.replace(/:[^@]*@/, ":"))
  if (!uri) return []
  const uriHost = uri.host.replace(/^\[|\]$/g, "")
  const transport = chooseTransport(uri.getParam("transport"), initialTransport)
  const addresses = await context.resolver.resolveHost(uriHost, uri.port, transport)
  // Carriers write addresses in Contact and Record-Route, but their certificates carry names.
  const host = isIP(uriHost) && trunk ? trunk.host : uriHost
  return addresses.map((each) => ({
    ...each,
    transport,
    host,
    caCertificate: trunk?.caCertificate,
  }))
}

/** A call that began over TLS never falls back to plain SIP. */
function chooseTransport(
  parameter: string | null | undefined,
  initialTransport: SipTransport,
): SipTransport {
  if (initialTransport === "tls" || parameter === "tls") return "tls"
  return parameter === "udp" || parameter === "tcp" ? parameter : initialTransport
}
