export type DevicePlatform = "android" | "ios"

export interface DeviceInfo {
  platform: DevicePlatform
  osVersion: string
  manufacturer: string
  model: string
  appVersion: string
}

export interface NetworkState {
  isOnline: boolean
  connectionType: "wifi" | "cellular" | "ethernet" | "vpn" | "other" | "none"
}

export const REQUIREMENT_IDS = [
  "microphone",
  "notifications",
  "phoneAccount",
  "fullScreenRinging",
  "batteryExemption",
] as const
export type RequirementId = (typeof REQUIREMENT_IDS)[number]

/** `requestable` can still show the system's prompt; `denied` can only be changed in settings. */
export type RequirementStatus = "granted" | "requestable" | "denied"

/** Holds only the requirements that apply to this phone. */
export type RequirementStatuses = Partial<Record<RequirementId, RequirementStatus>>

export const RINGTONE_IDS = ["system", "exchange", "pulse", "chime"] as const
export type RingtoneId = (typeof RINGTONE_IDS)[number]

export interface CacheFile {
  sizeBytes: number
  readText(): Promise<string>
  delete(): void
}

export interface Device {
  getInfo(): DeviceInfo
  /** Calls `listener` with the current state soon after subscribing, then on every change. */
  subscribeToNetwork(listener: (state: NetworkState) => void): () => void
  /** Calls `listener` whenever the app enters or leaves the foreground. */
  subscribeToForeground(listener: (isForeground: boolean) => void): () => void
  checkRequirements(): Promise<RequirementStatuses>
  /** Shows the system's prompt for a `requestable` requirement, and resolves once it closes. */
  requestRequirement(id: RequirementId): Promise<void>
  /** Opens the system's page for `id`, or the app's own page there. */
  openSettings(id?: RequirementId): Promise<void>
  /** Opens the phone's own dialler with `number` typed in. */
  openSystemDialer(number: string): Promise<void>
  shareText(text: string): Promise<void>
  writeCacheFile(fileName: string, text: string): Promise<CacheFile>
  /** The system's English name for an ISO 3166 code. Hermes has no `Intl.DisplayNames`. */
  getRegionName(region: string): string
  getRingtone(): RingtoneId
  setRingtone(id: RingtoneId): void
  /** Plays the ringtone once, replacing any preview in progress. */
  startRingtonePreview(id: RingtoneId): void
  stopRingtonePreview(): void
}
