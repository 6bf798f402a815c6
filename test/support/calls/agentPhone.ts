import { randomUUID } from "node:crypto"

import type { CallOffer, LiveCall } from "@jackfield/protocol/calls"
import type { CallState } from "@jackfield/protocol/callStates"
import type {
  CommandPayload,
  CommandResult,
  CommandType,
  EventPayload,
} from "@jackfield/protocol/socket"

import { startWebRtcPhone } from "../audio/webRtcPhone"
import { connectSocket } from "../socketClient"
import { signInAgent, type TestAgent } from "../testTenant"
import { waitUntil } from "../waitUntil"

type InCallCommandType = {
  [Type in CommandType]: CommandPayload<Type> extends { callId: string } ? Type : never
}[CommandType]

export type AgentPhone = Awaited<ReturnType<typeof connectAgentPhone>>

/** A signed-in device that plays a tone over WebRTC. The result is an `AudioListener`. */
export async function connectAgentPhone(serverUrl: string, agent: TestAgent, toneHz: number) {
  const { api, accessToken, refreshToken } = await signInAgent(serverUrl, agent)
  const media = startWebRtcPhone({ toneHz })
  const handledOfferIds = new Set<string>()

  async function openSocket(url: string) {
    const socket = await connectSocket(url, accessToken)
    await socket.waitForEvent("call.snapshot")
    return socket
  }

  async function joinCall({ call, sdpAnswer }: { call: LiveCall; sdpAnswer: string }) {
    phone.callId = call.id
    await media.acceptAnswer(sdpAnswer)
    return call
  }

  async function takeOffer(offer?: { id: string }): Promise<string> {
    const { id } = offer ?? (await phone.waitForOffer())
    handledOfferIds.add(id)
    return id
  }

  const phone = {
    agent,
    api,
    refreshToken,
    media,
    toneHz,
    socket: await openSocket(serverUrl),
    /** The latest call that this phone placed or answered. Before the first, it names no call. */
    callId: randomUUID() as string,
    /** Names this agent in a transfer or conference. */
    target: { kind: "agent", agentId: agent.id } as const,
    captureAudio: (durationMs: number) => media.captureAudio(durationMs),

    /** The offer that is ringing now, if any. */
    findOffer(): CallOffer | undefined {
      let offer: CallOffer | undefined
      for (const { type, payload } of phone.socket.events) {
        if (type === "call.snapshot") offer = payload.offers[0]
        if (type === "call.offered") offer = payload
        if (type === "call.offerWithdrawn" && payload.offerId === offer?.id) offer = undefined
      }
      return offer && !handledOfferIds.has(offer.id) ? offer : undefined
    },
    waitForOffer: (): Promise<CallOffer> =>
      waitUntil(`${agent.displayName} has an offer`, phone.findOffer),

    /** The latest update of the current call. */
    findCall(): LiveCall | undefined {
      const updates = phone.socket.events.flatMap(({ type, payload }) =>
        type === "call.updated" && payload.id === phone.callId ? [payload] : [],
      )
      return updates.toSorted((left, right) => left.revision - right.revision).at(-1)
    },
    waitForCall: (matches: (call: LiveCall) => unknown): Promise<LiveCall> =>
      waitUntil(`the call of ${agent.displayName} matches ${matches}`, () => {
        const call = phone.findCall()
        return call && matches(call) ? call : undefined
      }),
    waitForState: (state: CallState): Promise<LiveCall> =>
      phone.waitForCall((call) => call.state === state),

    async placeCall(to: string, number: { id: string }): Promise<LiveCall> {
      const payload = {
        callId: randomUUID(),
        to,
        numberId: number.id,
        sdpOffer: media.createOffer(),
      }
      return joinCall(await phone.socket.sendCommand("call.place", payload))
    },
    /** Without `offer`, waits for one. */
    async answerCall(offer?: { id: string }): Promise<LiveCall> {
      const payload = { offerId: await takeOffer(offer), sdpOffer: media.createOffer() }
      return joinCall(await phone.socket.sendCommand("call.answer", payload))
    },
    async declineCall(offer?: { id: string }): Promise<void> {
      await phone.socket.sendCommand("call.decline", { offerId: await takeOffer(offer) })
    },
    /** Sends a command about the current call. */
    sendCommand<Type extends InCallCommandType>(
      type: Type,
      payload?: Omit<CommandPayload<Type>, "callId">,
    ): Promise<CommandResult<Type>> {
      return phone.socket.sendCommand(type, { callId: phone.callId, ...payload } as never)
    },
    hangUp: async (): Promise<LiveCall> => (await phone.sendCommand("call.hangUp")).call,
    /** Makes a new peer connection, as a change of network does. */
    async replaceMedia(): Promise<LiveCall> {
      return joinCall(
        await phone.sendCommand("call.replaceMedia", { sdpOffer: media.createOffer() }),
      )
    },
    /** Opens a new socket, perhaps to another node, and resolves to its snapshot. */
    async reconnect(url = serverUrl): Promise<EventPayload<"call.snapshot">> {
      phone.socket.close()
      phone.socket = await openSocket(url)
      return phone.socket.waitForEvent("call.snapshot")
    },
    close(): void {
      phone.socket.close()
      media.close()
    },
  }
  return phone
}
