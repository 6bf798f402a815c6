import type { CallOffer } from "@jackfield/protocol/calls"

import { buildOffer } from "../../../test/app/builders"
import { advanceTime, startTestApp, type TestApp } from "../../../test/app/testApp"
import { startActiveCall } from "../../../test/app/testCall"

async function startRinging() {
  const app = await startTestApp()
  const offer = buildOffer()
  app.socket.emit("call.offered", offer)
  return { app, offer, callHost: app.adapters.callHost }
}

function deliverPush(app: TestApp, offer: CallOffer) {
  app.adapters.pushGateway.emit({ type: "received", payload: { type: "call.offered", offer } })
  return advanceTime()
}

test("an offer by both socket and push is reported to the system once", async () => {
  const { app, offer, callHost } = await startRinging()
  await deliverPush(app, offer)

  expect(callHost.reportIncomingCall.mock.calls).toEqual([[offer]])
  expect(callHost.endCall).not.toHaveBeenCalled()
})

test("a pushed offer that the server still has keeps ringing", async () => {
  const app = await startTestApp()
  const offer = buildOffer()
  app.socket.snapshot.offers = [offer]
  await deliverPush(app, offer)

  expect(app.adapters.callHost.endCall).not.toHaveBeenCalled()
})

test("a push for a caller who has gone stops ringing", async () => {
  const app = await startTestApp()
  const offer = buildOffer()
  await deliverPush(app, offer)

  expect(app.adapters.callHost.endCall).toHaveBeenCalledWith(offer.id, "missed")
})

test("a withdrawn offer stops ringing, with its reason", async () => {
  const { app, offer, callHost } = await startRinging()
  app.socket.emit("call.offerWithdrawn", { offerId: offer.id, reason: "answered_elsewhere" })

  expect(callHost.endCall).toHaveBeenCalledWith(offer.id, "answered_elsewhere")
})

test("an offer withdrawn while the socket was down stops ringing", async () => {
  const { app, offer, callHost } = await startRinging()
  app.socket.dropConnections()
  await advanceTime(1000)

  expect(callHost.endCall).toHaveBeenCalledWith(offer.id, "missed")
})

test("a decline made while the socket is down reaches the server", async () => {
  const { app, offer, callHost } = await startRinging()
  app.socket.dropConnections()
  callHost.emit({ type: "declined", hostCallId: offer.id })
  await advanceTime()

  expect(app.socket.listCommands("call.decline")).toEqual([{ offerId: offer.id }])
})

test("a late push for the call in progress does not end it", async () => {
  const { app, call, callHost } = await startActiveCall()
  await deliverPush(app, call.offer)

  expect(callHost.endCall).not.toHaveBeenCalled()
})

test("signing out stops the ringing", async () => {
  const { app, offer, callHost } = await startRinging()
  await app.runtime.session.signOut()

  expect(callHost.endCall).toHaveBeenCalledWith(offer.id, "local")
})
