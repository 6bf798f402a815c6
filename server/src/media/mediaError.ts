export type MediaErrorCode =
  | "invalid_sdp"
  | "no_common_codec"
  /** The SDP is plain RTP on an SRTP leg or the reverse, or has no supported crypto suite. */
  | "encryption_mismatch"
  /** The SDP names a private address outside `allowedPrivateNetworks`. */
  | "forbidden_address"
  | "no_free_port"
  | "file_failed"
  /** The endpoint or its session is closed, or its process has died. */
  | "closed"
  | "internal"

export class MediaError extends Error {
  override readonly name = "MediaError"

  constructor(
    readonly code: MediaErrorCode,
    message: string,
  ) {
    super(message)
  }
}

/** Returns `error` itself if it is a `MediaError`, and otherwise its message under `code`. */
export function convertToMediaError(error: unknown, code: MediaErrorCode): MediaError {
  if (error instanceof MediaError) return error
  return new MediaError(code, error instanceof Error ? error.message : String(error))
}
