import { type MediaDescription, parsePayloads } from "sdp-transform"

import type { CodecName } from "./codec.types"

type FormatName = CodecName | "telephone-event"

export interface PayloadFormat<Name extends FormatName = FormatName> {
  name: Name
  payloadType: number
}

type RtpMap = MediaDescription["rtp"][number]

export const G711_FORMATS = [
  { name: "PCMU", payloadType: 0 },
  { name: "PCMA", payloadType: 8 },
] as const
export const G711_NAMES = G711_FORMATS.map((format) => format.name)

const MAX_PAYLOAD_TYPE = 127

export function buildRtpMap({ name, payloadType }: PayloadFormat): RtpMap {
  // RFC 7587 fixes Opus's entry, whatever rate and channel count are really in use.
  const parameters = name === "opus" ? { rate: 48_000, encoding: 2 } : { rate: 8000 }
  return { payload: payloadType, codec: name, ...parameters }
}

/** Returns the formats of `media` that are among `names`, in the peer's order of preference. */
export function findFormats<Name extends FormatName>(
  media: MediaDescription,
  names: readonly Name[],
): PayloadFormat<Name>[] {
  // Static payload types need no rtpmap line.
  const rtpMaps = [...media.rtp, ...G711_FORMATS.map(buildRtpMap)]
  return [...new Set(parsePayloads(media.payloads ?? ""))]
    .filter((payloadType) => payloadType <= MAX_PAYLOAD_TYPE)
    .flatMap((payloadType) => names.map((name) => ({ name, payloadType })))
    .filter((format) => {
      const rtpMap = rtpMaps.find((each) => each.payload === format.payloadType)
      return (
        String(rtpMap?.codec).toLowerCase() === format.name.toLowerCase() &&
        rtpMap?.rate === buildRtpMap(format).rate
      )
    })
}
