import { eq, sql } from "drizzle-orm"

import type { Transaction } from "../db/database"
import { definePreparedQuery } from "../db/preparedQuery"
import { smsOptOuts } from "../db/schema/messaging"

const OPT_OUT_KEYWORDS = [
  "STOP",
  "STOPALL",
  "UNSUBSCRIBE",
  "CANCEL",
  "END",
  "QUIT",
  "OPTOUT",
  "REVOKE",
  "ARRET",
]
// Not YES: a customer who has opted out may send it in answer to an earlier question.
const OPT_IN_KEYWORDS = ["START", "UNSTOP"]

/** A keyword counts only as the whole message, whatever its case, accents and punctuation. */
export function parseConsentKeyword(body: string): "opt_out" | "opt_in" | null {
  const keyword = body
    .normalize("NFKD")
    .replace(/[^\p{L}\p{N}]/gu, "")
    .toUpperCase()
  if (OPT_OUT_KEYWORDS.includes(keyword)) return "opt_out"
  return OPT_IN_KEYWORDS.includes(keyword) ? "opt_in" : null
}

export async function applyConsentKeyword(
  tx: Transaction,
  customerE164: string,
  body: string,
): Promise<void> {
  const consent = parseConsentKeyword(body)
  if (consent === "opt_out") {
    await tx.insert(smsOptOuts).values({ customerE164 }).onConflictDoNothing()
  } else if (consent === "opt_in") {
    await tx.delete(smsOptOuts).where(eq(smsOptOuts.customerE164, customerE164))
  }
}

const prepareOptOutQuery = definePreparedQuery((tx) =>
  tx
    .select()
    .from(smsOptOuts)
    .where(eq(smsOptOuts.customerE164, sql.placeholder("customerE164")))
    .prepare("find_opt_out"),
)

export async function hasOptedOut(tx: Transaction, customerE164: string): Promise<boolean> {
  return (await prepareOptOutQuery(tx).execute({ customerE164 })).length > 0
}
