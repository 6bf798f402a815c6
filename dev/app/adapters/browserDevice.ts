import type { Device } from "@/services/device/device.types"
import { createSystemSettings } from "@/services/device/systemSettings"

import appJson from "../../../app.json"
import { isAppVisible } from "../system/phoneStore"
import type { SimulatedPhone } from "../system/simulatedPhone"

export function createBrowserDevice({ store, nativeModule }: SimulatedPhone): Device {
  return {
    ...createSystemSettings(nativeModule),
    getInfo() {
      const { platform, manufacturer } = store.getState().switches
      return {
        platform,
        osVersion: platform === "ios" ? "26.0" : "16",
        manufacturer: platform === "ios" ? "Apple" : manufacturer,
        model: "Simulated phone",
        appVersion: appJson.expo.version,
      }
    },
    subscribeToNetwork: (listener) =>
      store.subscribe(
        (state) => state.switches.network,
        (network) => {
          const connectionType = network === "off" ? "none" : network
          // Deferred until the switch has dropped the old sockets and peer connections.
          queueMicrotask(() => listener({ isOnline: network !== "off", connectionType }))
        },
        { fireImmediately: true },
      ),
    subscribeToForeground: (listener) => store.subscribe(isAppVisible, listener),
    openSystemDialer(number) {
      store.setState({ systemSheet: { title: "Phone", text: number } })
      return Promise.resolve()
    },
    shareText(text) {
      store.setState({ systemSheet: { title: "Share", text } })
      return Promise.resolve()
    },
    writeCacheFile(fileName, text) {
      const file = new File([text], fileName)
      return Promise.resolve({
        sizeBytes: file.size,
        readText: () => file.text(),
        delete: () => undefined,
      })
    },
  }
}
