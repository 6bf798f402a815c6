import { createHmac, randomInt } from "node:crypto"

import { and, eq, gt, lt, sql } from "drizzle-orm"

import type { Transaction } from "../db/database"
import { accountCodes } from "../db/schema/accounts"
import { deriveKey } from "../security/secrets"

// Omits the characters that are easily confused: 0, O, 1, I and L.
const CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
const CODE_GROUP_LENGTH = 4
const MAX_FAILED_ATTEMPTS = 20

/** Replaces the agent's outstanding code, and returns the new one, such as `7KQM-3XWD`. */
export async function issueAccountCode(
  tx: Transaction,
  secretKey: string,
  agentId: string,
  expiresAt: Date,
): Promise<string> {
  const code = `${generateCodeGroup()}-${generateCodeGroup()}`
  const values = { codeHash: hashCode(secretKey, code), expiresAt, failedAttemptCount: 0 }
  await tx
    .insert(accountCodes)
    .values({ agentId, ...values })
    .onConflictDoUpdate({ target: [accountCodes.tenantId, accountCodes.agentId], set: values })
  return code
}

/** Uses the code up. On false, commit `tx` anyway, so that the failed attempt is counted. */
export async function redeemAccountCode(
  tx: Transaction,
  secretKey: string,
  agentId: string,
  code: string,
): Promise<boolean> {
  const matchesAgent = eq(accountCodes.agentId, agentId)
  const redeemedCodes = await tx
    .delete(accountCodes)
    .where(
      and(
        matchesAgent,
        eq(accountCodes.codeHash, hashCode(secretKey, code)),
        gt(accountCodes.expiresAt, new Date()),
        lt(accountCodes.failedAttemptCount, MAX_FAILED_ATTEMPTS),
      ),
    )
    .returning()
  if (redeemedCodes.length > 0) return true

  await tx
    .update(accountCodes)
    .set({ failedAttemptCount: sql`${accountCodes.failedAttemptCount} + 1` })
    .where(matchesAgent)
  return false
}

function generateCodeGroup(): string {
  return Array.from(
    { length: CODE_GROUP_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join("")
}

/** Keyed, because a code is short enough to find from a plain hash. Ignores case and separators. */
function hashCode(secretKey: string, code: string): string {
  return createHmac("sha256", deriveKey(secretKey, "account-codes"))
    .update(code.toUpperCase().replace(/[^A-Z0-9]/g, ""))
    .digest("base64url")
}
