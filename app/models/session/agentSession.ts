import { createAuthorizedClient } from "@/services/api/authorizedClient"
import { startSocketClient } from "@/services/socket/socketClient"
import { createAgentStorage } from "@/services/storage/agentStorage"
import { createEmitter } from "@/utils/emitter"

import { type CallModel, startCallModel } from "../call/callModel"
import { type CustomersModel, startCustomersModel } from "../customers/customersModel"
import { type DeviceModel, startDeviceModel } from "../device/deviceModel"
import { type MessagingModel, startMessagingModel } from "../messaging/messagingModel"
import { startQueryCache } from "../queryCache/queryCache"
import { startWorkspaceSync } from "../workspace/workspaceQueries"
import type { RuntimeContext, SessionContext, SessionEndReason } from "./session.types"
import { createSessionTokens } from "./sessionTokens"
import type { StoredSession } from "./storedSession"

/** Everything that belongs to the signed-in agent. The next agent gets a new one. */
export interface AgentSession extends SessionContext {
  callModel: CallModel
  deviceModel: DeviceModel
  customersModel: CustomersModel
  messagingModel: MessagingModel
}

export interface RunningSession {
  agentSession: AgentSession
  getRefreshToken: () => string
  end: (reason: SessionEndReason) => void
}

export function startAgentSession(
  runtime: RuntimeContext,
  { agentId, tokens: initialTokens }: StoredSession,
  onRefreshRefused: () => void,
): RunningSession {
  const { serverUrl, http } = runtime
  const { tokenStorage, device } = runtime.adapters
  const controller = new AbortController()
  const { signal } = controller
  const endings = createEmitter<SessionEndReason>()
  const storage = createAgentStorage(agentId)
  const queryCache = startQueryCache(storage, device.getInfo().appVersion)
  const tokens = createSessionTokens({
    http,
    tokenStorage,
    initialTokens,
    signal,
    onRefreshRefused,
  })

  const context: SessionContext = {
    ...runtime,
    agentId,
    api: createAuthorizedClient(http, tokens),
    socket: startSocketClient(serverUrl, tokens, signal),
    queryClient: queryCache.queryClient,
    storage,
    signal,
    onEnd: endings.subscribe,
  }
  superviseSocket(context)
  startWorkspaceSync(context)

  return {
    agentSession: {
      ...context,
      callModel: startCallModel(context),
      deviceModel: startDeviceModel(context),
      customersModel: startCustomersModel(context),
      messagingModel: startMessagingModel(context),
    },
    getRefreshToken: tokens.getRefreshToken,
    end(reason) {
      endings.emit(reason)
      controller.abort()
      queryCache.stop()
    },
  }
}

/** Reconnects as soon as it can work, and refetches whatever was missed meanwhile. */
function superviseSocket(context: SessionContext): void {
  const { socket, connectivity, queryClient, adapters, onEnd } = context

  onEnd(
    socket.subscribeToStatus((isConnected) => {
      if (isConnected) void queryClient.invalidateQueries()
      if (isConnected !== connectivity.store.getState().isOnline) connectivity.probeServer()
    }),
  )
  onEnd(
    connectivity.store.subscribe((state, previous) => {
      if (!state.isOnline || previous.isOnline) return
      socket.checkConnection()
      void queryClient.invalidateQueries({ predicate: ({ state }) => state.status === "error" })
    }),
  )
  onEnd(connectivity.subscribeToNetworkChanges(socket.reconnect))
  onEnd(
    adapters.device.subscribeToForeground((isForeground) => {
      if (isForeground) socket.checkConnection()
    }),
  )
}
