import { callRoutes } from "@jackfield/protocol/calls"

import { buildLiveCall, buildTenantNumber, CUSTOMER_E164 } from "../../../test/app/builders"
import { advanceTime, createTestApp, startTestApp } from "../../../test/app/testApp"
import { scriptCall, startActiveCall } from "../../../test/app/testCall"

describe("answering", () => {
  test("Answer pressed before the app started connects, with the TURN servers", async () => {
    const app = createTestApp()
    const call = scriptCall(app)
    app.socket.iceServers = [{ urls: ["turn:turn.test"], username: "user", credential: "secret" }]
    call.pressAnswer()
    await app.start()

    expect(call.getStatus()).toBe("active")
    expect(call.getMediaSession().iceServers).toEqual(app.socket.iceServers)
  })

  test("losing the race releases the microphone and says so", async () => {
    const app = await startTestApp()
    const call = scriptCall(app)
    app.socket.refuse("call.answer", { code: "conflict", reason: "offer_withdrawn" })
    call.pressAnswer()
    await advanceTime()

    expect(call.getMediaSession().isClosed).toBe(true)
    expect(app.adapters.callHost.endCall).toHaveBeenCalledWith(call.hostCallId, "failed")
    expect(app.listToasts()).toMatchObject([{ message: "That call is no longer ringing." }])
  })

  test("with no microphone, the offer is declined and settings are offered", async () => {
    const app = await startTestApp()
    const call = scriptCall(app)
    app.adapters.callMedia.createSession.mockRejectedValue(new Error("Permission denied"))
    call.pressAnswer()
    await advanceTime()

    expect(app.socket.listCommands("call.decline")).toEqual([{ offerId: call.offer.id }])
    expect(app.listToasts()).toMatchObject([{ action: { label: "Open settings" } }])
  })

  test("a restarted app rejoins its call, still muted", async () => {
    const { app, call, callModel } = await startActiveCall()
    callModel.setMuted(true)
    await advanceTime()
    await app.restart()

    expect(call.getStatus()).toBe("active")
    expect(call.getMediaSession()).toMatchObject({ isMuted: true, isClosed: false })
  })
})

describe("placing a call", () => {
  async function setUpCaller() {
    const app = await startTestApp()
    const { callModel } = app.session
    return {
      app,
      call: scriptCall(app),
      callModel,
      placeCall: () => callModel.placeCall({ to: CUSTOMER_E164 }),
    }
  }

  test("a double tap places one call", async () => {
    const { app, placeCall } = await setUpCaller()
    placeCall()
    placeCall()
    await advanceTime()

    expect(app.socket.listCommands("call.place")).toHaveLength(1)
  })

  test("the agent's default replaces a caller ID that they may not use", async () => {
    const app = createTestApp()
    const defaultNumber = buildTenantNumber()
    app.workspace.numbers.push(defaultNumber)
    app.agent.defaultNumberId = defaultNumber.id
    scriptCall(app)
    await app.start()
    app.session.callModel.placeCall({ to: CUSTOMER_E164, numberId: buildTenantNumber().id })
    await advanceTime()

    expect(app.socket.listCommands("call.place")).toMatchObject([{ numberId: defaultNumber.id }])
  })

  test("a call that the system refuses never reaches the server", async () => {
    const { app, call, placeCall } = await setUpCaller()
    app.adapters.callHost.startOutgoingCall.mockRejectedValue(new Error("In a cellular call"))
    placeCall()
    await advanceTime()

    expect(call.getStatus()).toBe("ended")
    expect(app.socket.listCommands("call.place")).toEqual([])
  })

  test("a call hung up while the socket is down is never placed", async () => {
    const { app, callModel, placeCall } = await setUpCaller()
    app.setOnline(false)
    placeCall()
    await advanceTime()
    callModel.hangUp()
    app.setOnline(true)
    await advanceTime()

    expect(app.socket.listCommands("call.place")).toEqual([])
  })

  test("a busy customer can be redialled", async () => {
    const { app, call, placeCall } = await setUpCaller()
    placeCall()
    await advanceTime()
    call.emitUpdate({ state: "ended", endReason: "busy" })
    const [toast] = app.listToasts()
    toast.action?.onPress()
    await advanceTime()

    expect(toast).toMatchObject({ message: "Busy", action: { label: "Redial" } })
    expect(app.socket.listCommands("call.place")).toHaveLength(2)
  })
})

describe("following the server", () => {
  test("a stale update is ignored", async () => {
    const { app, call } = await startActiveCall()
    const staleRecord = call.getRecord()
    call.emitUpdate({ state: "held" })
    app.socket.emit("call.updated", staleRecord)

    expect(call.getStatus()).toBe("held")
  })

  test("the end of another call is ignored", async () => {
    const { app, call } = await startActiveCall()
    app.socket.emit("call.updated", buildLiveCall({ state: "ended", revision: 99 }))

    expect(call.getStatus()).toBe("active")
  })

  test("a dropped socket shows as reconnecting and keeps the audio", async () => {
    const { app, call, callMedia } = await startActiveCall()
    app.socket.isReachable = false
    app.socket.dropConnections()
    await advanceTime(60_000)
    expect(call.getStatus()).toBe("reconnecting")

    app.socket.isReachable = true
    await advanceTime(15_000)
    expect(call.getStatus()).toBe("active")
    expect(callMedia.sessions).toMatchObject([{ isClosed: false }])
  })

  test.each(["ended", "active"] as const)(
    "a call missing from a snapshot is %s if its record is",
    async (state) => {
      const { app, call } = await startActiveCall()
      const storedCall = {
        ...call.getRecord(),
        state,
        recordingUrl: null,
        voicemailUrl: null,
        events: [],
      }
      app.server.handle(callRoutes.getCall, () => storedCall)
      app.socket.emit("call.snapshot", { call: null, offers: [] })
      await advanceTime()

      expect(call.getStatus()).toBe(state)
    },
  )
})

describe("hanging up", () => {
  test("releases the microphone without waiting for the server", async () => {
    const { app, call, callModel } = await startActiveCall()
    app.setOnline(false)
    callModel.hangUp()
    expect(call.getMediaSession().isClosed).toBe(true)

    app.setOnline(true)
    await advanceTime()
    expect(app.socket.listCommands("call.hangUp")).toHaveLength(1)
    expect(call.getStatus()).toBe("ended")
  })

  test("from the system's interface reaches the server", async () => {
    const { app, call, callHost } = await startActiveCall()
    callHost.emit({ type: "hungUp", hostCallId: call.hostCallId })
    await advanceTime()

    expect(app.socket.listCommands("call.hangUp")).toEqual([{ callId: call.getRecord().id }])
  })

  test("happens on sign-out", async () => {
    const { app, call } = await startActiveCall()
    await app.runtime.session.signOut()

    expect(call.getMediaSession().isClosed).toBe(true)
    expect(app.socket.listCommands("call.hangUp")).toHaveLength(1)
  })
})
