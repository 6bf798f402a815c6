import { subtle } from "node:crypto"

import { errors, type JWTPayload, jwtVerify, SignJWT } from "jose"

import { deriveKey } from "./secrets"

const MAX_CACHED_TOKEN_COUNT = 10_000

/** Resolves to null for a token that is malformed, forged, expired or for another purpose. */
type VerifyToken<Claims> = (token: string) => Promise<(Claims & JWTPayload) | null>

export interface TokenSigner<Claims> {
  signToken: (claims: Claims, lifetimeSec: number) => Promise<string>
  verifyToken: VerifyToken<Claims>
}

export function createTokenSigner<Claims extends JWTPayload>(
  secretKey: string,
  purpose: string,
): TokenSigner<Claims> {
  const key = subtle.importKey(
    "raw",
    deriveKey(secretKey, purpose),
    { name: "HMAC", hash: "SHA-256" },
    false,
    ["sign", "verify"],
  )
  return {
    signToken: async (claims, lifetimeSec) =>
      new SignJWT(claims)
        .setProtectedHeader({ alg: "HS256" })
        .setExpirationTime(`${lifetimeSec}s`)
        .sign(await key),
    async verifyToken(token) {
      try {
        return (await jwtVerify<Claims>(token, await key, { algorithms: ["HS256"] })).payload
      } catch (error) {
        if (error instanceof errors.JOSEError) return null
        throw error
      }
    },
  }
}

/** For tokens that are used many times. Web Crypto shares the thread pool with password hashing. */
export function cacheVerifiedTokens<Claims>(verifyToken: VerifyToken<Claims>): VerifyToken<Claims> {
  const claimsByToken = new Map<string, Claims & JWTPayload>()
  return async (token) => {
    const cachedClaims = claimsByToken.get(token)
    if (cachedClaims?.exp && Date.now() < cachedClaims.exp * 1000) return cachedClaims

    const claims = await verifyToken(token)
    if (claimsByToken.size >= MAX_CACHED_TOKEN_COUNT) claimsByToken.clear()
    if (claims) claimsByToken.set(token, claims)
    return claims
  }
}
