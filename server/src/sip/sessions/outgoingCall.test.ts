import { describe, expect, vi } from "vitest"

import { test } from "../../../../test/support/sip/endpointTest"

test("rings, is answered and is hung up", async ({ endpoint, peer, trunk }) => {
  const call = endpoint.dialTrunk(trunk)
  const invite = await peer.waitForMessage("INVITE")
  expect(invite.startLine).toBe(`INVITE sip:+447700900123@${peer.host};user=phone SIP/2.0`)
  expect(invite.getHeader("P-Asserted-Identity")).toBe("<sip:+442079460100@127.0.0.1;user=phone>")

  peer.sendResponse(invite, "180 Ringing")
  peer.sendResponse(invite, "200 OK", { body: "answer" })
  await peer.waitForMessage("ACK")
  expect(call.onRinging).toHaveBeenCalledBefore(call.onAnswered)
  expect(call.media.applyAnswer).toHaveBeenCalledExactlyOnceWith("answer")

  call.hangUp()
  expect((await peer.waitForMessage("BYE")).getHeader("CSeq")).toBe("2 BYE")
})

test("text in a number cannot add a header", async ({ endpoint, peer, trunk }) => {
  endpoint.dialTrunk(trunk, '1">\r\nInjected: yes')
  expect((await peer.waitForMessage("INVITE")).getHeader("Injected")).toBeUndefined()
})

test.for([
  ["486 Busy Here", "busy"],
  ["480 Temporarily Unavailable", "no_answer"],
  ["603 Decline", "declined"],
  ["404 Not Found", "unknown_number"],
  ["407 Proxy Authentication Required", "forbidden"],
  ["488 Not Acceptable Here", "incompatible_media"],
  ["503 Service Unavailable", "trunk_unavailable"],
  ["302 Moved Temporarily", "failed"],
])("%s ends the call as %s", async ([status, cause], { endpoint, peer, trunk }) => {
  const call = endpoint.dialTrunk(trunk)
  peer.sendResponse(await peer.waitForMessage("INVITE"), status)
  expect(await call.ended).toEqual({ cause, detail: status })
})

test("a reliable 183 gets one PRACK, and its SDP serves a bare 200", async ({
  endpoint,
  peer,
  trunk,
}) => {
  const call = endpoint.dialTrunk(trunk)
  const invite = await peer.waitForMessage("INVITE")
  const headers = { Require: "100rel", RSeq: "7" }
  const progress = peer.sendResponse(invite, "183 Session Progress", { headers, body: "answer" })
  peer.sendText(progress.text)
  expect((await peer.waitForMessage("PRACK")).getHeader("RAck")).toBe("7 1 INVITE")

  peer.sendResponse(invite, "200 OK")
  expect(await peer.takeUnreadMessages()).toEqual(["ACK"])
  expect(call.onEarlyMedia).toHaveBeenCalledBefore(call.onAnswered)
  expect(call.media.applyAnswer).toHaveBeenCalledExactlyOnceWith("answer")
})

test("an unusable answer is acknowledged and hung up", async ({ endpoint, peer, trunk }) => {
  const call = endpoint.dialTrunk(trunk)
  call.media.applyAnswer.mockRejectedValue(new Error("No common codec"))
  peer.sendResponse(await peer.waitForMessage("INVITE"), "200 OK", { body: "answer" })
  expect(await call.ended).toEqual({ cause: "incompatible_media", detail: "No common codec" })
  expect(await peer.takeUnreadMessages()).toEqual(["ACK", "BYE"])
  expect(call.onAnswered).not.toHaveBeenCalled()
})

test("a second fork that answers is hung up", async ({ endpoint, peer, trunk }) => {
  const call = endpoint.dialTrunk(trunk)
  const invite = await peer.waitForMessage("INVITE")
  peer.sendResponse(invite, "200 OK", { tag: "first", body: "first answer" })
  peer.sendResponse(invite, "200 OK", { tag: "second", body: "second answer" })
  expect((await peer.waitForMessage("BYE")).getHeader("To")).toContain("tag=second")
  expect(call.media.applyAnswer).toHaveBeenCalledExactlyOnceWith("first answer")
  expect(call.isEnded()).toBe(false)
})

describe("hanging up before the answer", () => {
  test("sends CANCEL only after a provisional response", async ({ endpoint, peer, trunk }) => {
    const call = endpoint.dialTrunk(trunk)
    const invite = await peer.waitForMessage("INVITE")
    call.hangUp()
    expect(await peer.takeUnreadMessages()).toEqual([])
    peer.sendResponse(invite, "100 Trying")
    expect((await peer.waitForMessage("CANCEL")).getHeader("Via")).toBe(invite.getHeader("Via"))
  })

  test("sends BYE when the CANCEL crosses a 200", async ({ endpoint, peer, trunk }) => {
    const call = endpoint.dialTrunk(trunk)
    const invite = await peer.waitForMessage("INVITE")
    peer.sendResponse(invite, "180 Ringing")
    await peer.takeUnreadMessages()
    call.hangUp()
    peer.sendResponse(invite, "200 OK", { body: "answer" })
    expect(await peer.takeUnreadMessages()).toEqual(["CANCEL", "ACK", "BYE"])
    expect(call.onAnswered).not.toHaveBeenCalled()
  })

  test("sends nothing if the INVITE has not left yet", async ({ endpoint, peer, trunk }) => {
    endpoint.dialTrunk(trunk).hangUp()
    expect(await peer.takeUnreadMessages()).toEqual([])
  })
})

describe("over a lossy link", () => {
  test("the INVITE is repeated until a response comes", async ({ endpoint, peer, trunk }) => {
    endpoint.dialTrunk(trunk)
    const invite = await peer.waitForMessage("INVITE")
    await vi.advanceTimersByTimeAsync(1500)
    peer.sendResponse(invite, "100 Trying")
    expect(await peer.takeUnreadMessages()).toEqual(["INVITE", "INVITE"])
    await vi.advanceTimersByTimeAsync(60_000)
    expect(await peer.takeUnreadMessages()).toEqual([])
  })

  test.for(["200 OK", "486 Busy Here"])(
    "each copy of %s is acknowledged",
    async (status, { endpoint, peer, trunk }) => {
      endpoint.dialTrunk(trunk)
      const response = peer.sendResponse(await peer.waitForMessage("INVITE"), status, {
        body: "sdp",
      })
      await peer.waitForMessage("ACK")
      await vi.advanceTimersByTimeAsync(4000)
      peer.sendText(response.text)
      expect(await peer.takeUnreadMessages()).toEqual(["ACK"])
    },
  )

  test("a silent trunk ends the call", async ({ endpoint, peer, trunk }) => {
    const call = endpoint.dialTrunk(trunk)
    await peer.waitForMessage("INVITE")
    await vi.advanceTimersByTimeAsync(16_000)
    expect(await call.ended).toEqual({
      cause: "trunk_unavailable",
      detail: `${peer.host} did not answer.`,
    })
  })
})

describe("a trunk's second address", () => {
  test("takes the call after a 503", async ({ endpoint, peer, trunk, startPeer }) => {
    const secondary = await startPeer(endpoint)
    const call = endpoint.dialTrunk({
      ...trunk,
      secondaryHost: "127.0.0.1",
      secondaryPort: secondary.port,
    })
    peer.sendResponse(await peer.waitForMessage("INVITE"), "503 Service Unavailable")
    secondary.sendResponse(await secondary.waitForMessage("INVITE"), "200 OK", { body: "answer" })
    await secondary.waitForMessage("ACK")
    expect(call.onAnswered).toHaveBeenCalledOnce()
  })

  test("keeps the call when a silent first one answers late", async ({
    endpoint,
    peer,
    trunk,
    startPeer,
  }) => {
    const secondary = await startPeer(endpoint)
    const call = endpoint.dialTrunk({
      ...trunk,
      secondaryHost: "127.0.0.1",
      secondaryPort: secondary.port,
    })
    const firstInvite = await peer.waitForMessage("INVITE")
    await vi.advanceTimersByTimeAsync(4000)
    secondary.sendResponse(await secondary.waitForMessage("INVITE"), "200 OK", { body: "answer" })
    await secondary.waitForMessage("ACK")

    peer.sendResponse(firstInvite, "200 OK", { tag: "late", body: "late answer" })
    await peer.waitForMessage("BYE")
    expect(call.media.applyAnswer).toHaveBeenCalledExactlyOnceWith("answer")
    expect(call.isEnded()).toBe(false)
  })
})
