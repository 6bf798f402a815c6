import { randomUUID } from "node:crypto"

import { CALL_ERROR_REASONS } from "@jackfield/protocol/calls"
import { isFinalState, isLegalTransition } from "@jackfield/protocol/callStates"
import fc from "fast-check"
import pg from "pg"
import { expect, vi } from "vitest"

import type { AgentPhone } from "../../support/calls/agentPhone"
import { createScript } from "../../support/calls/callAudio"
import { test } from "../../support/calls/callTest"

/** The next transaction that runs the prepared statement commits, and then loses its connection. */
function dropCommitReplyAfter(statementName: string) {
  const { query } = pg.Client.prototype
  let affectedClient: pg.Client | undefined
  const querySpy = vi.spyOn(pg.Client.prototype, "query")
  querySpy.mockImplementation(function (statement, ...rest) {
    if (statement.name === statementName) affectedClient = querySpy.mock.contexts.at(-1)
    const result = query.call(this, statement, ...rest)
    if (this !== affectedClient || statement !== "commit") return result
    querySpy.mockRestore()
    return result.then(() => this.end()).then(() => Promise.reject(new Error("Connection lost")))
  })
}

test("when five agents answer at once, one wins and the rest are told why", async ({ center }) => {
  const agents = await Promise.all(Array.from({ length: 5 }, () => center.addAgent()))
  const customer = await center.callNumber(await center.createQueueNumber(agents))
  const offers = await Promise.all(agents.map((agent) => agent.waitForOffer()))
  const results = await Promise.allSettled(
    agents.map((agent, index) => agent.answerCall(offers[index])),
  )

  expect(results.filter(({ status }) => status === "rejected")).toMatchObject(
    Array(4).fill({ reason: { reason: "offer_withdrawn" } }),
  )
  const winner = agents[results.findIndex(({ status }) => status === "fulfilled")]
  for (const loser of agents.filter((agent) => agent !== winner)) {
    expect(await loser.socket.waitForEvent("call.offerWithdrawn")).toMatchObject({
      reason: "answered_elsewhere",
    })
  }
  customer.hangUp()
  expect(await center.waitForEndedRecords()).toMatchObject([
    { state: "ended", agentId: winner?.agent.id },
  ])
  expect(winner?.socket.events.map((event) => event.type)).not.toContain("call.offerWithdrawn")
})

test("a caller who hangs up during the answer leaves one ended call", async ({ center }) => {
  const agent = await center.addAgent()
  const customer = await center.callNumber(await center.createDirectNumber(agent))
  const answer = agent.answerCall(await agent.waitForOffer())
  setTimeout(customer.hangUp, 5)
  const [result] = await Promise.allSettled([answer])

  expect(await center.waitForEndedRecords()).toMatchObject([
    { state: result.status === "fulfilled" ? "ended" : "missed" },
  ])
})

test("an answer whose commit is not confirmed frees the agent, and rings again", async ({
  center,
}) => {
  const agent = await center.addAgent()
  await center.callNumber(await center.createQueueNumber([agent], { maxWaitSec: 300 }))
  dropCommitReplyAfter("insert_busy_agent")
  await expect(agent.answerCall()).rejects.toThrow()

  expect(await agent.answerCall()).toMatchObject({ state: "active" })
})

test("a caller who hangs up during a consultation ends it for both agents", async ({ center }) => {
  const { agent, customer } = await center.startCall()
  const colleague = await center.addAgent()
  await agent.sendCommand("call.startTransfer", { mode: "warm", target: colleague.target })
  await colleague.answerCall()
  customer.hangUp()

  expect(await center.waitForEndedRecords(2)).toMatchObject(
    Array(2).fill({ state: "ended", endReason: "customer_hung_up" }),
  )
})

test("a caller who hangs up during a script ends it", async ({ center, server, tenant }) => {
  const { id: scriptId } = await createScript(server.context.files, tenant)
  const { agent, customer } = await center.startCall()
  await agent.sendCommand("call.playScript", { scriptId })
  customer.hangUp()

  expect(await agent.waitForState("ended")).toMatchObject({ script: null })
  expect(await center.waitForEndedRecords()).toHaveLength(1)
})

test("Transfer tapped twice starts one transfer", async ({ center }) => {
  const { agent } = await center.startCall()
  const { target } = await center.addAgent()
  const startTransfer = () => agent.sendCommand("call.startTransfer", { mode: "cold", target })

  expect(await Promise.allSettled([startTransfer(), startTransfer()])).toMatchObject([
    { status: "fulfilled" },
    { reason: { reason: "invalid_state" } },
  ])
})

test("Hang up tapped again, during or after the first, gives the same ended call", async ({
  center,
}) => {
  const { agent } = await center.startCall()
  const [first, second] = await Promise.all([agent.hangUp(), agent.hangUp()])
  await center.waitForEndedRecords()

  expect([second, await agent.hangUp()]).toMatchObject(
    Array(2).fill({ state: "ended", endedAt: first.endedAt }),
  )
})

test("in any order of commands, each event is a legal transition from the last", async ({
  center,
  server,
  tenant,
}) => {
  const logError = vi.spyOn(server.context.logger, "error")
  const { id: scriptId } = await createScript(server.context.files, tenant)
  const agents = [
    await center.addAgent(),
    await center.addAgent(),
    await center.addAgent(),
  ] as const
  const number = await center.createQueueNumber([...agents])
  const findOffer = (agent: AgentPhone) => agent.findOffer() ?? { id: randomUUID() }
  const actions: Record<string, (agent: AgentPhone, other: AgentPhone) => Promise<unknown>> = {
    answer: (_, other) => other.answerCall(findOffer(other)),
    decline: (_, other) => other.declineCall(findOffer(other)),
    hangUp: (agent) => agent.hangUp(),
    hold: (agent) => agent.sendCommand("call.setHeld", { held: true }),
    resume: (agent) => agent.sendCommand("call.setHeld", { held: false }),
    record: (agent) => agent.sendCommand("call.setRecording", { recording: true }),
    playScript: (agent) => agent.sendCommand("call.playScript", { scriptId }),
    transferCold: (agent) =>
      agent.sendCommand("call.startTransfer", { mode: "cold", target: number.target }),
    transferWarm: (agent, { target }) =>
      agent.sendCommand("call.startTransfer", { mode: "warm", target }),
    completeTransfer: (agent) => agent.sendCommand("call.completeTransfer"),
    cancelTransfer: (agent) => agent.sendCommand("call.cancelTransfer"),
    addParty: (agent, { target }) => agent.sendCommand("call.addParty", { target }),
    removeParty: (agent, other) => agent.sendCommand("call.removeParty", { partyId: other.callId }),
  }
  const stepArbitrary = fc.record({
    action: fc.constantFrom(...Object.keys(actions), "answer", "answer", "answer", "addParty"),
    agentIndex: fc.constantFrom(0, 0, 0, 1, 2),
    otherIndex: fc.constantFrom(1, 1, 2),
  })
  // The steps of a group are sent at once.
  const groupsArbitrary = fc.array(
    fc.uniqueArray(stepArbitrary, { minLength: 1, maxLength: 3, selector: (step) => step.action }),
    { minLength: 8, maxLength: 14 },
  )

  const property = fc.asyncProperty(groupsArbitrary, async (groups) => {
    const customer = await center.callNumber(number)
    await agents[0].answerCall()
    for (const group of groups) {
      const results = await Promise.allSettled(
        group.map((step) =>
          actions[step.action]?.(agents[step.agentIndex], agents[step.otherIndex]),
        ),
      )
      for (const result of results.filter((each) => each.status === "rejected")) {
        expect(CALL_ERROR_REASONS, result.reason.message).toContain(result.reason.reason)
      }
    }
    customer.hangUp()
    await Promise.allSettled(agents.map((agent) => agent.hangUp()))

    for (const { state, events } of await center.waitForEndedRecords()) {
      const states = events.map((event) => event.toState)
      expect([...events.map((event) => event.fromState), state]).toEqual([null, ...states])
      expect(events.filter((event) => !isLegalTransition(event.fromState, event.toState))).toEqual(
        [],
      )
      expect(isFinalState(state)).toBe(true)
    }
    await expect.poll(() => agents.filter((agent) => agent.findOffer())).toEqual([])
  })
  await fc.assert(property, { seed: 20_270_108, numRuns: 25, endOnFailure: true })

  const origins = (await center.listRecords()).map((record) => record.origin)
  expect(new Set(origins)).toEqual(new Set(["initial", "transfer", "conference"]))
  expect(logError).not.toHaveBeenCalled()
})
