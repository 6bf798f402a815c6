import type { CallHost } from "./callHost/callHost.types"
import type { CallMedia } from "./callMedia/callMedia.types"
import type { Device } from "./device/device.types"
import type { PushGateway } from "./pushGateway/pushGateway.types"
import type { TokenStorage } from "./tokenStorage/tokenStorage.types"

/** Everything that the app needs from the phone. The entry point supplies it. */
export interface Adapters {
  callHost: CallHost
  callMedia: CallMedia
  device: Device
  pushGateway: PushGateway
  tokenStorage: TokenStorage
}
