import { eq, sql } from "drizzle-orm"
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types"

import type { Transaction } from "../db/database"
import { definePreparedQuery } from "../db/preparedQuery"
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

const matchesId = eq(customers.id, sql.placeholder("id"))

const prepareCustomerQuery = definePreparedQuery((tx) =>
  tx.select(customerSelection).from(customers).where(matchesId).prepare("get_customer"),
)

export async function requireCustomer(tx: Transaction, id: string): Promise<CustomerRow> {
  return requireRow(await prepareCustomerQuery(tx).execute({ id }), `Customer ${id}`)
}

const prepareLockQuery = definePreparedQuery((tx) =>
  tx
    .select({ id: customers.id })
    .from(customers)
    .where(matchesId)
    .for("no key update")
    .prepare("lock_customer"),
)

export async function lockCustomer(tx: Transaction, id: string): Promise<CustomerRow | undefined> {
  const [lockedRow] = await prepareLockQuery(tx).execute({ id })
  // A second statement sees the phones of an edit that the lock waited for.
  return lockedRow && requireCustomer(tx, id)
}
