import { mkdtemp, rm, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"

import { dialNumber, expect, expectConversation, test as callTest } from "../e2e/support/callTest"
import { createTestCertificate } from "../support/certificate"
import { startTestServer } from "../support/testServer"
import { type BaresipOptions, startBaresip } from "./support/baresip"
import { createTrunk, deleteTrunk } from "./support/trunks"

interface BaresipFixtures {
  transport: BaresipOptions["transport"]
  baresip: Awaited<ReturnType<typeof startBaresip>>
}

const test = callTest.extend<BaresipFixtures>({
  server: [
    async ({}, provide) => {
      const directory = await mkdtemp(path.join(tmpdir(), "jackfield-tls-"))
      const identityFile = path.join(directory, "identity.pem")
      const { certificate, privateKey } = await createTestCertificate()
      await writeFile(identityFile, `${certificate}\n${privateKey}`)
      const server = await startTestServer({
        environment: {
          CORS_ORIGINS: process.env.E2E_APP_URL,
          SIP_TLS_CERT_FILE: identityFile,
          SIP_TLS_KEY_FILE: identityFile,
        },
      })
      await provide(server)
      await server.stop()
      await rm(directory, { recursive: true })
    },
    { scope: "worker" },
  ],
  transport: ["udp", { option: true }],
  async baresip({ tenant, transport }, provide) {
    const baresip = await startBaresip({ transport })
    await createTrunk(tenant, baresip.trunk)
    await provide(baresip)
    await deleteTrunk(tenant)
    await baresip.stop()
  },
})

for (const [title, transport] of [
  ["UDP with RTP", "udp"],
  ["TLS with SRTP", "tls"],
] as const) {
  test.describe(`over ${title}`, () => {
    test.use({ transport })

    test("the app calls baresip, and sends it digits", async ({ app, baresip }) => {
      await dialNumber(app, "07700900123")
      await expectConversation(app, baresip)

      await app.pressButton("Keypad")
      for (const digit of "5502") await app.pressButton(digit)
      await expect.poll(baresip.getReceivedDigits).toBe("5502")

      await app.pressButton("Close")
      await app.pressButton("Hang up")
      await baresip.waitForCallEnd()
    })

    test("baresip calls the app", async ({ server, app, number, baresip }) => {
      const port = transport === "tls" ? server.sipTlsPort : server.sipPort
      baresip.dialNumber(number.e164, `127.0.0.1:${port}`)
      await app.phone.answerCall()
      await expectConversation(app, baresip)

      baresip.sendCommand("hangup")
      await expect(app.getButton("Hang up")).toBeHidden()
    })
  })
}
