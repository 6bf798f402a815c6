import { z } from "zod"

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE

/** The one error shape, for HTTP responses and socket commands alike. */
export const errorSchema = z.object({
  code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]),
  /** A stable identifier of the cause, for clients to switch on. Each subject lists its own. */
  reason: z.string().optional(),
  message: z.string(),
  /** Messages by dotted field path, such as `phones.0`. */
  fields: z.record(z.string(), z.string()).optional(),
  /** Values that a client needs to word its own message for `reason`. */
  details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
})
export type ErrorBody = z.infer<typeof errorSchema>

export const errorResponseSchema = z.object({ error: errorSchema })
