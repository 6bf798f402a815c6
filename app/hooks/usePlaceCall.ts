import type { DialRequest } from "@/models/call/call.types"
import { showCallError } from "@/models/call/callNotices"
import { MicrophoneError } from "@/models/call/mediaLink"
import { playImpactHaptic } from "@/utils/haptics"

import { useAgentSession } from "./useAgentSession"
import { useCall } from "./useCall"
import { useIsOnline } from "./useIsOnline"
import { useRequirement } from "./useRequirement"

interface CallPlacement {
  /** False while offline or on another call. */
  canPlaceCall: boolean
  /** Asks for the microphone if it must, then starts the call, which opens In-call. */
  placeCall: (request: DialRequest) => void
}

export function usePlaceCall(): CallPlacement {
  const agentSession = useAgentSession()
  const isOnline = useIsOnline()
  const hasCall = useCall((state) => state.call !== null)
  const microphone = useRequirement("microphone")

  async function placeCall(request: DialRequest): Promise<void> {
    playImpactHaptic()
    const isBlocked = microphone.isDenied || (microphone.isMissing && !(await microphone.resolve()))
    if (isBlocked) showCallError(agentSession, new MicrophoneError("Permission is not granted"))
    else agentSession.callModel.placeCall(request)
  }

  return { canPlaceCall: isOnline && !hasCall, placeCall: (request) => void placeCall(request) }
}
