import { once } from "node:events"
import http from "node:http"

import { accountRoutes } from "@jackfield/protocol/accounts"
import { scriptAdminRoutes } from "@jackfield/protocol/admin/scripts"
import { expect } from "vitest"

import { test } from "../../../test/support/serverTest"

test.for([
  { description: "invalid JSON", body: "{", status: 400, code: "invalid_request" },
  { description: "a missing field", body: "{}", status: 400, code: "invalid_request" },
  {
    description: "a NUL character",
    body: '{"email":"a\\u0000@example.com","password":"x"}',
    status: 400,
    code: "invalid_request",
  },
  {
    description: "a body in Latin-1",
    body: Buffer.from('{"email":"a@example.com","password":"café"}', "latin1"),
    status: 400,
    code: "invalid_request",
  },
  {
    description: "an unpaired surrogate",
    body: JSON.stringify({ email: "a@example.com", password: "😀".slice(0, 1) }),
    status: 400,
    code: "invalid_request",
  },
  {
    description: "an oversized body",
    body: "x".repeat(300_000),
    status: 413,
    code: "payload_too_large",
  },
])("a request with $description is refused", async ({ body, status, code }, { server }) => {
  const response = await fetch(server.url + accountRoutes.signIn.path, { method: "POST", body })

  expect(response.status).toBe(status)
  expect(await response.json()).toMatchObject({ error: { code, message: expect.any(String) } })
})

test("a chunked upload without a token is refused before its body is read", async ({ server }) => {
  const request = http.request(server.url + scriptAdminRoutes.addScript.path, { method: "POST" })

  request.write("first chunk")
  const [response] = await once(request, "response")
  request.destroy()

  expect(response.statusCode).toBe(401)
})

test("a URL with a NUL character is refused", async ({ server }) => {
  const response = await fetch(`${server.url}/api/files/script.wav?token=%00`)

  expect(response.status).toBe(400)
})

test("an unknown path gets the common error shape", async ({ server }) => {
  const response = await fetch(`${server.url}/api/unknown`)

  expect(await response.json()).toMatchObject({ error: { code: "not_found" } })
})

test("the OpenAPI document describes a route's body", async ({ server }) => {
  const document = await (await fetch(`${server.url}/api/openapi.json`)).json()

  const { schema } =
    document.paths["/api/auth/sign-in"].post.requestBody.content["application/json"]
  expect(schema.required).toEqual(["email", "password"])
})
