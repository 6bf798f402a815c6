import { randomInt } from "node:crypto"
import { isIP } from "node:net"
import { isDeepStrictEqual } from "node:util"

import { type MediaDescription, write } from "sdp-transform"

import { FRAME_MS } from "../audio/pcm"
import { buildRtpMap, G711_FORMATS, type PayloadFormat } from "../codecs/sdpFormats"
import type { Direction, RemoteDescription } from "./remoteDescription"
import { SRTP_SUITE } from "./srtp"

export const DEFAULT_DTMF_FORMAT: PayloadFormat = { name: "telephone-event", payloadType: 101 }

const ANSWER_DIRECTIONS: Record<Direction, Direction> = {
  sendrecv: "sendrecv",
  sendonly: "recvonly",
  recvonly: "sendonly",
  inactive: "inactive",
}

interface LocalTransport {
  address: string
  port: number
  srtpKey: string | undefined
}

/** Writes the offers and answers of one carrier leg (RFC 3264). */
export class LocalDescriptionWriter {
  private readonly sessionId = randomInt(2 ** 31)
  private sessionVersion = 0
  private previousSections: MediaDescription[] = []

  constructor(private readonly local: LocalTransport) {}

  /** `remote` is the carrier's latest description, if this offer renegotiates. */
  writeOffer(remote: RemoteDescription | undefined): string {
    const formats = [...G711_FORMATS, remote?.dtmfFormat ?? DEFAULT_DTMF_FORMAT]
    return this.writeSession(this.buildAudioSection(formats, "sendrecv", remote), remote)
  }

  writeAnswer(offer: RemoteDescription): string {
    const formats = [offer.audioFormats[0], offer.dtmfFormat].filter((each) => each !== undefined)
    const direction = ANSWER_DIRECTIONS[offer.direction]
    return this.writeSession(this.buildAudioSection(formats, direction, offer), offer)
  }

  private buildAudioSection(
    formats: PayloadFormat[],
    direction: Direction,
    remote: RemoteDescription | undefined,
  ): MediaDescription {
    const { port, srtpKey } = this.local
    return {
      type: "audio",
      port,
      protocol: remote?.audioSection.protocol ?? (srtpKey ? "RTP/SAVP" : "RTP/AVP"),
      payloads: formats.map((format) => format.payloadType).join(" "),
      rtp: formats.map(buildRtpMap),
      fmtp: formats
        .filter((format) => format.name === "telephone-event")
        .map((format) => ({ payload: format.payloadType, config: "0-15" })),
      crypto: srtpKey
        ? [{ id: remote?.cryptoTag ?? 1, suite: SRTP_SUITE, config: `inline:${srtpKey}` }]
        : [],
      ptime: remote?.packetMs ?? FRAME_MS,
      direction,
    }
  }

  private writeSession(audio: MediaDescription, remote: RemoteDescription | undefined): string {
    const sections = remote
      ? remote.sections.map((each) => (each === remote.audioSection ? audio : rejectSection(each)))
      : [audio]
    // An unchanged version tells the carrier that a session refresh changes nothing.
    if (!isDeepStrictEqual(sections, this.previousSections)) this.sessionVersion++
    this.previousSections = sections

    const { sessionId, sessionVersion } = this
    const { address } = this.local
    const ipVer = isIP(address)
    return write({
      version: 0,
      origin: { username: "-", sessionId, sessionVersion, netType: "IN", ipVer, address },
      name: "-",
      connection: { version: ipVer, ip: address },
      timing: { start: 0, stop: 0 },
      media: sections,
    })
  }
}

function rejectSection({ type, protocol, payloads = "" }: MediaDescription): MediaDescription {
  return { type, port: 0, protocol, payloads, rtp: [], fmtp: [] }
}
