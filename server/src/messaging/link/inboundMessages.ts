import { formatPhoneNumber } from "@jackfield/protocol/phoneNumbers"
import type { PushPayload } from "@jackfield/protocol/push"
import { and, eq, isNull } from "drizzle-orm"

import { type Database, runAsTenant, type Transaction } from "../../db/database"
import { tenantNumbers } from "../../db/schema/workspace"
import type { AgentNotifier } from "../../devices/agentNotifier.types"
import { listViewerIds } from "../../inbox/activityViewers"
import type { DeliveryHandlers, SmsSegment } from "../../smpp/smpp.types"
import { decodeSegments } from "../../smpp/textEncoding"
import { insertMessage } from "../insertMessage"
import { applyConsentKeyword } from "../optOuts"
import { normalizeSmsAddress } from "../smsAddresses"
import { addSegment, type InboundText, takeIncompleteTexts } from "./reassembly"
import { lockOutboundSegments, storeReceipt } from "./receipts"

interface ReceivingTenant {
  tenantId: string
  defaultRegion: string
}

interface Notification {
  agentIds: string[]
  payload: PushPayload
}

export interface InboundStore extends DeliveryHandlers {
  /** Shows the long messages that have had no new segment since `cutoff`, with their gaps marked. */
  storeIncompleteTexts: (cutoff: Date) => Promise<void>
}

export function createInboundStore(
  database: Database,
  notifier: AgentNotifier,
  tenant: ReceivingTenant,
): InboundStore {
  const { tenantId } = tenant

  function sendNotifications(notifications: Notification[]): void {
    for (const { agentIds, payload } of notifications)
      notifier.sendPush({ tenantId, agentIds }, payload)
  }

  return {
    async storeSegment(segment) {
      const notifications = await runAsTenant(database, tenantId, async (tx) => {
        const texts = await receiveSegment(tx, tenant, segment)
        return texts && storeTexts(tx, texts)
      })
      if (!notifications) return "unknown_destination"
      sendNotifications(notifications)
      return "stored"
    },
    storeReceipt: (receipt) =>
      runAsTenant(database, tenantId, async (tx) => {
        await lockOutboundSegments(tx, tenantId)
        await storeReceipt(tx, receipt)
      }),
    storeIncompleteTexts: (cutoff) =>
      runAsTenant(database, tenantId, async (tx) =>
        storeTexts(tx, await takeIncompleteTexts(tx, cutoff)),
      ).then(sendNotifications),
  }
}

/** Resolves to null if the destination is not one of the tenant's numbers. */
async function receiveSegment(
  tx: Transaction,
  { tenantId, defaultRegion }: ReceivingTenant,
  segment: SmsSegment,
): Promise<InboundText[] | null> {
  const destination = normalizeSmsAddress(segment.destination, defaultRegion)
  const [number] = await tx
    .select({ id: tenantNumbers.id })
    .from(tenantNumbers)
    .where(
      and(
        eq(tenantNumbers.tenantId, tenantId),
        eq(tenantNumbers.e164, destination),
        isNull(tenantNumbers.removedAt),
      ),
    )
  if (!number) return null

  const thread = {
    numberId: number.id,
    customerE164: normalizeSmsAddress(segment.source, defaultRegion),
  }
  return segment.concatenation
    ? addSegment(tx, thread, segment.concatenation, segment)
    : [{ thread, body: decodeSegments([segment]) }]
}

async function storeTexts(tx: Transaction, texts: InboundText[]): Promise<Notification[]> {
  const notifications: Notification[] = []
  for (const { thread, body } of texts) {
    await applyConsentKeyword(tx, thread.customerE164, body)
    const { conversationId, customerName } = await insertMessage(tx, thread, {
      body,
      direction: "inbound",
      status: "received",
    })
    const senderName = customerName ?? formatPhoneNumber(thread.customerE164)
    notifications.push({
      agentIds: await listViewerIds(tx, { kind: "conversation", id: conversationId }),
      payload: { type: "message.received", conversationId, senderName },
    })
  }
  return notifications
}
