import { hkdfSync } from "node:crypto"

import { compactDecrypt, CompactEncrypt } from "jose"

export const UNREADABLE_PASSWORD_REASON =
  "The saved password can't be read with this server's secret key. Enter it again."

/** Derives an independent 256-bit key for each `purpose` from the SECRET_KEY setting. */
export function deriveKey(secretKey: string, purpose: string): Uint8Array<ArrayBuffer> {
  return new Uint8Array(hkdfSync("sha256", secretKey, "jackfield", purpose, 32))
}

/** Encrypts a carrier password for storage. */
export function encryptSecret(secretKey: string, plaintext: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(plaintext))
    .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
    .encrypt(deriveKey(secretKey, "stored-secrets"))
}

export async function decryptSecret(secretKey: string, ciphertext: string): Promise<string> {
  try {
    const { plaintext } = await compactDecrypt(ciphertext, deriveKey(secretKey, "stored-secrets"))
    return Buffer.from(plaintext).toString()
  } catch (cause) {
    throw new Error(UNREADABLE_PASSWORD_REASON, { cause })
  }
}
