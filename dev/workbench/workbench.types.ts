import type { Mail } from "../../server/src/mail/mailer"
import type { TextMessage } from "../../server/src/smpp/smpp.types"
import type { CustomerCallStatus } from "../carrier/voice/voiceCarrier.types"

export interface LabelledNumber {
  e164: string
  label: string
}

export interface WorkbenchConfig {
  phoneUrl: string
  consoleUrl: string
  logins: { email: string; password: string; role: string; status: string }[]
  tenantNumbers: LabelledNumber[]
  customerNumbers: LabelledNumber[]
}

/** What has passed through the simulated peers, oldest first. */
export interface PeerActivity {
  calls: CustomerCallStatus[]
  texts: (TextMessage & { isFromCustomer: boolean })[]
  mails: Mail[]
  /** The customers to whom the carrier refuses texts. */
  rejectedNumbers: string[]
}

export type CustomerCommand =
  | { type: "placeCall"; from: string | null; to: string; sdpOffer: string }
  | { type: "answerCall"; callId: string; sdpOffer: string }
  | { type: "rejectCall" | "hangUp"; callId: string }
  | { type: "sendText"; text: TextMessage }
  | { type: "setTextRejection"; customerE164: string; isRejected: boolean }

export interface CustomerCommandResult {
  callId?: string
  sdpAnswer?: string
}
