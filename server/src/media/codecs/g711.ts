import type { Codec, G711CodecName } from "./codec.types"
import { extrapolateAudio } from "./lossConcealment"

/** G.711 resolves at most 14 bits, so the encoding table ignores the lowest two. */
const UNUSED_BITS = 2
const SAMPLE_OFFSET = 32768

interface CompandingTables {
  sampleByCode: Int16Array
  codeBySample: Uint8Array
}

const TABLES: Record<G711CodecName, CompandingTables> = {
  PCMU: buildTables(expandMuLaw),
  PCMA: buildTables(expandALaw),
}

export class G711Codec implements Codec {
  readonly timestampScale = 1
  private readonly tables: CompandingTables
  private decodedSamples = new Int16Array(0)

  constructor(name: G711CodecName) {
    this.tables = TABLES[name]
  }

  encode(samples: Int16Array): Uint8Array {
    const { codeBySample } = this.tables
    const payload = Buffer.allocUnsafe(samples.length)
    for (let index = 0; index < samples.length; index++) {
      payload[index] = codeBySample[((samples[index] ?? 0) + SAMPLE_OFFSET) >> UNUSED_BITS] ?? 0
    }
    return payload
  }

  decode(payload: Uint8Array): Int16Array {
    if (this.decodedSamples.length !== payload.length) {
      this.decodedSamples = new Int16Array(payload.length)
    }
    const { sampleByCode } = this.tables
    for (let index = 0; index < payload.length; index++) {
      this.decodedSamples[index] = sampleByCode[payload[index] ?? 0] ?? 0
    }
    return this.decodedSamples
  }

  concealLoss(sampleCount: number): Int16Array {
    return extrapolateAudio(this.decodedSamples, sampleCount)
  }
}

function expandMuLaw(code: number): number {
  const bits = ~code
  const segment = (bits >> 4) & 0x07
  const magnitude = ((((bits & 0x0f) << 3) + 0x84) << segment) - 0x84
  return bits & 0x80 ? -magnitude : magnitude
}

function expandALaw(code: number): number {
  const bits = code ^ 0x55
  const segment = (bits >> 4) & 0x07
  const step = ((bits & 0x0f) << 4) + 8
  const magnitude = segment === 0 ? step : (step + 0x100) << (segment - 1)
  return bits & 0x80 ? magnitude : -magnitude
}

/** Encoding is the inverse of `expandCode`: each sample maps to the code of the nearest level. */
function buildTables(expandCode: (code: number) => number): CompandingTables {
  const codes = Array.from({ length: 256 }, (_, code) => code)
  const codeBySample = new Uint8Array((2 * SAMPLE_OFFSET) >> UNUSED_BITS)
  let previousLevel = -Infinity
  for (const code of codes.toSorted((left, right) => expandCode(left) - expandCode(right))) {
    const level = expandCode(code)
    const lowerBound = Math.max(-SAMPLE_OFFSET, (previousLevel + level) / 2)
    codeBySample.fill(code, (lowerBound + SAMPLE_OFFSET) >> UNUSED_BITS)
    previousLevel = level
  }
  return { sampleByCode: Int16Array.from(codes, expandCode), codeBySample }
}
