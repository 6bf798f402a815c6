import type { AccountErrorReason } from "@jackfield/protocol/accounts"
import PQueue from "p-queue"

import { createRateLimiter, type RateLimiter } from "../http/rateLimiter"
import { RequestError } from "../http/requestError"

const WINDOW_SEC = 15 * 60
// An attempt counts while it runs, so this stays below the lowest limit.
const MAX_CONCURRENT_ATTEMPTS_PER_ACCOUNT = 4

export type RunLimitedAttempt = <Result>(
  accountKey: string,
  clientAddress: string,
  attempt: () => Promise<Result>,
) => Promise<Result>

interface Limit {
  limiter: RateLimiter
  key: string
}

/**
 * Limits the attempts that are refused with `failureReason`. No other outcome counts, so neither
 * a database outage nor one blocked person locks out an office behind one address.
 */
export function createAttemptLimiter(
  subject: string,
  failureReason: AccountErrorReason,
): RunLimitedAttempt {
  const accountAndAddressLimiter = createRateLimiter(subject, 10, WINDOW_SEC)
  const addressLimiter = createRateLimiter(subject, 500, WINDOW_SEC)
  const accountLimiter = createRateLimiter(subject, 50, WINDOW_SEC)
  const queueByAccountKey = new Map<string, PQueue>()

  function createQueue(accountKey: string): PQueue {
    const queue = new PQueue({ concurrency: MAX_CONCURRENT_ATTEMPTS_PER_ACCOUNT })
    queueByAccountKey.set(accountKey, queue)
    return queue.once("idle", () => queueByAccountKey.delete(accountKey))
  }

  return (accountKey, clientAddress, attempt) => {
    const limits = [
      { limiter: accountAndAddressLimiter, key: `${accountKey} ${clientAddress}` },
      { limiter: addressLimiter, key: clientAddress },
      { limiter: accountLimiter, key: accountKey },
    ]
    const queue = queueByAccountKey.get(accountKey) ?? createQueue(accountKey)
    return queue.add(() => runWithinLimits(limits, failureReason, attempt))
  }
}

async function runWithinLimits<Result>(
  limits: Limit[],
  failureReason: AccountErrorReason,
  attempt: () => Promise<Result>,
): Promise<Result> {
  let refundableLimits: Limit[] = []
  try {
    for (const limit of limits) {
      refundableLimits.push(limit)
      await limit.limiter.consumeAttempt(limit.key)
    }
    return await attempt()
  } catch (error) {
    if (error instanceof RequestError && error.body.reason === failureReason) refundableLimits = []
    throw error
  } finally {
    for (const { limiter, key } of refundableLimits) await limiter.refundAttempt(key)
  }
}
