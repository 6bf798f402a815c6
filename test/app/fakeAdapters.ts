import type { QualitySample } from "@jackfield/protocol/calls"

import type { Adapters } from "@/services/adapters.types"
import type { CallHostEvent } from "@/services/callHost/callHost.types"
import type { MediaConnectionOptions } from "@/services/callMedia/callMedia.types"
import type {
  DeviceInfo,
  NetworkState,
  RequirementStatuses,
  RingtoneId,
} from "@/services/device/device.types"
import type { PushEvent } from "@/services/pushGateway/pushGateway.types"
import type { Tokens } from "@/services/tokenStorage/tokenStorage.types"

/** Commands are Jest mocks. Each `emit` function raises an event as the phone would. */
export function createFakeAdapters() {
  return {
    callHost: {
      ...createEventSource<CallHostEvent>(),
      reportIncomingCall: jest.fn(),
      startOutgoingCall: jest.fn(async () => {}),
      reportConnected: jest.fn(),
      setMuted: jest.fn(),
      setHeld: jest.fn(),
      endCall: jest.fn(),
      selectAudioRoute: jest.fn(),
      setClockOffset: jest.fn(),
      setShownWhenLocked: jest.fn(),
    },
    pushGateway: {
      ...createEventSource<PushEvent>(),
      register: jest.fn(),
      unregister: jest.fn(),
      setVisibleConversation: jest.fn(),
    },
    callMedia: createFakeCallMedia(),
    device: createFakeDevice(),
    tokenStorage: createFakeTokenStorage(),
  } satisfies Adapters
}

/** Events emitted before anyone subscribes wait for the first listeners, as on a cold start. */
function createEventSource<Event>() {
  const listeners = new Set<(event: Event) => unknown>()
  const queuedEvents: Event[] = []

  function deliverEvents() {
    if (listeners.size === 0) return
    for (const event of queuedEvents.splice(0))
      for (const listener of [...listeners]) listener(event)
  }

  return {
    subscribe(listener: (event: Event) => unknown) {
      listeners.add(listener)
      void Promise.resolve().then(deliverEvents)
      return () => void listeners.delete(listener)
    },
    emit(event: Event) {
      queuedEvents.push(event)
      deliverEvents()
    },
  }
}

function createFakeCallMedia() {
  function createSession({
    muted = false,
    iceServers,
    onStateChange,
  }: MediaConnectionOptions & { muted?: boolean }) {
    let receivedPacketCount = 0
    let isConnected = false

    function connectIfReachable() {
      if (isConnected || !path.isReceiving) return
      isConnected = true
      onStateChange("connected")
    }

    const session = {
      sdpOffer: "offer",
      iceServers,
      isMuted: muted,
      isClosed: false,
      emitState: onStateChange,
      acceptAnswer: async () => connectIfReachable(),
      setMuted: (isMuted: boolean) => void (session.isMuted = isMuted),
      close: () => void (session.isClosed = true),
      async readStatistics() {
        connectIfReachable()
        if (path.isReceiving) receivedPacketCount += 50
        return { receivedPacketCount, quality: path.quality }
      },
    }
    return session
  }

  const path = {
    isReceiving: true,
    quality: { roundTripMs: 40, jitterMs: 2, lossRatio: 0 } as QualitySample,
  }
  const sessions: ReturnType<typeof createSession>[] = []
  return {
    /** The network conditions of every session. */
    path,
    /** Call sessions, oldest first. */
    sessions,
    createSession: jest.fn(async (options: MediaConnectionOptions) => {
      const session = createSession(options)
      sessions.push(session)
      return session
    }),
    createProbeSession: jest.fn(async (options: MediaConnectionOptions) => createSession(options)),
  }
}

function createFakeDevice() {
  const network = createEventSource<NetworkState>()
  const foreground = createEventSource<boolean>()
  const info: DeviceInfo = {
    platform: "android",
    osVersion: "15",
    manufacturer: "Google",
    model: "Pixel 8",
    appVersion: "0.1.0",
  }
  const requirements: RequirementStatuses = { microphone: "granted", notifications: "granted" }
  let ringtone: RingtoneId = "system"
  network.emit({ isOnline: true, connectionType: "wifi" })

  return {
    /** Mutable, as is `requirements`. */
    info,
    requirements,
    emitNetwork: network.emit,
    emitForeground: foreground.emit,
    subscribeToNetwork: network.subscribe,
    subscribeToForeground: foreground.subscribe,
    getInfo: () => info,
    getRegionName: (region: string) =>
      new Intl.DisplayNames("en", { type: "region" }).of(region) ?? region,
    checkRequirements: jest.fn(async () => ({ ...requirements })),
    requestRequirement: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    openSystemDialer: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
    writeCacheFile: jest.fn(async (_fileName: string, text: string) => ({
      sizeBytes: Buffer.byteLength(text),
      readText: async () => text,
      delete: jest.fn(),
    })),
    getRingtone: () => ringtone,
    setRingtone: jest.fn((id: RingtoneId) => void (ringtone = id)),
    startRingtonePreview: jest.fn(),
    stopRingtonePreview: jest.fn(),
  }
}

function createFakeTokenStorage() {
  let storedTokens: Tokens | null = null
  let tokensToRevoke: string[] = []
  return {
    readTokens: jest.fn(async () => storedTokens),
    writeTokens: jest.fn(async (tokens: Tokens) => void (storedTokens = tokens)),
    clearTokens: jest.fn(async () => void (storedTokens = null)),
    readTokensToRevoke: jest.fn(async () => tokensToRevoke),
    writeTokensToRevoke: jest.fn(async (tokens: string[]) => void (tokensToRevoke = tokens)),
  }
}
