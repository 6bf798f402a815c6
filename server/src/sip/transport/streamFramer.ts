import { MAX_MESSAGE_BYTES } from "../sipLimits"

const HEAD_TERMINATOR = "\r\n\r\n"
const CONTENT_LENGTH = /\r\n(?:content-length|l)[ \t]*:([^\r]*)/i
const CARRIAGE_RETURN = 0x0d
const LINE_FEED = 0x0a

export interface StreamFramerHandlers {
  onMessage: (bytes: Buffer) => void
  /** Two line breaks between messages (RFC 5626). */
  onPing: () => void
}

/**
 * Returns a function that takes the chunks of a TCP or TLS stream. It throws when the end of a
 * message cannot be found, after which the stream is unusable.
 */
export function createStreamFramer(handlers: StreamFramerHandlers): (chunk: Buffer) => void {
  let pending: Buffer = Buffer.alloc(0)
  let messageLength: number | null = null

  function skipLineBreaks(): void {
    let count = 0
    while (pending[count] === CARRIAGE_RETURN || pending[count] === LINE_FEED) count += 1
    pending = pending.subarray(count)
    if (count >= HEAD_TERMINATOR.length) handlers.onPing()
  }

  return (chunk) => {
    pending = Buffer.concat([pending, chunk])
    for (;;) {
      skipLineBreaks()
      messageLength ??= measureMessage(pending)
      if ((messageLength ?? pending.length) > MAX_MESSAGE_BYTES)
        throw new RangeError(`A SIP message exceeds ${MAX_MESSAGE_BYTES} bytes`)
      if (messageLength === null || pending.length < messageLength) return

      const message = pending.subarray(0, messageLength)
      pending = pending.subarray(messageLength)
      messageLength = null
      handlers.onMessage(message)
    }
  }
}

/** Null until the whole head has arrived. */
function measureMessage(bytes: Buffer): number | null {
  const headEnd = bytes.indexOf(HEAD_TERMINATOR)
  if (headEnd < 0) return null
  const bodyLength = CONTENT_LENGTH.exec(bytes.toString("latin1", 0, headEnd))?.[1]?.trim() ?? "0"
  if (!/^\d+$/.test(bodyLength)) throw new RangeError("Content-Length is not a whole number")
  return headEnd + HEAD_TERMINATOR.length + Number(bodyLength)
}
