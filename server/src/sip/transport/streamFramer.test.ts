import fc from "fast-check"
import { expect, test, vi } from "vitest"

import { MAX_MESSAGE_BYTES } from "../sipLimits"
import { createStreamFramer } from "./streamFramer"

const messageArbitrary = fc
  .tuple(
    fc.constantFrom("Content-Length: ", "content-length :", "l:"),
    fc.string({ unit: fc.constantFrom("a", "é", "😀", "\r\n", "Content-Length: 9") }),
  )
  .map(
    ([header, body]) => `INFO sip:a SIP/2.0\r\n${header}${Buffer.byteLength(body)}\r\n\r\n${body}`,
  )

function frameChunks(chunks: (string | Uint8Array)[]) {
  const messages: string[] = []
  const onPing = vi.fn()
  const pushChunk = createStreamFramer({
    onMessage: (bytes) => messages.push(bytes.toString()),
    onPing,
  })
  for (const chunk of chunks) pushChunk(Buffer.from(chunk))
  return { messages, onPing }
}

test("messages come out whole however the stream is split", () => {
  const property = fc.property(
    fc.array(messageArbitrary, { minLength: 1 }),
    fc.constantFrom("", "\r\n", "\r\n\r\n"),
    fc.array(fc.nat(), { maxLength: 40 }),
    (messages, keepalive, cuts) => {
      const stream = Buffer.from(messages.join(keepalive))
      const offsets = [0, ...cuts.map((cut) => cut % stream.length).sort((a, b) => a - b)]
      const chunks = offsets.map((offset, index) => stream.subarray(offset, offsets[index + 1]))
      expect(frameChunks(chunks).messages).toEqual(messages)
    },
  )
  fc.assert(property, { seed: 5626, numRuns: 500 })
})

test("arbitrary input is framed or refused with a RangeError", () => {
  const fragment = fc.oneof(
    fc.uint8Array(),
    fc.constantFrom("\r\n", "\r\n\r\n", "\r\nl:", "7", "-"),
  )
  const property = fc.property(fc.array(fragment, { maxLength: 40, size: "max" }), (chunks) => {
    try {
      for (const message of frameChunks(chunks).messages) expect(message).toContain("\r\n\r\n")
    } catch (error) {
      expect(error).toBeInstanceOf(RangeError)
    }
  })
  fc.assert(property, { seed: 5626, numRuns: 500 })
})

test("a ping is reported and a pong is not", () => {
  expect(frameChunks(["\r\n\r\n", "\r\n"]).onPing).toHaveBeenCalledOnce()
})

test.for([
  ["an oversized body, before it arrives", `BYE\r\nl: ${MAX_MESSAGE_BYTES}\r\n\r\n`],
  ["a head with no end", "a".repeat(MAX_MESSAGE_BYTES + 1)],
  ["a negative length", "BYE\r\nContent-Length: -1\r\n\r\n"],
])("refuses %s", ([, text]) => {
  expect(() => frameChunks([text])).toThrow(RangeError)
})
