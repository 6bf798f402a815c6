import { type SmsCarrier, startSmsCarrier } from "../../../dev/carrier/sms/smsCarrier"
import { insertCustomer } from "../../support/activityBuilders"
import { createSmsCustomer, type SmsCustomer } from "../../support/sms/smsCustomer"
import { createSmsLine, type SmsLine } from "../../support/sms/smsLine"
import type { TestAgent } from "../../support/testTenant"
import { test as appTest } from "./appTest"

interface SmsFixtures {
  agent: TestAgent
  line: SmsLine
  customer: SmsCustomer & { id: string; name: string }
}

/** The app's `test`, with an agent who has an SMS number and a saved customer who can text it. */
export const test = appTest.extend<SmsFixtures, { smsCarrier: SmsCarrier }>({
  agent: async ({ tenant }, provide) => provide(await tenant.createAgent()),
  smsCarrier: [
    async ({}, provide) => {
      const carrier = await startSmsCarrier()
      await provide(carrier)
      await carrier.stop()
    },
    { scope: "worker" },
  ],
  line: async ({ server, smsCarrier, tenant, agent }, provide) =>
    provide(await createSmsLine(server.installation, smsCarrier, tenant, agent)),
  async customer({ smsCarrier, tenant, line }, provide) {
    const customer = createSmsCustomer(smsCarrier, line.number.e164)
    await provide({ ...customer, ...(await insertCustomer(tenant, { phones: [customer.e164] })) })
  },
})
