import { eq, sql } from "drizzle-orm"

import type { Transaction } from "../db/database"
import { definePreparedQuery } from "../db/preparedQuery"
import { customerPhones, customers } from "../db/schema/customers"

const prepareLookupQuery = definePreparedQuery((tx) =>
  tx
    .select({ id: customers.id, name: customers.name })
    .from(customerPhones)
    .innerJoin(customers, eq(customers.id, customerPhones.customerId))
    .where(eq(customerPhones.e164, sql.placeholder("e164")))
    .prepare("find_customer_by_phone"),
)

export async function findCustomerByPhone(
  tx: Transaction,
  e164: string,
): Promise<{ id: string; name: string } | undefined> {
  const [customer] = await prepareLookupQuery(tx).execute({ e164 })
  return customer
}
