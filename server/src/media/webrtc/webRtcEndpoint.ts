import { createCodec } from "../codecs/createCodec"
import type { Endpoint, LegEvents } from "../engine/endpoint.types"
import { LegSink } from "../engine/legSink"
import { MediaTimeout } from "../engine/mediaTimeout"
import type { MediaSettings, WebRtcCodec } from "../media.types"
import { MediaError } from "../mediaError"
import { WebRtcConnection } from "./webRtcConnection"
import { parseWebRtcOffer } from "./webRtcSdp"

/** The leg to a phone. Its connection carries audio until a newer one has opened. */
export class WebRtcEndpoint implements Endpoint {
  readonly sink = new LegSink((chunk) => this.activeConnection?.stream.sender.sendAudio(chunk))
  private readonly mediaTimeout: MediaTimeout
  private activeConnection: WebRtcConnection | undefined
  private pendingConnection: WebRtcConnection | undefined
  private isClosed = false

  constructor(
    private readonly settings: MediaSettings,
    private readonly codec: WebRtcCodec,
    private readonly events: LegEvents,
  ) {
    this.mediaTimeout = new MediaTimeout(settings.mediaTimeoutMs, events.onMediaTimeout)
  }

  async answerOffer(sdpOffer: string): Promise<string> {
    const offer = parseWebRtcOffer(sdpOffer, this.codec, this.settings.allowedPrivateNetworks)
    const codec = await createCodec(offer.format.name)
    const connection = new WebRtcConnection(this.settings, offer, codec, {
      onOpen: () => this.activatePendingConnection(),
      onAudio: this.events.onAudio,
      onActivity: () => this.mediaTimeout.reset(),
    })
    try {
      if (this.isClosed) throw new MediaError("closed", "The leg was closed during negotiation")
      connection.acceptOffer()
      this.pendingConnection?.close()
      this.pendingConnection = connection
      this.mediaTimeout.start()
      return await connection.createAnswer()
    } catch (error) {
      connection.close()
      throw error
    }
  }

  tick(): void {
    this.sink.tick()
    this.activeConnection?.stream.tick()
    this.mediaTimeout.tick()
  }

  close(): void {
    this.isClosed = true
    this.activeConnection?.close()
    this.pendingConnection?.close()
  }

  private activatePendingConnection(): void {
    if (!this.pendingConnection) return
    this.activeConnection?.close()
    this.activeConnection = this.pendingConnection
    this.pendingConnection = undefined
  }
}
