import { isFinalState } from "@jackfield/protocol/callStates"

import { runAsTenant } from "../../db/database"
import type { Principal } from "../../http/authenticator.types"
import type { AgentSession, CallContext } from "../callContext.types"
import { findStoredCall } from "../records/storedCall"
import { findAgentClaim } from "../routing/ownership"
import { buildLiveCall, type LiveCallInput } from "../task/liveCall"
import { findAgentCall } from "../task/taskLookups"
import { type DefineNodeProcedure, isUnavailableError } from "./nodeProcedure"

interface CallOwner {
  callId: string
  nodeId: string
}

/** Finds the node that owns a socket's call. A socket is identified by its `principal` object. */
export interface CallLocator {
  /** Needs no database, so a live call can be controlled and hung up while that is down. */
  getKnownOwnerId: (principal: Principal, callId: string) => string | undefined
  findOwnerId: (principal: Principal, callId: string) => Promise<string | undefined>
  rememberOwner: (principal: Principal, owner: CallOwner) => void
  /** Returns the session's live call, and has its updates sent to this node from now on. */
  resumeCall: (principal: Principal) => Promise<LiveCallInput | undefined>
}

export function createCallLocator(
  context: CallContext,
  defineProcedure: DefineNodeProcedure,
): CallLocator {
  const { database, nodes } = context
  const ownerByPrincipal = new WeakMap<Principal, CallOwner>()

  const resumeOnNode = defineProcedure(
    "resume-call",
    ({ session, callId }: { session: AgentSession; callId: string }) => {
      const call = findAgentCall(context, session, callId)
      if (!call) return undefined
      call.leg.session = session
      return buildLiveCall(call.task, call.leg)
    },
  )

  function getKnownOwnerId(principal: Principal, callId: string): string | undefined {
    const owner = ownerByPrincipal.get(principal)
    return owner?.callId === callId ? owner.nodeId : undefined
  }

  async function loadOwner(principal: Principal): Promise<CallOwner | undefined> {
    const { tenantId, agentId, sessionId } = principal
    const claim = await runAsTenant(database, tenantId, (tx) => findAgentClaim(tx, agentId))
    if (claim?.sessionId !== sessionId) return undefined
    ownerByPrincipal.set(principal, claim)
    return claim
  }

  return {
    getKnownOwnerId,
    rememberOwner: (principal, owner) => void ownerByPrincipal.set(principal, owner),
    async findOwnerId(principal, callId) {
      if (!getKnownOwnerId(principal, callId)) await loadOwner(principal)
      return getKnownOwnerId(principal, callId)
    },
    async resumeCall(principal) {
      const owner = await loadOwner(principal)
      if (!owner) return undefined
      const { callId, nodeId } = owner
      const session = { ...principal, socketNodeId: nodes.nodeId }
      const call = await resumeOnNode(nodeId, { session, callId }).catch((error: unknown) => {
        if (!isUnavailableError(error)) throw error
        return findStoredCall(database, principal, callId)
      })
      return call && !isFinalState(call.state) ? call : undefined
    },
  }
}
