// The queued rows of `messages` are the durable queue. A job could run on any node, and only the
// node that holds the bind can send.
import { and, eq, isNotNull, isNull, sql } from "drizzle-orm"
import pRetry from "p-retry"

import { type Database, getOnlyRow, runAsTenant, type Transaction } from "../../db/database"
import { messages } from "../../db/schema/messaging"
import type { SubmitResult, TextMessage } from "../../smpp/smpp.types"
import type { SmppLink } from "../../smpp/smppLink"
import { requireConversation } from "../conversationQueries"
import { changeMessageStatus, matchRevision } from "../messageQueries"
import { hasOptedOut } from "../optOuts"
import { applyReceipts, lockOutboundSegments, storeAcceptedSegment } from "./receipts"

/** About 12 s in all. The provider's response exists nowhere else, so it outlasts a short outage. */
const STORE_RETRY_OPTIONS = { retries: 6, minTimeout: 200 }

interface ClaimedMessage extends TextMessage {
  id: string
  revision: number
  submitStartedAt: Date
}

/** Sends the oldest queued message. Resolves to false if there was none. */
export async function sendNextMessage(
  database: Database,
  tenantId: string,
  link: SmppLink,
): Promise<boolean> {
  const message = await runAsTenant(database, tenantId, claimNextMessage)
  if (!message) return false

  function storeProgress<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    return pRetry(
      () =>
        runAsTenant(database, tenantId, (tx) =>
          lockOutboundSegments(tx, tenantId).then(() => work(tx)),
        ),
      STORE_RETRY_OPTIONS,
    )
  }

  for await (const result of link.submitMessage(message)) {
    const shouldContinue = await storeProgress((tx) => storeSubmitResult(tx, message, result))
    if (!shouldContinue) return true
  }
  await storeProgress(async (tx) => {
    await changeMessageStatus(tx, matchRevision(message), { status: "sent" })
    await applyReceipts(tx, message.id)
  })
  return true
}

/** Fails what an earlier link had started to send: the provider may or may not have it. */
export async function failInterruptedMessages(tx: Transaction): Promise<void> {
  const isInterrupted = and(eq(messages.status, "queued"), isNotNull(messages.submitStartedAt))
  await changeMessageStatus(tx, isInterrupted, { status: "failed", failureReason: "link_lost" })
}

async function claimNextMessage(tx: Transaction): Promise<ClaimedMessage | undefined> {
  const [message] = await tx
    .select({
      id: messages.id,
      revision: messages.revision,
      body: messages.body,
      conversationId: messages.conversationId,
    })
    .from(messages)
    .where(and(eq(messages.status, "queued"), isNull(messages.submitStartedAt)))
    .orderBy(messages.createdAt)
    .limit(1)
    .for("no key update")
  if (!message) return undefined

  const { numberE164, customerE164 } = await requireConversation(tx, message.conversationId)
  if (await hasOptedOut(tx, customerE164)) {
    await changeMessageStatus(tx, matchRevision(message), {
      status: "failed",
      failureReason: "opted_out",
    })
    return claimNextMessage(tx)
  }

  const claims = await tx
    .update(messages)
    .set({ submitStartedAt: sql`now()`, providerId: null })
    .where(eq(messages.id, message.id))
    .returning({
      submitStartedAt: sql`${messages.submitStartedAt}`.mapWith(messages.submitStartedAt),
    })
  return { ...message, from: numberE164, to: customerE164, ...getOnlyRow(claims) }
}

/** Resolves to false once the message has failed, by this result or by a receipt. */
async function storeSubmitResult(
  tx: Transaction,
  message: ClaimedMessage,
  result: SubmitResult,
): Promise<boolean> {
  if (!result.isAccepted) {
    await changeMessageStatus(tx, matchRevision(message), {
      status: "failed",
      failureReason: result.failure,
    })
    return false
  }
  const { rowCount } = await tx
    .update(messages)
    .set({ providerId: sql`coalesce(${messages.providerId}, ${result.providerId || null})` })
    .where(matchRevision(message))
  if (!rowCount) return false
  if (result.providerId) await storeAcceptedSegment(tx, message, result.providerId)
  return true
}
