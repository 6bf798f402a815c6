import { once } from "node:events"
import net from "node:net"

import fc from "fast-check"
import { expect, onTestFinished, test, vi } from "vitest"

import { startSmsCarrier } from "../../../dev/carrier/sms/smsCarrier"
import { createLogger } from "../observability/logger"
import { openSmppLink } from "./smppLink"

const TEXT = { from: "+447700900123", to: "+442079460100", body: "Hello" }
const CREDENTIALS = { systemId: "jackfield", password: crypto.randomUUID().slice(0, 8) }

function openLink(
  port: number,
  { handlers = {}, maxSegmentsPerSecond = 1000, transport = "tcp" } = {},
) {
  const account = {
    ...CREDENTIALS,
    host: "127.0.0.1",
    address: "127.0.0.1",
    port,
    transport,
    caCertificate: null,
    maxSegmentsPerSecond,
  } as const
  const link = openSmppLink(
    account,
    { storeSegment: vi.fn(), storeReceipt: vi.fn(), ...handlers },
    createLogger("silent"),
  )
  onTestFinished(link.close)
  return link
}

async function bindToCarrier(options) {
  const carrier = await startSmsCarrier()
  onTestFinished(carrier.stop)
  carrier.addAccount({ ...CREDENTIALS, numbers: [TEXT.to] })
  const link = openLink(carrier.port, options)
  await link.bind()
  return { carrier, link }
}

async function listenOnLoopback(handleConnection: (socket: net.Socket) => void) {
  const server = net.createServer((socket) =>
    handleConnection(socket.on("error", () => {}).resume()),
  )
  await once(server.listen(0, "127.0.0.1"), "listening")
  onTestFinished(() => void server.close())
  return (server.address() as net.AddressInfo).port
}

test("says that a provider's port does not speak TLS", async () => {
  const port = await listenOnLoopback((socket) => socket.write("not a TLS record"))

  await expect(openLink(port, { transport: "tls" }).bind()).rejects.toThrow(
    `127.0.0.1:${port} did not complete a TLS handshake.`,
  )
})

test("does not acknowledge a text until it is stored", async () => {
  const storeSegment = vi
    .fn()
    .mockRejectedValueOnce(new Error("No database"))
    .mockResolvedValue("stored")
  const { carrier } = await bindToCarrier({ handlers: { storeSegment } })

  expect(await carrier.sendText(TEXT)).toEqual({ wasRepeated: true })
  expect(storeSegment).toHaveBeenCalledTimes(2)
})

test("holds a segment back until the rate limit allows it", async () => {
  const { carrier, link } = await bindToCarrier({ maxSegmentsPerSecond: 1 / 3600 })
  const results = link.submitMessage({ ...TEXT, body: "a".repeat(161) })
  await results.next()

  await Promise.all([results.next(), link.close()])

  expect(carrier.submissions).toHaveLength(1)
})

test("closes a connection that stops answering enquire_link", async () => {
  const port = await listenOnLoopback(() => {})
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout", "setInterval", "clearInterval"] })
  const link = openLink(port)

  await vi.advanceTimersByTimeAsync(60_000)
  vi.useRealTimers()

  expect(link.closeSignal.reason.message).toBe("No response to enquire_link within 30 s")
})

test("no PDU from the peer crashes or stalls the link", async () => {
  let reply = Buffer.alloc(0)
  const port = await listenOnLoopback((socket) => socket.end(reply))
  const pduArbitrary = fc
    .tuple(
      fc.constantFrom(0x05, 0x06, 0x0b, 0x15, 0x21, 0x102, 0x103, 0x999, 0x80000000),
      fc.uint8Array({ maxLength: 60, size: "max" }),
    )
    .map(([commandId, body]) => {
      const header = Buffer.alloc(16)
      header.writeUInt32BE(header.length + body.length)
      header.writeUInt32BE(commandId, 4)
      return Buffer.concat([header, body])
    })

  await fc.assert(
    fc.asyncProperty(fc.array(pduArbitrary), async (pdus) => {
      reply = Buffer.concat(pdus)
      await expect(openLink(port).bind()).rejects.toThrow()
    }),
    { seed: 2775, numRuns: 200 },
  )
})
