import { accountRoutes } from "@jackfield/protocol/accounts"

import type { AccessTokenSource, HttpClient } from "@/services/api/api.types"
import { ApiError, getErrorBody } from "@/services/api/apiFailure"
import type { Tokens, TokenStorage } from "@/services/tokenStorage/tokenStorage.types"

interface SessionTokensOptions {
  http: HttpClient
  tokenStorage: TokenStorage
  initialTokens: Tokens
  signal: AbortSignal
  onRefreshRefused: () => void
}

export interface SessionTokens extends AccessTokenSource {
  getRefreshToken: () => string
}

export function createSessionTokens(options: SessionTokensOptions): SessionTokens {
  const { http, tokenStorage, signal } = options
  let tokens = options.initialTokens
  let pendingRefresh: Promise<string> | null = null

  async function requestTokens(): Promise<Tokens> {
    try {
      const { accessToken, refreshToken } = await http.request(accountRoutes.refreshSession, {
        body: { refreshToken: tokens.refreshToken },
      })
      return { accessToken, refreshToken }
    } catch (error) {
      if (getErrorBody(error)?.code === "unauthorized" && !signal.aborted)
        options.onRefreshRefused()
      throw error
    }
  }

  async function rotateTokens(): Promise<string> {
    const newTokens = await requestTokens()
    // Storing tokens after sign-out would overwrite those of the next agent.
    if (signal.aborted) throw new ApiError({ kind: "network" })
    try {
      await tokenStorage.writeTokens(newTokens)
      tokens = newTokens
    } catch {
      // The stored refresh token stays valid until its successor is used, so keep using it.
      tokens = { ...tokens, accessToken: newTokens.accessToken }
    }
    return tokens.accessToken
  }

  return {
    getAccessToken: () => tokens.accessToken,
    getRefreshToken: () => tokens.refreshToken,
    refreshAccessToken(rejectedToken) {
      if (rejectedToken !== tokens.accessToken) return Promise.resolve(tokens.accessToken)
      pendingRefresh ??= rotateTokens().finally(() => (pendingRefresh = null))
      return pendingRefresh
    },
  }
}
