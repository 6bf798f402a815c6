import fc from "fast-check"
import { parse } from "sdp-transform"
import { expect, test } from "vitest"

import { MediaError } from "../mediaError"
import { LocalDescriptionWriter } from "./localDescription"
import { parseRemoteDescription } from "./remoteDescription"

// These tests only parse and write text. Nothing is sent to the addresses in them.
const SETTINGS = { host: "0.0.0.0", allowedPrivateNetworks: ["10.1.0.0/16"] }
const KEY = "A".repeat(40)
const CRYPTO = `a=crypto:2 AES_CM_128_HMAC_SHA1_80 inline:${KEY}`
const PLAIN_AUDIO = "m=audio 4000 RTP/AVP 0"
const SECURE_AUDIO = "m=audio 4000 RTP/SAVP 0"

function parseLines(lines, encryption = "none") {
  const header = ["v=0", "o=- 1 1 IN IP4 10.1.0.5", "s=-", "c=IN IP4 10.1.0.5", "t=0 0"]
  return parseRemoteDescription([...header, ...lines].join("\r\n"), encryption, SETTINGS)
}

function createWriter(encryption = "none") {
  const srtpKey = encryption === "srtp" ? "B".repeat(40) : undefined
  return new LocalDescriptionWriter({ address: "10.1.0.9", port: 20_000, srtpKey })
}

function answerLines(lines, encryption = "none") {
  return parse(createWriter(encryption).writeAnswer(parseLines(lines, encryption)))
}

test("answers with the carrier's preferred codec and its payload type for DTMF", () => {
  const answer = answerLines([
    "m=audio 4000 RTP/AVP 18 8 0 110 96",
    "a=rtpmap:110 telephone-event/48000",
    "a=rtpmap:96 TELEPHONE-EVENT/8000",
  ])

  expect(answer.connection.ip).toBe("10.1.0.9")
  expect(answer.media).toMatchObject([{ port: 20_000, payloads: "8 96" }])
})

test("rejects other streams and keeps their order", () => {
  const answer = answerLines(["m=video 4002 RTP/AVP 97", PLAIN_AUDIO, SECURE_AUDIO, CRYPTO], "srtp")

  expect(answer.media.map(({ port }) => port)).toEqual([0, 0, 20_000])
})

test("answers the first crypto line that it supports", () => {
  const unsupported = `a=crypto:1 AES_256_CM_HMAC_SHA1_80 inline:${KEY}`

  const answer = answerLines([SECURE_AUDIO, unsupported, `${CRYPTO}|2^31`], "srtp")

  expect(answer.media[0].crypto).toEqual([
    { id: 2, suite: "AES_CM_128_HMAC_SHA1_80", config: `inline:${"B".repeat(40)}` },
  ])
})

test.for([
  ["sendonly", "recvonly"],
  ["recvonly", "sendonly"],
  ["inactive", "inactive"],
])("answers %s with %s", ([offered, expected]) => {
  expect(answerLines([PLAIN_AUDIO, `a=${offered}`]).media[0].direction).toBe(expected)
})

test("reads an unspecified address as hold", () => {
  expect(parseLines([PLAIN_AUDIO, "c=IN IP4 0.0.0.0"]).transport).toBeNull()
})

test("raises the session version only when the description changes", () => {
  const writer = createWriter()

  const versions = [[PLAIN_AUDIO], [PLAIN_AUDIO], [PLAIN_AUDIO, "a=sendonly"]].map(
    (lines) => parse(writer.writeAnswer(parseLines(lines))).origin.sessionVersion,
  )

  expect(versions).toEqual([1, 1, 2])
})

test.for([
  ["no media", [], "none", "invalid_sdp"],
  ["a rejected stream", ["m=audio 0 RTP/AVP 0"], "none", "invalid_sdp"],
  ["a port out of range", ["m=audio 70000 RTP/AVP 0"], "none", "invalid_sdp"],
  ["a host name", [PLAIN_AUDIO, "c=IN IP4 media.invalid"], "none", "invalid_sdp"],
  ["only G.729", ["m=audio 4000 RTP/AVP 18"], "none", "no_common_codec"],
  ["plain RTP on an SRTP leg", [PLAIN_AUDIO], "srtp", "encryption_mismatch"],
  ["SRTP on a plain leg", [SECURE_AUDIO, CRYPTO], "none", "encryption_mismatch"],
  ["SRTP with no key", [SECURE_AUDIO], "srtp", "encryption_mismatch"],
  [
    "disabled encryption",
    [SECURE_AUDIO, `${CRYPTO} UNENCRYPTED_SRTP`],
    "srtp",
    "encryption_mismatch",
  ],
  ["another private network", [PLAIN_AUDIO, "c=IN IP4 10.2.0.5"], "none", "forbidden_address"],
  ["loopback", [PLAIN_AUDIO, "c=IN IP4 127.0.0.1"], "none", "forbidden_address"],
])("refuses %s", ([, lines, encryption, code]) => {
  expect(() => parseLines(lines, encryption)).toThrow(expect.objectContaining({ code }))
})

test("either answers or refuses any mutation of an offer", () => {
  const words = [SECURE_AUDIO, "a=rtpmap:0 PCMU/8000", "a=rtcp:4001", "c=IN IP4 10.1.0.6", CRYPTO]
    .join("\r\n")
    .split(/\b/)
  const mutation = fc.tuple(
    fc.nat(words.length - 1),
    fc.oneof(fc.string(), fc.integer().map(String)),
  )
  fc.assert(
    fc.property(fc.array(mutation, { maxLength: 3 }), (mutations) => {
      const mutatedWords = mutations.reduce((all, [index, word]) => all.with(index, word), words)
      try {
        return answerLines([mutatedWords.join("")], "srtp").media.some(({ crypto }) => crypto)
      } catch (error) {
        return error instanceof MediaError
      }
    }),
    { seed: 6, numRuns: 500 },
  )
})
