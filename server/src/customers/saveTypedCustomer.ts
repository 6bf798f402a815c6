import { isDeepStrictEqual } from "node:util"

import {
  createCustomerFieldsSchema,
  type CustomerErrorReason,
  type TypedCustomer,
} from "@jackfield/protocol/customers"
import { normalizePhoneNumber } from "@jackfield/protocol/phoneNumbers"

import { type AgentKey, getDialingRegion } from "../accounts/agentQueries"
import type { Transaction } from "../db/database"
import { parseInput, RequestError } from "../http/requestError"
import { publishChange } from "../realtime/changeFeed"
import { type CustomerRow, lockCustomer, requireCustomer } from "./customerQueries"
import { customerTopic } from "./customerTopic"
import { findCustomerByPhone } from "./findCustomerByPhone"
import { PhoneTakenError, saveCustomers } from "./saveCustomers"

type FieldsSchema = ReturnType<typeof createCustomerFieldsSchema>

const fieldsSchemaByRegion = new Map<string, FieldsSchema>()

/** Saves what an agent typed. An existing customer must still be at `version`. */
export async function saveTypedCustomer(
  tx: Transaction,
  agentKey: AgentKey,
  { id, version, ...typed }: TypedCustomer & { id: string; version: number },
): Promise<CustomerRow> {
  const region = await getDialingRegion(tx, agentKey)
  const fields = parseInput(getFieldsSchema(region), typed, "body")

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

/** Zod generates a parser for each new object schema, which takes far longer than parsing. */
function getFieldsSchema(region: string): FieldsSchema {
  const schema = fieldsSchemaByRegion.get(region) ?? createCustomerFieldsSchema(region)
  fieldsSchemaByRegion.set(region, schema)
  return schema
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
