import { randomUUID } from "node:crypto"

import { accountRoutes } from "@jackfield/protocol/accounts"
import AsyncStorage from "@react-native-async-storage/async-storage"

import { advanceTime, createTestApp, startTestApp, type TestApp } from "../../../test/app/testApp"
import { workspaceKeys } from "../workspace/workspaceQueries"

const CACHE_WRITE_DELAY_MS = 2000

function requestWithExpiredToken(app: TestApp) {
  app.signIn.expireAccessTokens()
  return app.session.api.request(accountRoutes.getProfile)
}

const getSessionState = (app: TestApp) => app.runtime.session.store.getState()

describe("refreshing", () => {
  test("concurrent 401s share one refresh", async () => {
    const app = await startTestApp()
    const profiles = await Promise.all([1, 2, 3].map(() => requestWithExpiredToken(app)))

    expect(profiles).toEqual([app.agent, app.agent, app.agent])
    expect(app.server.listRequests(accountRoutes.refreshSession)).toHaveLength(1)
  })

  test("a refusal signs out and clears the tokens", async () => {
    const app = await startTestApp()
    app.signIn.refuseAccount()
    await expect(requestWithExpiredToken(app)).rejects.toThrow()

    expect(getSessionState(app)).toEqual({ status: "signedOut", hasExpired: true })
    expect(await app.adapters.tokenStorage.readTokens()).toBeNull()
  })

  test.each(["timeout", { code: "internal" }, { status: 401 }] as const)(
    "%j does not sign out",
    async (fault) => {
      const app = await startTestApp()
      app.server.fail(accountRoutes.refreshSession, fault)
      await expect(requestWithExpiredToken(app)).rejects.toThrow()

      expect(getSessionState(app).status).toBe("signedIn")
    },
  )

  test("a refresh token that could not be stored is never used", async () => {
    const app = await startTestApp()
    app.adapters.tokenStorage.writeTokens.mockRejectedValueOnce(new Error("Keychain locked"))
    await requestWithExpiredToken(app)
    await requestWithExpiredToken(app)

    const [first, second] = app.server.listRequests(accountRoutes.refreshSession)
    expect(second.body).toEqual(first.body)
  })

  test("a reply that arrives after sign-out stores nothing", async () => {
    const app = await startTestApp()
    app.server.handle(accountRoutes.refreshSession, async () => {
      await app.runtime.session.signOut()
      return app.signIn.issueGrant()
    })
    await expect(requestWithExpiredToken(app)).rejects.toThrow()

    expect(await app.adapters.tokenStorage.readTokens()).toBeNull()
  })
})

describe("a cold start", () => {
  test("waits for a locked keychain", async () => {
    const app = createTestApp()
    app.adapters.tokenStorage.readTokens.mockRejectedValueOnce(new Error("Keychain locked"))
    await app.start()
    expect(getSessionState(app).status).toBe("restoring")

    await advanceTime(1000)
    expect(getSessionState(app).status).toBe("signedIn")
  })

  test("has cached data while offline", async () => {
    const app = await startTestApp()
    await advanceTime(CACHE_WRITE_DELAY_MS)
    app.setOnline(false)
    await app.restart()

    expect(app.session.queryClient.getQueryData(workspaceKeys.workspace)).toEqual(app.workspace)
  })

  test("ignores tokens left in the keychain by an earlier install", async () => {
    const app = await startTestApp()
    await AsyncStorage.clear()
    await app.restart()

    expect(getSessionState(app).status).toBe("signedOut")
  })
})

describe("storage", () => {
  const readStoredText = async () =>
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))

  test("holds no token outside the keychain", async () => {
    const app = await startTestApp()
    await advanceTime(CACHE_WRITE_DELAY_MS)
    const storedText = await readStoredText()
    const tokens = await app.adapters.tokenStorage.readTokens()

    expect(storedText).toContain(app.agent.email)
    expect(storedText).not.toContain(tokens!.accessToken)
    expect(storedText).not.toContain(tokens!.refreshToken)
  })

  test("holds no cached data after sign-out, even with a cache write waiting", async () => {
    const app = await startTestApp()
    await app.runtime.session.signOut()
    await advanceTime(CACHE_WRITE_DELAY_MS)

    expect(await readStoredText()).not.toContain("queryCache")
  })
})

describe("a sign-out made offline", () => {
  async function signOutOffline(app: TestApp) {
    const tokens = await app.adapters.tokenStorage.readTokens()
    app.setOnline(false)
    await app.runtime.session.signOut()
    await advanceTime()
    return tokens!.refreshToken
  }

  const signIn = (app: TestApp) =>
    app.runtime.session.signIn({ email: app.agent.email, password: randomUUID() })
  const listRevokedTokens = (app: TestApp) =>
    app.server.listRequests(accountRoutes.signOut).map(({ body }) => body.refreshToken)

  test("takes effect on the phone at once", async () => {
    const app = await startTestApp()
    await signOutOffline(app)

    expect(getSessionState(app)).toEqual({ status: "signedOut", hasExpired: false })
  })

  test("reaches the server when the network returns", async () => {
    const app = await startTestApp()
    const refreshToken = await signOutOffline(app)
    app.setOnline(true)
    await advanceTime(2000)

    expect(listRevokedTokens(app)).toEqual([refreshToken])
  })

  test("reaches the server after a restart, and then leaves the keychain", async () => {
    const app = await startTestApp()
    const refreshToken = await signOutOffline(app)
    app.setOnline(true)
    await app.restart()

    expect(listRevokedTokens(app)).toEqual([refreshToken])
    expect(await app.adapters.tokenStorage.readTokensToRevoke()).toEqual([])
  })

  test("leaves the next agent signed in", async () => {
    const app = await startTestApp()
    const refreshToken = await signOutOffline(app)
    app.setOnline(true)
    await signIn(app)
    await app.restart()

    expect(listRevokedTokens(app)).toEqual([refreshToken])
    expect(getSessionState(app).status).toBe("signedIn")
  })

  test("is not overwritten by the next one", async () => {
    const app = await startTestApp()
    const firstToken = await signOutOffline(app)
    app.setOnline(true)
    await signIn(app)
    const secondToken = await signOutOffline(app)
    app.setOnline(true)
    await app.restart()

    expect(listRevokedTokens(app)).toEqual([firstToken, secondToken])
  })

  test("reaches the server even if the keychain refuses to store it", async () => {
    const app = await startTestApp()
    app.adapters.tokenStorage.writeTokensToRevoke.mockRejectedValue(new Error("Disk full"))
    const refreshToken = await signOutOffline(app)
    app.setOnline(true)
    await advanceTime(2000)

    expect(listRevokedTokens(app)).toEqual([refreshToken])
  })
})
