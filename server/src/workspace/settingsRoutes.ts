import { PHONE_CODEC_LABELS, settingsAdminRoutes } from "@jackfield/protocol/admin/settings"
import { eq } from "drizzle-orm"

import { tenants } from "../db/schema/workspace"
import type { ServerContext } from "../serverContext.types"
import { type AuditSnapshot, recordWorkspaceChange } from "./auditLog"
import { getTenant, lockTenant, type TenantRow } from "./tenantQueries"

export function registerSettingsRoutes({ router }: ServerContext): void {
  router.addRoute(settingsAdminRoutes.getSettings, ({ tx, principal }) =>
    getTenant(tx, principal.tenantId),
  )

  router.addRoute(settingsAdminRoutes.updateSettings, async ({ tx, principal, body }) => {
    const tenant = await lockTenant(tx, principal.tenantId)
    if (Object.keys(body).length === 0) return tenant

    const updatedTenant = { ...tenant, ...body }
    await tx.update(tenants).set(body).where(eq(tenants.id, tenant.id))
    await recordWorkspaceChange(tx, principal, "tenant", {
      action: "settings.updated",
      subject: updatedTenant.name,
      before: describeTenant(tenant),
      after: describeTenant(updatedTenant),
    })
    return updatedTenant
  })
}

function describeTenant(tenant: TenantRow): AuditSnapshot {
  return {
    "Name": tenant.name,
    "Default region": tenant.defaultRegion,
    "Time zone": tenant.timeZone,
    "Audio codec": PHONE_CODEC_LABELS[tenant.phoneCodec],
    "Premium-rate numbers": tenant.allowPremiumRate,
    "Allowed countries": tenant.allowedCountries.toSorted().join(", ") || "All",
    "Simultaneous calls": tenant.maxConcurrentCalls ?? "No limit",
  }
}
