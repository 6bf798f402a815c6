import type { NativeCallHost } from "../nativeModule/nativeModule.types"
import type { Device } from "./device.types"

/** The part of `Device` that our native module implements. */
export function createSystemSettings(
  nativeModule: NativeCallHost,
): Pick<Device, keyof Device & keyof NativeCallHost> {
  return {
    checkRequirements: () => nativeModule.checkRequirements(),
    requestRequirement: (id) => nativeModule.requestRequirement(id),
    openSettings: (id) => nativeModule.openSettings(id ?? null),
    getRegionName: (region) => nativeModule.getRegionName(region),
    getRingtone: () => nativeModule.getRingtone(),
    setRingtone: (id) => nativeModule.setRingtone(id),
    startRingtonePreview: (id) => nativeModule.startRingtonePreview(id),
    stopRingtonePreview: () => nativeModule.stopRingtonePreview(),
  }
}
