import type { SmsAddress, SmsSegment, TextMessage } from "../../../server/src/smpp/smpp.types"
import { decodeSegments } from "../../../server/src/smpp/textEncoding"

export function formatAddress({ value, type }: SmsAddress): string {
  return type === "international" ? `+${value}` : value
}

/** Plays the customer's handset: the function returns a text once its last segment has arrived. */
export function createTextAssembler(): (segment: SmsSegment) => TextMessage | null {
  const segmentsByKey = new Map<string, SmsSegment[]>()

  return (segment) => {
    const from = formatAddress(segment.source)
    const to = formatAddress(segment.destination)
    const { reference, sequence = 1, segmentCount = 1 } = segment.concatenation ?? {}
    const key = [from, to, reference].join()
    const earlierSegments = sequence === 1 ? [] : (segmentsByKey.get(key) ?? [])
    const segments = [...earlierSegments, segment]
    if (segments.length < segmentCount) {
      segmentsByKey.set(key, segments)
      return null
    }
    segmentsByKey.delete(key)
    return { from, to, body: decodeSegments(segments) }
  }
}
