import { expect, test } from "vitest"

import { requirePermittedNodeUrl } from "./nodeProcedure"

test("plain http to another host is refused by default", () => {
  expect(() => requirePermittedNodeUrl("http://node.example", "tls")).toThrow(/NODE_TRANSPORT/)
})

test.each([
  ["https://node.example", "tls"],
  ["http://127.0.0.1", "tls"],
  ["http://node.example", "plain"],
] as const)("%s is permitted when NODE_TRANSPORT is %s", (nodeUrl, transport) => {
  expect(requirePermittedNodeUrl(nodeUrl, transport).origin).toBe(nodeUrl)
})
