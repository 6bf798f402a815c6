import { expect, onTestFinished, test as baseTest } from "vitest"

import { createLogger } from "../../../server/src/observability/logger"
import { TEST_TONES_HZ } from "../../../test/support/audio/tones"
import { waitForTones } from "../../../test/support/audio/waitForAudio"
import { startWebRtcPhone } from "../../../test/support/audio/webRtcPhone"
import { waitUntil } from "../../../test/support/waitUntil"
import { startVoiceCarrier } from "./voiceCarrier"
import type { CustomerCall, VoiceCarrier } from "./voiceCarrier.types"

// The carrier stands in for the server too, so that each call exercises both directions.
const test = baseTest.extend<{ carrier: VoiceCarrier }>({
  carrier: [
    async ({}, provide) => {
      const logger = createLogger("error")
      const carrier = await startVoiceCarrier({ logger, getServerSipPort: () => carrier.port })
      await provide(carrier)
      await carrier.stop()
    },
    { scope: "file" },
  ],
})

async function ringNumber(carrier: VoiceCarrier, to: string) {
  const caller = await carrier.placeCall({ from: "+447700900123", to })
  const callee = await waitUntil("the call rings", () =>
    [...carrier.liveCalls.values()].find((call) => call !== caller && call.getStatus().to === to),
  )
  return { caller, callee }
}

async function connectPhone(call: CustomerCall, toneHz: number) {
  const phone = startWebRtcPhone({ toneHz })
  onTestFinished(() => phone.close())
  await phone.acceptAnswer(await call.connectBrowser(phone.createOffer()))
  return phone
}

test("two browsers hear each other through an answered call", async ({ carrier }) => {
  const { caller, callee } = await ringNumber(carrier, "+442079460100")
  const callerPhone = await connectPhone(caller, TEST_TONES_HZ[0])
  callee.answer()
  const calleePhone = await connectPhone(callee, TEST_TONES_HZ[1])
  await waitForTones(callerPhone, [calleePhone.toneHz])
  await waitForTones(calleePhone, [callerPhone.toneHz])
  expect(caller.getStatus().state).toBe("connected")
})

test("a busy customer ends the call as busy", async ({ carrier }) => {
  const { caller, callee } = await ringNumber(carrier, "+442079460101")
  callee.reject("busy")
  await expect.poll(caller.getStatus).toMatchObject({ state: "ended", endCause: "busy" })
  expect(carrier.liveCalls.has(caller.getStatus().id)).toBe(false)
})
