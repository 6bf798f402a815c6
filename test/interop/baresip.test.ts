import { expect } from "vitest"

import { CUSTOMER_E164 } from "../support/activityBuilders"
import { waitForSilence, waitForTones } from "../support/audio/waitForAudio"
import { waitForConversation } from "../support/calls/callAudio"
import { startBaresip } from "./support/baresip"
import { test } from "./support/interopTest"
import { createTrunk, findTrunkStatus } from "./support/trunks"

test("baresip reports DTMF digits in order, repeats included", async ({
  tenant,
  agent,
  number,
  usePeer,
}) => {
  const customer = await usePeer(startBaresip())
  await createTrunk(tenant, customer.trunk)
  await agent.placeCall(CUSTOMER_E164, number)
  await waitForConversation(agent, customer)

  for (const digit of "1110*#99") await agent.sendCommand("call.sendDtmf", { digits: digit })
  await expect.poll(customer.getReceivedDigits).toBe("1110*#99")
})

test("a caller with only PCMA, in 30 ms packets over TCP, is heard", async ({
  server,
  tenant,
  agent,
  number,
  usePeer,
}) => {
  const customer = await usePeer(startBaresip({ transport: "tcp", codec: "PCMA", packetMs: 30 }))
  await createTrunk(tenant, customer.trunk)
  customer.dialNumber(number.e164, `127.0.0.1:${server.sipPort}`)
  await agent.answerCall()
  await waitForConversation(agent, customer)

  customer.sendCommand("hangup")
  await agent.waitForState("ended")
})

test("encrypted audio returns after the customer holds and resumes", async ({
  tenant,
  agent,
  number,
  usePeer,
}) => {
  const customer = await usePeer(startBaresip({ transport: "tls" }))
  await createTrunk(tenant, customer.trunk)
  await agent.placeCall(CUSTOMER_E164, number)
  await waitForConversation(agent, customer)

  customer.sendCommand("hold")
  await waitForSilence(agent)
  customer.sendCommand("resume")
  // baresip's recorder stops at a hold, so only this direction can be measured.
  await waitForTones(agent, [customer.toneHz])
})

test("baresip's answer to OPTIONS shows the trunk as up", async ({ tenant, usePeer }) => {
  const customer = await usePeer(startBaresip({ transport: "tls" }))
  await createTrunk(tenant, customer.trunk)
  await expect.poll(() => findTrunkStatus(tenant)).toMatchObject({ status: "up" })
})
