import { spawn } from "node:child_process"
import { once } from "node:events"
import { readFile } from "node:fs/promises"

import { parse } from "sdp-transform"
import { describe } from "vitest"

import {
  createTestCall,
  startTestPool,
  test as mediaTest,
} from "../../../test/support/audio/mediaTest"
import { waitForTones } from "../../../test/support/audio/waitForAudio"
import { detectTonesInWav } from "../../../test/support/audio/wav"

// These tests harm their processes, so each has a pool of its own.
const test = mediaTest.extend({
  startPool: async ({}, use) => {
    const resources = []
    await use(async (options) => {
      const pool = await startTestPool(options)
      resources.push(pool)
      const startCall = () => {
        const call = createTestCall(pool)
        resources.push(call)
        return call
      }
      return { pool, startCall }
    })
    for (const resource of resources.reverse()) await resource.close()
  },
})

describe.concurrent("the media pool", () => {
  test("fails only the calls of a process that dies", async ({ startPool, expect }) => {
    const { pool, startCall } = await startPool({ processCount: 2 })
    const [doomedCall, otherCall] = [startCall(), startCall()]
    const { leg } = await doomedCall.addCustomer("customer")
    const { agent, customer } = await otherCall.connectParties()

    process.kill(pool.listProcessIds()[0], "SIGKILL")

    await expect.poll(() => doomedCall.onFailure).toHaveBeenCalledOnce()
    await expect(leg.createOffer()).rejects.toMatchObject({ code: "closed" })
    await waitForTones(agent, [customer.toneHz])
    expect(otherCall.onFailure).not.toHaveBeenCalled()
  })

  test.for([
    ["dies", "SIGKILL"],
    ["hangs", "SIGSTOP"],
  ])("replaces a process that %s", async ([, signal], { startPool, expect }) => {
    const { pool, startCall } = await startPool()
    const [processId] = pool.listProcessIds()
    const { onFailure } = startCall()

    process.kill(processId, signal)

    await expect.poll(() => onFailure).toHaveBeenCalledOnce()
    await startCall().connectParties()
    expect(pool.listProcessIds()).not.toContain(processId)
  })

  test("leaves a recording playable after a crash", async ({ startPool, wavPath, expect }) => {
    const { pool, startCall } = await startPool()
    const call = startCall()
    const customer = await call.addCustomer("customer")
    await call.session.addRecorder({ id: "recorder", filePath: wavPath })
    call.session.setRoutes({ recorder: ["customer"] })
    await expect
      .poll(async () => detectTonesInWav(await readFile(wavPath)))
      .toEqual([customer.toneHz])

    process.kill(pool.listProcessIds()[0], "SIGKILL")
    await expect.poll(() => call.onFailure).toHaveBeenCalledOnce()

    expect(detectTonesInWav(await readFile(wavPath))).toEqual([customer.toneHz])
  })

  test("keeps calls going through the signals that stop a server", async ({
    startPool,
    expect,
  }) => {
    const { pool, startCall } = await startPool()
    const call = startCall()

    for (const signal of ["SIGINT", "SIGTERM"]) process.kill(pool.listProcessIds()[0], signal)

    await call.connectParties()
    expect(call.onFailure).not.toHaveBeenCalled()
  })

  test("leaves no process behind when the server is killed", async ({ expect }) => {
    const script = `
      import { startMediaPool } from "${new URL("mediaPool.ts", import.meta.url)}"
      const pool = await startMediaPool({ processCount: 1, host: "127.0.0.1" })
      await pool.createSession({}).addCarrierLeg({ id: "customer", encryption: "none" }).createOffer()
      process.kill(process.pid, "SIGKILL")`
    const server = spawn(process.execPath, ["--import=tsx", "--input-type=module", "-e", script])
    server.stderr.resume()

    // The media process inherits stderr, which therefore closes only after both have exited.
    expect(await once(server, "close")).toEqual([null, "SIGKILL"])
  })

  test("refuses a leg while no ports are free", async ({ startPool, expect }) => {
    const { startCall } = await startPool({ portRange: { min: 22_001, max: 22_004 } })
    const { session } = startCall()
    const addLeg = (id) => session.addCarrierLeg({ id, encryption: "none", onMediaTimeout() {} })
    const firstLeg = addLeg("first")
    expect(parse(await firstLeg.createOffer()).media[0].port).toBe(22_002)

    await expect(addLeg("second").createOffer()).rejects.toMatchObject({ code: "no_free_port" })

    firstLeg.close()
    expect(parse(await addLeg("third").createOffer()).media[0].port).toBe(22_002)
  })

  test("refuses to start with a host that is not an address", async ({ expect }) => {
    await expect(startTestPool({ host: "localhost" })).rejects.toThrow(
      '"localhost" is not an IP address',
    )
  })
})
