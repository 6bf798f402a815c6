import type { Logger } from "pino"

import type { Session } from "./sessions/session"
import type { TaskGroup } from "./taskGroup"
import type { ClientTransactions } from "./transactions/clientTransactions"
import type { AddressResolver } from "./transport/addressResolver"
import type { TransportLayer } from "./transport/transport.types"

/** The parts of an endpoint that its calls, registrations and probes share. */
export interface SipContext {
  logger: Logger
  transport: TransportLayer
  resolver: AddressResolver
  clientTransactions: ClientTransactions
  /** By dialog id. */
  sessions: Map<string, Session>
  /** Work that closing the endpoint waits for. */
  tasks: TaskGroup
}
