export type G711CodecName = "PCMU" | "PCMA"
export type CodecName = G711CodecName | "opus"

/** The encoder and decoder of one RTP stream. Decoded samples are valid until the next `decode`. */
export interface Codec {
  /** RTP timestamp units for each PCM sample. */
  readonly timestampScale: number
  encode: (samples: Int16Array) => Uint8Array
  /** Returns null for a malformed payload. */
  decode: (payload: Uint8Array) => Int16Array | null
  /** Reconstructs the `sampleCount` samples that were lost just before `nextPayload`. */
  concealLoss: (sampleCount: number, nextPayload: Uint8Array) => Int16Array | null
  setReportedLoss?: (lossPercent: number) => void
  close?: () => void
}
