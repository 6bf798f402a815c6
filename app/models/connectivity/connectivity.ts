import { defineRoute } from "@jackfield/protocol/route"
import { createStore, type StoreApi } from "zustand"

import type { RequestObserver } from "@/services/api/api.types"
import { createHttpClient } from "@/services/api/httpClient"
import type { Device, NetworkState } from "@/services/device/device.types"
import { getBackoffDelayMs } from "@/utils/backoff"
import { createEmitter } from "@/utils/emitter"

/** A request that has used this share of its timeout marks the server as slow. */
const SLOW_REQUEST_RATIO = 1 / 3
const PROBE_BACKOFF = { initialDelayMs: 1000, maxDelayMs: 15_000 }

const healthRoute = defineRoute({
  method: "get",
  path: "/healthz",
  access: "public",
  summary: "Check that the server is running",
})

export interface ConnectivityState {
  /** The phone has a network, and the server answers promptly. */
  isOnline: boolean
  /** Null until the phone has reported it. */
  network: NetworkState | null
}

export interface Connectivity extends RequestObserver {
  store: StoreApi<ConnectivityState>
  /** Reports that the phone has regained a network or moved to another. */
  subscribeToNetworkChanges: (listener: () => void) => () => void
  probeServer: () => void
}

export function startConnectivity(
  serverUrl: string,
  device: Device,
  signal: AbortSignal,
): Connectivity {
  const store = createStore<ConnectivityState>(() => ({ isOnline: true, network: null }))
  const networkChanges = createEmitter()
  const http = createHttpClient(serverUrl, { trackRequest })
  const slowRequests = new Set<unknown>()
  let failureCount = 0
  let probeTimer: ReturnType<typeof setTimeout> | undefined

  function publishState(network = store.getState().network): void {
    const isServerResponsive = failureCount === 0 && slowRequests.size === 0
    const isOnline = network?.isOnline !== false && isServerResponsive
    const previous = store.getState()
    if (isOnline !== previous.isOnline || network !== previous.network)
      store.setState({ isOnline, network })
  }

  function trackRequest(timeoutMs: number): ReturnType<RequestObserver["trackRequest"]> {
    const slowTimer = setTimeout(() => {
      slowRequests.add(slowTimer)
      publishState()
    }, timeoutMs * SLOW_REQUEST_RATIO)

    return (outcome) => {
      clearTimeout(slowTimer)
      slowRequests.delete(slowTimer)
      if (outcome === "answered") failureCount = 0
      if (outcome === "unanswered") scheduleProbe(getBackoffDelayMs(failureCount++, PROBE_BACKOFF))
      publishState()
    }
  }

  function scheduleProbe(delayMs: number): void {
    if (!signal.aborted) probeTimer ??= setTimeout(probeServer, delayMs)
  }

  function probeServer(): void {
    clearTimeout(probeTimer)
    probeTimer = undefined
    if (signal.aborted || store.getState().network?.isOnline === false) return
    // `trackRequest` records the outcome.
    http.request(healthRoute).catch(() => null)
  }

  const unsubscribeFromNetwork = device.subscribeToNetwork((network) => {
    const previous = store.getState().network
    publishState(network)
    if (!previous || !network.isOnline) return
    if (previous.isOnline && previous.connectionType === network.connectionType) return
    probeServer()
    networkChanges.emit()
  })
  signal.addEventListener("abort", () => {
    unsubscribeFromNetwork()
    clearTimeout(probeTimer)
  })

  return { store, trackRequest, probeServer, subscribeToNetworkChanges: networkChanges.subscribe }
}
