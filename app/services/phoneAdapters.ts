import { requireNativeModule } from "expo"
import { AppRegistry } from "react-native"

import type { Adapters } from "./adapters.types"
import { createCallHost } from "./callHost/callHost"
import { createCallMedia } from "./callMedia/callMedia"
import { createDevice } from "./device/device"
import { createNativeEvents } from "./nativeModule/nativeEvents"
import type { NativeCallHost } from "./nativeModule/nativeModule.types"
import { createPushGateway } from "./pushGateway/pushGateway"
import { createTokenStorage } from "./tokenStorage/tokenStorage"

export function createPhoneAdapters(): Adapters {
  const nativeModule = requireNativeModule<NativeCallHost>("CallHost")
  const events = createNativeEvents(nativeModule)
  // Android pauses JavaScript timers in the background unless a headless task is running.
  AppRegistry.registerHeadlessTask("CallHostTask", () => async () => nativeModule.waitUntilIdle?.())

  return {
    callHost: createCallHost(nativeModule, events),
    callMedia: createCallMedia(),
    device: createDevice(nativeModule),
    pushGateway: createPushGateway(nativeModule, events),
    tokenStorage: createTokenStorage(),
  }
}
