import type { CallOutcome } from "./task.types"

export const AGENT_HUNG_UP: CallOutcome = { state: "ended", reason: "agent_hung_up" }
export const CUSTOMER_HUNG_UP: CallOutcome = { state: "ended", reason: "customer_hung_up" }
export const TRANSFERRED: CallOutcome = { state: "ended", reason: "transferred" }
export const MEDIA_LOST: CallOutcome = { state: "failed", reason: "network" }
export const MEDIA_FAILED: CallOutcome = { state: "failed", reason: "media_error" }
export const CARRIER_FAILED: CallOutcome = { state: "failed", reason: "carrier_error" }
export const SERVER_FAILED: CallOutcome = { state: "failed", reason: "server_error" }
