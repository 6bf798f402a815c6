import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"

import { pino } from "pino"
import { test as baseTest, vi } from "vitest"

import type { MediaPool, WebRtcCodec } from "../../../server/src/media/media.types"
import { type MediaPoolOptions, startMediaPool } from "../../../server/src/media/mediaPool"
import { type RtpPhoneOptions, startRtpPhone } from "./rtpPhone"
import type { TonePhone } from "./tonePhone"
import { TEST_TONES_HZ } from "./tones"
import { waitForTones } from "./waitForAudio"
import { startWebRtcPhone } from "./webRtcPhone"

export function startTestPool(options: Partial<MediaPoolOptions> = {}): Promise<MediaPool> {
  return startMediaPool({
    processCount: 1,
    host: "127.0.0.1",
    allowedPrivateNetworks: ["127.0.0.1"],
    mediaTimeoutMs: 4000,
    logger: pino({ level: "silent" }),
    ...options,
  })
}

/** A media session with test phones on its legs. Each phone plays the next test tone. */
export function createTestCall(pool: MediaPool) {
  const onFailure = vi.fn()
  const session = pool.createSession({ onFailure })
  const phones: TonePhone[] = []
  const unusedTonesHz: number[] = [...TEST_TONES_HZ]

  async function createRtpPhone(options: Partial<RtpPhoneOptions> = {}) {
    const phone = await startRtpPhone({ toneHz: unusedTonesHz.shift() ?? 0, ...options })
    phones.push(phone)
    return phone
  }

  async function addAgent(id: string, codec: WebRtcCodec = "opus") {
    const phone = startWebRtcPhone({ toneHz: unusedTonesHz.shift() ?? 0 })
    phones.push(phone)
    const onMediaTimeout = vi.fn()
    const leg = session.addWebRtcLeg({ id, codec, onMediaTimeout })
    await phone.acceptAnswer(await leg.answerOffer(phone.createOffer()))
    return Object.assign(phone, { leg, onMediaTimeout })
  }

  async function addCustomer(id: string, options: Partial<RtpPhoneOptions> = {}) {
    const phone = await createRtpPhone(options)
    const events = { onMediaTimeout: vi.fn(), onIdle: vi.fn(), onDtmf: vi.fn() }
    const leg = session.addCarrierLeg({ id, encryption: options.encryption ?? "none", ...events })
    const sdpAnswer = await leg.answerOffer(phone.createOffer())
    phone.acceptAnswer(sdpAnswer)
    return Object.assign(phone, { leg, sdpAnswer, ...events })
  }

  /** Adds the legs "agent" and "customer", and resolves when each hears the other. */
  async function connectParties(options?: Partial<RtpPhoneOptions>, codec?: WebRtcCodec) {
    const agent = await addAgent("agent", codec)
    const customer = await addCustomer("customer", options)
    session.setRoutes({ agent: ["customer"], customer: ["agent"] })
    await Promise.all([
      waitForTones(agent, [customer.toneHz]),
      waitForTones(customer, [agent.toneHz]),
    ])
    return { agent, customer }
  }

  return {
    session,
    onFailure,
    createRtpPhone,
    addAgent,
    addCustomer,
    connectParties,
    async close() {
      await session.close()
      for (const phone of phones) phone.close()
    },
  }
}

export const test = baseTest.extend<{
  pool: MediaPool
  call: ReturnType<typeof createTestCall>
  wavPath: string
}>({
  pool: [
    async ({}, use) => {
      const pool = await startTestPool()
      await use(pool)
      await pool.close()
    },
    { scope: "file" },
  ],
  call: async ({ pool }, use) => {
    const call = createTestCall(pool)
    await use(call)
    await call.close()
  },
  wavPath: async ({}, use) => {
    const directory = await mkdtemp(path.join(tmpdir(), "jackfield-media-"))
    await use(path.join(directory, "audio.wav"))
    await rm(directory, { recursive: true })
  },
})
