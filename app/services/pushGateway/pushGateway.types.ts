import type { PushPayload, PushRegistration } from "@jackfield/protocol/push"

/** Android needs a UnifiedPush distributor app, such as ntfy. */
export type PushFailureReason = "no_distributor" | "refused"

export type PushEvent =
  /** Raised for each token after `register`, and whenever the system replaces one. */
  | { type: "registered"; registration: PushRegistration }
  | { type: "registrationFailed"; reason: PushFailureReason }
  /** An offer that started ringing, or a withdrawal that stopped it. Duplicates raise nothing. */
  | { type: "received"; payload: PushPayload }
  /** `arrivedAtMs` is by the phone's clock. `rang` is false if the system refused the call. */
  | { type: "ringTested"; testId: string; rang: boolean; arrivedAtMs: number }
  /** The agent tapped a message notification. */
  | { type: "conversationOpened"; conversationId: string }

/** The process stays awake until the returned promise settles. */
export type PushListener = (event: PushEvent) => Promise<void> | void

export interface PushGateway {
  /**
   * Events raised before the app started, such as a cold-start payload, are delivered once to
   * every listener that subscribes in the same tick as the first.
   */
  subscribe(listener: PushListener): () => void
  /** The outcome arrives as `registered` or `registrationFailed` events. */
  register(vapidPublicKey: string): void
  /** Stops pushes from ringing or notifying, and removes the app's notifications. */
  unregister(): void
  /** Removes this conversation's notification and posts no more for it. Pass null on leaving. */
  setVisibleConversation(conversationId: string | null): void
}
