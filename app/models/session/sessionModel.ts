import { accountRoutes, type Credentials } from "@jackfield/protocol/accounts"
import { createStore, type StoreApi } from "zustand"

import { waitForDelay } from "@/utils/backoff"

import { type AgentSession, type RunningSession, startAgentSession } from "./agentSession"
import { createRevocationQueue } from "./revocationQueue"
import type { RuntimeContext } from "./session.types"
import {
  deleteStoredSession,
  readStoredSession,
  type StoredSession,
  writeStoredSession,
} from "./storedSession"

const KEYCHAIN_RETRY_DELAY_MS = 1000

export type SessionState =
  | { status: "restoring" }
  | { status: "signedOut"; hasExpired: boolean }
  | { status: "signedIn"; agentSession: AgentSession }

export interface SessionModel {
  store: StoreApi<SessionState>
  signIn: (credentials: Credentials) => Promise<void>
  /** Takes effect on the phone at once, online or not. */
  signOut: () => Promise<void>
}

export function startSessionModel(runtime: RuntimeContext, signal: AbortSignal): SessionModel {
  const { tokenStorage } = runtime.adapters
  const store = createStore<SessionState>(() => ({ status: "restoring" }))
  const revocationQueue = createRevocationQueue(runtime, signal)
  let runningSession: RunningSession | null = null

  function beginSession(storedSession: StoredSession): void {
    if (signal.aborted) return
    runningSession?.end("signed_out")
    runningSession = startAgentSession(runtime, storedSession, () => void endSession("expired"))
    store.setState({ status: "signedIn", agentSession: runningSession.agentSession }, true)
  }

  async function endSession(reason: "signed_out" | "expired"): Promise<void> {
    if (!runningSession) return
    const { agentSession, getRefreshToken, end } = runningSession
    runningSession = null
    end(reason)
    runtime.toasts.dismissAll()
    store.setState({ status: "signedOut", hasExpired: reason === "expired" }, true)
    // Queued before the deletion, so that a crash between the two cannot lose the token.
    if (reason === "signed_out") await revocationQueue.addToken(getRefreshToken())
    await deleteStoredSession(tokenStorage, agentSession.agentId)
  }

  async function restoreSession(): Promise<void> {
    while (!signal.aborted) {
      const storedSession = await readStoredSession(tokenStorage).catch(() => "locked" as const)
      if (!storedSession) return store.setState({ status: "signedOut", hasExpired: false }, true)
      if (storedSession !== "locked") return beginSession(storedSession)
      await waitForDelay(KEYCHAIN_RETRY_DELAY_MS, signal)
    }
  }

  signal.addEventListener("abort", () => runningSession?.end("disposed"))
  void restoreSession().then(revocationQueue.revokeStoredTokens)

  return {
    store,
    async signIn(credentials) {
      const grant = await runtime.http.request(accountRoutes.signIn, { body: credentials })
      const { agent, accessToken, refreshToken } = grant
      const storedSession = { agentId: agent.id, tokens: { accessToken, refreshToken } }
      await writeStoredSession(tokenStorage, storedSession)
      beginSession(storedSession)
    },
    signOut: () => endSession("signed_out"),
  }
}
