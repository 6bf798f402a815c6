import { sql } from "drizzle-orm"
import { afterAll, beforeAll, describe, expect, test } from "vitest"

import { runStatement } from "../../../dev/server/databases"
import {
  createTestInstallation,
  type TestInstallation,
} from "../../../test/support/testInstallation"
import { startTestServer, type TestServer } from "../../../test/support/testServer"
import { createTestTenant, signInAgent } from "../../../test/support/testTenant"
import { LOOKUP_SETTING } from "./columns"
import { runRestrictedTransaction } from "./database"
import { customers } from "./schema/customers"
import { agents, queueMembers } from "./schema/workspace"

describe.each(["superuser", "ordinary"] as const)("with a database owner that is %s", (owner) => {
  let installation: TestInstallation
  let server: TestServer
  const createTenant = () => createTestTenant(server.context.database)
  const runLookup = (work) =>
    runRestrictedTransaction(server.context.database, { name: LOOKUP_SETTING, value: "on" }, work)

  beforeAll(async () => {
    installation = await createTestInstallation(owner)
    server = await startTestServer({ installation })
  })
  afterAll(async () => {
    await server.stop()
    await installation.destroy()
  })

  test("every table except those without tenant data has forced row-level security", async () => {
    const unprotectedTables = await runStatement(
      installation.databaseUrl,
      `select relname from pg_class
       where relnamespace = 'public'::regnamespace and relkind in ('r', 'p')
         and not (relrowsecurity and relforcerowsecurity)
       order by relname`,
    )
    expect(unprotectedTables).toEqual([{ relname: "leases" }, { relname: "nodes" }])
  })

  test("every foreign key of a tenant table includes tenant_id", async () => {
    const unscopedKeys = await runStatement(
      installation.databaseUrl,
      `select conname from pg_constraint
       join pg_attribute on attrelid = conrelid and attname = 'tenant_id'
       where contype = 'f' and attnum <> all(conkey)`,
    )
    expect(unscopedKeys).toEqual([])
  })

  test("a query with no tenant filter returns one tenant's rows", async () => {
    const [tenant, otherTenant] = [await createTenant(), await createTenant()]
    const agent = await tenant.createAgent()
    await otherTenant.createAgent()

    const rows = await tenant.runTransaction((tx) => tx.select({ id: agents.id }).from(agents))

    expect(rows).toEqual([{ id: agent.id }])
  })

  test("a tenant cannot insert a row for another tenant", async () => {
    const [tenant, otherTenant] = [await createTenant(), await createTenant()]

    await expect(tenant.createAgent({ tenantId: otherTenant.id })).rejects.toMatchObject({
      cause: { code: "42501" },
    })
  })

  test("a tenant cannot reference another tenant's row", async () => {
    const [tenant, otherTenant] = [await createTenant(), await createTenant()]
    const queue = await tenant.createQueue([])
    const otherAgent = await otherTenant.createAgent()

    await expect(
      tenant.insertRow(queueMembers, { queueId: queue.id, agentId: otherAgent.id }),
    ).rejects.toMatchObject({
      cause: { constraint: "queue_members_agent_fk" },
    })
  })

  test("a cross-tenant lookup sees no customers", async () => {
    await (await createTenant()).insertRow(customers, { name: "Zoë Marsh" })

    expect(await runLookup((tx) => tx.select().from(customers))).toEqual([])
  })

  test("a cross-tenant lookup cannot write", async () => {
    await (await createTenant()).createAgent()

    expect(await runLookup((tx) => tx.update(agents).set({ role: "admin" }).returning())).toEqual(
      [],
    )
  })

  test("a transaction whose failed statement was caught does not report success", async () => {
    const tenant = await createTenant()

    await expect(
      tenant.runTransaction((tx) => tx.execute(sql`select 1 / 0`).catch(() => null)),
    ).rejects.toThrow("rolled back")
  })

  test("sign-in works", async () => {
    const tenant = await createTenant()

    const grant = await signInAgent(server.url, await tenant.createAgent())

    expect(grant.tenantId).toBe(tenant.id)
  })
})
