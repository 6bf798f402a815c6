import type { IceServer } from "@jackfield/protocol/calls"

import type { MediaConnectionState } from "@/services/callMedia/callMedia.types"
import { waitForDelay } from "@/utils/backoff"

import type { SessionContext } from "../session/session.types"

export const PROBE_TIMEOUT_MS = 8000
const POLL_INTERVAL_MS = 200

export interface MediaPath {
  isReachable: boolean
  roundTripMs: number | null
}

/**
 * Opens a real WebRTC connection to the media server, because a network can pass HTTPS and still
 * block call audio. Rejects if the server could not be asked for one.
 */
export async function probeMediaPath(
  { adapters, socket }: Pick<SessionContext, "adapters" | "socket">,
  iceServers: IceServer[],
  signal: AbortSignal,
): Promise<MediaPath> {
  const connection: { state: MediaConnectionState } = { state: "connecting" }
  const session = await adapters.callMedia.createProbeSession({
    iceServers,
    onStateChange: (state) => (connection.state = state),
  })

  try {
    const { sdpAnswer } = await socket.sendCommand(
      "call.probeMedia",
      { sdpOffer: session.sdpOffer },
      { signal },
    )
    await session.acceptAnswer(sdpAnswer)

    const deadline = Date.now() + PROBE_TIMEOUT_MS
    while (connection.state !== "failed" && Date.now() < deadline && !signal.aborted) {
      await waitForDelay(POLL_INTERVAL_MS, signal)
      const { quality } = await session.readStatistics()
      if (connection.state === "connected" && quality)
        return { isReachable: true, roundTripMs: quality.roundTripMs }
    }
    return { isReachable: false, roundTripMs: null }
  } finally {
    session.close()
  }
}
