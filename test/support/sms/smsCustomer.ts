import type { SmsCarrier, SmsOutcome } from "../../../dev/carrier/sms/smsCarrier"
import { allocateCustomerE164 } from "./smsLine"

export type SmsCustomer = ReturnType<typeof createSmsCustomer>

/** A new customer's phone on the dev carrier, in a thread with `numberE164`. */
export function createSmsCustomer(carrier: SmsCarrier, numberE164: string) {
  const e164 = allocateCustomerE164()
  return {
    e164,
    sendText: (body: string) => carrier.sendText({ from: e164, to: numberE164, body }),
    setOutcome: (outcome: SmsOutcome) => carrier.setOutcome(e164, outcome),
    listReceivedBodies: () =>
      carrier.receivedTexts.filter(({ to }) => to === e164).map(({ body }) => body),
    countSubmissions: () => carrier.submissions.filter(({ to }) => to === e164).length,
  }
}
