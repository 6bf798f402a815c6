// Generated from the socket schemas, so that a new command is covered as soon as it exists.
import { type CommandType, socketCommands } from "@jackfield/protocol/socket"
import { expect } from "vitest"
import { z } from "zod"

import { TEST_TONES_HZ } from "../../support/audio/tones"
import { connectAgentPhone } from "../../support/calls/agentPhone"
import { waitForConversation } from "../../support/calls/callAudio"
import { test } from "../../support/calls/callTest"
import { connectSocket, type SocketClient } from "../../support/socketClient"
import { createTestTenant } from "../../support/testTenant"
import { populateTenant } from "./populatedTenant"
import { acceptsId, buildSampleValue, type JsonSchema } from "./sampleValues"

const COMMANDS = Object.entries(socketCommands).map(([type, { payload }]) => ({
  type: type as CommandType,
  schema: z.toJSONSchema(payload, { io: "input" }) as JsonSchema,
}))
const COMMANDS_WITH_IDS = COMMANDS.filter(({ schema }) => acceptsId(schema))

/** Resolves to the refusal's code, or to "accepted". */
function tryCommand(socket: SocketClient, { type, schema }, id: string, sdpOffer = "v=0") {
  return socket.sendCommand(type, buildSampleValue(schema, id, { sdpOffer }) as never).then(
    () => "accepted",
    (error) => error.code,
  )
}

async function expectEveryCommandRefused(server, senderTenant, ids: string[]) {
  const phone = await connectAgentPhone(
    server.url,
    await senderTenant.createAgent({ role: "admin" }),
    TEST_TONES_HZ[5],
  )
  const sdpOffer = phone.media.createOffer()
  for (const command of COMMANDS_WITH_IDS) {
    for (const id of ids) {
      expect
        .soft(await tryCommand(phone.socket, command, id, sdpOffer), command.type)
        .toMatch(/^(not_found|forbidden|conflict)$/)
    }
  }
  phone.close()
}

test.for(COMMANDS)(
  "$type is refused without a valid token",
  async (command, { server, tenant }) => {
    expect(await tryCommand(await connectSocket(server.url), command, tenant.id)).toBe(
      "unauthorized",
    )
  },
)

test("every command refuses another tenant's ids", async ({ server, tenant }) => {
  await expectEveryCommandRefused(
    server,
    await createTestTenant(server.context.database),
    await populateTenant(tenant),
  )
})

test.for(["a colleague", "another tenant"])(
  "no command from %s affects an agent's call or offer",
  async (sender, { server, tenant, center }) => {
    const { agent, customer, call } = await center.startCall()
    const ringingAgent = await center.addAgent()
    await center.callNumber(await center.createDirectNumber(ringingAgent))
    const offer = await ringingAgent.waitForOffer()
    const recordsBefore = await center.listRecords()
    const senderTenant =
      sender === "a colleague" ? tenant : await createTestTenant(server.context.database)

    await expectEveryCommandRefused(server, senderTenant, [call.id, offer.id])

    expect(await center.listRecords()).toEqual(recordsBefore)
    await waitForConversation(agent, customer)
  },
)
