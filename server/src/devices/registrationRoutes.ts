import { type DeviceErrorReason, deviceRoutes } from "@jackfield/protocol/devices"
import type { PushRegistration } from "@jackfield/protocol/push"
import { and, eq, notInArray } from "drizzle-orm"

import { findRegistrationsByPushToken } from "../db/crossTenantLookups"
import { type Database, runAsTenant } from "../db/database"
import { deviceRegistrations } from "../db/schema/devices"
import { RequestError } from "../http/requestError"
import { hasValidKeys, isAllowedEndpoint } from "../push/webPush"
import type { ServerContext } from "../serverContext.types"

export function registerRegistrationRoutes(
  { router, database, settings }: ServerContext,
  vapidPublicKey: string,
): void {
  router.addRoute(deviceRoutes.getPushConfig, () => ({ vapidPublicKey }))

  router.addNonTransactionalRoute(deviceRoutes.registerDevice, async ({ principal, body }) => {
    const { registrations, ...device } = body
    for (const registration of registrations)
      validateRegistration(registration, settings.PUSH_ALLOWED_HOSTS)

    const tokens = registrations.map((registration) => registration.pushToken)
    await deleteStaleRegistrations(database, tokens, principal.sessionId)

    await runAsTenant(database, principal.tenantId, async (tx) => {
      const { tenantId, sessionId, kind, pushToken } = deviceRegistrations
      await tx
        .delete(deviceRegistrations)
        .where(and(eq(sessionId, principal.sessionId), notInArray(pushToken, tokens)))
      for (const registration of registrations) {
        const values = { ...device, ...registration, updatedAt: new Date() }
        await tx
          .insert(deviceRegistrations)
          .values({ ...values, agentId: principal.agentId, sessionId: principal.sessionId })
          .onConflictDoUpdate({ target: [tenantId, sessionId, kind], set: values })
      }
    })
  })
}

/** A phone that signed out while offline has left its token under an earlier session, of any tenant. */
async function deleteStaleRegistrations(
  database: Database,
  pushTokens: string[],
  currentSessionId: string,
): Promise<void> {
  for (const { id, tenantId, sessionId } of await findRegistrationsByPushToken(
    database,
    pushTokens,
  )) {
    if (sessionId === currentSessionId) continue
    await runAsTenant(database, tenantId, (tx) =>
      tx.delete(deviceRegistrations).where(eq(deviceRegistrations.id, id)),
    )
  }
}

function validateRegistration(registration: PushRegistration, allowedHosts: string[]): void {
  if (registration.kind !== "web_push") return
  const endpoint = new URL(registration.pushToken)
  if (!isAllowedEndpoint(endpoint, allowedHosts)) {
    throw new RequestError(
      "forbidden",
      `The push endpoint at ${endpoint.host} must use https and a host in PUSH_ALLOWED_HOSTS`,
      {
        reason: "host_not_allowed" satisfies DeviceErrorReason,
        details: { host: endpoint.hostname },
      },
    )
  }
  if (!hasValidKeys(registration)) {
    throw new RequestError(
      "invalid_request",
      "publicKey must be an uncompressed P-256 point, and authSecret at least 16 bytes",
    )
  }
}
