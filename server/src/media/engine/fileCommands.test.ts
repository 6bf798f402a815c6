import { readFile, writeFile } from "node:fs/promises"

import { describe, vi } from "vitest"

import { test } from "../../../../test/support/audio/mediaTest"
import { isAudible } from "../../../../test/support/audio/tones"
import { waitForSilence, waitForTones } from "../../../../test/support/audio/waitForAudio"
import { createToneWav, detectTonesInWav, parseWav } from "../../../../test/support/audio/wav"
import { G711Codec } from "../codecs/g711"

const SCRIPT_HZ = 1700
const DIGIT_5_TONES_HZ = [770, 1336]
const RECORDED_ROUTES = {
  agent: ["customer"],
  customer: ["agent"],
  recorder: ["agent", "customer"],
}

describe.concurrent("a player", () => {
  test("waits for a listener, plays the whole file and finishes", async ({
    call,
    wavPath,
    expect,
  }) => {
    await writeFile(wavPath, createToneWav(SCRIPT_HZ, 600))
    const onFinished = vi.fn()
    const player = await call.session.addPlayer({
      id: "script",
      sound: { filePath: wavPath },
      onFinished,
    })
    const customer = await call.addCustomer("customer")
    await waitForSilence(customer)

    call.session.setRoutes({ customer: ["script"] })

    const codec = new G711Codec("PCMU")
    const listAudiblePackets = () =>
      customer.receivedPackets.filter(({ payload }) => isAudible(codec.decode(payload)))
    await expect.poll(() => onFinished).toHaveBeenCalledOnce()
    await expect.poll(listAudiblePackets).toHaveLength(30)
    expect(player.durationMs).toBe(600)
  })

  test("stops when it is closed", async ({ call, wavPath, expect }) => {
    await writeFile(wavPath, createToneWav(SCRIPT_HZ, 60_000))
    const customer = await call.addCustomer("customer")
    const onFinished = vi.fn()
    const player = await call.session.addPlayer({
      id: "script",
      sound: { filePath: wavPath },
      onFinished,
    })
    call.session.setRoutes({ customer: ["script"] })
    await waitForTones(customer, [SCRIPT_HZ])

    player.close()

    await waitForSilence(customer)
    expect(onFinished).not.toHaveBeenCalled()
  })

  test("is not closed by an earlier player with the same id", async ({ call, expect }) => {
    await call.addCustomer("customer")
    const onFinished = vi.fn()
    const earlierPlayer = await call.session.addPlayer({
      id: "beep",
      sound: "beep",
      onFinished() {},
    })
    await call.session.addPlayer({ id: "beep", sound: "beep", onFinished })

    earlierPlayer.close()
    call.session.setRoutes({ customer: ["beep"] })

    await expect.poll(() => onFinished).toHaveBeenCalledOnce()
  })

  test.for([
    ["is missing", undefined, "ENOENT"],
    ["is not a WAV", Buffer.from("not audio"), "Not a supported format"],
    ["has another sample rate", createToneWav(SCRIPT_HZ, 100, 44_100), "found 44100 Hz"],
  ])("is refused if its file %s", async ([, content, reason], { call, wavPath, expect }) => {
    if (content) await writeFile(wavPath, content)

    const player = call.session.addPlayer({
      id: "script",
      sound: { filePath: wavPath },
      onFinished() {},
    })

    await expect(player).rejects.toMatchObject({
      code: "file_failed",
      message: expect.stringContaining(reason),
    })
  })
})

describe.concurrent("a recorder", () => {
  test("records its sources and nobody else", async ({ call, wavPath, expect }) => {
    const { agent, customer } = await call.connectParties()
    const colleague = await call.addAgent("colleague")
    const recorder = await call.session.addRecorder({ id: "recorder", filePath: wavPath })

    call.session.setRoutes({ ...RECORDED_ROUTES, agent: ["colleague"] })
    await waitForTones(agent, [colleague.toneHz])
    await customer.captureAudio(1000)
    const { durationMs } = await recorder.close()

    const content = await readFile(wavPath)
    expect(detectTonesInWav(content)).toEqual([agent.toneHz, customer.toneHz])
    expect(parseWav(content).samples).toHaveLength(durationMs * 8)
  })

  test("omits a key that the carrier sends as tones", async ({ call, wavPath, expect }) => {
    const { agent, customer } = await call.connectParties()
    const recorder = await call.session.addRecorder({ id: "recorder", filePath: wavPath })
    call.session.setRoutes(RECORDED_ROUTES)

    customer.keyTonesHz = DIGIT_5_TONES_HZ
    await waitForTones(agent, DIGIT_5_TONES_HZ)
    customer.keyTonesHz = undefined
    await waitForTones(agent, [customer.toneHz])
    await agent.captureAudio(200)
    await recorder.close()

    const candidatesHz = [agent.toneHz, customer.toneHz, ...DIGIT_5_TONES_HZ]
    const recordedTonesHz = detectTonesInWav(await readFile(wavPath), candidatesHz)
    expect(recordedTonesHz).toEqual([agent.toneHz, customer.toneHz])
  })

  test("records nothing while it has no sources", async ({ call, wavPath, expect }) => {
    const { customer } = await call.connectParties()
    const recorder = await call.session.addRecorder({ id: "recorder", filePath: wavPath })

    await customer.captureAudio(600)

    expect(await recorder.close()).toEqual({ durationMs: 0 })
  })

  test("continues a file that another is still closing", async ({ call, wavPath, expect }) => {
    const { agent, customer } = await call.connectParties()
    call.session.setRoutes(RECORDED_ROUTES)
    const expectedTonesHz = [agent.toneHz, customer.toneHz, SCRIPT_HZ]
    const firstRecorder = await call.session.addRecorder({ id: "recorder", filePath: wavPath })
    await agent.captureAudio(1000)

    const firstClosing = firstRecorder.close()
    const secondRecorder = await call.session.addRecorder({ id: "recorder", filePath: wavPath })
    customer.toneHz = SCRIPT_HZ
    await waitForTones(agent, [SCRIPT_HZ])
    await agent.captureAudio(500)
    const { durationMs } = await secondRecorder.close()

    expect(durationMs).toBeGreaterThan((await firstClosing).durationMs)
    expect(detectTonesInWav(await readFile(wavPath))).toEqual(expectedTonesHz)
  })

  test("is completed by closing its session", async ({ call, wavPath, expect }) => {
    const { agent } = await call.connectParties()
    call.session.setRoutes(RECORDED_ROUTES)
    const recorder = await call.session.addRecorder({ id: "recorder", filePath: wavPath })
    await agent.captureAudio(300)

    await call.session.close()

    const { samples } = parseWav(await readFile(wavPath))
    expect(isAudible(samples)).toBe(true)
    expect(await recorder.close()).toEqual({ durationMs: samples.length / 8 })
  })

  test("is refused if its file cannot be created", async ({ call, wavPath, expect }) => {
    const recorder = call.session.addRecorder({ id: "recorder", filePath: `${wavPath}/nested.wav` })

    await expect(recorder).rejects.toMatchObject({ code: "file_failed" })
  })
})
