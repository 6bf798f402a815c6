import { randomUUID } from "node:crypto"

import type { AudioRouteKind } from "@/services/callHost/callHost.types"

import { advanceTime } from "../../../test/app/testApp"
import { startActiveCall } from "../../../test/app/testCall"

const script = {
  id: randomUUID(),
  title: "Notice",
  durationMs: 5000,
  startedAt: new Date().toISOString(),
}

describe("mute", () => {
  test("takes effect on the phone while offline, and on the server afterwards", async () => {
    const { app, call, callModel, callHost } = await startActiveCall()
    app.setOnline(false)
    callModel.setMuted(true)
    expect(call.getMediaSession().isMuted).toBe(true)
    expect(callHost.setMuted).toHaveBeenCalledWith(call.hostCallId, true)

    await advanceTime(30_000)
    app.setOnline(true)
    await advanceTime()
    expect(call.getRecord().muted).toBe(true)
  })

  test("from the system reaches the microphone and the server", async () => {
    const { call, callHost } = await startActiveCall()
    callHost.emit({ type: "muteChanged", hostCallId: call.hostCallId, muted: true })
    await advanceTime()

    expect(call.getMediaSession().isMuted).toBe(true)
    expect(call.getRecord().muted).toBe(true)
  })

  test.each([true, false])("is on during a script, and %s again after it", async (isMuted) => {
    const { call, callModel } = await startActiveCall()
    callModel.setMuted(isMuted)
    call.emitUpdate({ script })
    expect(call.getMediaSession().isMuted).toBe(true)

    call.emitUpdate({ script: null })
    expect(call.getMediaSession().isMuted).toBe(isMuted)
  })
})

describe("hold", () => {
  test("tapped twice sends one command, and reaches the system", async () => {
    const { app, call, callModel, callHost } = await startActiveCall()
    callModel.setHeld(true)
    callModel.setHeld(true)
    await advanceTime()

    expect(app.socket.listCommands("call.setHeld")).toHaveLength(1)
    expect(callHost.setHeld.mock.calls).toEqual([[call.hostCallId, true]])
  })

  test("by the system, as for a cellular call, holds the customer", async () => {
    const { call, callHost } = await startActiveCall()
    callHost.emit({ type: "holdChanged", hostCallId: call.hostCallId, held: true })
    await advanceTime()

    expect(call.getStatus()).toBe("held")
    expect(callHost.setHeld).not.toHaveBeenCalled()
  })

  test("by the system during a transfer applies when the call comes back", async () => {
    const { call, callHost } = await startActiveCall()
    call.emitUpdate({ state: "transferring" })
    callHost.emit({ type: "holdChanged", hostCallId: call.hostCallId, held: true })
    call.emitUpdate({ state: "active" })
    await advanceTime()

    expect(call.getStatus()).toBe("held")
  })

  test("by the system while the socket is down applies when it reconnects", async () => {
    const { app, call, callHost } = await startActiveCall()
    app.socket.isReachable = false
    app.socket.dropConnections()
    callHost.emit({ type: "holdChanged", hostCallId: call.hostCallId, held: true })
    await advanceTime(20_000)
    app.socket.isReachable = true
    await advanceTime(15_000)

    expect(call.getStatus()).toBe("held")
  })

  test("when refused, says why and changes nothing", async () => {
    const { app, call, callModel, callHost } = await startActiveCall()
    app.socket.refuse("call.setHeld", { code: "conflict", reason: "invalid_state" })
    callModel.setHeld(true)
    await advanceTime()

    expect(call.getStatus()).toBe("active")
    expect(callHost.setHeld).not.toHaveBeenCalled()
    expect(app.listToasts()).toMatchObject([
      { message: "That isn't possible at this point in the call." },
    ])
  })
})

describe("hold in a conference", () => {
  const parties = (["customer", "agent", "external"] as const).map((kind) => ({
    id: randomUUID(),
    kind,
    name: null,
    e164: null,
    status: "connected" as const,
  }))

  test("leaves the system's call active, so the other parties can talk", async () => {
    const { call, callModel, callHost } = await startActiveCall({ parties })
    callModel.setHeld(true)
    await advanceTime()

    expect(call.getStatus()).toBe("held")
    expect(callHost.setHeld).not.toHaveBeenCalled()
  })

  test("resumes the system's call when a party joins a held call", async () => {
    const { call, callHost } = await startActiveCall()
    call.emitUpdate({ state: "held" })
    call.emitUpdate({ parties })

    expect(callHost.setHeld).toHaveBeenLastCalledWith(call.hostCallId, false)
  })

  test("by the system ends there and on the server with one Resume", async () => {
    const { call, callModel, callHost } = await startActiveCall({ parties })
    callHost.emit({ type: "holdChanged", hostCallId: call.hostCallId, held: true })
    await advanceTime()
    callModel.setHeld(false)
    await advanceTime()

    expect(call.getStatus()).toBe("active")
    expect(callHost.setHeld.mock.calls).toEqual([[call.hostCallId, false]])
  })

  test("by the system stays when a colleague resumes the customer", async () => {
    const { call, callHost } = await startActiveCall({ parties })
    callHost.emit({ type: "holdChanged", hostCallId: call.hostCallId, held: true })
    await advanceTime()
    call.emitUpdate({ state: "active" })

    expect(callHost.setHeld).not.toHaveBeenCalled()
  })
})

test("digits from the app and the system are sent in order", async () => {
  const { app, call, callModel, callHost } = await startActiveCall()
  callModel.sendDtmf("1")
  callModel.sendDtmf("1")
  callHost.emit({ type: "dtmfEntered", hostCallId: call.hostCallId, digits: "#" })
  await advanceTime()

  expect(app.socket.listCommands("call.sendDtmf").map(({ digits }) => digits)).toEqual([
    "1",
    "1",
    "#",
  ])
})

describe("when a headset disconnects", () => {
  async function startHeadsetCall() {
    const { callHost, callModel } = await startActiveCall()
    function emitRoutes(current: AudioRouteKind, headsets: AudioRouteKind[]) {
      const kinds: AudioRouteKind[] = ["earpiece", "speaker", ...headsets]
      const available = kinds.map((kind) => ({ kind, name: kind }))
      callHost.emit({ type: "audioRoutesChanged", routes: { current, available } })
    }
    emitRoutes("bluetooth", ["bluetooth"])
    return { callHost, callModel, emitRoutes }
  }

  test("audio moves to the earpiece, even if the system reports the speaker first", async () => {
    const { callHost, emitRoutes } = await startHeadsetCall()
    emitRoutes("speaker", ["bluetooth"])
    emitRoutes("speaker", [])

    expect(callHost.selectAudioRoute.mock.calls).toEqual([["earpiece"]])
  })

  test("audio stays on a speaker that the agent chose", async () => {
    const { callHost, callModel, emitRoutes } = await startHeadsetCall()
    callModel.selectAudioRoute("speaker")
    emitRoutes("speaker", ["bluetooth"])
    emitRoutes("speaker", [])

    expect(callHost.selectAudioRoute.mock.calls).toEqual([["speaker"]])
  })
})
