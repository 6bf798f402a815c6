import type { WebRtcLeg } from "../../media/media.types"
import { createCallError, isSdpError } from "../callErrors"
import { changeCallState } from "../records/changeCallState"
import { releaseAgent } from "../routing/ownership"
import { endTaskIfTooFewParties } from "../task/endTask"
import { AGENT_HUNG_UP, MEDIA_LOST, TRANSFERRED } from "../task/outcomes"
import type { AgentLeg, CallOutcome, Task } from "../task/task.types"
import { handleTaskEvent } from "../task/updateTask"
import { markRecorded, stopScriptPlayback } from "./customerAudio"
import { handOverCall, returnCallToSender } from "./transfers"

export type AgentMedia = Pick<AgentLeg, "id" | "media" | "negotiation">

/** Opens the phone's connection. The caller closes it if the agent does not go on to join. */
export async function openAgentMedia(
  task: Task,
  id: string,
  sdpOffer: string,
): Promise<AgentMedia> {
  const media = task.media.addWebRtcLeg({
    id,
    codec: task.tenant.phoneCodec,
    onMediaTimeout() {
      dropLeg()
      // An answer that the database has held up for this long has yet to add its leg.
      void task.commands.add(dropLeg)
    },
  })

  function dropLeg(): void {
    const leg = task.agentLegs.find((each) => each.media === media)
    if (leg) handleTaskEvent(task, () => leaveCall(task, leg, MEDIA_LOST))
  }

  try {
    const sdpAnswer = await answerPhoneOffer(media, sdpOffer)
    return { id, media, negotiation: { sdpOffer, sdpAnswer } }
  } catch (error) {
    media.close()
    throw error
  }
}

export async function answerPhoneOffer(media: WebRtcLeg, sdpOffer: string): Promise<string> {
  try {
    return await media.answerOffer(sdpOffer)
  } catch (error) {
    throw isSdpError(error) ? createCallError("invalid_sdp", error.message) : error
  }
}

export function addAgentLeg(
  task: Task,
  values: AgentMedia & Pick<AgentLeg, "record" | "agentName" | "session" | "queueName">,
): AgentLeg {
  const leg: AgentLeg = {
    ...values,
    isMuted: false,
    transferredByName: null,
    quality: { sampleCount: 0, mosSum: 0 },
  }
  task.agentLegs = [...task.agentLegs, leg]
  if (task.recorder) markRecorded(task, leg)
  return leg
}

/** Takes one agent off the call, and decides what becomes of the others. */
export function leaveCall(task: Task, leg: AgentLeg, outcome: CallOutcome): void {
  const { transfer } = task
  if (transfer?.sender === leg) {
    return handOverCall(task, transfer, outcome.state === "failed" ? outcome : TRANSFERRED)
  }
  endAgentLeg(task, leg, outcome)
  if (transfer?.receiver === leg) returnCallToSender(task, transfer, outcome.reason)
  endTaskIfTooFewParties(task, AGENT_HUNG_UP)
}

/** Closes the leg and its record, and frees the agent. */
export function endAgentLeg(task: Task, leg: AgentLeg, outcome: CallOutcome): void {
  if (task.script?.agentLegId === leg.id) stopScriptPlayback(task)
  leg.media.close()
  task.agentLegs = task.agentLegs.filter((other) => other !== leg)
  task.endedAgentLegs.push(leg)
  changeCallState(task, leg.record, outcome)
  task.writes.addRoutingWrite((routing) => releaseAgent(routing, leg.id))
}
