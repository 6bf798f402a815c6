import { once } from "node:events"
import tls from "node:tls"

import { describe, expect, vi } from "vitest"

import { createTestCertificate } from "../../../test/support/certificate"
import { connectIncomingCall, createMediaStub, test } from "../../../test/support/sip/endpointTest"
import { readMessage } from "../../../test/support/sip/scriptedPeer"

test.for(["udp", "tcp", "tls"] as const)(
  "two endpoints hold a call over %s",
  async (transport, { endpoint, startEndpoint }) => {
    const identity = await createTestCertificate()
    const callee = await startEndpoint({ tls: { port: 0, ...identity } })
    const port = transport === "tls" ? callee.tlsPort : callee.port
    const caCertificate = identity.certificate
    const call = endpoint.dialTrunk({ host: "localhost", port, transport, caCertificate })
    const answered = new Promise((resolve) => call.onAnswered.mockImplementation(resolve))

    const incomingCall = await callee.waitForCall()
    expect(incomingCall.source).toEqual({ address: "127.0.0.1", transport })
    incomingCall.answer(createMediaStub())
    await answered
    incomingCall.hangUp()
    expect(await call.ended).toEqual({ cause: "remote_hangup" })
  },
)

test("a call that began over TLS ignores a plain BYE", async ({ startEndpoint, startPeer }) => {
  const identity = await createTestCertificate()
  const endpoint = await startEndpoint({ tls: { port: 0, ...identity } })
  const peer = await startPeer(endpoint)
  const socket = tls.connect(endpoint.tlsPort!, "127.0.0.1", { ca: identity.certificate })
  socket.write(peer.sendRequest("OPTIONS").text.replaceAll("OPTIONS", "INVITE"))
  await once(socket, "data")
  const call = await endpoint.waitForCall()
  call.answer(createMediaStub())
  const dialog = readMessage(String(await once(socket, "data")))
  socket.destroy()

  peer.sendDialogRequest(dialog, "2 BYE")
  await peer.waitForMessage("481 BYE")
  expect(call.isEnded()).toBe(false)
})

test("a withheld number arrives as withheld", async ({ endpoint, startEndpoint }) => {
  const callee = await startEndpoint()
  endpoint.dialTrunk({ host: "127.0.0.1", port: callee.port, transport: "udp" }, null)
  expect((await callee.waitForCall()).callingUser).toBeNull()
})

describe("a request is refused", () => {
  test.for([
    ["405 SUBSCRIBE", {}],
    ["481 BYE", {}],
    ["481 CANCEL", {}],
    ["400 INVITE", { Contact: undefined }],
    ["420 INVITE", { Require: "precondition" }],
    ["422 INVITE", { "Supported": "timer", "Session-Expires": "30" }],
  ] as const)("with %s for %j", async ([response, headers], { endpoint, peer }) => {
    peer.sendRequest(response.split(" ")[1], { headers })
    expect(await peer.takeUnreadMessages()).toEqual([response])
    expect(endpoint.countResources().transactionCount).toBe(0)
  })

  test("when it repeats a live INVITE by another path", async ({ endpoint, peer }) => {
    peer.sendRequest("INVITE", { headers: { "Call-ID": "forked" } })
    peer.sendRequest("INVITE", { headers: { "Call-ID": "forked" } })
    await peer.waitForMessage("482 INVITE")
    expect(endpoint.incomingCalls).toHaveLength(1)
  })
})

describe("shutting down", () => {
  test("refuses new calls and probes, and serves live calls", async ({ endpoint, peer }) => {
    const { dialog } = await connectIncomingCall(endpoint, peer)
    endpoint.refuseNewCalls()
    peer.sendRequest("INVITE")
    peer.sendRequest("OPTIONS")
    peer.sendDialogRequest(dialog, "2 UPDATE", { body: "hold" })
    for (const response of ["503 INVITE", "503 OPTIONS", "200 UPDATE"])
      await peer.waitForMessage(response)
    expect(endpoint.incomingCalls).toHaveLength(1)
  })

  test("hangs up live calls and leaves no timer", async ({ endpoint, peer }) => {
    await connectIncomingCall(endpoint, peer, { "Session-Expires": "1800" })
    const closure = endpoint.close()
    peer.sendResponse(await peer.waitForMessage("BYE"), "200 OK")
    await closure
    // The rate limiter's own timer does not keep a process alive, and ends with its window.
    await vi.advanceTimersByTimeAsync(5000)
    expect(vi.getTimerCount()).toBe(0)
  })
})

test("calls whose peer goes silent leave nothing behind", async ({ endpoint, peer, trunk }) => {
  const { call: answeredCall } = await connectIncomingCall(endpoint, peer)
  peer.sendRequest("INVITE", { headers: { Require: "100rel" }, body: "offer" })
  const ringingCall = await endpoint.waitForCall()
  ringingCall.ring()
  const outgoingCall = endpoint.dialTrunk(trunk)
  peer.sendResponse(await peer.waitForMessage("INVITE"), "180 Ringing")
  endpoint.dialTrunk(trunk)
  await peer.takeUnreadMessages()
  expect(endpoint.countResources().dialogCount).toBe(3)

  answeredCall.hangUp()
  outgoingCall.hangUp()
  await vi.advanceTimersByTimeAsync(100_000)
  expect(endpoint.countResources()).toEqual({
    dialogCount: 0,
    transactionCount: 0,
    connectionCount: 0,
  })
  expect(vi.getTimerCount()).toBe(0)
})
