import { isIP } from "node:net"

import { type MediaDescription, parse, write } from "sdp-transform"

import { isPermittedDestination } from "../../security/networkAddresses"
import type { CodecName } from "../codecs/codec.types"
import { buildRtpMap, findFormats, G711_NAMES, type PayloadFormat } from "../codecs/sdpFormats"
import type { WebRtcCodec } from "../media.types"
import { MediaError } from "../mediaError"
import type { IceAgentAddress } from "./tiebreakerProxy"

/**
 * Leaves room in the ICE agent's fixed-size table for candidates learnt from the phone's checks.
 */
const MAX_CANDIDATES = 8

export interface WebRtcOffer {
  /** Rewritten from checked fields, so that the native library reads no line that we did not. */
  sanitizedSdp: string
  mid: string
  isReceiveOnly: boolean
  format: PayloadFormat<CodecName>
}

export function parseWebRtcOffer(
  sdp: string,
  codec: WebRtcCodec,
  allowedPrivateNetworks: readonly string[],
): WebRtcOffer {
  const { media, ...session } = parse(sdp)
  const [audio] = media
  if (audio?.type !== "audio" || media.length > 1) {
    throw new MediaError("invalid_sdp", "A WebRTC offer must have one audio stream and no other")
  }
  const { iceUfrag, icePwd, fingerprint, setup, mid } = { ...session, ...audio }
  if (!iceUfrag || !icePwd || !fingerprint || mid === undefined) {
    throw new MediaError(
      "invalid_sdp",
      "A WebRTC offer needs ice-ufrag, ice-pwd, fingerprint and mid",
    )
  }
  const [format] = findFormats<CodecName>(audio, codec === "opus" ? ["opus"] : G711_NAMES)
  if (!format) throw new MediaError("no_common_codec", `The WebRTC offer does not include ${codec}`)

  const isReceiveOnly = audio.direction === "recvonly"
  const sanitizedAudio: MediaDescription = {
    iceUfrag,
    icePwd,
    fingerprint,
    setup,
    mid,
    type: "audio",
    port: 9,
    protocol: "UDP/TLS/RTP/SAVPF",
    payloads: String(format.payloadType),
    rtp: [buildRtpMap(format)],
    fmtp: [],
    direction: isReceiveOnly ? "recvonly" : "sendrecv",
    rtcpMux: "rtcp-mux",
    candidates: selectCandidates(audio, allowedPrivateNetworks),
  }
  const { version, origin, name, timing } = session
  const sanitizedSdp = write({ version, origin, name, timing, media: [sanitizedAudio] })
  return { sanitizedSdp, mid: String(mid), isReceiveOnly, format }
}

export function parseIceAgentAddress(sdpAnswer: string): IceAgentAddress {
  const [audio] = parse(sdpAnswer).media
  const candidate = audio?.candidates?.[0]
  if (!candidate) throw new MediaError("internal", "No network interface has an address for WebRTC")
  return { address: candidate.ip, port: candidate.port, password: String(audio.icePwd) }
}

/** Adds a last-resort candidate for each address on `proxyPort`, and applies `announcedAddress`. */
export function completeWebRtcAnswer(
  sdpAnswer: string,
  proxyPort: number,
  announcedAddress: string | undefined,
): string {
  const session = parse(sdpAnswer)
  for (const section of session.media) {
    let candidates = section.candidates ?? []
    if (announcedAddress) {
      section.connection = { version: isIP(announcedAddress), ip: announcedAddress }
      // The host's candidates differ only in their address.
      candidates = candidates.slice(0, 1).map((each) => ({ ...each, ip: announcedAddress }))
    }
    const proxyCandidates = candidates.map((each, index) => ({
      ...each,
      foundation: `proxy${index}`,
      priority: candidates.length - index,
      port: proxyPort,
    }))
    section.candidates = [...candidates, ...proxyCandidates]
  }
  return write(session)
}

/** A phone whose candidates are all dropped still connects, because its own checks reach us. */
function selectCandidates(
  { candidates = [] }: MediaDescription,
  allowedPrivateNetworks: readonly string[],
): MediaDescription["candidates"] {
  return candidates
    .filter(({ transport, ip }) => /^udp$/i.test(transport) && isIP(ip) !== 0)
    .filter(({ ip }) => isPermittedDestination(ip, allowedPrivateNetworks))
    .slice(0, MAX_CANDIDATES)
}
