import type { AudioChunk, AudioHandler } from "../audio/pcm"
import type { EndpointId } from "../media.types"

/** The listening side of an endpoint. */
export interface AudioSink {
  setSourceCount: (sourceCount: number) => void
  writeAudio: (sourceId: EndpointId, chunk: AudioChunk) => void
}

/** A leg, player or recorder inside a media process. */
export interface Endpoint {
  readonly sink?: AudioSink
  /** Called once for each 20 ms frame. */
  tick: (hasListeners: boolean) => void
  /** Called once. Never rejects. */
  close?: () => Promise<void> | void
}

export interface LegEvents {
  onAudio: AudioHandler
  onMediaTimeout: () => void
}
