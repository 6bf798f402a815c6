import type { MediaPool } from "../../../server/src/media/media.types"
import type { SipMedia } from "../../../server/src/sip/sip.types"

const TRUNK_ID = "trunk"
const BROWSER_ID = "browser"

/** Joins a call's RTP to a browser's WebRTC. Until a browser connects, the customer is silent. */
export interface CustomerAudio {
  /** `offer` is the server's, or null to make our own. */
  createSipMedia: (offer: string | null) => Promise<SipMedia>
  connectBrowser: (sdpOffer: string) => Promise<string>
  close: () => Promise<void>
}

export function createCustomerAudio(
  mediaPool: MediaPool,
  events: { onDtmf: (digit: string) => void; onFailure: () => void },
): CustomerAudio {
  const session = mediaPool.createSession({ onFailure: events.onFailure })
  // A customer stays on the line through silence, so that the server's own timeouts can be tried.
  const onMediaTimeout = (): void => undefined
  const trunkLeg = session.addCarrierLeg({
    id: TRUNK_ID,
    encryption: "none",
    onDtmf: events.onDtmf,
    onMediaTimeout,
  })
  session.setRoutes({ [TRUNK_ID]: [BROWSER_ID], [BROWSER_ID]: [TRUNK_ID] })

  return {
    createSipMedia: async (offer) => ({
      localSdp: await (offer === null ? trunkLeg.createOffer() : trunkLeg.answerOffer(offer)),
      createOffer: trunkLeg.createOffer,
      answerOffer: trunkLeg.answerOffer,
      applyAnswer: trunkLeg.acceptAnswer,
    }),
    connectBrowser: (sdpOffer) =>
      session.addWebRtcLeg({ id: BROWSER_ID, codec: "g711", onMediaTimeout }).answerOffer(sdpOffer),
    close: () => session.close(),
  }
}
