import type { ErrorCode } from "@jackfield/protocol/errors"

import { RequestError } from "../http/requestError"

/** A refusal that the console shows beside `field`. */
export function createFieldError(code: ErrorCode, field: string, message: string): RequestError {
  return new RequestError(code, message, { fields: { [field]: message } })
}
