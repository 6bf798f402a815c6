import { createHash, randomInt } from "node:crypto"
import { EventEmitter } from "node:events"

import { RtpHeader, RtpPacket } from "werift-rtp"

import { convertMsToSamples, FRAME_MS } from "../../../server/src/media/audio/pcm"
import type { Codec } from "../../../server/src/media/codecs/codec.types"
import { startFrameClock } from "../../../server/src/media/engine/frameClock"
import { generateTone } from "./tones"
import type { AudioListener } from "./waitForAudio"

const CAPTURE_IDLE_TIMEOUT_MS = 2000

/** Applies to what the phone sends. The same packets are affected in every run. */
interface Impairment {
  /** From 0 to 1. At 1 the phone's media is cut. */
  lossRate?: number
  duplicateRate?: number
  /** Each packet is delayed by up to this much, which reorders some if it exceeds a packet. */
  jitterMs?: number
}

/** What both test phones share: a tone going out as RTP, and the audio that comes back. */
export abstract class TonePhone implements AudioListener {
  impairment: Impairment = {}
  /**
   * While true, the phone sends nothing and uses no sequence numbers, as in silence suppression.
   */
  isPaused = false
  /** While set, the phone sends these two tones in place of its own, as an in-band DTMF key. */
  keyTonesHz: readonly number[] | undefined
  readonly receivedPackets: RtpPacket[] = []
  protected ssrc = randomInt(1, 2 ** 31)
  protected format: { codec: Codec; payloadType: number } | undefined
  private sequenceNumber = 20_000
  private sampleIndex = 0
  /** Counts ticks, so that a busy machine reorders no more packets than an idle one. */
  private clockMs = 0
  private unsentMs = 0
  private delayedPackets: { packet: RtpPacket; dueAtMs: number }[] = []
  private readonly audioEvents = new EventEmitter<{ audio: [Int16Array] }>()
  private readonly stopClock = startFrameClock(() => {
    this.clockMs += FRAME_MS
    this.sendDueAudio()
    this.transmitDuePackets()
  })

  /** Set `toneHz` to 0 for silence. */
  constructor(
    public toneHz: number,
    protected readonly packetMs = FRAME_MS,
  ) {}

  captureAudio(durationMs: number): Promise<Int16Array> {
    const samples: number[] = []
    return new Promise((resolve) => {
      const finishCapture = (): void => {
        clearTimeout(idleTimeout)
        this.audioEvents.off("audio", appendAudio)
        resolve(Int16Array.from(samples))
      }
      const appendAudio = (chunk: Int16Array): void => {
        idleTimeout.refresh()
        if (samples.push(...chunk) >= convertMsToSamples(durationMs)) finishCapture()
      }
      const idleTimeout = setTimeout(finishCapture, CAPTURE_IDLE_TIMEOUT_MS)
      this.audioEvents.on("audio", appendAudio)
    })
  }

  /** Continues with a new SSRC, sequence and timestamp, as a carrier does after a transfer. */
  restartStream(): void {
    this.ssrc++
    this.sequenceNumber = 1000
    this.sampleIndex = 0
  }

  close(): void {
    this.stopClock()
    this.format?.codec.close?.()
    this.format = undefined
  }

  protected abstract transmitPacket(packet: RtpPacket): void

  protected get timestamp(): number {
    return this.sampleIndex * (this.format?.codec.timestampScale ?? 1)
  }

  protected sendPayload(payloadType: number, timestamp: number, payload: Uint8Array): void {
    const sequenceNumber = this.sequenceNumber++ & 0xffff
    const header = new RtpHeader({ payloadType, sequenceNumber, timestamp, ssrc: this.ssrc })
    const packet = new RtpPacket(header, Buffer.from(payload))
    const { lossRate = 0, duplicateRate = 0, jitterMs = 0 } = this.impairment
    if (hashToFraction("loss", sequenceNumber) < lossRate) return
    if (hashToFraction("duplicate", sequenceNumber) < duplicateRate) this.transmitPacket(packet)
    const dueAtMs = this.clockMs + hashToFraction("jitter", sequenceNumber) * jitterMs
    this.delayedPackets.push({ packet, dueAtMs })
  }

  protected receivePacket(packet: RtpPacket): void {
    this.receivedPackets.push(packet)
    if (packet.header.payloadType !== this.format?.payloadType) return
    const samples = this.format.codec.decode(packet.payload)
    if (samples) this.audioEvents.emit("audio", samples)
  }

  private sendDueAudio(): void {
    if (!this.format) return
    const { codec, payloadType } = this.format
    const sampleCount = convertMsToSamples(this.packetMs)
    for (
      this.unsentMs += FRAME_MS;
      this.unsentMs >= this.packetMs;
      this.unsentMs -= this.packetMs
    ) {
      const samples = (this.keyTonesHz ?? [this.toneHz])
        .map((toneHz) => generateTone(toneHz, sampleCount, { startIndex: this.sampleIndex }))
        .reduce((mix, tone) => mix.map((sample, index) => sample + (tone[index] ?? 0)))
      if (!this.isPaused) this.sendPayload(payloadType, this.timestamp, codec.encode(samples))
      this.sampleIndex += sampleCount
    }
  }

  private transmitDuePackets(): void {
    const duePackets = this.delayedPackets.filter(({ dueAtMs }) => dueAtMs <= this.clockMs)
    this.delayedPackets = this.delayedPackets.filter(({ dueAtMs }) => dueAtMs > this.clockMs)
    duePackets.sort((left, right) => left.dueAtMs - right.dueAtMs)
    for (const { packet } of duePackets) this.transmitPacket(packet)
  }
}

function hashToFraction(purpose: string, sequenceNumber: number): number {
  return createHash("md5").update(`${purpose} ${sequenceNumber}`).digest().readUInt32BE() / 2 ** 32
}
