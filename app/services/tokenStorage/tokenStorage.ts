import * as SecureStore from "expo-secure-store"

import type { Tokens, TokenStorage } from "./tokenStorage.types"

// One item holds both tokens, so that a crash cannot leave half of a pair.
const TOKENS_KEY = "tokens"
const TOKENS_TO_REVOKE_KEY = "tokensToRevoke"

// The default class is unreadable while the phone is locked, which is when most calls arrive.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export function createTokenStorage(): TokenStorage {
  return {
    async readTokens() {
      const json = await SecureStore.getItemAsync(TOKENS_KEY, OPTIONS)
      return json === null ? null : (JSON.parse(json) as Tokens)
    },
    writeTokens: ({ accessToken, refreshToken }) =>
      SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify({ accessToken, refreshToken }), OPTIONS),
    clearTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS),
    async readTokensToRevoke() {
      const json = await SecureStore.getItemAsync(TOKENS_TO_REVOKE_KEY, OPTIONS)
      return json === null ? [] : (JSON.parse(json) as string[])
    },
    writeTokensToRevoke: (refreshTokens) =>
      SecureStore.setItemAsync(TOKENS_TO_REVOKE_KEY, JSON.stringify(refreshTokens), OPTIONS),
  }
}
