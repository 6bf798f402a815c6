export const MAX_AUDIO_MEGABYTES = 50
export const MAX_AUDIO_MINUTES = 5

/** The part of a route definition that every audio upload shares. */
export const AUDIO_UPLOAD = {
  uploadContentType: "application/octet-stream",
  maxBodyBytes: MAX_AUDIO_MEGABYTES * 1024 * 1024,
} as const
