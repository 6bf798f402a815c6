import type { CallState } from "@jackfield/protocol/callStates"

import {
  type EndpointId,
  HOLD_MUSIC_ID,
  RINGBACK_ID,
  type RoutingTable,
} from "../../media/media.types"
import type { CarrierLeg } from "./task.types"

export const CALL_RECORDER_ID = "recording"
export const VOICEMAIL_PROMPT_ID = "voicemailPrompt"
export const VOICEMAIL_RECORDER_ID = "voicemail"

type CarrierLegState = Pick<CarrierLeg, "id" | "status">

/** The part of a task that decides who hears whom. */
export interface AudioState {
  customerLeg: CarrierLegState | null
  externalLegs: CarrierLegState[]
  agentLegs: { id: string; isMuted: boolean; record: { state: CallState } }[]
  transfer: { receiver: object | null } | null
  script: { id: string; agentLegId: string } | null
  recorder: object | null
  voicemail: object | null
}

export function deriveAudioRoutes(state: AudioState): RoutingTable {
  const { customerLeg } = state
  if (!customerLeg) return deriveConversationRoutes(state, [])
  if (customerLeg.status !== "connected") return deriveRingingRoutes(state, customerLeg)
  if (state.voicemail) {
    return { [customerLeg.id]: [VOICEMAIL_PROMPT_ID], [VOICEMAIL_RECORDER_ID]: [customerLeg.id] }
  }
  if (isCustomerHeld(state)) {
    return { ...deriveConversationRoutes(state, []), [customerLeg.id]: [HOLD_MUSIC_ID] }
  }

  const routes = deriveConversationRoutes(state, [customerLeg.id])
  if (!state.recorder) return routes
  // The recording is what the customer says and hears, so it pauses whenever they are held.
  return { ...routes, [CALL_RECORDER_ID]: [customerLeg.id, ...(routes[customerLeg.id] ?? [])] }
}

function isCustomerHeld({ agentLegs }: AudioState): boolean {
  return agentLegs.length === 0 || agentLegs.some((leg) => leg.record.state !== "active")
}

function deriveRingingRoutes(state: AudioState, customerLeg: CarrierLegState): RoutingTable {
  if (customerLeg.status === "dialing") return {}
  const sourceId = customerLeg.status === "early_media" ? customerLeg.id : RINGBACK_ID
  return Object.fromEntries(state.agentLegs.map((leg) => [leg.id, [sourceId]]))
}

/** The agents, the outside parties and `customerIds` each hear every speaker but themselves. */
function deriveConversationRoutes(state: AudioState, customerIds: EndpointId[]): RoutingTable {
  const { agentLegs, externalLegs, script, transfer } = state
  const carrierIds = [
    ...customerIds,
    ...externalLegs.filter((leg) => leg.status === "connected").map((leg) => leg.id),
  ]
  const speakingAgentLegs = agentLegs.filter((leg) => !leg.isMuted && leg.id !== script?.agentLegId)

  const sourceIds = [...carrierIds, ...speakingAgentLegs.map((leg) => leg.id)]
  if (script) sourceIds.push(script.id)
  if (transfer && !transfer.receiver) sourceIds.push(RINGBACK_ID)

  const listenerIds = [...carrierIds, ...agentLegs.map((leg) => leg.id)]
  return Object.fromEntries(
    listenerIds.map((listenerId) => [listenerId, sourceIds.filter((id) => id !== listenerId)]),
  )
}
