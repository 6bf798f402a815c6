import type { RejectReason, SipCallEndCause } from "../../../server/src/sip/sip.types"

/** What a customer's phone shows. Plain data, so that it can be sent to a page. */
export interface CustomerCallStatus {
  id: string
  /** From the customer's side: `incoming` is a call that an agent placed. */
  direction: "incoming" | "outgoing"
  /** Null when the number is withheld. */
  from: string | null
  to: string
  state: "dialling" | "ringing" | "connected" | "ended"
  endCause: SipCallEndCause | null
  receivedDigits: string
}

export interface CustomerCall {
  getStatus: () => CustomerCallStatus
  /** Makes a browser the customer's microphone and speaker, in any state. Returns the SDP answer. */
  connectBrowser: (sdpOffer: string) => Promise<string>
  /** `answer` and `reject` do nothing for an outgoing call. */
  answer: () => void
  reject: (reason: RejectReason) => void
  hangUp: () => void
}

export interface VoiceCarrier {
  /** The port of a trunk to this carrier: 127.0.0.1, UDP or TCP, no media encryption. */
  port: number
  /** Calls one of the server's numbers as a customer. */
  placeCall: (parties: { from: string | null; to: string }) => Promise<CustomerCall>
  /** The calls that have not ended, by id. */
  liveCalls: ReadonlyMap<string, CustomerCall>
  /** Reports each new call and each change to one. */
  onCallChange: (listener: (status: CustomerCallStatus) => void) => void
  stop: () => Promise<void>
}
