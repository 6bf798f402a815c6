import { deviceRoutes, type RingTest } from "@jackfield/protocol/devices"
import { addSeconds } from "date-fns/addSeconds"
import { isPast } from "date-fns/isPast"
import { and, eq, isNull } from "drizzle-orm"

import { type Database, getOnlyRow, runAsTenant, type Transaction } from "../db/database"
import { deviceRegistrations, ringTests } from "../db/schema/devices"
import { createRateLimiter } from "../http/rateLimiter"
import { RequestError, requireRow } from "../http/requestError"
import { enqueueJob, type JobType } from "../jobs/jobQueue"
import { createPushMessage } from "../push/pushMessage"
import type { ServerContext } from "../serverContext.types"
import { type DeliverPush, listRegistrations, type RegistrationRow } from "./pushDelivery"

/** As long as a real call rings. */
const RING_TIMEOUT_SEC = 30
const MAX_TESTS_PER_MINUTE = 10

type RingTestRow = typeof ringTests.$inferSelect

interface RingTestKey {
  tenantId: string
  testId: string
}

const ringTestJob: JobType<RingTestKey> = { name: "send_ring_test", maxAttempts: 3 }

export function describeRingTest({
  id,
  scheduledAt,
  sentAt,
  timeToRingMs,
  failure,
}: RingTestRow): RingTest {
  const test = { id, scheduledAt: scheduledAt.toISOString(), timeToRingMs, failure }
  if (failure) return { ...test, status: "failed" }
  if (timeToRingMs !== null) return { ...test, status: "rang" }
  if (!sentAt) return { ...test, status: "scheduled" }
  return isPast(addSeconds(sentAt, RING_TIMEOUT_SEC))
    ? { ...test, status: "failed", failure: "not_delivered" }
    : { ...test, status: "sent" }
}

export function registerRingTests(
  { router, jobs, database }: ServerContext,
  deliverPush: DeliverPush,
): void {
  const rateLimiter = createRateLimiter("ring tests", MAX_TESTS_PER_MINUTE, 60)

  jobs.addHandler(ringTestJob, (key) => sendRingTest(database, deliverPush, key))

  router.addRoute(deviceRoutes.startRingTest, async ({ tx, principal, body }) => {
    const { tenantId, sessionId } = principal
    await rateLimiter.consumeAttempt(sessionId)
    const scheduledAt = addSeconds(new Date(), body.delaySec)
    const failure = (await findRegistration(tx, sessionId)) ? null : "not_registered"
    await tx
      .insert(ringTests)
      .values({ id: body.id, sessionId, scheduledAt, failure })
      .onConflictDoNothing()
    const test = await requireRingTest(tx, sessionId, body.id)
    await enqueueJob(tx, ringTestJob, { tenantId, testId: test.id }, test.scheduledAt)
    return describeRingTest(test)
  })

  router.addRoute(deviceRoutes.getRingTest, async ({ tx, principal, params }) =>
    describeRingTest(await requireRingTest(tx, principal.sessionId, params.id)),
  )

  router.addRoute(deviceRoutes.confirmRingTest, async ({ tx, principal, params, body }) => {
    const test = await requireRingTest(tx, principal.sessionId, params.id)
    if (!test.sentAt) throw new RequestError("conflict", `Ring test ${test.id} has not been sent`)
    if (test.timeToRingMs !== null) return describeRingTest(test)

    const timeToRingMs = Math.max(
      0,
      Math.round(Date.now() - body.elapsedMs - test.sentAt.getTime()),
    )
    const rows = await tx
      .update(ringTests)
      .set(body.rang ? { timeToRingMs, failure: null } : { failure: "ringing_blocked" })
      .where(eq(ringTests.id, test.id))
      .returning()
    return describeRingTest(getOnlyRow(rows))
  })
}

async function sendRingTest(
  database: Database,
  deliverPush: DeliverPush,
  { tenantId, testId }: RingTestKey,
): Promise<void> {
  const sentAt = new Date()
  const isUndecided = and(
    eq(ringTests.id, testId),
    isNull(ringTests.failure),
    isNull(ringTests.timeToRingMs),
  )
  const claim = await runAsTenant(database, tenantId, async (tx) => {
    const [test] = await tx
      .update(ringTests)
      .set({ sentAt })
      .where(and(isUndecided, isNull(ringTests.sentAt)))
      .returning()
    return test && { registration: await findRegistration(tx, test.sessionId) }
  })
  if (!claim) return

  const expiresAt = addSeconds(sentAt, RING_TIMEOUT_SEC).toISOString()
  const failure = claim.registration
    ? await deliverPush(
        claim.registration,
        createPushMessage({ type: "ring.test", testId, expiresAt }),
      )
    : "not_registered"
  if (failure) {
    await runAsTenant(database, tenantId, (tx) =>
      tx.update(ringTests).set({ failure }).where(isUndecided),
    )
  }
}

async function findRegistration(
  tx: Transaction,
  sessionId: string,
): Promise<RegistrationRow | undefined> {
  const [registration] = await listRegistrations(
    tx,
    "ring.test",
    eq(deviceRegistrations.sessionId, sessionId),
  )
  return registration
}

async function requireRingTest(
  tx: Transaction,
  sessionId: string,
  testId: string,
): Promise<RingTestRow> {
  const rows = await tx
    .select()
    .from(ringTests)
    .where(and(eq(ringTests.id, testId), eq(ringTests.sessionId, sessionId)))
  return requireRow(rows, `Ring test ${testId}`)
}
