import { type NewNumber, numberAdminRoutes } from "@jackfield/protocol/admin/numbers"
import { summarizeOpeningHours } from "@jackfield/protocol/admin/summarizeOpeningHours"
import { formatPhoneNumber, normalizePhoneNumber } from "@jackfield/protocol/phoneNumbers"
import { and, eq } from "drizzle-orm"

import { getOnlyRow, type Transaction } from "../db/database"
import { isConstraintViolation } from "../db/databaseErrors"
import { agents, tenantNumbers } from "../db/schema/workspace"
import { publishChange } from "../realtime/changeFeed"
import type { ServerContext } from "../serverContext.types"
import { type AuditSnapshot, recordWorkspaceChange } from "./auditLog"
import { createFieldError } from "./fieldError"
import { listNumbers, requireNumber, serializeNumber, updateNumberRow } from "./numberQueries"
import { requireTargetName, selectRoutingTarget } from "./numberRouting"
import { lockTenant, type TenantRow } from "./tenantQueries"
import type { NumberRow } from "./usableNumbers"
import { workspaceTopic } from "./workspaceTopic"

export function registerNumberRoutes({ router, files }: ServerContext): void {
  router.addRoute(numberAdminRoutes.listNumbers, async ({ tx, principal }) => {
    const numbers = await listNumbers(tx, principal.tenantId)
    return { items: await Promise.all(numbers.map((number) => serializeNumber(files, number))) }
  })

  router.addRoute(numberAdminRoutes.addNumber, async ({ tx, principal, body }) => {
    const tenant = await lockTenant(tx, principal.tenantId)
    const values = { ...body, ...selectRoutingTarget(body) }
    const targetName = await requireTargetName(tx, tenant.id, values)
    const number = await insertOrRestoreNumber(tx, tenant, values)
    await recordWorkspaceChange(tx, principal, "numbers", {
      action: "number.added",
      subject: formatPhoneNumber(number.e164),
      after: describeNumber(number, targetName),
    })
    return serializeNumber(files, number)
  })

  router.addRoute(numberAdminRoutes.updateNumber, async ({ tx, principal, params, body }) => {
    const tenant = await lockTenant(tx, principal.tenantId)
    const number = await requireNumber(tx, tenant.id, params.id)
    const values = { ...body, ...selectRoutingTarget(body) }
    const targetName = await requireTargetName(tx, tenant.id, values)
    const updatedNumber = await updateNumberRow(tx, number, values)
    await recordWorkspaceChange(tx, principal, "numbers", {
      action: "number.updated",
      subject: formatPhoneNumber(number.e164),
      before: describeNumber(number, await requireTargetName(tx, tenant.id, number)),
      after: describeNumber(updatedNumber, targetName),
    })
    return serializeNumber(files, updatedNumber)
  })

  router.addRoute(numberAdminRoutes.removeNumber, async ({ tx, principal, params }) => {
    const tenant = await lockTenant(tx, principal.tenantId)
    const number = await requireNumber(tx, tenant.id, params.id)
    await removeNumber(tx, number)
    await recordWorkspaceChange(tx, principal, "numbers", {
      action: "number.removed",
      subject: formatPhoneNumber(number.e164),
    })
  })
}

async function insertOrRestoreNumber(
  tx: Transaction,
  tenant: TenantRow,
  { phoneNumber, ...values }: NewNumber,
): Promise<NumberRow> {
  const e164 = normalizePhoneNumber(phoneNumber, tenant.defaultRegion)
  if (!e164) throw createFieldError("invalid_request", "phoneNumber", "Check the number")

  const [storedNumber] = await tx
    .select()
    .from(tenantNumbers)
    .where(and(eq(tenantNumbers.tenantId, tenant.id), eq(tenantNumbers.e164, e164)))
  if (storedNumber && !storedNumber.removedAt) {
    const message = `You already have this number, as ${storedNumber.label}`
    throw createFieldError("conflict", "phoneNumber", message)
  }

  try {
    if (storedNumber) return await updateNumberRow(tx, storedNumber, { ...values, removedAt: null })
    return getOnlyRow(
      await tx
        .insert(tenantNumbers)
        .values({ ...values, e164 })
        .returning(),
    )
  } catch (error) {
    if (!isConstraintViolation(error, "tenant_numbers_e164_unique")) throw error
    const message = "Another workspace on this server has this number"
    throw createFieldError("conflict", "phoneNumber", message)
  }
}

async function removeNumber(tx: Transaction, number: NumberRow): Promise<void> {
  const { tenantId } = number
  await updateNumberRow(tx, number, {
    binding: "outbound_only",
    boundAgentId: null,
    queueId: null,
    smsCapable: false,
    openingHours: null,
    voicemailEnabled: false,
    removedAt: new Date(),
  })
  await tx
    .update(agents)
    .set({ defaultNumberId: null })
    .where(and(eq(agents.tenantId, tenantId), eq(agents.defaultNumberId, number.id)))
  await publishChange(tx, workspaceTopic, { tenantId, resource: "agents" })
}

function describeNumber(number: NumberRow, targetName: string): AuditSnapshot {
  const { openingHours } = number
  return {
    "Label": number.label,
    "Rings": targetName,
    "Texts": number.smsCapable,
    "Opening hours": summarizeOpeningHours(openingHours).join("; "),
    "Closed dates": openingHours?.closedDates.join(", "),
    "Voicemail": number.voicemailEnabled,
  }
}
