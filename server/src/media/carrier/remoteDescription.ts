import { isIP } from "node:net"

import ipaddr from "ipaddr.js"
import { type MediaDescription, parse, type SessionDescription } from "sdp-transform"

import { isPermittedDestination } from "../../security/networkAddresses"
import { FRAME_MS } from "../audio/pcm"
import type { G711CodecName } from "../codecs/codec.types"
import { findFormats, G711_NAMES, type PayloadFormat } from "../codecs/sdpFormats"
import type { CarrierEncryption, MediaSettings } from "../media.types"
import { MediaError } from "../mediaError"
import { SRTP_SUITE } from "./srtp"

const SUPPORTED_PACKET_MS = [10, 20, 30, 40, 50, 60]
const PLAIN_PROTOCOL = /^RTP\/AVPF?$/
/** Some carriers offer keys under RTP/AVP, to mean that SRTP is optional. */
const KEYED_PROTOCOL = /^RTP\/S?AVPF?$/
/** One key with an optional lifetime, and no master key identifier (RFC 4568 section 6.1). */
const KEY_PARAMETERS = /^inline:([A-Za-z0-9+/]{40})(?:\|(?:2\^)?\d+)?$/
/** Every session parameter but the window size hint changes how packets are protected. */
const HARMLESS_SESSION_PARAMETER = /^(WSH=\d+)?$/

export type Direction = NonNullable<MediaDescription["direction"]>
type G711Format = PayloadFormat<G711CodecName>

export interface RemoteTransport {
  address: string
  rtpPort: number
  rtcpPort: number
  srtpKey: string | undefined
}

/** What we use of a carrier's offer or answer. */
export interface RemoteDescription {
  /** Every m= section, since our reply must list the same ones in the same order. */
  sections: MediaDescription[]
  audioSection: MediaDescription
  /** Null when the carrier holds the call with an unspecified address (RFC 2543). */
  transport: RemoteTransport | null
  direction: Direction
  audioFormats: [G711Format, ...G711Format[]]
  dtmfFormat: PayloadFormat | undefined
  packetMs: number
  cryptoTag: number | undefined
}

export function parseRemoteDescription(
  sdp: string,
  encryption: CarrierEncryption,
  settings: Pick<MediaSettings, "host" | "allowedPrivateNetworks">,
): RemoteDescription {
  const session = parse(sdp)
  const audioSection = selectAudioSection(session, encryption)
  const [preferredFormat, ...otherFormats] = findFormats(audioSection, G711_NAMES)
  if (!preferredFormat) throw new MediaError("no_common_codec", "The SDP has neither PCMU nor PCMA")

  const address = parseAddress(
    String((audioSection.connection ?? session.connection)?.ip),
    settings,
  )
  const crypto = encryption === "srtp" ? findCrypto(audioSection) : undefined
  return {
    sections: session.media,
    audioSection,
    transport: address ? { address, ...parsePorts(audioSection), srtpKey: crypto?.key } : null,
    direction: audioSection.direction ?? session.direction ?? "sendrecv",
    audioFormats: [preferredFormat, ...otherFormats],
    dtmfFormat: findFormats(audioSection, ["telephone-event"])[0],
    packetMs: SUPPORTED_PACKET_MS.find((each) => each === audioSection.ptime) ?? FRAME_MS,
    cryptoTag: crypto?.tag,
  }
}

function selectAudioSection(
  session: SessionDescription,
  encryption: CarrierEncryption,
): MediaDescription {
  const audioSections = session.media.filter(({ type, port }) => type === "audio" && port !== 0)
  if (audioSections.length === 0) throw new MediaError("invalid_sdp", "The SDP has no audio stream")
  const section = audioSections.find((each) =>
    encryption === "srtp"
      ? KEYED_PROTOCOL.test(each.protocol) && findCrypto(each)
      : PLAIN_PROTOCOL.test(each.protocol),
  )
  if (section) return section
  const expected = encryption === "srtp" ? `SRTP with ${SRTP_SUITE}` : "plain RTP"
  throw new MediaError("encryption_mismatch", `The SDP has no audio stream that uses ${expected}`)
}

function findCrypto(section: MediaDescription): { tag: number; key: string } | undefined {
  for (const { id, suite, config, sessionConfig = "" } of section.crypto ?? []) {
    const key = KEY_PARAMETERS.exec(config)?.[1]
    if (key && suite === SRTP_SUITE && HARMLESS_SESSION_PARAMETER.test(sessionConfig)) {
      return { tag: id, key }
    }
  }
  return undefined
}

/**
 * Returns the address in the form in which sockets report a sender, or null if it is unspecified.
 */
function parseAddress(
  address: string,
  { host, allowedPrivateNetworks }: Pick<MediaSettings, "host" | "allowedPrivateNetworks">,
): string | null {
  if (isIP(address) !== isIP(host) || !ipaddr.isValid(address)) {
    throw new MediaError("invalid_sdp", `The SDP's connection address is not IPv${isIP(host)}`)
  }
  const parsedAddress = ipaddr.parse(address)
  if (parsedAddress.range() === "unspecified") return null
  if (!isPermittedDestination(address, allowedPrivateNetworks)) {
    throw new MediaError(
      "forbidden_address",
      `The SDP's address ${address} is on a private network that ALLOWED_PRIVATE_NETWORKS does not include`,
    )
  }
  return parsedAddress.toString()
}

function parsePorts({ port, rtcp }: MediaDescription): { rtpPort: number; rtcpPort: number } {
  const rtcpPort = rtcp?.port ?? port + 1
  if (![port, rtcpPort].every((each) => Number.isInteger(each) && each > 0 && each < 2 ** 16)) {
    throw new MediaError(
      "invalid_sdp",
      `The SDP's ports ${port} and ${rtcpPort} are not both valid`,
    )
  }
  return { rtpPort: port, rtcpPort }
}
