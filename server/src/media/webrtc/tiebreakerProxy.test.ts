import { createHmac, randomBytes } from "node:crypto"
import { createSocket } from "node:dgram"
import { crc32 } from "node:zlib"

import fc from "fast-check"
import { parse } from "sdp-transform"
import { expect, onTestFinished } from "vitest"

import { test } from "../../../../test/support/audio/mediaTest"
import { openWebRtcPeer } from "../../../../test/support/audio/webRtcPeer"
import { replaceZeroTiebreaker } from "./stunTiebreaker"

const BINDING_SUCCESS = 0x0101
const CREDENTIALS = { username: "server:phone", password: "secret" }
const TRANSACTION_ID = randomBytes(12)

function createCheck({ username, password }, tiebreaker) {
  let message = Buffer.concat([Buffer.from("000100002112a442", "hex"), TRANSACTION_ID])
  function appendAttribute(type, length, getValue) {
    const attribute = Buffer.alloc(4 + 4 * Math.ceil(length / 4))
    attribute.writeUInt32BE(type * 2 ** 16 + length)
    message.writeUInt16BE(message.length + attribute.length - 20, 2)
    attribute.set(getValue(), 4)
    message = Buffer.concat([message, attribute])
  }
  appendAttribute(0x0006, username.length, () => Buffer.from(username))
  appendAttribute(0x0024, 4, () => [0, 0, 1, 0])
  appendAttribute(0x802a, 8, () => [0, 0, 0, 0, 0, 0, 0, tiebreaker])
  appendAttribute(0x0008, 20, () => createHmac("sha1", password).update(message).digest())
  appendAttribute(0x8028, 4, () =>
    [24, 16, 8, 0].map((shift) => (crc32(message) ^ 0x5354554e) >> shift),
  )
  return message
}

test("replaces a zero tiebreaker and signs the check again", () => {
  expect(replaceZeroTiebreaker(createCheck(CREDENTIALS, 0), "secret")).toEqual(
    createCheck(CREDENTIALS, 1),
  )
})

test("leaves other tiebreakers alone", () => {
  expect(replaceZeroTiebreaker(createCheck(CREDENTIALS, 7), "secret")).toBeNull()
})

test("signs nothing for a sender without the password", () => {
  const check = createCheck({ ...CREDENTIALS, password: "guess" }, 0)
  const index = fc.nat(check.length - 1)

  expect(replaceZeroTiebreaker(check, "secret")).toBeNull()
  fc.assert(
    fc.property(index, fc.nat(255), index, (offset, byte, removedBytes) => {
      const datagram = Buffer.from(
        check.with(offset, byte).subarray(0, check.length - removedBytes),
      )
      return replaceZeroTiebreaker(datagram, "secret") === null
    }),
    { seed: 9, numRuns: 1000 },
  )
})

test("a leg's last candidate accepts a check with a zero tiebreaker", async ({ call }) => {
  const peer = openWebRtcPeer(1, () => {})
  onTestFinished(peer.close)
  const leg = call.session.addWebRtcLeg({ id: "agent", codec: "opus", onMediaTimeout() {} })
  const [answer] = parse(await leg.answerOffer(peer.sdpOffer)).media
  const username = `${answer.iceUfrag}:${parse(peer.sdpOffer).media[0].iceUfrag}`
  const messageTypes = []
  const socket = createSocket("udp4", (datagram) => messageTypes.push(datagram.readUInt16BE(0)))
  onTestFinished(() => socket.close())

  const { ip, port } = answer.candidates.at(-1)
  socket.bind(0, "127.0.0.1").send(createCheck({ username, password: answer.icePwd }, 0), port, ip)

  await expect.poll(() => messageTypes).toContain(BINDING_SUCCESS)
})
