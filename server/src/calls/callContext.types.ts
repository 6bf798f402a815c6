import type { CallOffer } from "@jackfield/protocol/calls"
import type PQueue from "p-queue"

import type { AgentNotifier } from "../devices/agentNotifier.types"
import type { Principal } from "../http/authenticator.types"
import type { MediaPool } from "../media/media.types"
import type { OutgoingEvent } from "../realtime/socketHub.types"
import type { ServerContext } from "../serverContext.types"
import type { SipEndpoint } from "../sip/sip.types"
import type { Task } from "./task/task.types"

/** A signed-in device, and the node that its socket was last seen on. */
export interface AgentSession extends Principal {
  socketNodeId: string
}

export interface CallContext extends ServerContext {
  notifier: AgentNotifier
  sip: SipEndpoint
  mediaPool: MediaPool
  /** The tasks that this node owns. An ended task stays until its last write is stored. */
  tasks: Map<string, Task>
  /** By tenant id. Only `runCallTransaction` uses it. */
  transactionQueues: Map<string, PQueue>
  /** By offer id. This node has just made these, so it delivers them without reading them back. */
  recentOffers: Map<string, CallOffer>
  sendSessionEvent: (session: AgentSession, event: OutgoingEvent) => void
  /** Aborted once the node takes no new calls. */
  drainSignal: AbortSignal
  /** Aborted once the node stops retrying its pending writes. */
  stopSignal: AbortSignal
}
