import type { Logger } from "pino"

export type SipTransport = "udp" | "tcp" | "tls"

/** The peer that calls are exchanged with. */
export interface Trunk {
  host: string
  /** Null looks `host` up in DNS SRV, and falls back to 5060 (5061 for TLS). */
  port: number | null
  /** Tried when `host` times out, refuses the connection or answers 503. */
  secondaryHost?: string | null
  secondaryPort?: number | null
  transport: SipTransport
  /** Addresses and CIDR ranges that may send calls. Empty allows the addresses of the hosts. */
  inboundAddresses?: readonly string[]
  username?: string | null
  password?: string | null
  registrationEnabled?: boolean
  /** PEM. Replaces the public certificate authorities for this trunk. */
  caCertificate?: string | null
}

/** `reason` is a sentence for an administrator. */
export type TrunkStatus = { status: "up"; reason: null } | { status: "down"; reason: string }

/** A call's side of SDP offer/answer. The stack calls one function at a time, in message order. */
export interface SipMedia {
  /** The first description to send: an offer, or the answer to `IncomingCall.offer`. */
  localSdp: string
  /** For a re-INVITE with no SDP, which is how some carriers end a hold. */
  createOffer: () => Promise<string> | string
  /** Answers a re-INVITE or UPDATE. Null or an error refuses it with 488, and the call goes on. */
  answerOffer: (offer: string) => Promise<string | null> | string | null
  /** Takes each new answer to our offer, from any message. Throwing ends the call. */
  applyAnswer: (answer: string) => Promise<void> | void
}

export type SipCallEndCause =
  /** `hangUp`, `reject`, or the endpoint closed. */
  | "local_hangup"
  /** BYE, or CANCEL of an incoming call. */
  | "remote_hangup"
  | "busy"
  | "no_answer"
  | "declined"
  | "unknown_number"
  /** The trunk refused the credentials, the caller ID or the destination. */
  | "forbidden"
  | "incompatible_media"
  /** No address of the trunk took the call: DNS, connection, certificate, timeout or 503. */
  | "trunk_unavailable"
  /** The peer of an answered call went silent: no ACK, or the session timer expired. */
  | "signalling_lost"
  | "failed"

export interface SipCallEnd {
  cause: SipCallEndCause
  /** For logs and call traces, such as "486 Busy Here". */
  detail?: string
}

/** No method throws, and each does nothing once the call has ended. */
export interface SipCall {
  /** The Call-ID header, which a carrier's support asks for. */
  callId: string
  /** Resolves once, however the call ends. Never rejects. */
  ended: Promise<SipCallEnd>
  isEnded: () => boolean
  /** Sends BYE, CANCEL or 480, whichever the call's state needs. */
  hangUp: () => void
  /** Sends OPTIONS within an answered call, and resolves to false if the peer has lost the call. */
  probeDialog: () => Promise<boolean>
}

export type RejectReason =
  | "forbidden"
  | "unknown_number"
  | "no_answer"
  | "busy"
  | "incompatible_media"
  | "service_unavailable"
  | "declined"

export interface IncomingCall extends SipCall {
  /**
   * Candidates for the dialled number as the carrier wrote it, best first: the Request-URI's user,
   * then To's. A registered trunk puts our contact in the former and the number in the latter.
   */
  calledUsers: string[]
  /** As the carrier wrote it, from P-Asserted-Identity or else From. Null when withheld. */
  callingUser: string | null
  /** Null for an INVITE with no SDP: `SipMedia.localSdp` must then be an offer. */
  offer: string | null
  /** Behind a trusted proxy, where the proxy received the INVITE from. */
  source: { address: string; transport: SipTransport }
  /** Whether `source` is one of the trunk's addresses. A TLS trunk never authorizes plain SIP. */
  isFromTrunk: (trunk: Trunk) => Promise<boolean>
  /** 180 Ringing. */
  ring: () => void
  /** 183 with SDP. Pass the same `media` to `answer` later. */
  startEarlyMedia: (media: SipMedia) => void
  /** `trunk` supplies the credentials and certificate authority for later requests, such as BYE. */
  answer: (media: SipMedia, trunk?: Trunk) => void
  /** In the type's order: 403, 404, 480, 486, 488, 503, 603. */
  reject: (reason: RejectReason) => void
}

export interface OutgoingCallOptions {
  trunk: Trunk
  /** Null withholds the caller's number. */
  callingUser: string | null
  calledUser: string
  media: SipMedia
  /** Each runs at most once; the last two after `media.applyAnswer` has finished. */
  onRinging?: () => void
  onEarlyMedia?: () => void
  onAnswered?: () => void
}

export interface TrunkMonitor {
  /** Removes the registration, if there is one. Waits at most two seconds for the trunk. */
  stop: () => Promise<void>
}

export interface SipEndpointOptions {
  logger: Logger
  /** The IP address to bind. */
  host: string
  /** UDP and TCP. With 0 the operating system chooses one number that is free for both. */
  port: number
  /** Accepts TLS connections. Connecting to a TLS trunk needs no identity. Both values are PEM. */
  tls?: { port: number; certificate: string; privateKey: string }
  /** The address or host name in Via and Contact, when peers cannot reach `host` directly. */
  publicHost?: string
  /** Addresses and CIDR ranges of edge proxies whose X-Jackfield-Source header is believed. */
  trustedProxies?: readonly string[]
  /** Asked for each IP address before a request is sent or a connection is opened to it. */
  isPermittedDestination: (address: string) => boolean
  /** Runs after 100 Trying has been sent. If it throws, the call is rejected with 500. */
  onIncomingCall: (call: IncomingCall) => Promise<void> | void
}

/** Started by `startSipEndpoint` in sipEndpoint.ts. It serves as either end of a trunk. */
export interface SipEndpoint {
  port: number
  tlsPort: number | null
  placeCall: (options: OutgoingCallOptions) => SipCall
  /** One OPTIONS exchange. */
  probeTrunk: (trunk: Trunk) => Promise<TrunkStatus>
  /**
   * Keeps the trunk registered when `registrationEnabled`, and probes it with OPTIONS. Reports the
   * first status and each change.
   */
  monitorTrunk: (trunk: Trunk, onStatusChange: (status: TrunkStatus) => unknown) => TrunkMonitor
  /** What the endpoint holds now. All fall to zero soon after the last call. */
  countResources: () => { dialogCount: number; transactionCount: number; connectionCount: number }
  /** Answers new INVITEs and OPTIONS with 503, so that carriers and proxies use another node. */
  refuseNewCalls: () => void
  /** Hangs up every call, stops every monitor and closes the sockets. */
  close: () => Promise<void>
}
