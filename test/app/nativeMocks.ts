import type { NativeEvent } from "@/services/nativeModule/nativeModule.types"

const queuedEvents: string[] = []

export const callHostModule = {
  queueEvent: (event: NativeEvent) => queuedEvents.push(JSON.stringify(event)),
  takeEvents: () => queuedEvents.splice(0),
  checkRequirements: async () => ({ microphone: "granted", notifications: "granted" }),
  addListener: jest.fn(),
  finishEvent: jest.fn(),
  reportIncomingCall: jest.fn(),
  reportConnected: jest.fn(),
  setMuted: jest.fn(),
  setHeld: jest.fn(),
  endCall: jest.fn(),
  setClockOffset: jest.fn(),
  registerPush: jest.fn(),
}

const keychain = new Map<string, string>()

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: async (key: string) => keychain.get(key) ?? null,
  setItemAsync: jest.fn(async (key: string, value: string) => void keychain.set(key, value)),
}

export const peerConnection = {
  localDescription: { sdp: "phone-sdp" },
  addEventListener: jest.fn(),
  addTrack: jest.fn(),
  setLocalDescription: jest.fn(async () => {}),
  setRemoteDescription: jest.fn(async () => {}),
  getStats: async () => new Map(),
}

export const webRtc = {
  RTCPeerConnection: jest.fn(() => peerConnection),
  mediaDevices: { getUserMedia: async () => ({ getAudioTracks: () => [{ enabled: true }] }) },
}
