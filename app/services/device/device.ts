import NetInfo, { type NetInfoState } from "@react-native-community/netinfo"
import Constants from "expo-constants"
import * as ExpoDevice from "expo-device"
import { File, Paths } from "expo-file-system"
import { openURL } from "expo-linking"
import { AppState, Platform, Share } from "react-native"

import type { NativeCallHost } from "../nativeModule/nativeModule.types"
import type { CacheFile, Device, NetworkState } from "./device.types"
import { createSystemSettings } from "./systemSettings"

const NAMED_CONNECTION_TYPES = ["wifi", "cellular", "ethernet", "vpn", "none"] as const

export function createDevice(nativeModule: NativeCallHost): Device {
  // NetInfo would otherwise poll a Google address. The app probes its own server.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  return {
    ...createSystemSettings(nativeModule),
    getInfo: () => ({
      platform: Platform.OS === "ios" ? "ios" : "android",
      osVersion: ExpoDevice.osVersion ?? "",
      manufacturer: ExpoDevice.manufacturer ?? "",
      model: ExpoDevice.modelName ?? "",
      appVersion: Constants.expoConfig?.version ?? "",
    }),
    subscribeToNetwork: (listener) =>
      NetInfo.addEventListener((state) => listener(toNetworkState(state))),
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener("change", (state) =>
        listener(state === "active"),
      )
      return () => subscription.remove()
    },
    async openSystemDialer(number) {
      await openURL(`tel:${encodeURIComponent(number)}`)
    },
    async shareText(message) {
      await Share.share({ message })
    },
    writeCacheFile: (fileName, text) =>
      new Promise((resolve) => resolve(writeCacheFile(fileName, text))),
  }
}

function toNetworkState({ type, isConnected }: NetInfoState): NetworkState {
  return {
    // Null means unknown, and an unknown network must not disable calling.
    isOnline: isConnected !== false,
    connectionType: NAMED_CONNECTION_TYPES.find((name) => name === String(type)) ?? "other",
  }
}

function writeCacheFile(fileName: string, text: string): CacheFile {
  const file = new File(Paths.cache, fileName)
  file.create({ overwrite: true })
  file.write(text)
  return {
    sizeBytes: file.size,
    readText: () => file.text(),
    delete() {
      // The system may have cleared its cache already.
      if (file.exists) file.delete()
    },
  }
}
