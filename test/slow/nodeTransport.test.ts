import { expect } from "vitest"

import { test } from "../support/calls/clusterTest"
import { createTestCertificate } from "../support/certificate"

test("a command reaches a TLS node only from a node that trusts its certificate", async ({
  center,
  server,
  startNodeProcess,
}) => {
  const { files } = server.context
  const { certificate, privateKey } = await createTestCertificate()
  await files.writeFile("node.crt", certificate)
  await files.writeFile("node.key", privateKey)
  const [owningNode, trustingNode] = await Promise.all([
    startNodeProcess({
      TLS_CERT_FILE: files.getFilePath("node.crt"),
      TLS_KEY_FILE: files.getFilePath("node.key"),
    }),
    startNodeProcess({ NODE_EXTRA_CA_CERTS: files.getFilePath("node.crt") }),
  ])
  const [firstAgent, secondAgent] = [
    await center.addAgent(server),
    await center.addAgent(trustingNode),
  ]
  await center.callNumber(await center.createQueueNumber([firstAgent, secondAgent]), {}, owningNode)

  await expect(firstAgent.answerCall()).rejects.toMatchObject({ code: "unavailable" })
  expect(await secondAgent.answerCall()).toMatchObject({ state: "active" })
})
