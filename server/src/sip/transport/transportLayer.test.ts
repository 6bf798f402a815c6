import { once } from "node:events"
import net from "node:net"

import { describe, expect, onTestFinished, vi } from "vitest"

import { connectIncomingCall, test } from "../../../../test/support/sip/endpointTest"
import { MAX_CONNECTIONS_PER_ADDRESS, MAX_MESSAGE_BYTES, RATE_LIMIT } from "../sipLimits"

async function openConnection(port: number) {
  const socket = net.connect(port, "127.0.0.1").on("error", () => undefined)
  onTestFinished(() => void socket.destroy())
  const closed = new Promise((resolve) => socket.once("close", resolve))
  await once(socket, "connect")
  return { socket: socket.resume(), closed }
}

test("malformed and oversized datagrams leave a call untouched", async ({ endpoint, peer }) => {
  const { call, dialog } = await connectIncomingCall(endpoint, peer)
  for (const text of ["", "\0\0\0\0", "BYE\r\n\r\n", "SIP/2.0 200 OK\r\nCSeq: x\r\n\r\n"])
    peer.sendText(text)
  peer.sendDialogRequest(dialog, "2 BYE", { body: "a".repeat(MAX_MESSAGE_BYTES) })
  expect(await peer.takeUnreadMessages()).toEqual([])
  expect(call.isEnded()).toBe(false)
})

test("an address past the rate limit is ignored while others are served", async ({
  endpoint,
  peer,
  startPeer,
}) => {
  const busyPeer = await startPeer(endpoint, "127.0.0.2")
  const pointsPerMessage = 10
  for (let points = 0; points < RATE_LIMIT.points; points += pointsPerMessage) {
    busyPeer.sendRequest("OPTIONS", { body: "a".repeat((pointsPerMessage - 1) * 1024) })
    await busyPeer.waitForMessage("200 OPTIONS")
  }
  const invite = busyPeer.sendRequest("INVITE")
  await peer.takeUnreadMessages()
  expect(endpoint.incomingCalls).toHaveLength(0)

  await vi.advanceTimersByTimeAsync(RATE_LIMIT.windowSec * 1000)
  busyPeer.sendText(invite.text)
  await endpoint.waitForCall()
})

test("a response goes to the port in Via unless rport is asked for", async ({
  endpoint,
  peer,
  startPeer,
}) => {
  const listener = await startPeer(endpoint)
  const via = `SIP/2.0/UDP ${listener.host};branch=z9hG4bKa`
  peer.sendRequest("OPTIONS", { headers: { Via: via } })
  await listener.waitForMessage("200 OPTIONS")
  peer.sendRequest("OPTIONS", { headers: { Via: `${via};rport` } })
  const response = await peer.waitForMessage("200 OPTIONS")
  expect(response.getHeader("Via")).toBe(`${via};rport=${peer.port};received=127.0.0.1`)
})

test("the public host is written in Via and Contact", async ({ startEndpoint, startPeer }) => {
  const endpoint = await startEndpoint({ publicHost: "sip.example.com" })
  const peer = await startPeer(endpoint)
  endpoint.dialTrunk({ host: "127.0.0.1", port: peer.port, transport: "udp" })
  const invite = await peer.waitForMessage("INVITE")
  expect(invite.getHeader("Via")).toContain(`sip.example.com:${endpoint.port}`)
  expect(invite.getHeader("Contact")).toContain(`sip.example.com:${endpoint.port}`)
})

describe("a TCP connection", () => {
  test("survives a message that is framed but malformed", async ({ endpoint, peer }) => {
    const { socket } = await openConnection(endpoint.port)
    socket.write(`NONSENSE\r\n\r\n${peer.sendRequest("OPTIONS").text}`)
    expect(String(await once(socket, "data"))).toMatch(/^SIP\/2.0 200/)
  })

  test("is closed when a message is too large", async ({ endpoint }) => {
    const { socket, closed } = await openConnection(endpoint.port)
    socket.write(`INVITE sip:a SIP/2.0\r\nContent-Length: ${MAX_MESSAGE_BYTES}\r\n\r\n`)
    await closed
    expect(socket.bytesRead).toBe(0)
  })

  test("is refused past the limit for one address", async ({ endpoint }) => {
    for (let count = 0; count < MAX_CONNECTIONS_PER_ADDRESS; count++)
      await openConnection(endpoint.port)
    const { closed } = await openConnection(endpoint.port)
    await closed
    expect(endpoint.countResources().connectionCount).toBe(MAX_CONNECTIONS_PER_ADDRESS)
  })
})
