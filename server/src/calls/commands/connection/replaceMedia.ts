import { answerPhoneOffer } from "../../legs/agentLegs"
import type { AgentCall } from "../../task/taskLookups"

export async function replaceMedia(
  { leg }: AgentCall,
  { sdpOffer }: { sdpOffer: string },
): Promise<void> {
  if (sdpOffer === leg.negotiation.sdpOffer) return
  leg.negotiation = { sdpOffer, sdpAnswer: await answerPhoneOffer(leg.media, sdpOffer) }
}
