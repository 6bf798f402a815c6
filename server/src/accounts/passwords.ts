import { randomUUID } from "node:crypto"

import { hash, verify } from "@node-rs/argon2"

/** Argon2id with the library's defaults: 19 MiB, two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize("NFKC"))
}

export type VerifyPassword = (passwordHash: string | null, password: string) => Promise<boolean>

/** An account with no hash is checked against a dummy one, so its refusal takes as long. */
export async function createPasswordVerifier(): Promise<VerifyPassword> {
  const dummyHash = await hashPassword(randomUUID())
  return (passwordHash, password) => verify(passwordHash ?? dummyHash, password.normalize("NFKC"))
}
