import { RateLimiterMemory } from "rate-limiter-flexible"

import { RequestError } from "./requestError"

export interface RateLimiter {
  /** Counts one attempt for `key`, and refuses with 429 past the limit. */
  consumeAttempt: (key: string) => Promise<void>
  refundAttempt: (key: string) => Promise<void>
}

/** Counts on this node only. `subject` is a plural noun for the error message. */
export function createRateLimiter(
  subject: string,
  maxAttempts: number,
  windowSec: number,
): RateLimiter {
  const limiter = new RateLimiterMemory({ points: maxAttempts, duration: windowSec })
  return {
    async consumeAttempt(key) {
      const { consumedPoints, msBeforeNext } = await limiter.penalty(key)
      if (consumedPoints <= maxAttempts) return
      const retryAfterSec = Math.ceil(msBeforeNext / 1000)
      throw new RequestError("rate_limited", `Too many ${subject}; retry in ${retryAfterSec} s`, {
        details: { retryAfterSec },
      })
    },
    async refundAttempt(key) {
      await limiter.reward(key)
    },
  }
}
