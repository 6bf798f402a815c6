import type { IncomingMessage } from "sip.js/lib/core/index.js"

/** Carriers that attach ISUP or location data send the SDP as one part of a multipart body. */
export function getSdp(message: IncomingMessage): string | null {
  const contentType = message.getHeader("content-type") ?? ""
  if (/^application\/sdp/i.test(contentType)) return message.body || null

  const boundary = /^multipart\/.*boundary="?([^";]+)/i.exec(contentType)?.[1]
  if (boundary === undefined) return null
  for (const part of message.body.split(`--${boundary}`)) {
    const [head = "", content] = part.split("\r\n\r\n")
    if (content && /content-type:\s*application\/sdp/i.test(head)) return `${content.trim()}\r\n`
  }
  return null
}
