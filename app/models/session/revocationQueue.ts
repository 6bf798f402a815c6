import { accountRoutes } from "@jackfield/protocol/accounts"

import { isTransientError } from "@/services/api/apiFailure"
import { getBackoffDelayMs, waitForDelay } from "@/utils/backoff"

import type { RuntimeContext } from "./session.types"

const RETRY_BACKOFF = { initialDelayMs: 2000, maxDelayMs: 60_000 }

interface RevocationQueue {
  /** Resolves once `refreshToken` is in the keychain, without waiting for the server. */
  addToken: (refreshToken: string) => Promise<void>
  /** Call once, when the keychain has become readable. */
  revokeStoredTokens: () => Promise<void>
}

/** Keeps each sign-out until the server has it, since the session and its pushes last until then. */
export function createRevocationQueue(
  { http, adapters: { tokenStorage } }: RuntimeContext,
  signal: AbortSignal,
): RevocationQueue {
  let lastUpdate: Promise<unknown> = Promise.resolve()

  async function updateStoredTokens(change: (tokens: string[]) => string[]): Promise<void> {
    lastUpdate = lastUpdate
      .then(() => tokenStorage.readTokensToRevoke())
      .then((tokens) => tokenStorage.writeTokensToRevoke(change(tokens)))
      // A keychain failure must not stop the sign-out, which is still retried from memory.
      .catch(() => null)
    await lastUpdate
  }

  async function revokeToken(refreshToken: string): Promise<void> {
    for (let retryIndex = 0; !signal.aborted; retryIndex++) {
      const shouldRetry = await http
        .request(accountRoutes.signOut, { body: { refreshToken } })
        .then(() => false, isTransientError)
      if (!shouldRetry)
        return updateStoredTokens((tokens) => tokens.filter((token) => token !== refreshToken))
      await waitForDelay(getBackoffDelayMs(retryIndex, RETRY_BACKOFF), signal)
    }
  }

  return {
    async addToken(refreshToken) {
      await updateStoredTokens((tokens) => [...tokens, refreshToken])
      void revokeToken(refreshToken)
    },
    async revokeStoredTokens() {
      // After a failed read, the tokens are still stored for the next launch.
      const refreshTokens = await tokenStorage.readTokensToRevoke().catch(() => [])
      await Promise.all(refreshTokens.map(revokeToken))
    },
  }
}
