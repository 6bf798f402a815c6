import PQueue from "p-queue"
import type { Logger } from "pino"

import type { SipMedia } from "../sip.types"
import type { CallLifetime } from "./callLifetime"

/** Runs a call's offers and answers one at a time. No promise rejects. */
export interface SdpNegotiation {
  /** Calls after the first do nothing. */
  setMedia: (media: SipMedia) => void
  /** The last description that we sent. */
  getLocalSdp: () => string | null
  /** Returns the answer to `offer`, a new offer if there is none, or null to refuse. */
  describeSession: (offer: string | null) => Promise<string | null>
  /** Ends the call if the answer is unusable. With null it only waits for earlier answers. */
  applyAnswer: (answer: string | null) => Promise<void>
}

export function createSdpNegotiation(lifetime: CallLifetime, logger: Logger): SdpNegotiation {
  const queue = new PQueue({ concurrency: 1 })
  let media: SipMedia | null = null
  let localSdp: string | null = null
  let lastAnswer: string | null = null

  async function describeSession(offer: string | null): Promise<string | null> {
    if (media === null || lifetime.signal.aborted) return null
    try {
      const sdp = await (offer === null ? media.createOffer() : media.answerOffer(offer))
      localSdp = sdp ?? localSdp
      if (offer === null) lastAnswer = null
      return sdp
    } catch (error) {
      logger.info({ err: error, sipCallId: lifetime.call.callId }, "Refused a change of media")
      return null
    }
  }

  async function applyAnswer(answer: string | null): Promise<void> {
    if (answer === null || answer === lastAnswer || lifetime.signal.aborted) return
    lastAnswer = answer
    try {
      await media?.applyAnswer(answer)
    } catch (error) {
      lifetime.endCall("incompatible_media", (error as Error).message)
    }
  }

  return {
    setMedia(initialMedia) {
      media ??= initialMedia
      localSdp ??= initialMedia.localSdp
    },
    getLocalSdp: () => localSdp,
    describeSession: (offer) => queue.add(() => describeSession(offer)),
    applyAnswer: (answer) => queue.add(() => applyAnswer(answer)),
  }
}
