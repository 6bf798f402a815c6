import { PushError } from "./pushError"

const REQUEST_TIMEOUT_MS = 5000

/** Resolves to any response below 500. A redirect is not followed: its host may not be allowed. */
export async function postToPushService(
  url: URL,
  request: Pick<RequestInit, "headers" | "body">,
): Promise<{ isSuccess: boolean; status: number; body: string }> {
  try {
    const response = await fetch(url, {
      ...request,
      method: "POST",
      redirect: "manual",
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    })
    const body = await response.text()
    if (response.status >= 500) throw new Error(`status ${response.status}`)
    return { isSuccess: response.ok, status: response.status, body }
  } catch (error) {
    const cause = error instanceof Error && error.cause instanceof Error ? error.cause : error
    throw new PushError("service_unreachable", `POST to ${url.host} failed: ${String(cause)}`)
  }
}
