import { randomUUID } from "node:crypto"
import { once } from "node:events"
import net, { type AddressInfo } from "node:net"
import tls from "node:tls"

import type { Pdu } from "smpp"

import { buildSegmentPdus, parseSegmentPdu } from "../../../server/src/smpp/segmentPdu"
import type { TextMessage } from "../../../server/src/smpp/smpp.types"
import { smpp } from "../../../server/src/smpp/smppLibrary"
import { createSmppSession, type SmppSession } from "../../../server/src/smpp/smppSession"
import { type CarrierAccount, createCarrierAccount, type SmsAccountOptions } from "./carrierAccount"
import { createTextAssembler, formatAddress } from "./textAssembler"

const ESM_CLASS_RECEIPT = 0x04

/** What the carrier does with a segment. `no_response` takes it but never answers the submit_sm. */
export type SmsOutcome =
  "deliver" | "reject" | "throttle" | "undeliverable" | "no_receipt" | "no_response"

const REFUSAL_STATUSES: Partial<Record<SmsOutcome, number>> = {
  reject: smpp.errors.ESME_RSUBMITFAIL,
  throttle: smpp.errors.ESME_RTHROTTLED,
}
const RECEIPT_STATES: Partial<Record<SmsOutcome, string>> = {
  deliver: "DELIVRD",
  undeliverable: "UNDELIV",
}

export interface SmsCarrier {
  port: number
  /** The texts that reached a customer, oldest first. */
  receivedTexts: TextMessage[]
  /** Every submit_sm, oldest first. */
  submissions: { to: string; outcome: SmsOutcome }[]
  addAccount: (options: SmsAccountOptions) => CarrierAccount
  onText: (listener: (text: TextMessage) => void) => void
  /** Applies to every later segment for that customer. The default is `deliver`. */
  setOutcome: (customerE164: string, outcome: SmsOutcome) => void
  /** Texts a tenant's number as a customer. Resolves once the server has acknowledged it all. */
  sendText: (text: TextMessage) => Promise<{ wasRepeated: boolean }>
  stop: () => Promise<void>
}

/** An SMPP provider on loopback. */
export async function startSmsCarrier({
  port = 0,
  tlsOptions,
}: { port?: number; tlsOptions?: tls.TlsOptions } = {}): Promise<SmsCarrier> {
  const accounts: CarrierAccount[] = []
  const sockets = new Set<net.Socket>()
  const outcomeByCustomer = new Map<string, SmsOutcome>()
  const submissions: SmsCarrier["submissions"] = []
  const receivedTexts: TextMessage[] = []
  const textListeners: ((text: TextMessage) => void)[] = [(text) => receivedTexts.push(text)]
  const assembleText = createTextAssembler()
  let sentTextCount = 0

  function handleBind(session: SmppSession, request: Pdu): void {
    const account = accounts.find(
      ({ systemId, password }) => systemId === request.system_id && password === request.password,
    )
    session.sendResponse(request, account ? {} : { command_status: smpp.errors.ESME_RINVPASWD })
    account?.addBoundSession(session)
  }

  function handleSubmit(session: SmppSession, request: Pdu): void {
    const segment = parseSegmentPdu(request)
    const to = formatAddress(segment.destination)
    const outcome = outcomeByCustomer.get(to) ?? "deliver"
    submissions.push({ to, outcome })
    if (outcome in REFUSAL_STATUSES)
      return session.sendResponse(request, { command_status: REFUSAL_STATUSES[outcome] })

    const text = outcome === "undeliverable" ? null : assembleText(segment)
    if (text) for (const listener of textListeners) listener(text)
    const providerId = randomUUID()
    if (outcome !== "no_response") session.sendResponse(request, { message_id: providerId })
    if (outcome in RECEIPT_STATES) {
      const receiptText = `id:${providerId} sub:001 stat:${RECEIPT_STATES[outcome]} err:000`
      const account = accounts.find(({ boundSessions }) => boundSessions.has(session))
      void account?.deliverPdu({
        esm_class: ESM_CLASS_RECEIPT,
        short_message: Buffer.from(receiptText),
      })
    }
  }

  function acceptConnection(socket: net.Socket): void {
    sockets.add(socket.on("close", () => sockets.delete(socket)))
    const session: SmppSession = createSmppSession(socket, {
      bind_transceiver: (request) => handleBind(session, request),
      submit_sm: (request) => handleSubmit(session, request),
    })
  }

  const server = tlsOptions
    ? tls.createServer(tlsOptions, acceptConnection)
    : net.createServer(acceptConnection)
  await once(server.listen(port, "127.0.0.1"), "listening")

  return {
    port: (server.address() as AddressInfo).port,
    receivedTexts,
    submissions,
    addAccount(options) {
      const account = createCarrierAccount(options)
      accounts.unshift(account)
      return account
    },
    onText: (listener) => textListeners.push(listener),
    setOutcome: (customerE164, outcome) => outcomeByCustomer.set(customerE164, outcome),
    async sendText(text) {
      const account = accounts.find(({ numbers }) => numbers.includes(text.to))
      if (!account) throw new Error(`No SMS account has the number ${text.to}`)
      let wasRepeated = false
      for (const fields of buildSegmentPdus(text, sentTextCount++ % 256)) {
        if ((await account.deliverPdu(fields)).attemptCount > 1) wasRepeated = true
      }
      return { wasRepeated }
    },
    async stop() {
      for (const socket of sockets) socket.destroy()
      await once(server.close(), "close")
    },
  }
}
