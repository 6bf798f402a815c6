import { DeliveryError } from "../deliveryError"
import type { SipResponse } from "../messages/parseMessage"
import type { Trunk } from "../sip.types"
import type { SipContext } from "../sipContext.types"
import type { SendOptions } from "../transactions/clientTransactions"
import { listTrunkDestinations, type TrunkDestination } from "./trunkDestinations"

/** How long an address may stay silent. RFC 3261's 32 s is longer than anyone waits on a call. */
const FAILOVER_TIMEOUT_MS = 4000
const LAST_ADDRESS_TIMEOUT_MS = 16_000

/** What sending a request to one address of a trunk needs. Pass the send options on. */
export interface TrunkAttempt extends Required<SendOptions> {
  uriHost: string
}

type SendAttempt = (attempt: TrunkAttempt) => Promise<SipResponse>

/**
 * Tries the trunk's addresses in turn, moving on when one is unreachable, silent or answers 503.
 * Returns the first other response, or else the outcome at the last address.
 */
export async function sendToTrunk(
  context: SipContext,
  trunk: Trunk,
  sendAttempt: SendAttempt,
  signal?: AbortSignal,
): Promise<SipResponse> {
  const destinations = await listTrunkDestinations(context.resolver, trunk)
  const lastDestination = destinations.pop()
  if (!lastDestination) throw new DeliveryError(`${trunk.host} was not found in DNS.`)

  let attemptController = new AbortController()
  signal?.addEventListener("abort", () => attemptController.abort())

  function tryDestination(destination: TrunkDestination, timeoutMs: number): Promise<SipResponse> {
    if (signal?.aborted) throw new DeliveryError("The request was abandoned before it was sent.")
    const controller = (attemptController = new AbortController())
    const { uriHost } = destination
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        reject(new DeliveryError(`${uriHost} did not answer.`))
        controller.abort()
        // A connection that a firewall has dropped can look open for a quarter of an hour.
        context.transport.evictFlow(destination)
      }, timeoutMs).unref()
      const stopTimer = (): void => clearTimeout(timer)
      context.transport
        .openFlow(destination)
        .then((flow) =>
          sendAttempt({ flow, uriHost, signal: controller.signal, onResponse: stopTimer }),
        )
        .finally(stopTimer)
        .then(resolve, reject)
    })
  }

  for (const destination of destinations) {
    try {
      const response = await tryDestination(destination, FAILOVER_TIMEOUT_MS)
      if (response.statusCode !== 503) return response
    } catch (error) {
      if (!(error instanceof DeliveryError)) throw error
    }
  }
  return tryDestination(lastDestination, LAST_ADDRESS_TIMEOUT_MS)
}
