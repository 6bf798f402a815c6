import { CarrierEndpoint } from "../carrier/carrierEndpoint"
import type { MediaSettings } from "../media.types"
import { MediaError } from "../mediaError"
import type {
  EndpointAddress,
  EndpointEventHandler,
  EndpointInstance,
  LegCommands,
} from "../processMessages.types"
import { WebRtcEndpoint } from "../webrtc/webRtcEndpoint"
import type { LegEvents } from "./endpoint.types"
import { createPacketBatcher } from "./packetBatching"
import type { SessionRegistry } from "./sessionRegistry"

export function createLegCommands(
  sessions: SessionRegistry,
  settings: MediaSettings,
  emitEvent: EndpointEventHandler,
): LegCommands {
  const addPacketToBatch = createPacketBatcher()

  function createLegEvents(endpoint: EndpointInstance): LegEvents {
    const routeAudio = sessions.getRouter(endpoint.sessionId).createOutput(endpoint.id)
    return {
      onAudio(chunk) {
        addPacketToBatch()
        routeAudio(chunk)
      },
      onMediaTimeout: () => emitEvent(endpoint, { type: "mediaTimeout" }),
    }
  }

  function getCarrierLeg({ sessionId, id }: EndpointAddress): CarrierEndpoint {
    const leg = sessions.getRouter(sessionId).getEndpoint(id)
    if (leg instanceof CarrierEndpoint) return leg
    throw new MediaError("closed", `Media session ${sessionId} has no leg "${id}"`)
  }

  return {
    addWebRtcLeg(endpoint, codec) {
      const leg = new WebRtcEndpoint(settings, codec, createLegEvents(endpoint))
      sessions.getRouter(endpoint.sessionId).addEndpoint(endpoint.id, leg)
    },
    addCarrierLeg(endpoint, encryption) {
      const leg = new CarrierEndpoint(settings, encryption, {
        ...createLegEvents(endpoint),
        onIdle: () => emitEvent(endpoint, { type: "idle" }),
        onDtmf: (digit) => emitEvent(endpoint, { type: "dtmf", digit }),
      })
      sessions.getRouter(endpoint.sessionId).addEndpoint(endpoint.id, leg)
    },
    answerOffer(endpoint, sdpOffer) {
      const leg = sessions.getRouter(endpoint.sessionId).getEndpoint(endpoint.id)
      return (leg instanceof WebRtcEndpoint ? leg : getCarrierLeg(endpoint)).answerOffer(sdpOffer)
    },
    createOffer: (endpoint) => getCarrierLeg(endpoint).createOffer(),
    acceptAnswer: (endpoint, sdpAnswer) => getCarrierLeg(endpoint).acceptAnswer(sdpAnswer),
    startMediaTimeout: (endpoint) => getCarrierLeg(endpoint).startMediaTimeout(),
    isIdle: (endpoint) => getCarrierLeg(endpoint).isIdle,
    sendDtmf: (endpoint, digits) => getCarrierLeg(endpoint).dtmfSender.queueDigits(digits),
  }
}
