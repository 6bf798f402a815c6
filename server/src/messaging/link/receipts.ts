import { and, eq, gte, isNotNull, isNull, lt, sql } from "drizzle-orm"

import { acquireAdvisoryLock } from "../../db/advisoryLock"
import { getOnlyRow, type Transaction } from "../../db/database"
import { messages, outboundSegments } from "../../db/schema/messaging"
import { convertToDecimalId, normalizeProviderId } from "../../smpp/deliveryReceipt"
import type { DeliveryReceipt } from "../../smpp/smpp.types"
import { changeMessageStatus } from "../messageQueries"

const { tenantId, providerId, messageId, outcome, createdAt } = outboundSegments

/**
 * Receipts and the provider's responses arrive in any order, and each decides a message from what
 * the other has stored. Transactions that do so take this lock first, and so run one at a time.
 */
export function lockOutboundSegments(tx: Transaction, lockedTenantId: string): Promise<void> {
  return acquireAdvisoryLock(tx, `sms:${lockedTenantId}`)
}

/** Ties the provider's id of an accepted segment to its message, keeping a receipt that came first. */
export async function storeAcceptedSegment(
  tx: Transaction,
  message: { id: string; submitStartedAt: Date },
  acceptedId: string,
): Promise<void> {
  const segment = { providerId: normalizeProviderId(acceptedId), messageId: message.id }
  // Providers reuse ids. A row older than this submission is about another message.
  await tx
    .delete(outboundSegments)
    .where(and(eq(providerId, segment.providerId), lt(createdAt, message.submitStartedAt)))
  const earlyOutcome = await takeDecimalReceipt(tx, segment.providerId, message.submitStartedAt)
  await tx
    .insert(outboundSegments)
    .values({ ...segment, outcome: earlyOutcome })
    .onConflictDoUpdate({ target: [tenantId, providerId], set: segment })
}

/** The first final receipt of a segment stands. */
export async function storeReceipt(tx: Transaction, receipt: DeliveryReceipt): Promise<void> {
  const segment = getOnlyRow(
    await tx
      .insert(outboundSegments)
      .values({ providerId: await resolveProviderId(tx, receipt), outcome: receipt.outcome })
      .onConflictDoUpdate({
        target: [tenantId, providerId],
        set: { outcome: sql`coalesce(${outcome}, ${receipt.outcome})` },
      })
      .returning(),
  )
  if (segment.messageId) await applyReceipts(tx, segment.messageId)
}

/** One failed segment fails the message. It is delivered once it is sent and every segment is. */
export async function applyReceipts(tx: Transaction, id: string): Promise<void> {
  const segments = await tx.select({ outcome }).from(outboundSegments).where(eq(messageId, id))
  const isThisMessage = eq(messages.id, id)
  if (segments.some((segment) => segment.outcome === "failed")) {
    await changeMessageStatus(tx, isThisMessage, { status: "failed", failureReason: "undelivered" })
  } else if (segments.length > 0 && segments.every((segment) => segment.outcome === "delivered")) {
    await changeMessageStatus(tx, isThisMessage, { status: "delivered" })
  }
}

/** Networks give up on a message within a week, so no receipt comes after two. */
export async function deleteExpiredSegments(tx: Transaction): Promise<void> {
  await tx.delete(outboundSegments).where(lt(createdAt, sql`now() - interval '14 days'`))
}

/** Removes a receipt that came before the response and gave `hexId` in decimal, and returns its outcome. */
async function takeDecimalReceipt(
  tx: Transaction,
  hexId: string,
  submitStartedAt: Date,
): Promise<DeliveryReceipt["outcome"] | null> {
  const decimalId = convertToDecimalId(hexId)
  if (decimalId === null) return null
  const [receipt] = await tx
    .delete(outboundSegments)
    .where(and(eq(providerId, decimalId), isNull(messageId), gte(createdAt, submitStartedAt)))
    .returning()
  return receipt?.outcome ?? null
}

async function resolveProviderId(tx: Transaction, receipt: DeliveryReceipt): Promise<string> {
  if (receipt.alternateProviderId === null) return receipt.providerId
  const isSubmitted = isNotNull(messageId)
  if (await tx.$count(outboundSegments, and(isSubmitted, eq(providerId, receipt.providerId))))
    return receipt.providerId
  const isAlternate = and(isSubmitted, isNull(outcome), eq(providerId, receipt.alternateProviderId))
  return (await tx.$count(outboundSegments, isAlternate))
    ? receipt.alternateProviderId
    : receipt.providerId
}
