import { INBOX_FILTERS } from "@jackfield/protocol/inbox"
import { expect } from "vitest"

import { insertCall, insertConversation } from "../../../test/support/activityBuilders"
import { test } from "../../../test/support/serverTest"
import type { TestTenant } from "../../../test/support/testTenant"
import { type ActivityKey, listViewerIds } from "./activityViewers"
import { listInbox } from "./inboxQueries"

const EVERYONE = ["ann", "ben", "cat"] as const

async function createWorkspace(tenant: TestTenant) {
  const agents = {
    ann: await tenant.createAgent(),
    ben: await tenant.createAgent(),
    cat: await tenant.createAgent(),
    disabled: await tenant.createAgent({ status: "disabled" }),
    nobody: { id: null },
  }
  const staffedQueue = await tenant.createQueue([agents.ann, agents.ben, agents.disabled])
  const unstaffedQueue = await tenant.createQueue([agents.disabled])
  const numbers = {
    annDirect: await tenant.createNumber({ boundAgentId: agents.ann.id }),
    disabledDirect: await tenant.createNumber({ boundAgentId: agents.disabled.id }),
    staffedQueue: await tenant.createNumber({ queueId: staffedQueue.id }),
    unstaffedQueue: await tenant.createNumber({ queueId: unstaffedQueue.id }),
    outboundOnly: await tenant.createNumber(),
  }

  /** Checks both directions of the rule: the list of viewers, and every filter of every inbox. */
  function expectViewers(activity: ActivityKey, viewers: readonly string[], filters: string[]) {
    return tenant.runTransaction(async (tx) => {
      const viewerIds = await listViewerIds(tx, activity)
      expect(viewerIds).toHaveLength(viewers.length)
      for (const name of EVERYONE) {
        const agentKey = { tenantId: tenant.id, agentId: agents[name].id }
        expect(viewerIds.includes(agentKey.agentId), name).toBe(viewers.includes(name))
        for (const filter of INBOX_FILTERS) {
          const { items } = await listInbox(tx, agentKey, { filter, limit: 30 })
          const isListed = viewers.includes(name) && filters.includes(filter)
          expect(items, `${name}, ${filter}`).toMatchObject(isListed ? [activity] : [])
        }
      }
    })
  }
  return { agents, numbers, expectViewers }
}

test.for([
  { state: "ended", number: "annDirect", agent: "ann", viewers: ["ann"] },
  { state: "missed", number: "annDirect", agent: "ann", viewers: ["ann"] },
  { state: "ended", number: "outboundOnly", agent: "cat", viewers: ["cat"] },
  { state: "ended", number: "staffedQueue", agent: "ann", viewers: ["ann", "ben"] },
  { state: "ended", number: "staffedQueue", agent: "cat", viewers: EVERYONE },
  { state: "missed", number: "staffedQueue", agent: "nobody", viewers: ["ann", "ben"] },
  { state: "ended", number: "disabledDirect", agent: "disabled", viewers: [] },
  { state: "missed", number: "disabledDirect", agent: "disabled", viewers: EVERYONE },
  { state: "missed", number: "unstaffedQueue", agent: "nobody", viewers: EVERYONE },
  { state: "missed", number: "outboundOnly", agent: "nobody", viewers: EVERYONE },
] as const)(
  "a $state call on $number with $agent is seen by $viewers",
  async ({ state, number, agent, viewers }, { tenant }) => {
    const { agents, numbers, expectViewers } = await createWorkspace(tenant)

    const { id } = await insertCall(tenant, numbers[number], { state, agentId: agents[agent].id })

    await expectViewers({ kind: "call", id }, viewers, ["all", "calls", state])
  },
)

test.for([
  { number: "annDirect", author: "nobody", viewers: ["ann"] },
  { number: "staffedQueue", author: "disabled", viewers: ["ann", "ben"] },
  { number: "outboundOnly", author: "cat", viewers: ["cat"] },
  { number: "outboundOnly", author: "nobody", viewers: EVERYONE },
  { number: "outboundOnly", author: "disabled", viewers: EVERYONE },
  { number: "disabledDirect", author: "nobody", viewers: EVERYONE },
  { number: "unstaffedQueue", author: "cat", viewers: EVERYONE },
] as const)(
  "a conversation on $number last written by $author is seen by $viewers",
  async ({ number, author, viewers }, { tenant }) => {
    const { agents, numbers, expectViewers } = await createWorkspace(tenant)

    const { id } = await insertConversation(tenant, numbers[number], {
      lastAuthorAgentId: agents[author].id,
    })

    await expectViewers({ kind: "conversation", id }, viewers, ["all", "messages"])
  },
)
