import { setMaxListeners } from "node:events"
import { setTimeout as sleep } from "node:timers/promises"

import type { AgentNotifier } from "../devices/agentNotifier.types"
import { type CleanupStack, createCleanupStack } from "../nodes/cleanupStack"
import type { ServerContext } from "../serverContext.types"
import type { CallContext } from "./callContext.types"
import { registerCallMetrics } from "./callMetrics"
import { registerCallRoutes } from "./callRoutes"
import { createCallLocator } from "./cluster/callLocator"
import { createNodeProcedureDefiner, type DefineNodeProcedure } from "./cluster/nodeProcedure"
import { startOrphanSweep } from "./cluster/sweepOrphanedCalls"
import { registerCallCommands } from "./commands/socketCommands"
import { receiveCall } from "./inbound/receiveCall"
import { startInvitationReview } from "./routing/reviewInvitations"
import { hangUpCallsOfEndedSessions } from "./sessions/endedSessions"
import { startIceServerRenewal } from "./sessions/iceServers"
import { registerMediaProbe } from "./sessions/mediaProbe"
import { registerOfferDelivery } from "./sessions/offerDelivery"
import { createSessionEventSender } from "./sessions/sessionEvents"
import { startConfiguredMediaPool, startConfiguredSipEndpoint } from "./sipAndMedia"
import { endTask } from "./task/endTask"
import { SERVER_FAILED } from "./task/outcomes"
import { handleTaskEvent } from "./task/updateTask"
import { openTrunkDirectory } from "./trunks/trunkDirectory"
import { startTrunkMonitors } from "./trunks/trunkMonitors"

const FINAL_WRITE_TIMEOUT_MS = 5000
const RELEASE_POLL_INTERVAL_MS = 50

export interface CallService {
  /** The bound UDP and TCP port. */
  sipPort: number
  sipTlsPort: number | null
  /** Refuses new calls, and resolves once the live ones have ended. */
  drain: () => Promise<void>
  /** Ends the live calls, and releases the ports and media processes. */
  stop: () => Promise<void>
}

export async function startCalls(
  serverContext: ServerContext,
  notifier: AgentNotifier,
): Promise<CallService> {
  const cleanups = createCleanupStack(serverContext.logger)
  try {
    return await startCallService(serverContext, notifier, cleanups)
  } catch (error) {
    await cleanups.runAll()
    throw error
  }
}

async function startCallService(
  serverContext: ServerContext,
  notifier: AgentNotifier,
  cleanups: CleanupStack,
): Promise<CallService> {
  const drainController = new AbortController()
  const stopController = new AbortController()
  // During a database outage, every call that has a write to retry listens to this signal.
  setMaxListeners(0, stopController.signal)
  const defineProcedure = createNodeProcedureDefiner(serverContext)
  const trunkDirectory = await openTrunkDirectory(serverContext)
  const mediaPool = await startConfiguredMediaPool(serverContext)
  cleanups.add(mediaPool.close)
  let isRegistered = false
  const sip = await startConfiguredSipEndpoint(serverContext, async (call) => {
    isRegistered ||= await isNodeRegistered(serverContext)
    if (!isRegistered) return call.reject("service_unavailable")
    return receiveCall(context, trunkDirectory, call)
  })
  cleanups.add(sip.close)

  const context: CallContext = {
    ...serverContext,
    notifier,
    sip,
    mediaPool,
    tasks: new Map(),
    transactionQueues: new Map(),
    recentOffers: new Map(),
    sendSessionEvent: createSessionEventSender(serverContext, defineProcedure),
    drainSignal: drainController.signal,
    stopSignal: stopController.signal,
  }
  registerHandlers(context, defineProcedure)
  cleanups.add(startInvitationReview(context).stop)
  cleanups.add(startOrphanSweep(context).stop)
  cleanups.add(startIceServerRenewal(context).stop)
  const trunkMonitors = startTrunkMonitors(context, trunkDirectory)
  cleanups.add(trunkMonitors.stop)
  drainController.signal.addEventListener("abort", sip.refuseNewCalls)

  return {
    sipPort: sip.port,
    sipTlsPort: sip.tlsPort,
    async drain() {
      drainController.abort()
      await trunkMonitors.stop()
      await waitUntilTasksAreReleased(context)
    },
    async stop() {
      drainController.abort()
      for (const task of context.tasks.values())
        handleTaskEvent(task, () => endTask(task, SERVER_FAILED))
      const timer = setTimeout(() => stopController.abort(), FINAL_WRITE_TIMEOUT_MS)
      await waitUntilTasksAreReleased(context)
      clearTimeout(timer)
      await cleanups.runAll()
    },
  }
}

/** The SIP port opens first. A call taken before the node has registered would be swept as an orphan. */
function isNodeRegistered({ nodes }: ServerContext): Promise<boolean> {
  return nodes.findNodeUrl(nodes.nodeId).then(
    (url) => url !== undefined,
    () => false,
  )
}

function registerHandlers(context: CallContext, defineProcedure: DefineNodeProcedure): void {
  const locator = createCallLocator(context, defineProcedure)
  registerCallCommands(context, locator, defineProcedure)
  registerOfferDelivery(context, locator)
  registerMediaProbe(context)
  registerCallRoutes(context)
  registerCallMetrics(context)
  hangUpCallsOfEndedSessions(context)
}

async function waitUntilTasksAreReleased({ tasks, stopSignal }: CallContext): Promise<void> {
  while (tasks.size > 0 && !stopSignal.aborted) await sleep(RELEASE_POLL_INTERVAL_MS)
}
