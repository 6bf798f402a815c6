import type { CommandResult } from "@jackfield/protocol/socket"

import type { CommandOptions } from "@/services/socket/socket.types"
import { waitForDelay } from "@/utils/backoff"

import type { CallContext, CurrentCall } from "../call.types"
import { showCallError } from "../callNotices"
import { applyCallUpdate } from "./applyCallUpdate"
import { hangUp, sendHangUp } from "./hangUp"
import { sendMuteIfChanged } from "./setMuted"
import { superviseMedia } from "./superviseMedia"

const ICE_SERVERS_TIMEOUT_MS = 3000

type SendOffer = (sdpOffer: string, options: CommandOptions) => Promise<CommandResult<"call.place">>

/** Negotiates the audio of `call` through `sendOffer`, and ends the call if that fails. */
export async function connectCall(
  context: CallContext,
  { media }: CurrentCall,
  sendOffer: SendOffer,
): Promise<void> {
  const { signal } = media

  async function exchangeSdp(sdpOffer: string): Promise<string> {
    const { call: record, sdpAnswer } = await sendOffer(sdpOffer, { isIdempotent: true, signal })
    // The agent may have hung up while the command was in flight.
    if (signal.aborted) await sendHangUp(context, record.id)
    else applyCallUpdate(context, record)
    return sdpAnswer
  }

  // After a cold start the socket has yet to deliver the TURN credentials. Otherwise nothing is
  // awaited here, so that the microphone opens while React renders In-call, not after.
  if (context.pendingIceServers)
    await Promise.race([context.pendingIceServers, waitForDelay(ICE_SERVERS_TIMEOUT_MS, signal)])
  if (signal.aborted) return
  try {
    await media.negotiate(context.store.getState().iceServers, exchangeSdp)
  } catch (error) {
    if (signal.aborted) return
    showCallError(context, error)
    return hangUp(context, "failed")
  }
  if (signal.aborted) return
  sendMuteIfChanged(context)
  superviseMedia(context)
}
