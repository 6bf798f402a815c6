import { describe, expect, vi } from "vitest"

import { connectIncomingCall, test } from "../../../../test/support/sip/endpointTest"
import { TRANSACTION_TIMEOUT_MS } from "../transactions/retransmittingTransport"

describe("a change of media", () => {
  test.for(["INVITE", "UPDATE"])("by %s is answered", async (method, { endpoint, peer }) => {
    const { dialog } = await connectIncomingCall(endpoint, peer)
    peer.sendDialogRequest(dialog, `2 ${method}`, { body: "hold" })
    expect((await peer.waitForMessage(`200 ${method}`)).body).toBe("answer to hold")
  })

  test("that is refused leaves the call up", async ({ endpoint, peer }) => {
    const { call, media, dialog } = await connectIncomingCall(endpoint, peer)
    media.answerOffer.mockRejectedValue(new Error("No common codec"))
    peer.sendDialogRequest(dialog, "2 INVITE", { body: "fax" })
    await peer.waitForMessage("488 INVITE")
    expect(call.isEnded()).toBe(false)
  })

  test("with no offer gets a new one", async ({ endpoint, peer }) => {
    const { media, dialog } = await connectIncomingCall(endpoint, peer)
    peer.sendDialogRequest(dialog, "2 INVITE")
    expect((await peer.waitForMessage("200 INVITE")).body).toBe("new offer")
    peer.sendDialogRequest(dialog, "2 ACK", { body: "answer" })
    await peer.takeUnreadMessages()
    expect(media.applyAnswer).toHaveBeenCalledExactlyOnceWith("answer")
  })

  test("that overlaps another is told to retry", async ({ endpoint, peer }) => {
    const { media, dialog } = await connectIncomingCall(endpoint, peer)
    media.answerOffer.mockReturnValue(new Promise(() => undefined))
    peer.sendDialogRequest(dialog, "2 INVITE", { body: "first" })
    peer.sendDialogRequest(dialog, "3 UPDATE", { body: "second" })
    expect((await peer.waitForMessage("500 UPDATE")).getHeader("Retry-After")).toBe("1")
  })

  test("that arrives out of order is not applied", async ({ endpoint, peer }) => {
    const { media, dialog } = await connectIncomingCall(endpoint, peer)
    peer.sendDialogRequest(dialog, "3 UPDATE", { body: "newer" })
    peer.sendDialogRequest(dialog, "2 UPDATE", { body: "older" })
    await peer.waitForMessage("500 UPDATE")
    expect(media.answerOffer).toHaveBeenCalledExactlyOnceWith("newer")
  })
})

describe("a probe", () => {
  test.for([
    ["200 OK", true],
    ["405 Method Not Allowed", true],
    ["408 Request Timeout", false],
    ["481 Call Does Not Exist", false],
  ])("that gets %s resolves to %s", async ([status, expectedResult], { endpoint, peer }) => {
    const { call } = await connectIncomingCall(endpoint, peer)
    const result = call.probeDialog()
    peer.sendResponse(await peer.waitForMessage("OPTIONS"), status)
    expect(await result).toBe(expectedResult)
  })

  test("that gets no response resolves to false", async ({ endpoint, peer, trunk }) => {
    const call = endpoint.dialTrunk(trunk)
    peer.sendResponse(await peer.waitForMessage("INVITE"), "200 OK", { body: "answer" })
    await peer.waitForMessage("ACK")
    const result = call.probeDialog()
    await peer.waitForMessage("OPTIONS")
    await vi.advanceTimersByTimeAsync(TRANSACTION_TIMEOUT_MS)
    expect(await result).toBe(false)
  })
})

describe("our BYE", () => {
  test("follows Record-Route", async ({ endpoint, peer, startPeer }) => {
    const proxy = await startPeer(endpoint)
    const routes = [`<sip:${proxy.host};lr>`, "<sip:core.carrier.example;lr;ftag=A>"]
    const { call } = await connectIncomingCall(endpoint, peer, { "Record-Route": routes.join() })
    call.hangUp()
    expect((await proxy.waitForMessage("BYE")).listHeaders("Route")).toEqual(routes)
  })

  test("returns to the sender when Contact is not permitted", async ({
    startEndpoint,
    startPeer,
  }) => {
    const endpoint = await startEndpoint({ isPermittedDestination: (each) => each === "127.0.0.1" })
    const peer = await startPeer(endpoint)
    const forbiddenPeer = await startPeer(endpoint, "127.0.0.2")
    const { call } = await connectIncomingCall(endpoint, peer, {
      Contact: `<sip:${forbiddenPeer.host}>`,
    })
    call.hangUp()
    await peer.waitForMessage("BYE")
    expect(await forbiddenPeer.takeUnreadMessages()).toEqual([])
  })

  test("repeats the peer's URIs unchanged", async ({ endpoint, peer }) => {
    const target = `sip:+447700900123;tgrp=A;trunk-context=x@${peer.host}`
    const { call } = await connectIncomingCall(endpoint, peer, {
      From: "<tel:+447700900123>;tag=peer",
      Contact: `<${target}>`,
    })
    call.hangUp()
    const bye = await peer.waitForMessage("BYE")
    expect(bye.startLine).toBe(`BYE ${target} SIP/2.0`)
    expect(bye.getHeader("To")).toBe("<tel:+447700900123>;tag=peer")
  })
})

test("a BYE with another tag ends nothing", async ({ endpoint, peer }) => {
  const { call, dialog } = await connectIncomingCall(endpoint, peer)
  peer.sendDialogRequest(dialog, "2 BYE", { headers: { To: "<sip:a@b>;tag=other" } })
  await peer.waitForMessage("481 BYE")
  expect(call.isEnded()).toBe(false)
})
