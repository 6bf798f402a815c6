import type { Context } from "hono"

import { unwrapQueryError } from "../db/databaseErrors"

/** Pulls `chunks` as the client reads. If one throws, the connection is aborted, not ended cleanly. */
export function streamText(
  http: Context,
  chunks: AsyncIterator<string, void>,
  headers: Record<string, string>,
): Response {
  const body = new ReadableStream<Uint8Array>({
    async pull(controller) {
      const chunk = await chunks.next().catch((error: unknown) => {
        // Hono prints a stream's error, which must not hold query parameters.
        throw unwrapQueryError(error)
      })
      if (chunk.done) controller.close()
      else controller.enqueue(Buffer.from(chunk.value))
    },
  })
  return http.body(body, 200, { ...headers, "transfer-encoding": "chunked" })
}
