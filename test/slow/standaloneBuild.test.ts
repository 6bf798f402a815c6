import { cp, mkdtemp, readdir, readFile, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"

import { afterAll, beforeAll, expect, test } from "vitest"

import { openDatabase } from "../../server/src/db/database"
import { createCleanupStack } from "../../server/src/nodes/cleanupStack"
import { createLogger } from "../../server/src/observability/logger"
import { waitForConversation } from "../support/calls/callAudio"
import { openCallCenter } from "../support/calls/callCenter"
import { importCustomerFile } from "../support/importClient"
import { buildCreateTenantArguments, buildProduction, runNpm } from "../support/productionBuild"
import { type ServerProcess, startServerProcess } from "../support/serverProcess"
import { createTestInstallation, type TestInstallation } from "../support/testInstallation"
import { createTestTenant, signInAgent, type TestTenant } from "../support/testTenant"

const logger = createLogger("error")
const cleanups = createCleanupStack(logger)
let workingDirectory: string
let installation: TestInstallation
let server: ServerProcess
let tenant: TestTenant

beforeAll(async () => {
  await buildProduction()
  workingDirectory = await mkdtemp(path.join(tmpdir(), "jackfield-standalone-"))
  cleanups.add(() => rm(workingDirectory, { recursive: true }))
  await cp("dist", workingDirectory, { recursive: true })
  await runNpm(["install", "--omit=dev", "--engine-strict", "--prefer-offline"], {
    workingDirectory,
  })

  installation = await createTestInstallation("ordinary")
  cleanups.add(installation.destroy)
  server = await startServerProcess(installation.environment, {
    nodeArguments: ["server/main.js"],
    workingDirectory,
  })
  cleanups.add(() => server.stop())
  const database = openDatabase(installation.databaseUrl, 2, logger)
  cleanups.add(() => database.pool.end())
  tenant = await createTestTenant(database)
})
afterAll(cleanups.runAll)

test("the build carries a call outside the checkout", async () => {
  const center = await openCallCenter(server, tenant)
  const { agent, customer, call } = await center.startCall()

  await waitForConversation(agent, customer)

  expect(call.state).toBe("active")
  await center.close()
})

test("the build imports customers outside the checkout", async () => {
  const { api } = await signInAgent(server.url, await tenant.createAgent({ role: "admin" }))

  expect(await importCustomerFile(api, "name,phone\nZoë Marsh,07700900201")).toMatchObject({
    created: 1,
  })
})

test("the build installs neither the app's dependencies nor development tools", async () => {
  const packageNames = await readdir(path.join(workingDirectory, "node_modules"))

  expect(
    packageNames.filter((name) => /^(expo|react|tsx|typescript|vite|hono)$/.test(name)),
  ).toEqual(["hono"])
})

test("the bundles are built only from server/ and protocol/", async () => {
  const sourceDirectories = new Set()
  for (const fileName of (await readdir("dist/server")).filter((name) => name.endsWith(".map"))) {
    const { sources } = JSON.parse(await readFile(`dist/server/${fileName}`, "utf8"))
    for (const source of sources)
      sourceDirectories.add(path.join("dist/server", source).split(path.sep)[0])
  }

  expect(sourceDirectories).toEqual(new Set(["protocol", "server"]))
})

test("starting without a setting names it", async () => {
  const environment = { ...installation.environment, SECRET_KEY: "" }

  await expect(runNpm(["start"], { workingDirectory, environment })).rejects.toThrow(
    "SECRET_KEY: not set",
  )
})

test("create-tenant refuses an address that already has an account", async () => {
  const { email } = await tenant.createAgent()

  await expect(
    runNpm(buildCreateTenantArguments(email), {
      workingDirectory,
      environment: installation.environment,
    }),
  ).rejects.toThrow("already has an account")
})
