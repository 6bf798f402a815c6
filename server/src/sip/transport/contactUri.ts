import { formatSipUri } from "../messages/headerValues"
import type { SipTransport } from "../sip.types"
import type { Flow } from "./transport.types"

export function formatTransportParameter(transport: SipTransport): string {
  return transport === "udp" ? "" : `;transport=${transport}`
}

function formatContactUri(flow: Flow, user: string | null = null): string {
  return formatSipUri(user, flow.sentBy) + formatTransportParameter(flow.transport)
}

export function formatContactHeader(flow: Flow, user: string | null = null): string {
  return `Contact: <${formatContactUri(flow, user)}>`
}
