import { type SmsCarrier, startSmsCarrier } from "../../../dev/carrier/sms/smsCarrier"
import { test as signedInTest } from "../signedInTest"
import { createSmsCustomer, type SmsCustomer } from "./smsCustomer"
import { createSmsLine, createThreadClient, type SmsLine, type ThreadClient } from "./smsLine"

interface SmsFixtures {
  carrier: SmsCarrier
  line: SmsLine
  thread: ThreadClient
  customer: SmsCustomer
}

/** The signed-in `test`, with the agent's and the customer's ends of one SMS thread. */
export const test = signedInTest.extend<SmsFixtures>({
  carrier: [
    async ({}, provide) => {
      const carrier = await startSmsCarrier()
      await provide(carrier)
      await carrier.stop()
    },
    { scope: "file" },
  ],
  line: async ({ server, carrier, tenant, agent }, provide) =>
    provide(await createSmsLine(server.installation, carrier, tenant, agent)),
  customer: ({ carrier, line }, provide) => provide(createSmsCustomer(carrier, line.number.e164)),
  thread: ({ api, line, customer }, provide) =>
    provide(createThreadClient(api, line.number.id, customer.e164)),
})
