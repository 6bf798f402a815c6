import { test as baseTest, expect } from "vitest"

import { startMailCatcher } from "../../../dev/mail/mailCatcher"
import { createTestCertificate } from "../../../test/support/certificate"
import { createMailSender } from "./mailer"

const FROM_ADDRESS = "no-reply@example.com"
const MAIL = { to: "kit@example.com", subject: "Invitation", text: "Hello" }

const test = baseTest.extend({
  selfSignedRelay: async ({}, provide) => {
    const { certificate: cert, privateKey: key } = await createTestCertificate()
    const relay = await startMailCatcher({ cert, key, disabledCommands: ["AUTH"] })
    await provide(relay)
    await relay.stop()
  },
})

test("a loopback relay with a self-signed certificate gets the mail", async ({
  selfSignedRelay,
}) => {
  await createMailSender(selfSignedRelay.smtpUrl, FROM_ADDRESS)(MAIL)

  expect(selfSignedRelay.receivedMails).toMatchObject([{ to: MAIL.to }])
})

test("requireTLS refuses a self-signed certificate", async ({ selfSignedRelay }) => {
  const sendMail = createMailSender(`${selfSignedRelay.smtpUrl}?requireTLS=true`, FROM_ADDRESS)

  await expect(sendMail(MAIL)).rejects.toThrow(/self.signed certificate/)
})
