import type { MiddlewareHandler } from "hono"
import { bodyLimit } from "hono/body-limit"

import { RequestError } from "./requestError"

const DEFAULT_MAX_BODY_BYTES = 256 * 1024

export function createBodyLimit(maxBodyBytes = DEFAULT_MAX_BODY_BYTES): MiddlewareHandler {
  function refuseRequest(): never {
    const message = `The request body exceeds the limit of ${maxBodyBytes} bytes`
    throw new RequestError("payload_too_large", message, { details: { maxBodyBytes } })
  }
  const limitChunkedBody = bodyLimit({ maxSize: maxBodyBytes, onError: refuseRequest })

  // Hono's middleware opens the body stream, after which a refused request cannot be drained and
  // its connection is reset. A declared length needs no stream.
  return (http, next) => {
    if (http.req.header("transfer-encoding")) return limitChunkedBody(http, next)
    return Number(http.req.header("content-length")) > maxBodyBytes ? refuseRequest() : next()
  }
}
