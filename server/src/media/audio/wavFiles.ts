import { constants, type FileHandle, open, readFile } from "node:fs/promises"

import wavefile from "wavefile"

import { SAMPLE_RATE } from "./pcm"

const BYTES_PER_SAMPLE = Int16Array.BYTES_PER_ELEMENT
const HEADER_BYTES = 44
const RIFF_SIZE_OFFSET = 4
const RIFF_CONTENT_OFFSET = 8
const DATA_SIZE_OFFSET = 40

export async function readWavFile(filePath: string): Promise<Int16Array> {
  const wav = new wavefile.WaveFile(await readFile(filePath))
  const { sampleRate, numChannels } = wav.fmt as { sampleRate: number; numChannels: number }
  if (sampleRate !== SAMPLE_RATE || numChannels !== 1 || wav.bitDepth !== "16") {
    throw new Error(
      `Expected ${SAMPLE_RATE} Hz mono 16-bit PCM, found ${sampleRate} Hz, ${numChannels} channel(s), bit depth ${wav.bitDepth}`,
    )
  }
  // getSamples() converts one sample at a time, which would stall live calls on a long file.
  const bytes = new Uint8Array((wav.data as { samples: Uint8Array }).samples)
  return new Int16Array(bytes.buffer, 0, Math.floor(bytes.length / BYTES_PER_SAMPLE))
}

/** Appends to a WAV file that is valid after every call. Calls must not overlap. */
export class WavAppender {
  private readonly header = createEmptyWav()

  private constructor(
    private readonly file: FileHandle,
    public sampleCount: number,
  ) {}

  static async open(filePath: string): Promise<WavAppender> {
    const file = await open(filePath, constants.O_WRONLY | constants.O_CREAT)
    try {
      const dataBytes = Math.max(0, (await file.stat()).size - HEADER_BYTES)
      const appender = new WavAppender(file, Math.floor(dataBytes / BYTES_PER_SAMPLE))
      await appender.writeHeader()
      return appender
    } catch (error) {
      await file.close()
      throw error
    }
  }

  async appendSamples(samples: Int16Array): Promise<void> {
    const bytes = new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength)
    await this.writeBytes(bytes, HEADER_BYTES + this.sampleCount * BYTES_PER_SAMPLE)
    this.sampleCount += samples.length
    await this.writeHeader()
  }

  close(): Promise<void> {
    return this.file.datasync().finally(() => this.file.close())
  }

  private writeHeader(): Promise<void> {
    const dataBytes = this.sampleCount * BYTES_PER_SAMPLE
    this.header.writeUInt32LE(HEADER_BYTES - RIFF_CONTENT_OFFSET + dataBytes, RIFF_SIZE_OFFSET)
    this.header.writeUInt32LE(dataBytes, DATA_SIZE_OFFSET)
    return this.writeBytes(this.header, 0)
  }

  private async writeBytes(bytes: Uint8Array, position: number): Promise<void> {
    const { bytesWritten } = await this.file.write(bytes, 0, bytes.length, position)
    if (bytesWritten < bytes.length)
      throw new Error(`Wrote ${bytesWritten} of ${bytes.length} bytes`)
  }
}

function createEmptyWav(): Buffer {
  const wav = new wavefile.WaveFile()
  wav.fromScratch(1, SAMPLE_RATE, "16", [])
  return Buffer.from(wav.toBuffer())
}
