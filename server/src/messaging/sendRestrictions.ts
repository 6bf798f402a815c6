import type { SendRestriction } from "@jackfield/protocol/messaging"
import { and, eq } from "drizzle-orm"

import type { AgentKey } from "../accounts/agentQueries"
import type { Transaction } from "../db/database"
import { smsAccounts } from "../db/schema/carriers"
import { conversations } from "../db/schema/messaging"
import { tenantNumbers } from "../db/schema/workspace"
import { RequestError, requireRow } from "../http/requestError"
import { canViewActivity } from "../inbox/activityViewers"
import { findDestinationRestriction } from "../workspace/destinationPolicy"
import { getTenant } from "../workspace/tenantQueries"
import { listUsableNumbers } from "../workspace/usableNumbers"
import type { ThreadKey } from "./insertMessage"
import { hasOptedOut } from "./optOuts"
import { isAlphanumericAddress } from "./smsAddresses"

const REFUSAL_MESSAGES: Record<SendRestriction, string> = {
  alphanumeric_sender: "An alphanumeric sender cannot receive messages",
  opted_out: "The recipient has opted out, until they send START",
  premium_rate: "The recipient is a premium-rate number",
  country_not_allowed: "The recipient is outside the allowed countries",
  no_sms_account: "The tenant has no SMS account",
  number_not_sms_capable: "The number cannot send SMS",
  number_not_allowed: "The number is not one that this agent may use",
}

/** What stops every number of the tenant from texting `customerE164`. */
export async function findRecipientRestriction(
  tx: Transaction,
  tenantId: string,
  customerE164: string,
): Promise<SendRestriction | null> {
  if (isAlphanumericAddress(customerE164)) return "alphanumeric_sender"
  if (await hasOptedOut(tx, customerE164)) return "opted_out"
  const accountCount = await tx.$count(smsAccounts, eq(smsAccounts.tenantId, tenantId))
  if (accountCount === 0) return "no_sms_account"
  return findDestinationRestriction(customerE164, await getTenant(tx, tenantId))
}

export async function findSendRestriction(
  tx: Transaction,
  agent: AgentKey,
  thread: ThreadKey,
): Promise<SendRestriction | null> {
  const isThreadNumber = and(
    eq(tenantNumbers.tenantId, agent.tenantId),
    eq(tenantNumbers.id, thread.numberId),
  )
  const number = requireRow(
    await tx.select().from(tenantNumbers).where(isThreadNumber),
    `Number ${thread.numberId}`,
  )
  if (!number.smsCapable || number.removedAt) return "number_not_sms_capable"
  if (!(await canWriteInThread(tx, agent, thread))) return "number_not_allowed"
  return findRecipientRestriction(tx, agent.tenantId, thread.customerE164)
}

export async function requireSendPermission(
  tx: Transaction,
  agent: AgentKey,
  thread: ThreadKey,
): Promise<void> {
  const reason = await findSendRestriction(tx, agent, thread)
  if (reason) throw new RequestError("forbidden", REFUSAL_MESSAGES[reason], { reason })
}

/** The caller-ID rule, widened so that an agent can answer any text that their inbox shows. */
async function canWriteInThread(
  tx: Transaction,
  agent: AgentKey,
  { numberId, customerE164 }: ThreadKey,
): Promise<boolean> {
  if ((await listUsableNumbers(tx, agent)).some(({ id }) => id === numberId)) return true
  const [conversation] = await tx
    .select({ id: conversations.id })
    .from(conversations)
    .where(and(eq(conversations.customerE164, customerE164), eq(conversations.numberId, numberId)))
  return conversation
    ? canViewActivity(tx, agent, { kind: "conversation", id: conversation.id })
    : false
}
