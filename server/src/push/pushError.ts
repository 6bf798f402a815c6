import type { PushFailure } from "@jackfield/protocol/push"

/** The message never includes an endpoint or a token, because it is logged. */
export class PushError extends Error {
  readonly failure: PushFailure

  constructor(failure: PushFailure, message: string) {
    super(message)
    this.failure = failure
  }
}
