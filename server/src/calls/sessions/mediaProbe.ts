import type { CallContext } from "../callContext.types"
import { answerPhoneOffer } from "../legs/agentLegs"

const PROBE_LIFETIME_MS = 10_000

/** Lets a phone test its path to the media server. A session has one probe at a time. */
export function registerMediaProbe({ sockets, mediaPool }: CallContext): void {
  const closeProbeBySessionId = new Map<string, () => void>()

  sockets.addCommand("call.probeMedia", async ({ sdpOffer }, { sessionId }) => {
    closeProbeBySessionId.get(sessionId)?.()
    const mediaSession = mediaPool.createSession({ onFailure: closeProbe })
    const timer = setTimeout(closeProbe, PROBE_LIFETIME_MS).unref()
    closeProbeBySessionId.set(sessionId, closeProbe)

    function closeProbe(): void {
      clearTimeout(timer)
      closeProbeBySessionId.delete(sessionId)
      void mediaSession.close()
    }

    const leg = mediaSession.addWebRtcLeg({
      id: "probe",
      codec: "opus",
      onMediaTimeout: closeProbe,
    })
    return { sdpAnswer: await answerPhoneOffer(leg, sdpOffer) }
  })
}
