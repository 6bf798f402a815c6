import type { CallOffer } from "@jackfield/protocol/calls"

import { deviceRegistrations } from "../../../server/src/db/schema/devices"
import { createWebPushClient, type WebPushSubscription } from "../../../server/src/push/webPush"
import { buildOffer } from "../../app/builders"
import { test as callTest, expect } from "./callTest"

interface PushFixtures {
  countRegistrations: () => Promise<number>
  /** Sends the agent's phone a real push for an offer that the server does not hold. */
  sendOfferPush: (overrides: Partial<CallOffer>) => Promise<void>
}

/** The call fixtures, with an `app` that the server can already push to. */
export const test = callTest.extend<PushFixtures>({
  countRegistrations: ({ tenant }, provide) =>
    provide(() => tenant.runTransaction((tx) => tx.$count(deviceRegistrations))),
  async app({ app, countRegistrations }, provide) {
    await expect.poll(countRegistrations).toBe(1)
    await provide(app)
  },
  sendOfferPush: ({ server, tenant }, provide) =>
    provide(async (overrides) => {
      const offer = buildOffer(overrides)
      const registrations = await tenant.runTransaction((tx) =>
        tx.select().from(deviceRegistrations),
      )
      const { sendPush } = createWebPushClient(server.context.settings)
      await sendPush(registrations[0] as WebPushSubscription, {
        payload: { type: "call.offered", offer },
        collapseId: offer.id,
        ttlSec: 60,
      })
    }),
})
