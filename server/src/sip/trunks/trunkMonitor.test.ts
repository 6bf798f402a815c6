import { createHash } from "node:crypto"

import { describe, expect, vi } from "vitest"

import { test } from "../../../../test/support/sip/endpointTest"

const ACCOUNT = { username: "account", password: "pässword", registrationEnabled: true }
const CHALLENGE = {
  headers: {
    "WWW-Authenticate": [
      'Digest realm="carrier", nonce="abc", algorithm=MD5',
      'Digest realm="carrier", nonce="abc", algorithm=SHA-256',
    ],
  },
}

const hashMd5 = (text: string) => createHash("md5").update(text).digest("hex")

test("reports the first status and each change", async ({ endpoint, peer, trunk }) => {
  const statuses: string[] = []
  endpoint.monitorTrunk(trunk, ({ status }) => statuses.push(status))
  for (const status of ["200 OK", "200 OK", "503 Service Unavailable", "200 OK"]) {
    peer.sendResponse(await peer.waitForMessage("OPTIONS"), status)
    await peer.takeUnreadMessages()
    await vi.advanceTimersByTimeAsync(25_000)
  }
  expect(statuses).toEqual(["up", "down", "up"])
})

describe("registration", () => {
  test("answers the MD5 challenge", async ({ endpoint, peer, trunk }) => {
    endpoint.monitorTrunk({ ...trunk, ...ACCOUNT }, vi.fn())
    peer.sendResponse(await peer.waitForMessage("REGISTER"), "401 Unauthorized", CHALLENGE)
    const authorization = (await peer.waitForMessage("REGISTER")).getHeader("Authorization")
    const [ha1, ha2] = ["account:carrier:pässword", `REGISTER:sip:${peer.host}`].map(hashMd5)
    expect(authorization).toContain(`response="${hashMd5(`${ha1}:abc:${ha2}`)}"`)
  })

  test("escapes the username", async ({ endpoint, peer, trunk }) => {
    endpoint.monitorTrunk({ ...trunk, ...ACCOUNT, username: 'a"\r\nInjected: yes' }, vi.fn())
    peer.sendResponse(await peer.waitForMessage("REGISTER"), "401 Unauthorized", CHALLENGE)
    const register = await peer.waitForMessage("REGISTER")
    expect(register.getHeader("Authorization")).toContain('username="a\\"Injected: yes"')
    expect(register.getHeader("Injected")).toBeUndefined()
  })

  test("reports a wrong password and does not hurry to repeat it", async ({
    endpoint,
    peer,
    trunk,
  }) => {
    const onStatusChange = vi.fn()
    endpoint.monitorTrunk({ ...trunk, ...ACCOUNT }, onStatusChange)
    peer.sendResponse(await peer.waitForMessage("REGISTER"), "401 Unauthorized", CHALLENGE)
    peer.sendResponse(await peer.waitForMessage("REGISTER"), "401 Unauthorized", CHALLENGE)
    await peer.takeUnreadMessages()
    await vi.advanceTimersByTimeAsync(240_000)

    expect(await peer.takeUnreadMessages()).not.toContain("REGISTER")
    expect(onStatusChange).toHaveBeenCalledExactlyOnceWith({
      status: "down",
      reason: "The carrier refused the username or password (401 Unauthorized).",
    })
  })

  test("is refreshed halfway through the granted time", async ({ endpoint, peer, trunk }) => {
    endpoint.monitorTrunk({ ...trunk, ...ACCOUNT }, vi.fn())
    const register = await peer.waitForMessage("REGISTER")
    const contacts = `${register.getHeader("Contact")};expires=40, <sip:other@h>;expires=900`
    peer.sendResponse(register, "200 OK", { headers: { Contact: contacts } })
    await peer.takeUnreadMessages()
    await vi.advanceTimersByTimeAsync(20_000)
    const refresh = await peer.waitForMessage("REGISTER")
    expect(refresh.getHeader("Call-ID")).toBe(register.getHeader("Call-ID"))
  })

  test("follows Min-Expires", async ({ endpoint, peer, trunk }) => {
    endpoint.monitorTrunk({ ...trunk, ...ACCOUNT }, vi.fn())
    const headers = { "Min-Expires": "3600" }
    peer.sendResponse(await peer.waitForMessage("REGISTER"), "423 Interval Too Brief", { headers })
    expect((await peer.waitForMessage("REGISTER")).getHeader("Expires")).toBe("3600")
  })

  test("is removed when the monitor stops", async ({ endpoint, peer, trunk }) => {
    const monitor = endpoint.monitorTrunk({ ...trunk, ...ACCOUNT }, vi.fn())
    peer.sendResponse(await peer.waitForMessage("REGISTER"), "200 OK")
    const stopping = monitor.stop()
    const removal = await peer.waitForMessage("REGISTER")
    expect(removal.getHeader("Expires")).toBe("0")
    peer.sendResponse(removal, "200 OK")
    await stopping
  })
})
