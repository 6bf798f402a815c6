import {
  Application,
  createDecoder,
  createEncoder,
  type DecodeOptions,
  isOpusError,
  Signal,
} from "libopus-wasm"

import { convertMsToSamples, SAMPLE_RATE } from "../audio/pcm"
import type { Codec } from "./codec.types"
import { ToneSustainer } from "./toneSustainer"

const OPUS_CLOCK_RATE = 48_000
/** Leaves room for in-band FEC beside narrowband speech. */
export const OPUS_BITRATE = 24_000
export const OPUS_COMPLEXITY = 4
/** The encoder writes no FEC when it expects no loss, and a mobile link loses without warning. */
export const OPUS_MIN_EXPECTED_LOSS_PERCENT = 5

const MAX_EXPECTED_LOSS_PERCENT = 25
/** Opus conceals only whole multiples of its shortest frame. */
const MIN_FRAME_SAMPLES = convertMsToSamples(2.5)

export async function createOpusCodec(): Promise<Codec> {
  const decoder = await createDecoder({ sampleRate: SAMPLE_RATE, channels: 1 })
  const encoder = await createEncoder({
    sampleRate: SAMPLE_RATE,
    channels: 1,
    application: Application.Voip,
    signal: Signal.Voice,
    bitrate: OPUS_BITRATE,
    complexity: OPUS_COMPLEXITY,
    fec: true,
    packetLossPercent: OPUS_MIN_EXPECTED_LOSS_PERCENT,
  })
  const toneSustainer = new ToneSustainer()

  function decode(payload: Uint8Array, options?: DecodeOptions): Int16Array | null {
    try {
      return toneSustainer.processFrame(
        decoder.decode(payload, options),
        options?.decodeFec ?? false,
      )
    } catch (error) {
      if (isOpusError(error)) return null
      throw error
    }
  }

  return {
    timestampScale: OPUS_CLOCK_RATE / SAMPLE_RATE,
    encode: (samples) => encoder.encode(samples),
    decode,
    // libopus takes the last lost frame from the FEC in `nextPayload`, and extrapolates the rest.
    concealLoss: (sampleCount, nextPayload) =>
      sampleCount % MIN_FRAME_SAMPLES === 0
        ? decode(nextPayload, { decodeFec: true, frameSize: sampleCount })
        : null,
    setReportedLoss(lossPercent) {
      const expectedLoss = Math.max(OPUS_MIN_EXPECTED_LOSS_PERCENT, Math.round(lossPercent))
      encoder.setPacketLossPercent(Math.min(MAX_EXPECTED_LOSS_PERCENT, expectedLoss))
    },
    close() {
      encoder.free()
      decoder.free()
    },
  }
}
