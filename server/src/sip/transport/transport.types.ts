import type { SipRequest, SipResponse } from "../messages/parseMessage"
import type { SipTransport } from "../sip.types"

export interface SocketAddress {
  address: string
  port: number
}

export interface Destination extends SocketAddress {
  transport: SipTransport
  /** The name or address that was resolved, which a TLS certificate must match. */
  host: string
  caCertificate?: string | null
}

/** A path to one peer (RFC 5626): a connection, or a pair of UDP addresses. */
export interface Flow extends SocketAddress {
  transport: SipTransport
  /** The host and port at which the peer reaches us. */
  sentBy: string
  isOpen: () => boolean
  /** Rejects with a `DeliveryError`. */
  sendMessage: (message: string) => Promise<void>
  /** Keeps an idle connection open until the returned function is called. */
  retain: () => () => void
}

export type MessageHandler = (bytes: Buffer, flow: Flow) => void

export interface TransportHandlers {
  /** `flow` is where responses go. */
  onRequest: (request: SipRequest, flow: Flow) => void
  onResponse: (response: SipResponse) => void
}

export interface TransportLayer {
  port: number
  tlsPort: number | null
  /** Reuses an open connection to `destination`. Rejects with a `DeliveryError`. */
  openFlow: (destination: Destination) => Promise<Flow>
  /** Makes the next `openFlow` connect anew. Calls keep the old connection until they end. */
  evictFlow: (destination: Destination) => void
  countConnections: () => number
  close: () => Promise<void>
}
