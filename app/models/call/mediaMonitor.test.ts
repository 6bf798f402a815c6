import { advanceTime } from "../../../test/app/testApp"
import { startActiveCall } from "../../../test/app/testCall"

test("a change of network swaps the peer connection once, and keeps it muted", async () => {
  const { call, callModel, callMedia, device } = await startActiveCall()
  callModel.setMuted(true)
  call.getMediaSession().emitState("failed")
  device.emitNetwork({ isOnline: true, connectionType: "cellular" })
  expect(call.getStatus()).toBe("reconnecting")

  await advanceTime(3000)
  expect(call.getStatus()).toBe("active")
  expect(callMedia.sessions).toMatchObject([{ isClosed: true }, { isClosed: false, isMuted: true }])
})

test("a call recovers from 8 s without a network", async () => {
  const { app, call, callMedia } = await startActiveCall()
  callMedia.path.isReceiving = false
  app.setOnline(false)
  await advanceTime(8000)
  expect(call.getStatus()).toBe("reconnecting")

  callMedia.path.isReceiving = true
  app.setOnline(true)
  await advanceTime(30_000)
  expect(call.getStatus()).toBe("active")
})

test("a call survives a connection that drops briefly every second", async () => {
  const { call, callHost } = await startActiveCall()

  for (let second = 0; second < 12; second++) {
    await advanceTime(900)
    call.getMediaSession().emitState("disconnected")
    await advanceTime(100)
    call.getMediaSession().emitState("connected")
  }

  expect(callHost.endCall).not.toHaveBeenCalled()
})

test("12 s without media fails the call on the phone alone, and offers Redial", async () => {
  const { app, call, callMedia, callHost } = await startActiveCall()
  callMedia.path.isReceiving = false
  await advanceTime(12_000)

  expect(callHost.endCall).toHaveBeenCalledWith(call.hostCallId, "failed")
  expect(callMedia.sessions.every((session) => session.isClosed)).toBe(true)
  expect(app.socket.listCommands("call.hangUp")).toEqual([])
  expect(app.listToasts()).toMatchObject([{ detail: "Network lost", action: { label: "Redial" } }])
})

test("a withheld caller cannot be redialled", async () => {
  const { app, callMedia } = await startActiveCall({ customerE164: null })
  callMedia.path.isReceiving = false
  await advanceTime(12_000)

  expect(app.listToasts()).toMatchObject([{ message: "Call failed", action: undefined }])
})

test("packet loss lowers the score and is reported to the server", async () => {
  const { app, callModel, callMedia } = await startActiveCall()
  const getMos = () => callModel.store.getState().call?.quality?.mos
  await advanceTime(1000)
  expect(getMos()).toBeGreaterThan(4)

  callMedia.path.quality = { roundTripMs: 40, jitterMs: 30, lossRatio: 0.125 }
  await advanceTime(5000)
  expect(getMos()).toBeLessThan(3.6)
  expect(app.socket.listCommands("call.reportQuality").at(-1)?.sample).toEqual(
    callMedia.path.quality,
  )
})
