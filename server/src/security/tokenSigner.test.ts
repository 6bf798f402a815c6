import { afterEach, expect, test, vi } from "vitest"

import { cacheVerifiedTokens, createTokenSigner } from "./tokenSigner"

afterEach(() => vi.useRealTimers())

test("a token that was verified earlier is refused once it expires", async () => {
  const signer = createTokenSigner("secret key", "tests")
  const verifyToken = cacheVerifiedTokens(signer.verifyToken)
  const token = await signer.signToken({ sub: "agent" }, 60)
  expect(await verifyToken(token)).toMatchObject({ sub: "agent" })

  vi.setSystemTime(Date.now() + 60_000)

  expect(await verifyToken(token)).toBeNull()
})
