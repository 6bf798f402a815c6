import type { AudioHandler } from "../audio/pcm"
import type { EndpointId, RoutingTable } from "../media.types"
import type { AudioSink, Endpoint } from "./endpoint.types"

/** The endpoints of one session, connected as its routing table says. */
export class AudioRouter {
  /** Resolves when every endpoint removed so far has finished closing. */
  removalsFinished: Promise<unknown> = Promise.resolve()
  private readonly endpoints = new Map<EndpointId, Endpoint>()
  private readonly sinksBySource = new Map<EndpointId, AudioSink[]>()
  private routes = new Map<EndpointId, readonly EndpointId[]>()

  /** Returns the function through which the endpoint `sourceId` reaches its listeners. */
  createOutput(sourceId: EndpointId): AudioHandler {
    return (chunk) => {
      for (const sink of this.sinksBySource.get(sourceId) ?? []) sink.writeAudio(sourceId, chunk)
    }
  }

  getEndpoint(id: EndpointId): Endpoint | undefined {
    return this.endpoints.get(id)
  }

  addEndpoint(id: EndpointId, endpoint: Endpoint): void {
    this.endpoints.set(id, endpoint)
    this.connectEndpoints()
  }

  removeEndpoint(id: EndpointId): void {
    const endpoint = this.endpoints.get(id)
    if (!endpoint) return
    this.endpoints.delete(id)
    this.connectEndpoints()
    const closing = endpoint.close?.()
    this.removalsFinished = this.removalsFinished.then(() => closing)
  }

  setRoutes(routes: RoutingTable): void {
    this.routes = new Map(Object.entries(routes))
    this.connectEndpoints()
  }

  tick(): void {
    this.endpoints.forEach((endpoint, id) => endpoint.tick(this.sinksBySource.has(id)))
  }

  async close(): Promise<void> {
    for (const id of this.endpoints.keys()) this.removeEndpoint(id)
    await this.removalsFinished
  }

  private connectEndpoints(): void {
    this.sinksBySource.clear()
    for (const [listenerId, { sink }] of this.endpoints) {
      if (!sink) continue
      const sourceIds = new Set(this.routes.get(listenerId)?.filter((id) => this.endpoints.has(id)))
      sink.setSourceCount(sourceIds.size)
      for (const sourceId of sourceIds) {
        this.sinksBySource.set(sourceId, [...(this.sinksBySource.get(sourceId) ?? []), sink])
      }
    }
  }
}
