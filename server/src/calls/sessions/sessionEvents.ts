import type { Principal } from "../../http/authenticator.types"
import type { OutgoingEvent, SocketHub } from "../../realtime/socketHub.types"
import type { ServerContext } from "../../serverContext.types"
import type { CallContext } from "../callContext.types"
import { type DefineNodeProcedure, isUnavailableError } from "../cluster/nodeProcedure"

type SessionKey = Pick<Principal, "tenantId" | "sessionId">

/** Sends to the session's sockets on this node. */
export function sendToSessionSockets(
  sockets: SocketHub,
  { tenantId, sessionId }: SessionKey,
  event: OutgoingEvent,
): void {
  for (const socket of sockets.listTenantSockets(tenantId)) {
    if (socket.principal.sessionId === sessionId) socket.sendEvent(event)
  }
}

/** Events go straight to the socket's node, so they arrive while the database is down. */
export function createSessionEventSender(
  { sockets, logger }: ServerContext,
  defineProcedure: DefineNodeProcedure,
): CallContext["sendSessionEvent"] {
  const sendOnNode = defineProcedure(
    "call-event",
    ({ session, event }: { session: SessionKey; event: OutgoingEvent }) =>
      sendToSessionSockets(sockets, session, event),
  )
  return (session, event) => {
    sendOnNode(session.socketNodeId, { session, event }).catch((error: unknown) => {
      // A phone whose node has gone reconnects to another, and gets a snapshot there.
      if (!isUnavailableError(error)) logger.error({ err: error }, `Sending ${event.type} failed`)
    })
  }
}
