import { X509Certificate } from "node:crypto"
import { lookup } from "node:dns/promises"

import { isPermittedDestination } from "../security/networkAddresses"
import { encryptSecret } from "../security/secrets"
import { createFieldError } from "./fieldError"

/**
 * Gives the administrator an early error; every connection checks the address again. A host that
 * does not resolve is accepted, because it may have only SRV records.
 */
export async function assertHostPermitted(
  field: string,
  host: string | null,
  allowedPrivateNetworks: readonly string[],
): Promise<void> {
  if (host === null) return
  const results = await lookup(host, { all: true }).catch(() => [])
  if (results.length === 0) return
  if (results.some(({ address }) => isPermittedDestination(address, allowedPrivateNetworks))) return
  throw createFieldError(
    "invalid_request",
    field,
    `${host} is on a private network. The server's operator can allow it in ALLOWED_PRIVATE_NETWORKS.`,
  )
}

/** Returns the subject and fingerprint of a PEM certificate, or refuses if it cannot be parsed. */
export function describeCertificate(pem: string | null): string | null {
  if (pem === null) return null
  try {
    const { subject, fingerprint256 } = new X509Certificate(pem)
    return `${subject.replaceAll("\n", ", ")} (${fingerprint256.slice(0, 11)})`
  } catch {
    throw createFieldError(
      "invalid_request",
      "caCertificate",
      "Paste a whole PEM certificate, from its BEGIN CERTIFICATE line to its END CERTIFICATE line",
    )
  }
}

interface PasswordUpdate {
  password: string | null | undefined
  storedCiphertext: string | null | undefined
  /** The stored password is never sent to a new host, where it could be read back. */
  isSameDestination: boolean
}

/** Returns the ciphertext to store: that of the new password, or else the stored one. */
export async function resolveEncryptedPassword(
  secretKey: string,
  { password, storedCiphertext, isSameDestination }: PasswordUpdate,
): Promise<string> {
  if (password) return encryptSecret(secretKey, password)
  if (storedCiphertext && isSameDestination) return storedCiphertext
  const message = storedCiphertext
    ? "Enter the password again for the new host"
    : "Enter the password"
  throw createFieldError("invalid_request", "password", message)
}
