import { hkdfSync } from "node:crypto"

import { compactDecrypt, CompactEncrypt } from "jose"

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
  const { plaintext } = await compactDecrypt(ciphertext, deriveKey(secretKey, "stored-secrets"))
  return Buffer.from(plaintext).toString()
}
