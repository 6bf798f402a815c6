export interface Tokens {
  accessToken: string
  refreshToken: string
}

export interface TokenStorage {
  /** Resolves to null when signed out. Rejects while the keychain is locked: retry, don't sign out. */
  readTokens(): Promise<Tokens | null>
  writeTokens(tokens: Tokens): Promise<void>
  clearTokens(): Promise<void>
  /** The refresh tokens of sign-outs that have not reached the server. `clearTokens` keeps them. */
  readTokensToRevoke(): Promise<string[]>
  writeTokensToRevoke(refreshTokens: string[]): Promise<void>
}
