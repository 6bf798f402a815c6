export type TextEncoding =
  | "gsm"
  | "gsm_turkish"
  | "gsm_spanish"
  | "gsm_portuguese"
  | "latin1"
  | "cyrillic"
  | "hebrew"
  | "ucs2"

export interface EncodedText {
  encoding: TextEncoding
  payload: Buffer
}

export interface SmsAddress {
  value: string
  /** From the address's type of number (TON). */
  type: "international" | "national" | "other"
}

/** The position of a segment in a long message. */
export interface Concatenation {
  reference: number
  segmentCount: number
  /** Counts from 1. */
  sequence: number
}

export interface SmsSegment extends EncodedText {
  source: SmsAddress
  destination: SmsAddress
  /** Null for a message of one segment. */
  concatenation: Concatenation | null
}

export interface DeliveryReceipt {
  providerId: string
  /** The same id in hexadecimal, which some providers use when they accept a segment. */
  alternateProviderId: string | null
  outcome: "delivered" | "failed"
}

/** An address is E.164, a short code or an alphanumeric sender. */
export interface TextMessage {
  from: string
  to: string
  body: string
}

export type SubmitFailure = "rejected" | "invalid_number" | "provider_unavailable" | "link_lost"

export type SubmitResult =
  { isAccepted: true; providerId: string } | { isAccepted: false; failure: SubmitFailure }

export interface SmppAccount {
  /** The name that the provider's certificate must carry. */
  host: string
  /** The IP address to connect to. */
  address: string
  port: number
  transport: "tls" | "tcp"
  caCertificate: string | null
  systemId: string
  password: string
  maxSegmentsPerSecond: number
}

/** Called one at a time, in arrival order. The provider gets its response once a call settles. */
export interface DeliveryHandlers {
  storeSegment: (segment: SmsSegment) => Promise<"stored" | "unknown_destination">
  storeReceipt: (receipt: DeliveryReceipt) => Promise<void>
}
