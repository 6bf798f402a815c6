export const CALL_STATES = [
  "ringing",
  "connecting",
  "active",
  "held",
  "transferring",
  "ended",
  "missed",
  "failed",
] as const
export type CallState = (typeof CALL_STATES)[number]

const INITIAL_STATES: readonly CallState[] = ["ringing", "connecting"]

const NEXT_STATES: Record<CallState, readonly CallState[]> = {
  connecting: ["ringing", "active", "ended", "failed"],
  ringing: ["active", "missed", "ended", "failed"],
  active: ["held", "transferring", "ended", "failed"],
  held: ["active", "transferring", "ended", "failed"],
  transferring: ["active", "ended", "failed"],
  ended: [],
  missed: [],
  failed: [],
}

/** `fromState` is null for a record's first event. */
export function isLegalTransition(fromState: CallState | null, toState: CallState): boolean {
  return (fromState === null ? INITIAL_STATES : NEXT_STATES[fromState]).includes(toState)
}

export function isFinalState(state: CallState): boolean {
  return NEXT_STATES[state].length === 0
}
