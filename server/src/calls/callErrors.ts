import type { CallErrorReason } from "@jackfield/protocol/calls"
import type { ErrorCode } from "@jackfield/protocol/errors"

import { RequestError } from "../http/requestError"
import { MediaError, type MediaErrorCode } from "../media/mediaError"

const ERROR_CODE_BY_REASON: Record<CallErrorReason, ErrorCode> = {
  invalid_number: "invalid_request",
  invalid_sdp: "invalid_request",
  emergency_number: "forbidden",
  premium_rate: "forbidden",
  country_not_allowed: "forbidden",
  caller_id_not_allowed: "forbidden",
  call_not_found: "not_found",
  offer_withdrawn: "not_found",
  script_not_found: "not_found",
  agent_busy: "conflict",
  call_limit: "conflict",
  conference_full: "conflict",
  invalid_state: "conflict",
  no_trunk: "conflict",
  target_unavailable: "conflict",
}

const SDP_ERROR_CODES: MediaErrorCode[] = [
  "invalid_sdp",
  "no_common_codec",
  "encryption_mismatch",
  "forbidden_address",
]

export function createCallError(reason: CallErrorReason, message: string): RequestError {
  return new RequestError(ERROR_CODE_BY_REASON[reason], message, { reason })
}

export function createCallEndedError(): RequestError {
  return createCallError("invalid_state", "The call has ended")
}

export function createDrainingError(): RequestError {
  return new RequestError("unavailable", "The server is restarting and takes no new calls")
}

/** Whether the media server refused the peer's SDP, as opposed to failing by itself. */
export function isSdpError(error: unknown): error is MediaError {
  return error instanceof MediaError && SDP_ERROR_CODES.includes(error.code)
}
