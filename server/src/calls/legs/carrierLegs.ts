import { randomUUID } from "node:crypto"

import { runInBackground } from "../../observability/backgroundTask"
import type { IncomingCall, SipCall, SipMedia } from "../../sip/sip.types"
import { changeAgentStates } from "../records/changeCallState"
import { storeLiveTask } from "../routing/ownership"
import { MEDIA_LOST } from "../task/outcomes"
import type { CarrierLeg, Task } from "../task/task.types"
import { handleTaskEvent } from "../task/updateTask"
import type { DecryptedTrunk } from "../trunks/trunkDirectory"
import { convertToCallOutcome, dropCarrierLeg } from "./dropCarrierLeg"

interface CarrierLegOptions {
  e164: string | null
  trunk: DecryptedTrunk
  /** The carrier's SDP offer. Without one, the leg makes its own. */
  remoteOffer?: string | null
}

/** Opens the leg's media. It joins the call in `dialCarrierLeg` or `attachIncomingCall`. */
export async function openCarrierLeg(
  task: Task,
  { e164, trunk, remoteOffer }: CarrierLegOptions,
): Promise<CarrierLeg> {
  const id = randomUUID()
  const media = task.media.addCarrierLeg({
    id,
    encryption: trunk.mediaEncryption,
    onMediaTimeout: () => dropLostLeg(task, id),
    onIdle: () => runInBackground(task.context.logger, "Probing a leg", () => probeLeg(task, id)),
  })
  try {
    const sipMedia: SipMedia = {
      localSdp: await (remoteOffer ? media.answerOffer(remoteOffer) : media.createOffer()),
      createOffer: media.createOffer,
      answerOffer: media.answerOffer,
      applyAnswer: media.acceptAnswer,
    }
    return {
      id,
      e164,
      trunk,
      status: "dialing",
      media,
      sipMedia,
      sipCall: null,
      incomingCall: null,
    }
  } catch (error) {
    media.close()
    throw error
  }
}

export function dialCarrierLeg(task: Task, leg: CarrierLeg, e164: string): SipCall {
  const createProgressHandler = (status: CarrierLeg["status"]) => () =>
    handleTaskEvent(task, () => advanceDialledLeg(task, leg, status))
  const sipCall = task.context.sip.placeCall({
    trunk: leg.trunk,
    callingUser: task.number.e164,
    calledUser: e164,
    media: leg.sipMedia,
    onRinging: createProgressHandler("ringing"),
    onEarlyMedia: createProgressHandler("early_media"),
    onAnswered: createProgressHandler("connected"),
  })
  attachSipCall(task, leg, sipCall)
  return sipCall
}

export function attachIncomingCall(task: Task, leg: CarrierLeg, incomingCall: IncomingCall): void {
  task.customerLeg = leg
  leg.status = "ringing"
  leg.incomingCall = incomingCall
  attachSipCall(task, leg, incomingCall)
}

/** Sends 200 OK to a customer whose call is still ringing. */
export function answerCustomer({ customerLeg }: Task): void {
  if (!customerLeg?.incomingCall || customerLeg.status === "connected") return
  customerLeg.incomingCall.answer(customerLeg.sipMedia, customerLeg.trunk)
  customerLeg.status = "connected"
}

export function listCarrierLegs({ customerLeg, externalLegs }: Task): CarrierLeg[] {
  return customerLeg ? [customerLeg, ...externalLegs] : externalLegs
}

export function closeCarrierLeg(task: Task, leg: CarrierLeg): void {
  leg.sipCall?.hangUp()
  leg.media.close()
  if (task.customerLeg === leg) task.customerLeg = null
  task.externalLegs = task.externalLegs.filter((other) => other !== leg)
}

/** The tenant's cap on concurrent calls is checked against the stored counts. */
export function storeCarrierLegCount(task: Task): void {
  if (task.isEnded) return
  task.writes.addRoutingWrite((routing) =>
    storeLiveTask(routing, task, listCarrierLegs(task).length),
  )
}

function findCarrierLeg(task: Task, id: string): CarrierLeg | undefined {
  return listCarrierLegs(task).find((leg) => leg.id === id)
}

function dropLostLeg(task: Task, id: string): void {
  const leg = findCarrierLeg(task, id)
  const outcome = { ...MEDIA_LOST, detail: { side: "carrier" } }
  if (leg) handleTaskEvent(task, () => dropCarrierLeg(task, leg, outcome))
}

/** Media alone cannot tell suppressed silence or hold from a carrier that has died. */
async function probeLeg(task: Task, id: string): Promise<void> {
  if (await findCarrierLeg(task, id)?.sipCall?.probeDialog()) return
  // Audio may have resumed while the probe waited for its response.
  if (await findCarrierLeg(task, id)?.media.isIdle()) dropLostLeg(task, id)
}

function attachSipCall(task: Task, leg: CarrierLeg, sipCall: SipCall): void {
  leg.sipCall = sipCall
  void sipCall.ended.then((sipCallEnd) => {
    if (!listCarrierLegs(task).includes(leg)) return
    handleTaskEvent(task, () => dropCarrierLeg(task, leg, convertToCallOutcome(sipCallEnd)))
  })
}

function advanceDialledLeg(task: Task, leg: CarrierLeg, status: CarrierLeg["status"]): void {
  // A 180 that follows a 183 must not replace the carrier's audio with our ringback.
  if (status === "ringing" && leg.status !== "dialing") return
  leg.status = status
  if (status === "connected") leg.media.startMediaTimeout()
  if (leg === task.customerLeg)
    changeAgentStates(task, status === "connected" ? "active" : "ringing")
}
