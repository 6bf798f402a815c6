import { type AudioHandler, FRAME_SAMPLES } from "../audio/pcm"
import type { Endpoint } from "./endpoint.types"

/** Plays a sound once, from when it is loaded and has a listener. */
export class PlayerEndpoint implements Endpoint {
  sound: Int16Array | undefined
  private position = 0

  constructor(private readonly events: { onAudio: AudioHandler; onFinished: () => void }) {}

  tick(hasListeners: boolean): void {
    if (!this.sound || (this.position === 0 && !hasListeners)) return
    if (this.position < this.sound.length) {
      this.position = playFrame(this.sound, this.position, this.events.onAudio)
    } else {
      this.events.onFinished()
    }
  }
}

/** Repeats a sound while it has listeners, and rewinds when it has none. */
export class LoopEndpoint implements Endpoint {
  private position = 0

  constructor(
    private readonly sound: Int16Array,
    private readonly onAudio: AudioHandler,
  ) {}

  tick(hasListeners: boolean): void {
    this.position = hasListeners
      ? playFrame(this.sound, this.position, this.onAudio) % this.sound.length
      : 0
  }
}

/** Returns the position after the frame. */
function playFrame(sound: Int16Array, position: number, onAudio: AudioHandler): number {
  const samples = sound.subarray(position, position + FRAME_SAMPLES)
  onAudio({ samples, followsGap: false })
  return position + samples.length
}
