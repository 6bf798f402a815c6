import { describe, expect, vi } from "vitest"

import {
  connectIncomingCall,
  createMediaStub,
  test,
} from "../../../../test/support/sip/endpointTest"

test("rings, is answered and ends on BYE", async ({ endpoint, peer }) => {
  peer.sendRequest("INVITE", { body: "offer" })
  const call = await endpoint.waitForCall()
  expect(call).toMatchObject({
    calledUsers: ["+442079460100"],
    callingUser: "+447700900123",
    offer: "offer",
  })

  call.ring()
  await peer.waitForMessage("180 INVITE")
  call.answer(createMediaStub())
  const dialog = await peer.waitForMessage("200 INVITE")
  expect(dialog.body).toBe("local sdp")

  peer.sendDialogRequest(dialog, "1 ACK")
  peer.sendDialogRequest(dialog, "2 BYE")
  await peer.waitForMessage("200 BYE")
  expect(await call.ended).toEqual({ cause: "remote_hangup" })
})

test("a handler that throws rejects the call with 500", async ({ startEndpoint, startPeer }) => {
  const endpoint = await startEndpoint({ onIncomingCall: () => Promise.reject(new Error("down")) })
  const peer = await startPeer(endpoint)
  peer.sendRequest("INVITE")
  await peer.waitForMessage("500 INVITE")
  expect(endpoint.errorLogs.splice(0)).toHaveLength(1)
})

describe("CANCEL", () => {
  test("ends a ringing call with 487", async ({ endpoint, peer }) => {
    peer.sendCancel(peer.sendRequest("INVITE"))
    const call = await endpoint.waitForCall()
    expect(await call.ended).toEqual({ cause: "remote_hangup" })
    call.answer(createMediaStub())
    expect(await peer.takeUnreadMessages()).toEqual(["100 INVITE", "200 CANCEL", "487 INVITE"])
  })

  test("changes nothing once it has crossed the 200", async ({ endpoint, peer }) => {
    const { call, dialog } = await connectIncomingCall(endpoint, peer)
    peer.sendCancel(dialog)
    await peer.waitForMessage("200 CANCEL")
    expect(call.isEnded()).toBe(false)
  })
})

describe("an INVITE with no offer", () => {
  test("takes the answer from the ACK", async ({ endpoint, peer }) => {
    const media = createMediaStub()
    peer.sendRequest("INVITE")
    const call = await endpoint.waitForCall()
    call.answer(media)
    peer.sendDialogRequest(await peer.waitForMessage("200 INVITE"), "1 ACK", { body: "answer" })
    await peer.takeUnreadMessages()
    expect(media.applyAnswer).toHaveBeenCalledExactlyOnceWith("answer")
  })

  test("is hung up if the ACK has no answer", async ({ endpoint, peer }) => {
    peer.sendRequest("INVITE")
    const call = await endpoint.waitForCall()
    call.answer(createMediaStub())
    peer.sendDialogRequest(await peer.waitForMessage("200 INVITE"), "1 ACK")
    await peer.waitForMessage("BYE")
    expect(await call.ended).toMatchObject({ cause: "incompatible_media" })
  })

  test("takes the answer to early media from the PRACK", async ({ endpoint, peer }) => {
    const media = createMediaStub()
    peer.sendRequest("INVITE", { headers: { Supported: "100rel" } })
    const call = await endpoint.waitForCall()
    call.startEarlyMedia(media)
    call.answer(media)

    const progress = await peer.waitForMessage("183 INVITE")
    const headers = { RAck: `${progress.getHeader("RSeq")} 1 INVITE` }
    peer.sendDialogRequest(progress, "2 PRACK", { headers, body: "answer" })
    expect((await peer.waitForMessage("200 INVITE")).body).toBe("")
    expect(media.applyAnswer).toHaveBeenCalledExactlyOnceWith("answer")
  })
})

describe("over a lossy link", () => {
  test("a repeated INVITE gets the last response and rings once", async ({ endpoint, peer }) => {
    const invite = peer.sendRequest("INVITE")
    const call = await endpoint.waitForCall()
    call.ring()
    await peer.takeUnreadMessages()
    peer.sendText(invite.text)
    expect(await peer.takeUnreadMessages()).toEqual(["180 INVITE"])
    expect(endpoint.incomingCalls).toHaveLength(1)
  })

  test("a reliable 180 is repeated, and the 200 waits for its PRACK", async ({
    endpoint,
    peer,
  }) => {
    peer.sendRequest("INVITE", { headers: { Require: "100rel" }, body: "offer" })
    const call = await endpoint.waitForCall()
    call.ring()
    call.answer(createMediaStub())
    const ringing = await peer.waitForMessage("180 INVITE")
    await vi.advanceTimersByTimeAsync(500)
    expect(await peer.takeUnreadMessages()).toEqual(["100 INVITE", "180 INVITE"])

    const headers = { RAck: `${ringing.getHeader("RSeq")} 1 INVITE` }
    peer.sendDialogRequest(ringing, "2 PRACK", { headers })
    expect(await peer.takeUnreadMessages()).toEqual(["200 PRACK", "200 INVITE"])
  })

  test("a rejection is repeated until its ACK", async ({ endpoint, peer }) => {
    peer.sendRequest("INVITE")
    const call = await endpoint.waitForCall()
    call.reject("busy")
    const rejection = await peer.waitForMessage("486 INVITE")
    await vi.advanceTimersByTimeAsync(500)
    peer.sendDialogRequest(rejection, "1 ACK", { headers: { Via: rejection.getHeader("Via") } })
    expect(await peer.takeUnreadMessages()).toEqual(["100 INVITE", "486 INVITE"])

    await vi.advanceTimersByTimeAsync(32_000)
    expect(await peer.takeUnreadMessages()).toEqual([])
  })

  test("a 200 is repeated until an ACK, even on the INVITE's branch", async ({
    endpoint,
    peer,
  }) => {
    peer.sendRequest("INVITE", { body: "offer" })
    const call = await endpoint.waitForCall()
    call.answer(createMediaStub())
    const dialog = await peer.waitForMessage("200 INVITE")
    await vi.advanceTimersByTimeAsync(500)
    peer.sendDialogRequest(dialog, "1 ACK", { headers: { Via: dialog.getHeader("Via") } })
    expect(await peer.takeUnreadMessages()).toEqual(["100 INVITE", "200 INVITE"])

    await vi.advanceTimersByTimeAsync(32_000)
    expect(await peer.takeUnreadMessages()).toEqual([])
  })

  test("a call whose ACK never comes is hung up", async ({ endpoint, peer }) => {
    peer.sendRequest("INVITE", { body: "offer" })
    const call = await endpoint.waitForCall()
    call.answer(createMediaStub())
    await vi.advanceTimersByTimeAsync(32_000)
    await peer.waitForMessage("BYE")
    expect(await call.ended).toMatchObject({ cause: "signalling_lost" })
  })

  test("our BYE waits for the ACK", async ({ endpoint, peer }) => {
    peer.sendRequest("INVITE", { body: "offer" })
    const call = await endpoint.waitForCall()
    call.answer(createMediaStub())
    const dialog = await peer.waitForMessage("200 INVITE")
    call.hangUp()
    expect(await peer.takeUnreadMessages()).not.toContain("BYE")
    peer.sendDialogRequest(dialog, "1 ACK")
    expect(await peer.takeUnreadMessages()).toEqual(["BYE"])
  })

  test("a repeated BYE gets its 200 again", async ({ endpoint, peer }) => {
    const { dialog } = await connectIncomingCall(endpoint, peer)
    const bye = peer.sendDialogRequest(dialog, "2 BYE")
    await peer.waitForMessage("200 BYE")
    await vi.advanceTimersByTimeAsync(4000)
    peer.sendText(bye.text)
    expect(await peer.takeUnreadMessages()).toEqual(["200 BYE"])
  })
})
