import { parse } from "sdp-transform"
import { expect, onTestFinished } from "vitest"

import { startTestPool, test } from "../../../../test/support/audio/mediaTest"
import { parseWebRtcOffer } from "./webRtcSdp"

const OFFER = [
  "v=0",
  "o=- 1 2 IN IP4 127.0.0.1",
  "s=-",
  "t=0 0",
  `a=fingerprint:sha-256 ${Array(32).fill("AB").join(":")}`,
  "m=audio 9 UDP/TLS/RTP/SAVPF 109 8",
  "a=ice-ufrag:abcd",
  "a=ice-pwd:abcdefghijklmnopqrstuvwx",
  "a=setup:actpass",
  "a=mid:0",
  "a=sendrecv",
  "a=rtpmap:109 opus/48000/2",
  "",
].join("\r\n")

async function answerOffer(session, sdpOffer, codec = "opus") {
  const leg = session.addWebRtcLeg({ id: "agent", codec, onMediaTimeout() {} })
  return parse(await leg.answerOffer(sdpOffer)).media[0]
}

test("asks for Opus with in-band FEC, under the phone's payload type", async ({ call }) => {
  const { fmtp } = await answerOffer(call.session, OFFER)

  expect(fmtp).toEqual([{ payload: 109, config: expect.stringContaining("useinbandfec=1") }])
})

test("answers with only G.711 when that is the leg's codec", async ({ call }) => {
  const { rtp } = await answerOffer(call.session, OFFER, "g711")

  expect(rtp).toMatchObject([{ payload: 8, codec: "PCMA" }])
})

test("answers a receive-only offer as send-only", async ({ call }) => {
  const { direction } = await answerOffer(call.session, OFFER.replace("sendrecv", "recvonly"))

  expect(direction).toBe("sendonly")
})

test.for([
  ["video", `${OFFER}m=video 9 UDP/TLS/RTP/SAVPF 96\r\n`, "invalid_sdp"],
  ["no fingerprint", OFFER.replace("fingerprint", "other"), "invalid_sdp"],
  ["a malformed fingerprint", OFFER.replaceAll("AB:", ""), "invalid_sdp"],
  ["no Opus", OFFER.replace("opus", "speex"), "no_common_codec"],
])("refuses an offer with %s", async ([, sdpOffer, code], { call }) => {
  await expect(answerOffer(call.session, sdpOffer)).rejects.toMatchObject({ code })
})

test("keeps only UDP candidates on permitted addresses", () => {
  const candidates = [
    "udp 1 10.1.0.5",
    "tcp 1 10.1.0.6",
    "udp 1 10.2.0.5",
    "udp 1 phone.invalid",
    "udp x 10.2.0.6",
  ]
  const lines = candidates.map((candidate) => `a=candidate:1 1 ${candidate} 5000 typ host\r\n`)

  const { sanitizedSdp } = parseWebRtcOffer(OFFER + lines.join(""), "opus", ["10.1.0.0/16"])

  expect(sanitizedSdp.match(/a=candidate.*\r\n/g)).toEqual([lines[0]])
})

test("announces the public address and ports in the range", async () => {
  const portRange = { min: 21_000, max: 21_999 }
  const pool = await startTestPool({ announcedAddress: "127.0.0.9", portRange })
  onTestFinished(pool.close)

  const { candidates } = await answerOffer(pool.createSession({ onFailure() {} }), OFFER)

  expect(candidates).toMatchObject([{ ip: "127.0.0.9" }, { ip: "127.0.0.9" }])
  expect(candidates.filter(({ port }) => port < portRange.min || port > portRange.max)).toEqual([])
})
