import { pino } from "pino"

import { trunks } from "../../../server/src/db/schema/carriers"
import type { IncomingCall, SipCall, SipMedia } from "../../../server/src/sip/sip.types"
import { startSipEndpoint } from "../../../server/src/sip/sipEndpoint"
import { CUSTOMER_E164 } from "../activityBuilders"
import { type RtpPhone, type RtpPhoneOptions, startRtpPhone } from "../audio/rtpPhone"
import { TEST_TONES_HZ } from "../audio/tones"
import type { TestTenant } from "../testTenant"
import { waitUntil } from "../waitUntil"

const HOST = "127.0.0.1"

export const [CUSTOMER_TONE_HZ] = TEST_TONES_HZ

export type TestCarrier = Awaited<ReturnType<typeof startTestCarrier>>
export type CallingCustomer = Awaited<ReturnType<TestCarrier["placeCall"]>>

export interface CustomerCallOptions extends Partial<RtpPhoneOptions> {
  /** As the carrier writes it. Null withholds it. */
  from?: string | null
}

/** A SIP carrier on loopback, with customers whose phones each play a tone. */
export async function startTestCarrier() {
  const incomingCalls: IncomingCall[] = []
  const endpoint = await startSipEndpoint({
    logger: pino({ level: "silent" }),
    host: HOST,
    port: 0,
    isPermittedDestination: (address) => address === HOST,
    onIncomingCall: (call) => void incomingCalls.push(call),
  })

  return {
    endpoint,
    /** The server's outbound calls that `receiveCall` has not yet taken. */
    incomingCalls,

    /** Gives the tenant a plain UDP trunk to this carrier. */
    createTrunk: (tenant: TestTenant, values: Partial<typeof trunks.$inferInsert> = {}) =>
      tenant.insertRow(trunks, {
        host: HOST,
        port: endpoint.port,
        transport: "udp",
        mediaEncryption: "none",
        ...values,
      }),

    /** A customer dials `to`. Resolves once the INVITE is on its way. */
    async placeCall(
      server: { sipPort: number },
      to: string,
      { from = CUSTOMER_E164, ...phoneOptions }: CustomerCallOptions = {},
    ) {
      const phone = await startRtpPhone({ toneHz: CUSTOMER_TONE_HZ, ...phoneOptions })
      const progress = { isRinging: false, isAnswered: false }
      const sipCall = endpoint.placeCall({
        trunk: { host: HOST, port: server.sipPort, transport: "udp" },
        callingUser: from,
        calledUser: to,
        media: createSipMedia(phone, phone.createOffer()),
        onRinging: () => (progress.isRinging = true),
        onAnswered: () => (progress.isAnswered = true),
      })
      return {
        ...createCustomer(phone, sipCall),
        progress,
        waitForRinging: () => waitUntil("the call rings", () => progress.isRinging),
        waitForAnswer: () => waitUntil("the call is answered", () => progress.isAnswered),
      }
    },

    /** Waits for the server's next outbound call. The customer's phone has not yet rung. */
    async receiveCall(phoneOptions: Partial<RtpPhoneOptions> = {}) {
      const call = await waitUntil("the carrier gets a call", () => incomingCalls.shift())
      const phone = await startRtpPhone({ toneHz: CUSTOMER_TONE_HZ, ...phoneOptions })
      let media: SipMedia | undefined
      const getMedia = () => (media ??= createSipMedia(phone, phone.answerOffer(call.offer ?? "")))
      return {
        ...createCustomer(phone, call),
        from: call.callingUser,
        to: call.calledUsers[0],
        ring: () => call.ring(),
        startEarlyMedia: () => call.startEarlyMedia(getMedia()),
        answer: () => call.answer(getMedia()),
        reject: (reason: Parameters<IncomingCall["reject"]>[0]) => call.reject(reason),
      }
    },

    close: endpoint.close,
  }
}

/** The result is an `AudioListener`. Its phone closes when the call ends. */
function createCustomer(phone: RtpPhone, sipCall: SipCall) {
  void sipCall.ended.then(() => phone.close())
  return {
    phone,
    toneHz: phone.toneHz,
    captureAudio: (durationMs: number) => phone.captureAudio(durationMs),
    ended: sipCall.ended,
    isEnded: () => sipCall.isEnded(),
    hangUp: () => sipCall.hangUp(),
  }
}

function createSipMedia(phone: RtpPhone, localSdp: string): SipMedia {
  return {
    localSdp,
    createOffer: () => phone.createOffer(),
    answerOffer: (offer) => phone.answerOffer(offer),
    applyAnswer: (answer) => phone.acceptAnswer(answer),
  }
}
