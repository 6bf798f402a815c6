import { normalizePhoneNumber } from "@jackfield/protocol/phoneNumbers"
import { eq } from "drizzle-orm"

import { type AgentKey, getDialingRegion } from "../accounts/agentQueries"
import type { Transaction } from "../db/database"
import { conversations } from "../db/schema/messaging"
import { RequestError } from "../http/requestError"

/** Reads `to` as the address of a conversation, such as a short code, or else as a typed number. */
export async function resolveRecipient(
  tx: Transaction,
  agent: AgentKey,
  to: string,
): Promise<string> {
  if ((await tx.$count(conversations, eq(conversations.customerE164, to))) > 0) return to
  const e164 = normalizePhoneNumber(to, await getDialingRegion(tx, agent))
  if (e164) return e164
  throw new RequestError("invalid_request", "`to` is not a possible phone number", {
    fields: { to: "Check the number" },
  })
}
