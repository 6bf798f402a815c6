import { sql } from "drizzle-orm"

import { customerSelection } from "../customers/customerQueries"
import type { CustomerDraft } from "../customers/saveCustomers"
import type { Transaction } from "../db/database"
import { customers } from "../db/schema/customers"
import type { ParsedRow } from "../db/schema/imports"

export interface MatchCandidates {
  customerByPhone: Map<string, CustomerDraft>
  customersByEmail: Map<string, CustomerDraft[]>
}

/** Loads the customers who have a phone or email of `rows`. `lock` holds off agents' edits. */
export async function loadMatchCandidates(
  tx: Transaction,
  rows: ParsedRow[],
  { lock }: { lock: boolean },
): Promise<MatchCandidates> {
  const candidates: MatchCandidates = { customerByPhone: new Map(), customersByEmail: new Map() }
  const customerIds = await findCustomerIds(
    tx,
    rows.filter((row) => !row.error),
  )
  if (customerIds.length === 0) return candidates

  const isCandidate = sql`${customers.id} = any (${sql.param(customerIds)})`
  // A separate statement, so that the next one sees an edit that the lock waited for.
  if (lock)
    await tx.select({ id: customers.id }).from(customers).where(isCandidate).for("no key update")
  for (const customer of await tx.select(customerSelection).from(customers).where(isCandidate)) {
    for (const phone of customer.phones) candidates.customerByPhone.set(phone, customer)
    if (!customer.email) continue
    const emailHolders = candidates.customersByEmail.get(customer.email) ?? []
    emailHolders.push(customer)
    candidates.customersByEmail.set(customer.email, emailHolders)
  }
  return candidates
}

/** One index probe for each value: table statistics are stale while an import fills the tables. */
async function findCustomerIds(tx: Transaction, rows: ParsedRow[]): Promise<string[]> {
  const phones = rows.flatMap((row) => row.phones)
  const emails = [...new Set(rows.flatMap((row) => row.email ?? []))]
  const result = await tx.execute<{ id: string }>(sql`
    select unnest(array(select customer_id from customer_phones where e164 = phone)) as id
    from unnest(${sql.param(phones)}::text[]) phone
    union
    select unnest(array(select id from customers where email = address))
    from unnest(${sql.param(emails)}::text[]) address`)
  return result.rows.map((row) => row.id)
}
