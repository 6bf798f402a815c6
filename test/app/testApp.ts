import { createRuntime } from "@/createRuntime"
import type { Runtime } from "@/models/runtime.types"
import { writeStoredSession } from "@/models/session/storedSession"

import { createFakeAdapters } from "./fakeAdapters"
import { installFakeBackend } from "./fakeBackend"

export type TestApp = ReturnType<typeof createTestApp>

let currentRuntime: Runtime | undefined

afterEach(() => {
  currentRuntime?.dispose()
  currentRuntime = undefined
  jest.clearAllTimers()
})

/** Advances Jest's fake clock, and lets every pending promise settle. */
export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs)
}

/** The app's models against stand-ins, on a fake clock. Add handlers, then call `start`. */
export function createTestApp() {
  jest.useFakeTimers()
  const backend = installFakeBackend()
  const adapters = createFakeAdapters()

  const app = {
    adapters,
    get runtime() {
      if (!currentRuntime) throw new Error("Call start() first")
      return currentRuntime
    },
    get session() {
      const state = app.runtime.session.store.getState()
      if (state.status !== "signedIn") throw new Error(`The session status is ${state.status}`)
      return state.agentSession
    },
    listToasts: () => app.runtime.toasts.store.getState().toasts,

    async start({ isSignedIn = true } = {}) {
      if (isSignedIn) {
        const { accessToken, refreshToken } = backend.signIn.issueGrant()
        await writeStoredSession(adapters.tokenStorage, {
          agentId: backend.agent.id,
          tokens: { accessToken, refreshToken },
        })
      }
      await app.restart()
    },
    /** A cold start: only what was stored survives. */
    async restart() {
      currentRuntime?.dispose()
      currentRuntime = createRuntime({ serverUrl: "https://jackfield.test", adapters })
      await advanceTime()
    },
    setOnline(isOnline: boolean) {
      backend.server.setReachable(isOnline)
      backend.socket.isReachable = isOnline
      if (!isOnline) backend.socket.dropConnections()
      adapters.device.emitNetwork({ isOnline, connectionType: isOnline ? "wifi" : "none" })
    },
  }
  return Object.assign(app, backend)
}

export async function startTestApp(): Promise<TestApp> {
  const app = createTestApp()
  await app.start()
  return app
}
