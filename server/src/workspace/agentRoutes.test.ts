import { randomUUID } from "node:crypto"

import { accountRoutes } from "@jackfield/protocol/accounts"
import { agentAdminRoutes } from "@jackfield/protocol/admin/agents"
import { SOCKET_CLOSE_CODES } from "@jackfield/protocol/socket"
import { eq } from "drizzle-orm"
import { expect } from "vitest"

import { waitForAccountCode } from "../../../test/support/accountCode"
import { test } from "../../../test/support/adminTest"
import { connectSocket } from "../../../test/support/socketClient"
import { createTestTenant, signInAgent } from "../../../test/support/testTenant"
import { sessions } from "../db/schema/accounts"
import { deviceRegistrations } from "../db/schema/devices"
import { agents } from "../db/schema/workspace"

const createEmail = () => `${randomUUID()}@example.com`

async function inviteAgents(api, emails, displayName = "Sam Patel") {
  const invitees = emails.map((email) => ({ email, displayName }))
  return (await api.request(agentAdminRoutes.inviteAgents, { body: { invitees } })).items
}

const updateAgent = (api, { id }, body) =>
  api.request(agentAdminRoutes.updateAgent, { params: { id }, body })

const setPassword = (api, email, code, password = randomUUID()) =>
  api.request(accountRoutes.setPassword, { body: { email, code, password } })

test("each invited agent can set a password with their mailed code and sign in", async ({
  server,
  api,
}) => {
  const emails = [createEmail(), createEmail()]
  const password = randomUUID()

  await inviteAgents(api, emails)

  for (const email of emails) {
    await setPassword(
      api,
      email,
      await waitForAccountCode(server.installation.mailCatcher, email),
      password,
    )
    expect((await signInAgent(server.url, { email, password })).agent.role).toBe("agent")
  }
})

test("markup in a name stays text in the invitation", async ({ server, api }) => {
  const { mailCatcher } = server.installation
  const email = createEmail()

  await inviteAgents(api, [email], "<b>x</b> =1+1")
  await waitForAccountCode(mailCatcher, email)

  expect(mailCatcher.receivedMails.find(({ to }) => to === email).text).toContain(
    "Hello <b>x</b> =1+1,",
  )
})

test("an address listed twice, in any letter case, is invited once", async ({ api }) => {
  const email = createEmail()

  expect(await inviteAgents(api, [email, ` ${email.toUpperCase()} `])).toHaveLength(1)
})

test("an address that another tenant has is named, and nobody is invited", async ({
  server,
  api,
}) => {
  const { email } = await (await createTestTenant(server.context.database)).createAgent()

  await expect(inviteAgents(api, [createEmail(), email])).rejects.toMatchObject({
    code: "conflict",
    fields: { "invitees.1.email": `${email} already has an account` },
  })
  expect((await api.request(agentAdminRoutes.listAgents)).items).toHaveLength(1)
})

test("resending an invitation mails a new code", async ({ server, api }) => {
  const { mailCatcher } = server.installation
  const [{ id, email }] = await inviteAgents(api, [createEmail()])
  const firstCode = await waitForAccountCode(mailCatcher, email)

  await api.request(agentAdminRoutes.resendInvitation, { params: { id } })

  await expect.poll(() => waitForAccountCode(mailCatcher, email)).not.toBe(firstCode)
})

test("correcting an invitee's address voids the code sent to the wrong one", async ({
  server,
  api,
}) => {
  const { mailCatcher } = server.installation
  const [invitee] = await inviteAgents(api, [createEmail()])
  const misdirectedCode = await waitForAccountCode(mailCatcher, invitee.email)

  const { email } = await updateAgent(api, invitee, { email: createEmail() })

  await expect(setPassword(api, email, misdirectedCode)).rejects.toMatchObject({
    reason: "invalid_code",
  })
  await expect(
    setPassword(api, email, await waitForAccountCode(mailCatcher, email)),
  ).resolves.toBeUndefined()
})

test("changing an email to a taken one is refused at the field", async ({ tenant, admin, api }) => {
  const agent = await tenant.createAgent()

  await expect(updateAgent(api, agent, { email: admin.email })).rejects.toHaveProperty(
    "fields.email",
  )
})

test("disabling an agent ends their session and closes their socket", async ({
  server,
  tenant,
  api,
}) => {
  const agent = await tenant.createAgent()
  const session = await signInAgent(server.url, agent)
  const socket = await connectSocket(server.url, session.accessToken)

  await updateAgent(api, agent, { status: "disabled" })

  expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized)
  await expect(session.api.request(accountRoutes.getProfile)).rejects.toMatchObject({
    code: "unauthorized",
  })
})

test.for([{ role: "agent" }, { status: "disabled" }])(
  "the last administrator who can sign in cannot be given %o",
  async (update, { tenant, admin, api }) => {
    await tenant.createAgent({ role: "admin", passwordHash: null })

    await expect(updateAgent(api, admin, update)).rejects.toMatchObject({ reason: "last_admin" })
  },
)

test("two administrators who demote each other at once leave one", async ({
  server,
  tenant,
  admin,
  api,
}) => {
  const otherAdmin = await tenant.createAgent({ role: "admin" })
  const { api: otherApi } = await signInAgent(server.url, otherAdmin)

  await Promise.allSettled([
    updateAgent(api, otherAdmin, { role: "agent" }),
    updateAgent(otherApi, admin, { role: "agent" }),
  ])

  expect(
    await tenant.runTransaction(async (tx) => tx.$count(agents, eq(agents.role, "admin"))),
  ).toBe(1)
})

test("another tenant's agent is not found", async ({ server, api }) => {
  const otherAgent = await (await createTestTenant(server.context.database)).createAgent()

  await expect(updateAgent(api, otherAgent, { status: "disabled" })).rejects.toMatchObject({
    code: "not_found",
  })
})

test("an iPhone is listed once, with its push failure and without its token", async ({
  tenant,
  admin,
  api,
}) => {
  const [session] = await tenant.runTransaction((tx) => tx.select().from(sessions))
  const device = {
    platform: "ios",
    model: "iPhone 15",
    appVersion: "1.0.0",
    lastPushFailure: "service_refused",
  }
  for (const kind of ["apns_voip", "apns_alert"]) {
    await tenant.insertRow(deviceRegistrations, {
      ...device,
      kind,
      agentId: admin.id,
      sessionId: session.id,
      pushToken: "ab",
    })
  }

  const [{ devices }] = (await (await api.fetch(agentAdminRoutes.listAgents.path)).json()).items

  expect(devices).toEqual([
    {
      ...device,
      id: expect.any(String),
      updatedAt: expect.any(String),
      lastPushAt: null,
      lastRingTest: null,
    },
  ])
})
