import { randomBytes, randomUUID } from "node:crypto"

import { type Message, type MessageStatus, messagingRoutes } from "@jackfield/protocol/messaging"

import type { SmsCarrier } from "../../../dev/carrier/sms/smsCarrier"
import { smsAccounts } from "../../../server/src/db/schema/carriers"
import { publishChange } from "../../../server/src/realtime/changeFeed"
import { encryptSecret } from "../../../server/src/security/secrets"
import { workspaceTopic } from "../../../server/src/workspace/workspaceTopic"
import { collectAllPages } from "../activityBuilders"
import type { ApiClient } from "../apiClient"
import type { TestInstallation } from "../testInstallation"
import type { TestTenant } from "../testTenant"
import { waitUntil } from "../waitUntil"

type AccountValues = Partial<typeof smsAccounts.$inferInsert> & {
  port: number
  systemId: string
  password: string
}

export type SmsLine = Awaited<ReturnType<typeof createSmsLine>>
export type ThreadClient = ReturnType<typeof createThreadClient>

let customerCount = 0

/** Tests share a carrier, whose outcomes are set by customer, so each takes a number of its own. */
export function allocateCustomerE164() {
  return `+447700900${200 + customerCount++}`
}

/** Saves the tenant's SMS account as the console does, for a provider on loopback. */
export async function saveSmsAccount(
  installation: TestInstallation,
  tenant: TestTenant,
  { password, ...overrides }: AccountValues,
) {
  const values = {
    host: "127.0.0.1",
    transport: "tcp" as const,
    maxSegmentsPerSecond: 1000,
    encryptedPassword: await encryptSecret(installation.environment.SECRET_KEY!, password),
    ...overrides,
  }
  await tenant.runTransaction(async (tx) => {
    await tx
      .insert(smsAccounts)
      .values(values)
      .onConflictDoUpdate({ target: smsAccounts.tenantId, set: values })
    await publishChange(tx, workspaceTopic, { tenantId: tenant.id, resource: "sms_account" })
  })
}

/** An SMS-capable number bound to `agent`, on a new account with the dev carrier. */
export async function createSmsLine(
  installation: TestInstallation,
  carrier: SmsCarrier,
  tenant: TestTenant,
  agent: { id: string },
) {
  const number = await tenant.createNumber({ boundAgentId: agent.id, smsCapable: true })
  const credentials = {
    systemId: randomBytes(6).toString("hex"),
    password: randomBytes(4).toString("hex"),
  }
  const carrierAccount = carrier.addAccount({ ...credentials, numbers: [number.e164] })
  const saveAccount = (overrides: Partial<AccountValues> = {}) =>
    saveSmsAccount(installation, tenant, { ...credentials, port: carrier.port, ...overrides })
  await saveAccount()
  return { number, carrierAccount, saveAccount }
}

/** One agent's view, through the API, of the thread between a tenant number and a customer. */
export function createThreadClient(
  api: ApiClient,
  numberId: string,
  customerE164 = allocateCustomerE164(),
) {
  async function findConversationId() {
    const { items } = await api.request(messagingRoutes.listThreads, {
      query: { to: customerE164 },
    })
    return items.find((thread) => thread.numberId === numberId)?.conversationId
  }

  /** Oldest first. */
  async function listMessages() {
    const id = await findConversationId()
    if (!id) return []
    const messages = await collectAllPages((cursor) =>
      api.request(messagingRoutes.listMessages, { params: { id }, query: { cursor } }),
    )
    return messages.reverse()
  }

  return {
    customerE164,
    listMessages,
    getConversation: async () =>
      api.request(messagingRoutes.getConversation, {
        params: { id: (await findConversationId())! },
      }),
    sendMessage: (body: string, id: string = randomUUID()) =>
      api.request(messagingRoutes.sendMessage, { body: { id, numberId, to: customerE164, body } }),
    retryMessage: ({ id }: Message) =>
      api.request(messagingRoutes.retryMessage, { params: { id } }),
    waitForStatus: ({ id }: Message, status: MessageStatus) =>
      waitUntil(`message ${id} is ${status}`, async () =>
        (await listMessages()).find((message) => message.id === id && message.status === status),
      ),
  }
}
