// Generated from the OpenAPI document, so that a new route is covered as soon as it exists.
import { readFileSync } from "node:fs"

import { expect } from "vitest"

import { type ApiClient, createApiClient } from "../../support/apiClient"
import { test } from "../../support/serverTest"
import { createTestTenant, signInAgent } from "../../support/testTenant"
import { dumpTenant, populateTenant, PRIVATE_TEXT } from "./populatedTenant"
import { acceptsId, buildSampleValue } from "./sampleValues"

const PUBLIC_PATH = /^\/api\/(auth|files)\//
const SAMPLE_UPLOAD = readFileSync("dev/seed/audio/paymentTerms.wav")
const ADMIN_PATH = /^\/api\/admin\//

async function listOperations(server) {
  const document = await (await fetch(`${server.url}/api/openapi.json`)).json()
  return Object.entries(document.paths)
    .flatMap(([path, operationsByMethod]) =>
      Object.entries(operationsByMethod).map(([method, { parameters = [], requestBody }]) => ({
        name: `${method} ${path}`,
        method: method.toUpperCase(),
        path,
        parameters,
        upload: requestBody && SAMPLE_UPLOAD,
        bodySchema: requestBody?.content["application/json"]?.schema,
      })),
    )
    .filter(({ path }) => !PUBLIC_PATH.test(path))
}

/** Sends a well-formed request with `id` in every place that takes an id. */
async function callOperation(
  api: ApiClient,
  { method, path, parameters, bodySchema, upload },
  id: string,
) {
  const query = parameters
    .filter((parameter) => parameter.in === "query" && (parameter.required || acceptsId(parameter)))
    .map(({ name, schema }) => [name, buildSampleValue(schema, id, {}, name)])
  const response = await api.fetch(`${path.replace(/{\w+}/g, id)}?${new URLSearchParams(query)}`, {
    method,
    body: bodySchema ? JSON.stringify(buildSampleValue(bodySchema, id)) : upload,
  })
  return { status: response.status, text: await response.text() }
}

async function signInToAnotherTenant(server) {
  const otherTenant = await createTestTenant(server.context.database)
  return (await signInAgent(server.url, await otherTenant.createAgent({ role: "admin" }))).api
}

test.for([undefined, "forged"])(
  "every route outside sign-in refuses the token %s",
  async (accessToken, { server, tenant }) => {
    expect.hasAssertions()
    for (const operation of await listOperations(server)) {
      const { status } = await callOperation(
        createApiClient(server.url, accessToken),
        operation,
        tenant.id,
      )
      expect.soft(status, operation.name).toBe(401)
    }
  },
)

test("an agent's token opens no administrator route", async ({ server, tenant }) => {
  expect.hasAssertions()
  const { api } = await signInAgent(server.url, await tenant.createAgent())

  for (const operation of (await listOperations(server)).filter(({ path }) =>
    ADMIN_PATH.test(path),
  )) {
    expect.soft((await callOperation(api, operation, tenant.id)).status, operation.name).toBe(403)
  }
})

test("another tenant's id in a path is not found", async ({ server, tenant }) => {
  expect.hasAssertions()
  const ids = await populateTenant(tenant)
  const api = await signInToAnotherTenant(server)

  for (const operation of (await listOperations(server)).filter(({ path }) => path.includes("{"))) {
    for (const id of ids) {
      const { status, text } = await callOperation(api, operation, id)
      expect.soft(status, `${operation.name}: ${text}`).toBe(404)
    }
  }
})

test("no route reveals or changes another tenant's data", async ({ server, tenant }) => {
  const ids = await populateTenant(tenant)
  const rowsBefore = await dumpTenant(tenant)

  for (const operation of await listOperations(server)) {
    // A request that names no id and changes data can only act on the caller's own tenant.
    if (!acceptsId(operation) && operation.method !== "GET") continue
    const api = await signInToAnotherTenant(server)
    for (const id of acceptsId(operation) ? ids : ids.slice(0, 1)) {
      const { status, text } = await callOperation(api, operation, id)
      expect.soft(text, operation.name).not.toContain(PRIVATE_TEXT)
      expect.soft(status, operation.name).toBeLessThan(500)
    }
  }

  expect(await dumpTenant(tenant)).toEqual(rowsBefore)
})
