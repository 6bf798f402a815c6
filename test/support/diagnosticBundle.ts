import { randomUUID } from "node:crypto"

export const createBundle = (overrides = {}) => ({
  id: randomUUID(),
  createdAt: new Date().toISOString(),
  note: "Audio cut out",
  callId: null,
  app: { version: "1.0.0", locale: "en" },
  device: {
    platform: "android",
    manufacturer: "Google",
    model: "Pixel",
    osVersion: "16",
    checklist: {},
  },
  network: {
    connectionType: "wifi",
    isSocketConnected: true,
    isMediaServerReachable: true,
    roundTripMs: 20,
  },
  quality: { lastCall: null, averageMos: null, callCount: 0, currentCallMos: null },
  callEvents: [],
  ...overrides,
})
