import type { PushFailure, PushPayload, PushRegistration } from "@jackfield/protocol/push"
import { and, eq, getTableColumns, gt, inArray, type SQL } from "drizzle-orm"
import pRetry from "p-retry"
import { Counter } from "prom-client"

import { runAsTenant, type Transaction } from "../db/database"
import { sessions } from "../db/schema/accounts"
import { deviceRegistrations } from "../db/schema/devices"
import { sendApnsPush } from "../push/apnsRelay"
import type { PushMessage } from "../push/push.types"
import { PushError } from "../push/pushError"
import type { WebPushClient } from "../push/webPush"
import type { ServerContext } from "../serverContext.types"

const RETRY_OPTIONS = { retries: 2, minTimeout: 200 }

// iOS ends an app that gets a VoIP push and reports no call, so a withdrawal goes by socket there.
const KINDS_BY_PAYLOAD_TYPE: Record<PushPayload["type"], PushRegistration["kind"][]> = {
  "call.offered": ["web_push", "apns_voip"],
  "call.offerWithdrawn": ["web_push"],
  "message.received": ["web_push", "apns_alert"],
  "ring.test": ["web_push", "apns_voip"],
}

export type RegistrationRow = typeof deviceRegistrations.$inferSelect

/** Resolves to null when the push service has accepted the message. */
export type DeliverPush = (
  registration: RegistrationRow,
  message: PushMessage,
) => Promise<PushFailure | null>

/** The registrations that match `condition`, have a live session and can take `payloadType`. */
export function listRegistrations(
  tx: Transaction,
  payloadType: PushPayload["type"],
  condition: SQL,
): Promise<RegistrationRow[]> {
  const { tenantId, sessionId, kind } = deviceRegistrations
  return tx
    .select(getTableColumns(deviceRegistrations))
    .from(deviceRegistrations)
    .innerJoin(sessions, and(eq(sessions.tenantId, tenantId), eq(sessions.id, sessionId)))
    .where(
      and(
        condition,
        inArray(kind, KINDS_BY_PAYLOAD_TYPE[payloadType]),
        gt(sessions.expiresAt, new Date()),
      ),
    )
}

export function createPushDelivery(
  { settings, database, logger, metrics }: ServerContext,
  webPush: WebPushClient,
): DeliverPush {
  const pushCounter = new Counter({
    name: "jackfield_pushes_total",
    help: "Pushes sent by this node",
    labelNames: ["kind", "outcome"],
    registers: [metrics],
  })

  function sendPush(registration: RegistrationRow, message: PushMessage): Promise<void> {
    return registration.kind === "web_push"
      ? webPush.sendPush(registration, message)
      : sendApnsPush(settings, registration.pushToken, message)
  }

  return async (registration, message) => {
    let failure: PushFailure | null = null
    try {
      await pRetry(() => sendPush(registration, message), {
        ...RETRY_OPTIONS,
        shouldRetry: ({ error }) => getFailure(error) === "service_unreachable",
      })
    } catch (error) {
      failure = getFailure(error)
      logger.warn({ err: error, registrationId: registration.id }, "Push failed")
    }
    pushCounter.inc({ kind: registration.kind, outcome: failure ?? "accepted" })
    await runAsTenant(database, registration.tenantId, (tx) =>
      recordOutcome(tx, registration, failure),
    )
    return failure
  }
}

function getFailure(error: unknown): PushFailure {
  return error instanceof PushError ? error.failure : "service_refused"
}

async function recordOutcome(
  tx: Transaction,
  { id, pushToken }: RegistrationRow,
  failure: PushFailure | null,
): Promise<void> {
  // The device may have registered a new token while the push was in flight.
  const isSameRegistration = and(
    eq(deviceRegistrations.id, id),
    eq(deviceRegistrations.pushToken, pushToken),
  )
  if (failure === "registration_expired") {
    await tx.delete(deviceRegistrations).where(isSameRegistration)
  } else {
    await tx
      .update(deviceRegistrations)
      .set({ lastPushAt: new Date(), lastPushFailure: failure })
      .where(isSameRegistration)
  }
}
