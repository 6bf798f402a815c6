import { FRAME_MS, FRAME_SAMPLES } from "../audio/pcm"
import { DTMF_COLUMNS_HZ, DTMF_ROWS_HZ, synthesizeTone } from "../audio/tones"
import type { RtpPacket } from "../rtp/rtpPacket"
import type { RtpSender } from "../rtp/rtpSender"

/** A digit's index is its event code (RFC 4733 section 3.2). */
const EVENT_DIGITS = "0123456789*#ABCD"
const EVENT_BYTES = 4
const END_FLAG = 0x80
const VOLUME_MINUS_DBM0 = 10

const KEYPAD_DIGITS = "123A456B789C*0#D"
const KEYPAD_FREQUENCIES_HZ = DTMF_ROWS_HZ.flatMap((rowHz) =>
  DTMF_COLUMNS_HZ.map((columnHz) => [rowHz, columnHz]),
)
const TONE_AMPLITUDE = 7000

const TONE_FRAMES = 6
const PAUSE_FRAMES = 4
const END_RETRANSMISSIONS = 2
const MAX_QUEUED_DIGITS = 128

/** Sends queued digits one frame each tick, as events or, with no `eventPayloadType`, as tones. */
export class DtmfSender {
  eventPayloadType: number | undefined
  private readonly queuedDigits: string[] = []
  private frameIndex = 0

  constructor(private readonly sender: RtpSender) {}

  get isSending(): boolean {
    return this.queuedDigits.length > 0
  }

  queueDigits(digits: string): void {
    const validDigits = [...digits].filter((digit) => EVENT_DIGITS.includes(digit))
    this.queuedDigits.push(...validDigits.slice(0, MAX_QUEUED_DIGITS - this.queuedDigits.length))
  }

  tick(): void {
    const digit = this.queuedDigits[0]
    if (digit === undefined) return
    if (this.eventPayloadType === undefined) this.sendToneFrame(digit)
    else this.sendEventFrame(digit, this.eventPayloadType)
    this.frameIndex = (this.frameIndex + 1) % (TONE_FRAMES + PAUSE_FRAMES)
    if (this.frameIndex === 0) this.queuedDigits.shift()
  }

  private sendEventFrame(digit: string, payloadType: number): void {
    if (this.frameIndex >= TONE_FRAMES + END_RETRANSMISSIONS) return
    const elapsedFrames = Math.min(this.frameIndex + 1, TONE_FRAMES)
    const payload = Buffer.alloc(EVENT_BYTES)
    payload.writeUInt8(EVENT_DIGITS.indexOf(digit), 0)
    payload.writeUInt8((elapsedFrames === TONE_FRAMES ? END_FLAG : 0) | VOLUME_MINUS_DBM0, 1)
    payload.writeUInt16BE(elapsedFrames * FRAME_SAMPLES, 2)
    this.sender.sendEvent(payloadType, payload, this.frameIndex === 0)
  }

  private sendToneFrame(digit: string): void {
    const frequenciesHz = KEYPAD_FREQUENCIES_HZ[KEYPAD_DIGITS.indexOf(digit)] ?? []
    const tone = synthesizeTone(frequenciesHz, TONE_FRAMES * FRAME_MS, TONE_AMPLITUDE)
    const start = this.frameIndex * FRAME_SAMPLES
    const samples = new Int16Array(FRAME_SAMPLES)
    samples.set(tone.subarray(start, start + FRAME_SAMPLES))
    this.sender.sendAudio({ samples, followsGap: false })
  }
}

/** Reports each incoming event once, although many packets describe it. */
export class DtmfReceiver {
  private lastEventTimestamp: number | undefined

  constructor(private readonly onDigit: (digit: string) => void) {}

  receivePacket({ payload, timestamp }: RtpPacket): void {
    if (payload.length < EVENT_BYTES || timestamp === this.lastEventTimestamp) return
    this.lastEventTimestamp = timestamp
    const digit = EVENT_DIGITS[payload[0] ?? 0]
    if (digit !== undefined) this.onDigit(digit)
  }
}
