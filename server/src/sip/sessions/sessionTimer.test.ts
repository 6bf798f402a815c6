import { expect, vi } from "vitest"

import { connectIncomingCall, test } from "../../../../test/support/sip/endpointTest"

const PEER_REFRESHES = { "Supported": "timer", "Session-Expires": "90" }
const ENDPOINT_REFRESHES = { "Supported": "timer", "Session-Expires": "90;refresher=uas" }

test("a call with no session timer stays up", async ({ endpoint, peer }) => {
  const { call } = await connectIncomingCall(endpoint, peer)
  await vi.advanceTimersByTimeAsync(8 * 60 * 60 * 1000)
  expect(call.isEnded()).toBe(false)
})

test("a session lasts while the peer refreshes it", async ({ endpoint, peer }) => {
  const { call, dialog } = await connectIncomingCall(endpoint, peer, PEER_REFRESHES)
  expect(dialog.getHeader("Session-Expires")).toBe("90;refresher=uac")

  await vi.advanceTimersByTimeAsync(45_000)
  peer.sendDialogRequest(dialog, "2 UPDATE", { headers: PEER_REFRESHES })
  await peer.waitForMessage("200 UPDATE")
  await vi.advanceTimersByTimeAsync(59_000)
  expect(call.isEnded()).toBe(false)

  await vi.advanceTimersByTimeAsync(1000)
  await peer.waitForMessage("BYE")
  expect(await call.ended).toMatchObject({ cause: "signalling_lost" })
})

test("the endpoint refreshes by UPDATE where the peer allows it", async ({ endpoint, peer }) => {
  const headers = { ...ENDPOINT_REFRESHES, Allow: "INVITE, UPDATE" }
  const { call } = await connectIncomingCall(endpoint, peer, headers)
  for (let refreshCount = 0; refreshCount < 3; refreshCount++) {
    await vi.advanceTimersByTimeAsync(45_000)
    const update = await peer.waitForMessage("UPDATE")
    const sessionExpires = update.getHeader("Session-Expires")
    peer.sendResponse(update, "200 OK", { headers: { "Session-Expires": sessionExpires } })
    await peer.takeUnreadMessages()
  }
  expect(call.isEnded()).toBe(false)
})

test("the endpoint otherwise refreshes by re-INVITE", async ({ endpoint, peer, trunk }) => {
  endpoint.dialTrunk(trunk)
  const content = { headers: { "Session-Expires": "90;refresher=uac" }, body: "answer" }
  peer.sendResponse(await peer.waitForMessage("INVITE"), "200 OK", content)
  await peer.waitForMessage("ACK")

  await vi.advanceTimersByTimeAsync(45_000)
  const refresh = await peer.waitForMessage("INVITE")
  expect(refresh.body).toBe("local sdp")
  peer.sendResponse(refresh, "200 OK", content)
  expect((await peer.waitForMessage("ACK")).getHeader("CSeq")).toBe("2 ACK")
})

test("a refresh that crosses the peer's re-INVITE is retried", async ({ endpoint, peer }) => {
  const { dialog } = await connectIncomingCall(endpoint, peer, ENDPOINT_REFRESHES)
  await vi.advanceTimersByTimeAsync(45_000)
  const refresh = await peer.waitForMessage("INVITE")
  peer.sendDialogRequest(dialog, "2 INVITE", { body: "hold" })
  peer.sendResponse(refresh, "491 Request Pending")
  expect(await peer.takeUnreadMessages()).toEqual(["491 INVITE", "ACK"])

  await vi.advanceTimersByTimeAsync(4000)
  expect((await peer.waitForMessage("INVITE")).getHeader("CSeq")).toBe("2 INVITE")
})

test("a refresh of a call that the peer has forgotten ends it", async ({ endpoint, peer }) => {
  const { call } = await connectIncomingCall(endpoint, peer, ENDPOINT_REFRESHES)
  await vi.advanceTimersByTimeAsync(45_000)
  peer.sendResponse(await peer.waitForMessage("INVITE"), "481 Call Does Not Exist")
  expect(await call.ended).toEqual({ cause: "signalling_lost", detail: "481 Call Does Not Exist" })
})
