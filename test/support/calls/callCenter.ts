import { callEvents, callRecords } from "../../../server/src/db/schema/callRecords"
import { liveTasks } from "../../../server/src/db/schema/liveCalls"
import type { queues, tenantNumbers } from "../../../server/src/db/schema/workspace"
import { TEST_TONES_HZ } from "../audio/tones"
import type { TestTenant } from "../testTenant"
import { waitUntil } from "../waitUntil"
import { type AgentPhone, connectAgentPhone } from "./agentPhone"
import { type CustomerCallOptions, startTestCarrier } from "./testCarrier"

const AGENT_NAMES = ["Alex Morgan", "Blair Chen", "Casey Okafor", "Devi Rao", "Eli Novak"]

interface NodeAddress {
  url: string
  sipPort: number
}

type NumberValues = Partial<typeof tenantNumbers.$inferInsert>

export type CallCenter = Awaited<ReturnType<typeof openCallCenter>>

/** A tenant with a carrier. The customer and up to five agents each play a different tone. */
export async function openCallCenter(defaultNode: NodeAddress, tenant: TestTenant) {
  const carrier = await startTestCarrier()
  await carrier.createTrunk(tenant)
  const phones: AgentPhone[] = []
  let agentCount = 0

  const center = {
    carrier,

    async addAgent(node = defaultNode) {
      const index = agentCount++
      const agent = await tenant.createAgent({ displayName: AGENT_NAMES[index] })
      const phone = await connectAgentPhone(node.url, agent, TEST_TONES_HZ[index + 1] ?? 0)
      phones.push(phone)
      return phone
    },

    createDirectNumber: (phone: AgentPhone, values: NumberValues = {}) =>
      tenant.createNumber({ boundAgentId: phone.agent.id, ...values }),

    async createQueueNumber(members: AgentPhone[], values?: Partial<typeof queues.$inferInsert>) {
      const { id: queueId } = await tenant.createQueue(
        members.map((phone) => phone.agent),
        values,
      )
      return {
        ...(await tenant.createNumber({ queueId })),
        target: { kind: "queue", queueId } as const,
      }
    },

    callNumber: (number: { e164: string }, options?: CustomerCallOptions, node = defaultNode) =>
      carrier.placeCall(node, number.e164, options),

    /** A new agent, on a call with a customer who dialled the agent's own number. */
    async startCall(agentNode = defaultNode, owningNode = defaultNode) {
      const agent = await center.addAgent(agentNode)
      const number = await center.createDirectNumber(agent)
      const customer = await center.callNumber(number, {}, owningNode)
      const call = await agent.answerCall()
      await customer.waitForAnswer()
      return { agent, customer, number, call }
    },

    /** Oldest first, each with its events. */
    listRecords: () =>
      tenant.runTransaction(async (tx) => {
        const records = await tx.select().from(callRecords).orderBy(callRecords.startedAt)
        const events = await tx.select().from(callEvents).orderBy(callEvents.sequence)
        return records.map((record) => ({
          ...record,
          events: events.filter((event) => event.callId === record.id),
        }))
      }),

    /** Waits until `count` or more records exist and no call is live, which leaves no agent busy. */
    async waitForEndedRecords(count = 1) {
      await waitUntil(`${count} calls have ended`, () =>
        tenant.runTransaction(
          async (tx) =>
            (await tx.$count(callRecords)) >= count && (await tx.$count(liveTasks)) === 0,
        ),
      )
      return center.listRecords()
    },

    async close() {
      for (const phone of phones) phone.close()
      await carrier.close()
    },
  }
  return center
}
