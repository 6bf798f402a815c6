import type { AgentRole } from "@jackfield/protocol/accounts"
import type { Context } from "hono"

import type { Transaction } from "../db/database"

/** The signed-in account behind a request or socket. */
export interface Principal {
  tenantId: string
  agentId: string
  sessionId: string
  role: AgentRole
}

export interface Authenticator {
  /** Returns the request's bearer token or console cookie, or refuses the request. */
  readAccessToken: (http: Context) => string
  /** Runs `work` in a transaction of the token's tenant, or refuses with 401. */
  runAuthenticated: <Result>(
    accessToken: string,
    work: (principal: Principal, tx: Transaction) => Promise<Result> | Result,
  ) => Promise<Result>
}
