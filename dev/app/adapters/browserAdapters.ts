import type { Adapters } from "@/services/adapters.types"
import { createCallHost } from "@/services/callHost/callHost"
import { createNativeEvents } from "@/services/nativeModule/nativeEvents"
import { createPushGateway } from "@/services/pushGateway/pushGateway"
import type { Tokens, TokenStorage } from "@/services/tokenStorage/tokenStorage.types"

import type { SimulatedPhone } from "../system/simulatedPhone"
import type { BrowserAudio } from "./browserAudio"
import { createBrowserCallMedia } from "./browserCallMedia"
import { createBrowserDevice } from "./browserDevice"

const KEYCHAIN_KEY = "simulatedKeychain"
const TOKENS_TO_REVOKE_KEY = `${KEYCHAIN_KEY}:tokensToRevoke`

/** The call host and the push gateway are the phone's own adapters, over a simulated module. */
export function createBrowserAdapters(phone: SimulatedPhone, audio: BrowserAudio): Adapters {
  const events = createNativeEvents(phone.nativeModule)
  return {
    callHost: createCallHost(phone.nativeModule, events),
    callMedia: createBrowserCallMedia(phone.store, audio),
    device: createBrowserDevice(phone),
    pushGateway: createPushGateway(phone.nativeModule, events),
    tokenStorage: createBrowserTokenStorage(),
  }
}

function createBrowserTokenStorage(): TokenStorage {
  return {
    readTokens: () =>
      Promise.resolve(JSON.parse(localStorage.getItem(KEYCHAIN_KEY) ?? "null") as Tokens | null),
    writeTokens: (tokens) =>
      Promise.resolve(localStorage.setItem(KEYCHAIN_KEY, JSON.stringify(tokens))),
    clearTokens: () => Promise.resolve(localStorage.removeItem(KEYCHAIN_KEY)),
    readTokensToRevoke: () =>
      Promise.resolve(JSON.parse(localStorage.getItem(TOKENS_TO_REVOKE_KEY) ?? "[]") as string[]),
    writeTokensToRevoke: (refreshTokens) =>
      Promise.resolve(localStorage.setItem(TOKENS_TO_REVOKE_KEY, JSON.stringify(refreshTokens))),
  }
}
