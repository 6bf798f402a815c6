import { eq, sql } from "drizzle-orm"
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types"

import type { Transaction } from "../db/database"
import { customers } from "../db/schema/customers"
import { requireRow } from "../http/requestError"

/** Selects a customer as the API shows it, from a query over `customers`. */
export const customerSelection = {
  id: customers.id,
  name: customers.name,
  email: customers.email,
  phones: sql<string[]>`array(
    select e164 from customer_phones where customer_id = customers.id order by position
  )`,
  version: customers.version,
  createdAt: customers.createdAt,
  updatedAt: customers.updatedAt,
}
export type CustomerRow = SelectResultFields<typeof customerSelection>

export async function requireCustomer(tx: Transaction, id: string): Promise<CustomerRow> {
  const rows = await tx.select(customerSelection).from(customers).where(eq(customers.id, id))
  return requireRow(rows, `Customer ${id}`)
}
