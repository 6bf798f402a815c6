import { isDeepStrictEqual } from "node:util"

import {
  createCustomerFieldsSchema,
  type CustomerErrorReason,
  type TypedCustomer,
} from "@jackfield/protocol/customers"
import { normalizePhoneNumber } from "@jackfield/protocol/phoneNumbers"
import { eq } from "drizzle-orm"

import { type AgentKey, getDialingRegion } from "../accounts/agentQueries"
import type { Transaction } from "../db/database"
import { customers } from "../db/schema/customers"
import { parseInput, RequestError } from "../http/requestError"
import { publishChange } from "../realtime/changeFeed"
import { type CustomerRow, requireCustomer } from "./customerQueries"
import { customerTopic } from "./customerTopic"
import { findCustomerByPhone } from "./findCustomerByPhone"
import { PhoneTakenError, saveCustomers } from "./saveCustomers"

/** Saves what an agent typed. An existing customer must still be at `version`. */
export async function saveTypedCustomer(
  tx: Transaction,
  agentKey: AgentKey,
  { id, version, ...typed }: TypedCustomer & { id: string; version: number },
): Promise<CustomerRow> {
  const region = await getDialingRegion(tx, agentKey)
  const fields = parseInput(createCustomerFieldsSchema(region), typed, "body")

  const current = await lockCustomer(tx, id)
  // A request repeated after a lost response changes nothing, and is not a conflict.
  if (current && isDeepStrictEqual(current, { ...current, ...fields })) return current
  if (current && current.version !== version) {
    throw new RequestError(
      "conflict",
      `Customer ${id} is at version ${current.version}, not ${version}`,
      {
        reason: "version_conflict" satisfies CustomerErrorReason,
      },
    )
  }

  try {
    await saveCustomers(tx, [{ id, ...fields }])
  } catch (error) {
    if (!(error instanceof PhoneTakenError)) throw error
    const index = typed.phones.findIndex(
      (phone) => normalizePhoneNumber(phone, region) === error.e164,
    )
    throw await describeTakenPhone(tx, error.e164, `phones.${index}`)
  }
  await publishChange(tx, customerTopic, {
    tenantId: agentKey.tenantId,
    id,
    part: "profile",
    phones: fields.phones,
  })
  return requireCustomer(tx, id)
}

async function lockCustomer(tx: Transaction, id: string): Promise<CustomerRow | undefined> {
  const [lockedRow] = await tx
    .select({ id: customers.id })
    .from(customers)
    .where(eq(customers.id, id))
    .for("no key update")
  // A second statement sees the phones of an edit that the lock waited for.
  return lockedRow && requireCustomer(tx, id)
}

async function describeTakenPhone(
  tx: Transaction,
  e164: string,
  field: string,
): Promise<RequestError> {
  const holder = await findCustomerByPhone(tx, e164)
  const holderName = holder?.name ?? "Another customer"
  return new RequestError("conflict", `${holderName} already has the number ${e164}`, {
    reason: "phone_taken" satisfies CustomerErrorReason,
    fields: { [field]: `${holderName} already has this number` },
    details: holder && { customerId: holder.id, customerName: holder.name },
  })
}
