import { setTimeout as sleep } from "node:timers/promises"

import type { SmsAccountWithRegion } from "../../db/crossTenantLookups"
import { runAsTenant } from "../../db/database"
import { unwrapQueryError } from "../../db/databaseErrors"
import type { AgentNotifier } from "../../devices/agentNotifier.types"
import { resolvePermittedAddress } from "../../security/networkAddresses"
import { decryptSecret } from "../../security/secrets"
import type { ServerContext } from "../../serverContext.types"
import { openSmppLink, type SmppLink } from "../../smpp/smppLink"
import { storeLinkStatus } from "../../workspace/linkStatus"
import { serveBoundLink } from "./boundLink"
import { createInboundStore } from "./inboundMessages"
import { failInterruptedMessages } from "./outbox"
import { createWakeup } from "./wakeup"

const MIN_RECONNECT_DELAY_MS = 500
const MAX_RECONNECT_DELAY_MS = 30_000
/** A link that drops sooner keeps backing off: providers block clients that rebind rapidly. */
const STABLE_LINK_MS = 60_000
/** How long a message that is being sent may delay `stop`. */
const STOP_GRACE_PERIOD_MS = 5000

export interface TenantLink {
  checkOutbox: () => void
  stop: () => Promise<void>
}

/** Keeps one tenant bound to its provider, and sends its queued messages, until stopped. */
export function startTenantLink(
  context: ServerContext,
  notifier: AgentNotifier,
  { smsAccount, defaultRegion }: SmsAccountWithRegion,
): TenantLink {
  const { database, settings } = context
  const { tenantId } = smsAccount
  const logger = context.logger.child({ tenantId })
  const inboundStore = createInboundStore(database, notifier, { tenantId, defaultRegion })
  const outboxWakeup = createWakeup()
  const stopController = new AbortController()
  const stopSignal = stopController.signal
  let link: SmppLink | undefined
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS

  function reportStatus(status: "up" | "down", reason: string | null): Promise<void> {
    return runAsTenant(database, tenantId, (tx) =>
      storeLinkStatus(tx, "sms_account", { status, reason }),
    )
  }

  async function runLink(): Promise<void> {
    await runAsTenant(database, tenantId, failInterruptedMessages)
    const address = await resolvePermittedAddress(
      smsAccount.host,
      settings.ALLOWED_PRIVATE_NETWORKS,
    )
    const password = await decryptSecret(settings.SECRET_KEY, smsAccount.encryptedPassword)
    if (stopSignal.aborted) return
    const openedAt = Date.now()
    link = openSmppLink({ ...smsAccount, address, password }, inboundStore, logger)
    try {
      await link.bind()
      await reportStatus("up", null)
      await serveBoundLink(
        { database, logger, tenantId, inboundStore, outboxWakeup, stopSignal },
        link,
      )
    } finally {
      if (Date.now() - openedAt > STABLE_LINK_MS) reconnectDelayMs = MIN_RECONNECT_DELAY_MS
      await link.close()
    }
  }

  async function handleLinkFailure(error: unknown): Promise<void> {
    if (stopSignal.aborted) return
    logger.warn({ err: error }, "SMS link is down")
    const cause = unwrapQueryError(error)
    await reportStatus("down", cause instanceof Error ? cause.message : String(cause)).catch(
      (storeError: unknown) =>
        logger.warn({ err: storeError }, "Storing the SMS link status failed"),
    )
    // The only rejection is the abort, which ends the loop in runUntilStopped.
    await sleep(reconnectDelayMs, undefined, { signal: stopSignal }).catch(() => undefined)
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS)
  }

  async function runUntilStopped(): Promise<void> {
    while (!stopSignal.aborted) await runLink().catch(handleLinkFailure)
  }

  const completion = runUntilStopped()
  return {
    checkOutbox: outboxWakeup.notify,
    async stop() {
      stopController.abort()
      outboxWakeup.notify()
      const graceTimer = setTimeout(() => void link?.close(), STOP_GRACE_PERIOD_MS)
      await completion
      clearTimeout(graceTimer)
    },
  }
}
