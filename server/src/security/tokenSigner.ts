import { subtle } from "node:crypto"

import { errors, type JWTPayload, jwtVerify, SignJWT } from "jose"

import { deriveKey } from "./secrets"

export interface TokenSigner<Claims> {
  signToken: (claims: Claims, lifetimeSec: number) => Promise<string>
  /** Resolves to null for a token that is malformed, forged, expired or for another purpose. */
  verifyToken: (token: string) => Promise<Claims | null>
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
