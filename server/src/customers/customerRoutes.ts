import { randomUUID } from "node:crypto"

import { customerRoutes } from "@jackfield/protocol/customers"
import { normalizePhoneNumber } from "@jackfield/protocol/phoneNumbers"

import { getDialingRegion } from "../accounts/agentQueries"
import type { Transaction } from "../db/database"
import type { Router } from "../http/router"
import { type CustomerRow, requireCustomer } from "./customerQueries"
import { findCustomerByPhone } from "./findCustomerByPhone"
import { saveTypedCustomer } from "./saveTypedCustomer"
import { searchCustomers } from "./searchCustomers"

export function registerCustomerRoutes(router: Router): void {
  router.addRoute(customerRoutes.searchCustomers, async ({ tx, principal, query }) => {
    const page = await searchCustomers(tx, query)
    if (page.items.length > 0 || query.cursor || !/\p{Nd}/u.test(query.q)) return page
    // The dialer also reads a whole number that has an exit code, an extension or non-Latin digits.
    const e164 = normalizePhoneNumber(query.q, await getDialingRegion(tx, principal))
    const holder = e164 && (await findHolder(tx, e164))
    return holder ? { items: [holder], nextCursor: null } : page
  })

  router.addRoute(customerRoutes.getCustomer, ({ tx, params }) => requireCustomer(tx, params.id))

  router.addRoute(customerRoutes.lookUpCustomer, async ({ tx, query }) => ({
    customer: await findHolder(tx, query.e164),
  }))

  // A repeat may carry corrections. They apply unless someone has edited the customer since.
  router.addRoute(customerRoutes.createCustomer, ({ tx, principal, body }) =>
    saveTypedCustomer(tx, principal, { ...body, id: body.id ?? randomUUID(), version: 1 }),
  )

  router.addRoute(customerRoutes.updateCustomer, async ({ tx, principal, params, body }) => {
    await requireCustomer(tx, params.id)
    return saveTypedCustomer(tx, principal, { ...body, id: params.id })
  })
}

async function findHolder(tx: Transaction, e164: string): Promise<CustomerRow | null> {
  const holder = await findCustomerByPhone(tx, e164)
  return holder ? requireCustomer(tx, holder.id) : null
}
