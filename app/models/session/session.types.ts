import type { QueryClient } from "@tanstack/react-query"
import type { TFunction } from "i18next"

import type { Adapters } from "@/services/adapters.types"
import type { ApiClient, HttpClient } from "@/services/api/api.types"
import type { SocketClient } from "@/services/socket/socket.types"
import type { AgentStorage } from "@/services/storage/agentStorage"

import type { Connectivity } from "../connectivity/connectivity"
import type { Toasts } from "../toasts/toasts"

/** What exists whether or not an agent is signed in. */
export interface RuntimeContext {
  serverUrl: string
  adapters: Adapters
  /** Sends no token unless one is passed. */
  http: HttpClient
  connectivity: Connectivity
  toasts: Toasts
  t: TFunction
}

/** `expired` is a sign-out forced by the server. `disposed` leaves the agent signed in. */
export type SessionEndReason = "signed_out" | "expired" | "disposed"

/** What a model receives when an agent's session starts. Every part of it ends with the session. */
export interface SessionContext extends RuntimeContext {
  agentId: string
  api: ApiClient
  socket: SocketClient
  queryClient: QueryClient
  storage: AgentStorage
  /** Aborts when the session ends. */
  signal: AbortSignal
  /** Listeners run just before `signal` aborts, while the socket is still open. */
  onEnd: (listener: (reason: SessionEndReason) => void) => void
}
