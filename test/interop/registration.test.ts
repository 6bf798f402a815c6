import { expect } from "vitest"

import { encryptSecret } from "../../server/src/security/secrets"
import { CUSTOMER_E164 } from "../support/activityBuilders"
import { startTestServer, type TestServer } from "../support/testServer"
import { createTestTenant, type TestTenant } from "../support/testTenant"
import { expectEchoAndHangUp, test } from "./support/interopTest"
import { GATEWAY_ADDRESS, PROXY_ADDRESS, startRegistrar } from "./support/kamailio"
import { startSipp } from "./support/sipp"
import { answerCall, expectHangUp, placeCall } from "./support/sippScenario"
import { createTrunk, findTrunkStatus, type TrunkValues } from "./support/trunks"

async function createAccountTrunk(
  server: TestServer,
  tenant: TestTenant,
  { port, password }: { port: number; password: string },
  values?: TrunkValues,
) {
  await createTrunk(tenant, {
    host: PROXY_ADDRESS,
    port,
    username: "account",
    encryptedPassword: await encryptSecret(server.context.settings.SECRET_KEY, password),
    registrationEnabled: true,
    ...values,
  })
}

test.for(["udp", "tcp"] as const)(
  "a call arrives at a registration made over %s",
  async (transport, { server, tenant, agent, number, usePeer }) => {
    const registrar = await usePeer(startRegistrar())
    await createAccountTrunk(server, tenant, registrar, { transport })
    await expect.poll(() => findTrunkStatus(tenant)).toMatchObject({ status: "up" })

    const target = { address: PROXY_ADDRESS, port: registrar.port, calledUser: number.e164 }
    const steps = [placeCall(), expectHangUp()]
    const gateway = await usePeer(startSipp({ steps, target, address: GATEWAY_ADDRESS }))
    await agent.answerCall()
    await expectEchoAndHangUp(agent, gateway)
    await expect.poll(registrar.getOutput).toContain("Relayed BYE")
  },
)

test("an outbound call authenticates and follows Record-Route", async ({
  server,
  tenant,
  agent,
  number,
  usePeer,
}) => {
  const steps = [answerCall(), expectHangUp()]
  const gateway = await usePeer(startSipp({ steps, address: GATEWAY_ADDRESS }))
  const registrar = await usePeer(startRegistrar({ gatewayPort: gateway.port }))
  await createAccountTrunk(server, tenant, registrar)
  await agent.placeCall(CUSTOMER_E164, number)
  await expectEchoAndHangUp(agent, gateway)
  await expect.poll(registrar.getOutput).toMatch(/Relayed ACK.*Relayed BYE/s)
})

test("a registration is refreshed", async ({ server, tenant, usePeer }) => {
  const registrar = await usePeer(startRegistrar({ maxExpiresSec: 2 }))
  await createAccountTrunk(server, tenant, registrar)
  await expect.poll(registrar.getOutput).toMatch(/(Registered.*){3}/s)
})

test("a wrong password is reported in words", async ({ server, tenant, usePeer }) => {
  const registrar = await usePeer(startRegistrar())
  await createAccountTrunk(server, tenant, { ...registrar, password: `not ${registrar.password}` })
  await expect
    .poll(() => findTrunkStatus(tenant))
    .toMatchObject({
      status: "down",
      reason: "The carrier refused the username or password (401 Unauthorized).",
    })
})

test("one node holds the registration, and another takes it over", async ({ usePeer }) => {
  const registrar = await usePeer(startRegistrar())
  const firstNode = await usePeer(startTestServer())
  await createAccountTrunk(firstNode, await createTestTenant(firstNode.context.database), registrar)
  await expect.poll(registrar.getOutput).toContain(`:${firstNode.sipPort}> for 300`)
  const secondNode = await usePeer(startTestServer({ installation: firstNode.installation }))

  await firstNode.drain()
  await expect
    .poll(() => registrar.getOutput().match(/\d+> for \d+/g))
    .toEqual([
      `${firstNode.sipPort}> for 300`,
      `${firstNode.sipPort}> for 0`,
      `${secondNode.sipPort}> for 300`,
    ])
})
