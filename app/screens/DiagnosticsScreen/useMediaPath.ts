import { useQuery } from "@tanstack/react-query"
import { useStore } from "zustand"

import { useAgentSession } from "@/hooks/useAgentSession"
import { useCall } from "@/hooks/useCall"
import { useIsScreenVisible } from "@/hooks/useIsScreenVisible"
import type { CurrentCall } from "@/models/call/call.types"
import { type MediaPath, probeMediaPath } from "@/models/diagnostics/mediaProbe"

const PROBE_INTERVAL_MS = 5000

export interface MediaPathStatus {
  /** Undefined while there is no current measurement. */
  mediaPath: MediaPath | undefined
  isProbing: boolean
}

/** Measures the live call if there is one, and otherwise probes while the screen is visible. */
export function useMediaPath(): MediaPathStatus {
  const agentSession = useAgentSession()
  const { call, isSocketConnected, iceServers } = useCall((state) => state)
  const network = useStore(agentSession.connectivity.store, (state) => state.network)
  const isVisible = useIsScreenVisible()
  const canProbe = isSocketConnected && network?.isOnline !== false && !call

  const probe = useQuery({
    // A result says nothing about another network.
    queryKey: ["diagnostics", "mediaPath", network?.connectionType],
    queryFn: ({ signal }) => probeMediaPath(agentSession, iceServers, signal),
    enabled: canProbe && isVisible,
    refetchInterval: PROBE_INTERVAL_MS,
    gcTime: 0,
    meta: { persistence: "none" },
  })

  if (call) return { mediaPath: getCallMediaPath(call), isProbing: true }
  return {
    mediaPath: canProbe && probe.isSuccess ? probe.data : undefined,
    isProbing: canProbe && probe.isFetching,
  }
}

function getCallMediaPath({ isMediaInterrupted, quality }: CurrentCall): MediaPath | undefined {
  if (isMediaInterrupted) return { isReachable: false, roundTripMs: null }
  return quality ? { isReachable: true, roundTripMs: quality.roundTripMs } : undefined
}
