import type {
  CarrierLeg,
  CarrierLegOptions,
  EndpointId,
  MediaSession,
  Player,
  PlayerOptions,
  Recorder,
  RecorderOptions,
  RoutingTable,
  WebRtcLeg,
  WebRtcLegOptions,
} from "../media.types"
import { MediaError } from "../mediaError"
import type { EndpointEvent, EndpointInstance } from "../processMessages.types"
import type { ProcessClient } from "./processClient"

interface OpenEndpoint {
  instanceId: number
  onEvent: (event: EndpointEvent) => void
  sendClose: () => void
}

/** A `MediaSession` whose endpoints live in a media process. */
export class SessionClient implements MediaSession {
  private readonly sessionId: number
  private readonly openEndpoints = new Map<EndpointId, OpenEndpoint>()
  private closing: Promise<void> | undefined

  constructor(
    private readonly process: ProcessClient,
    onFailure: () => void,
  ) {
    const onProcessExit = (): void => {
      if (this.closing) return
      void this.close()
      onFailure()
    }
    this.sessionId = process.allocateId()
    process.sessions.set(this.sessionId, {
      onEvent: (endpoint, event) => this.findOpenEndpoint(endpoint)?.onEvent(event),
      onProcessExit,
    })
    process.notify("openSession", this.sessionId)
    if (!process.isRunning) setImmediate(onProcessExit)
  }

  addWebRtcLeg({ id, codec, onMediaTimeout }: WebRtcLegOptions): WebRtcLeg {
    const endpoint = this.registerEndpoint(id, () => onMediaTimeout())
    this.process.notify("addWebRtcLeg", endpoint, codec)
    return this.createLeg(endpoint)
  }

  addCarrierLeg({ id, encryption, onMediaTimeout, onIdle, onDtmf }: CarrierLegOptions): CarrierLeg {
    const endpoint = this.registerEndpoint(id, (event) => {
      if (event.type === "dtmf") onDtmf?.(event.digit)
      else if (event.type === "idle") onIdle?.()
      else onMediaTimeout()
    })
    this.process.notify("addCarrierLeg", endpoint, encryption)
    return {
      ...this.createLeg(endpoint),
      createOffer: async () => this.process.request("createOffer", this.requireOpen(endpoint)),
      acceptAnswer: async (sdp) =>
        this.process.request("acceptAnswer", this.requireOpen(endpoint), sdp),
      startMediaTimeout: () => {
        if (this.findOpenEndpoint(endpoint)) this.process.notify("startMediaTimeout", endpoint)
      },
      isIdle: async () => this.process.request("isIdle", this.requireOpen(endpoint)),
      sendDtmf: (digits) => {
        if (this.findOpenEndpoint(endpoint)) this.process.notify("sendDtmf", endpoint, digits)
      },
    }
  }

  async addPlayer({ id, sound, onFinished }: PlayerOptions): Promise<Player> {
    const endpoint = this.registerEndpoint(id, () => {
      this.openEndpoints.delete(id)
      onFinished()
    })
    const loading = this.process.request("addPlayer", endpoint, sound)
    const { durationMs } = await this.closeOnRejection(endpoint, loading)
    return { durationMs, close: () => this.closeEndpoint(endpoint) }
  }

  async addRecorder({ id, filePath, onFailure }: RecorderOptions): Promise<Recorder> {
    // Kept, so that the duration is still available after the session has closed the recorder.
    let closing: ReturnType<Recorder["close"]> | undefined
    const requestClose: Recorder["close"] = () =>
      (closing ??= this.process.request("closeRecorder", endpoint))
    const endpoint = this.registerEndpoint(
      id,
      (event) => {
        this.process.logger.error({ event, filePath }, "Recording failed")
        onFailure?.()
      },
      () => void requestClose().catch(() => undefined),
    )
    await this.closeOnRejection(endpoint, this.process.request("addRecorder", endpoint, filePath))
    return {
      close: () => {
        this.closeEndpoint(endpoint)
        return requestClose()
      },
    }
  }

  setRoutes(routes: RoutingTable): void {
    this.process.notify("setRoutes", this.sessionId, routes)
  }

  close(): Promise<void> {
    this.openEndpoints.forEach((endpoint) => endpoint.sendClose())
    this.openEndpoints.clear()
    this.process.sessions.delete(this.sessionId)
    // The request fails only if the process has exited, which closes the session too.
    this.closing ??= this.process.request("closeSession", this.sessionId).catch(() => undefined)
    return this.closing
  }

  private createLeg(endpoint: EndpointInstance): WebRtcLeg {
    return {
      answerOffer: async (sdp) =>
        this.process.request("answerOffer", this.requireOpen(endpoint), sdp),
      close: () => this.closeEndpoint(endpoint),
    }
  }

  private registerEndpoint(
    id: EndpointId,
    onEvent: OpenEndpoint["onEvent"],
    sendClose = (): void => this.process.notify("closeEndpoint", { sessionId: this.sessionId, id }),
  ): EndpointInstance {
    const instanceId = this.process.allocateId()
    this.openEndpoints.get(id)?.sendClose()
    this.openEndpoints.set(id, { instanceId, onEvent, sendClose })
    return { sessionId: this.sessionId, id, instanceId }
  }

  private findOpenEndpoint({ id, instanceId }: EndpointInstance): OpenEndpoint | undefined {
    const openEndpoint = this.openEndpoints.get(id)
    return openEndpoint?.instanceId === instanceId ? openEndpoint : undefined
  }

  private requireOpen(endpoint: EndpointInstance): EndpointInstance {
    if (this.findOpenEndpoint(endpoint)) return endpoint
    throw new MediaError("closed", `Media endpoint "${endpoint.id}" is closed`)
  }

  private closeEndpoint(endpoint: EndpointInstance): void {
    const openEndpoint = this.findOpenEndpoint(endpoint)
    if (!openEndpoint) return
    this.openEndpoints.delete(endpoint.id)
    openEndpoint.sendClose()
  }

  private closeOnRejection<Result>(
    endpoint: EndpointInstance,
    request: Promise<Result>,
  ): Promise<Result> {
    request.catch(() => this.closeEndpoint(endpoint))
    return request
  }
}
