import { TEST_TONES_HZ } from "../../support/audio/tones"
import { type AudioListener, waitForTones } from "../../support/audio/waitForAudio"
import { type CallCenter, openCallCenter } from "../../support/calls/callCenter"
import { type CallingCustomer, CUSTOMER_TONE_HZ } from "../../support/calls/testCarrier"
import type { TestAgent, TestTenant } from "../../support/testTenant"
import { type AppDriver, expect, test as appTest } from "./appTest"

export { expect }

/** The tone of the app's microphone. The colleagues that `center` adds take the earlier tones. */
export const APP_TONE_HZ = TEST_TONES_HZ[4]

interface CallFixtures {
  center: CallCenter
  agent: TestAgent
  /** Bound to `agent`. */
  number: Awaited<ReturnType<TestTenant["createNumber"]>>
  /** Signed in as `agent`, on the Inbox. */
  app: AppDriver
  /** Has called `number`, and is talking to the agent on In-call. */
  customer: CallingCustomer
}

export const test = appTest.extend<CallFixtures>({
  async center({ server, tenant }, provide) {
    const center = await openCallCenter(server, tenant)
    await provide(center)
    await center.close()
  },
  agent: async ({ tenant }, provide) =>
    provide(await tenant.createAgent({ displayName: "Sam Reed" })),
  number: async ({ tenant, agent }, provide) =>
    provide(await tenant.createNumber({ boundAgentId: agent.id })),
  app: async ({ openApp, agent, number: _number }, provide) =>
    provide(await openApp(agent, { microphoneToneHz: APP_TONE_HZ })),
  async customer({ center, app, number }, provide) {
    const customer = await center.callNumber(number)
    await app.phone.answerCall()
    await expectConversation(app, customer)
    await provide(customer)
  },
})

export async function dialNumber(app: AppDriver, typedNumber: string) {
  await app.pressButton("Dial")
  await app.getField("Phone number").fill(typedNumber)
  await app.pressButton("Call")
}

export function expectCallStatus(app: AppDriver, status: string) {
  return expect(app.page.getByRole("status")).toHaveText(status)
}

/** Waits until the call is active and each side measures the other's tone. */
export async function expectConversation(app: AppDriver, customer: AudioListener) {
  await expectCallStatus(app, "Active")
  await Promise.all([
    app.phone.waitForTone(CUSTOMER_TONE_HZ),
    waitForTones(customer, [APP_TONE_HZ]),
  ])
}
