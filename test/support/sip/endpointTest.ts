import { EventEmitter, on } from "node:events"

import { expect, test as baseTest, vi } from "vitest"

import { createLogger } from "../../../server/src/observability/logger"
import { isLoopbackHost } from "../../../server/src/security/networkAddresses"
import type { IncomingCall, SipEndpointOptions, Trunk } from "../../../server/src/sip/sip.types"
import { startSipEndpoint } from "../../../server/src/sip/sipEndpoint"
import { SHUTDOWN_TIMEOUT_MS } from "../../../server/src/sip/sipLimits"
import { type ScriptedPeer, startScriptedPeer } from "./scriptedPeer"

export type TestEndpoint = Awaited<ReturnType<typeof startTestEndpoint>>

interface Fixtures {
  startEndpoint: typeof startTestEndpoint
  startPeer: (endpoint: { port: number }, address?: string) => Promise<ScriptedPeer>
  endpoint: TestEndpoint
  peer: ScriptedPeer
  /** Points at `peer`. */
  trunk: Trunk
}

export function createMediaStub() {
  return {
    localSdp: "local sdp",
    createOffer: vi.fn(() => "new offer"),
    answerOffer: vi.fn((offer: string): string | null | Promise<string> => `answer to ${offer}`),
    applyAnswer: vi.fn(),
  }
}

async function startTestEndpoint(options: Partial<SipEndpointOptions> = {}) {
  const emitter = new EventEmitter()
  const arrivals = on(emitter, "call")
  const incomingCalls: IncomingCall[] = []
  const errorLogs: string[] = []
  const endpoint = await startSipEndpoint({
    logger: createLogger("error", { write: (line) => errorLogs.push(line) }),
    host: "127.0.0.1",
    port: 0,
    isPermittedDestination: isLoopbackHost,
    onIncomingCall(call) {
      incomingCalls.push(call)
      emitter.emit("call", call)
    },
    ...options,
  })

  return {
    ...endpoint,
    incomingCalls,
    errorLogs,
    waitForCall: async (): Promise<IncomingCall> => (await arrivals.next()).value[0],
    dialTrunk(trunk: Trunk, callingUser: string | null = "+442079460100") {
      const media = createMediaStub()
      const events = { onRinging: vi.fn(), onEarlyMedia: vi.fn(), onAnswered: vi.fn() }
      const calledUser = "+447700900123"
      const call = endpoint.placeCall({ trunk, callingUser, calledUser, media, ...events })
      return { ...call, ...events, media }
    },
  }
}

/** Vitest's `test`, with real sockets and a clock that moves only when a test advances it. */
export const test = baseTest.extend<Fixtures>({
  async startEndpoint({}, provide) {
    vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout", "Date"] })
    const endpoints: TestEndpoint[] = []
    await provide(async (options) => {
      const endpoint = await startTestEndpoint(options)
      endpoints.push(endpoint)
      return endpoint
    })
    const closures = endpoints.map((endpoint) => endpoint.close())
    await vi.advanceTimersByTimeAsync(SHUTDOWN_TIMEOUT_MS)
    await Promise.all(closures)
    vi.useRealTimers()
    expect(endpoints.flatMap((endpoint) => endpoint.errorLogs)).toEqual([])
  },
  async startPeer({}, provide) {
    const peers: ScriptedPeer[] = []
    await provide(async (endpoint, address) => {
      const peer = await startScriptedPeer(endpoint.port, address)
      peers.push(peer)
      return peer
    })
    peers.forEach((peer) => peer.close())
  },
  endpoint: async ({ startEndpoint }, provide) => provide(await startEndpoint()),
  peer: async ({ startPeer, endpoint }, provide) => provide(await startPeer(endpoint)),
  trunk: ({ peer }, provide) => provide({ host: "127.0.0.1", port: peer.port, transport: "udp" }),
})

/** The peer calls, the endpoint answers, and the peer acknowledges. */
export async function connectIncomingCall(
  endpoint: TestEndpoint,
  peer: ScriptedPeer,
  headers: Record<string, string | string[]> = {},
) {
  const media = createMediaStub()
  peer.sendRequest("INVITE", { headers, body: "offer" })
  const call = await endpoint.waitForCall()
  call.answer(media)
  const dialog = await peer.waitForMessage("200 INVITE")
  peer.sendDialogRequest(dialog, "1 ACK")
  await peer.takeUnreadMessages()
  return { call, media, dialog }
}
