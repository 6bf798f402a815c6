import { runAsTenant, type Transaction } from "../../server/src/db/database"
import { deviceRegistrations } from "../../server/src/db/schema/devices"
import { tenants } from "../../server/src/db/schema/workspace"
import type { ServerContext } from "../../server/src/serverContext.types"
import { SAMPLE_TENANTS, type SampleTenant } from "./sampleTenants"
import { copySampleAudio, seedAudio } from "./seedAudio"
import { seedCalls } from "./seedCalls"
import { seedCustomers } from "./seedCustomers"
import { seedWorkspace } from "./seedWorkspace"

/** Creates each sample tenant that does not exist yet. */
export async function seedDatabase({ database, files }: ServerContext): Promise<void> {
  for (const tenant of SAMPLE_TENANTS) {
    await copySampleAudio(files, tenant.id)
    await runAsTenant(database, tenant.id, async (tx) => {
      await seedTenant(tx, tenant)
      // The simulated push service keeps its subscriptions only while it runs.
      await tx.delete(deviceRegistrations)
    })
  }
}

async function seedTenant(tx: Transaction, tenant: SampleTenant): Promise<void> {
  const { name, defaultRegion, timeZone, customers } = tenant
  const insertedTenants = await tx
    .insert(tenants)
    .values({ name, defaultRegion, timeZone })
    .onConflictDoNothing()
    .returning()
  if (insertedTenants.length === 0) return

  const numbers = await seedWorkspace(tx, tenant)
  const agentIds = numbers.flatMap((number) => number.boundAgentId ?? [])
  const queueNumber = numbers.find((number) => number.binding === "queue")
  if (!agentIds[0] || !queueNumber)
    throw new Error(`Sample tenant ${name} needs a direct number and a queue number`)

  await seedAudio(tx, tenant.id)
  await seedCalls(
    tx,
    numbers,
    agentIds,
    customers.map((customer) => customer.phones[0]),
  )
  await seedCustomers(tx, customers, { agentId: agentIds[0], numberId: queueNumber.id })
}
