import {
  type IncomingMessage,
  IncomingRequestMessage,
  IncomingResponseMessage,
  NameAddrHeader,
} from "sip.js/lib/core/index.js"

import { MAX_HEADER_COUNT } from "../sipLimits"
import { getParameter, splitAddress, splitList } from "./headerValues"
import { VerbatimUri } from "./verbatimUri"

export type SipRequest = IncomingRequestMessage & { requestUri: string }
export type SipResponse = IncomingResponseMessage & { statusCode: number }

const REQUEST_LINE = /^([A-Z]+) (\S+) SIP\/2\.0$/
const STATUS_LINE = /^SIP\/2\.0 ([1-6]\d\d)(?: (\P{Cc}*))?$/u
const HEADER_LINE = /^([\w.!%*+`'~-]+) *:(\P{Cc}*)$/u
const CSEQ = /^(\d{1,10}) +([A-Z]+)$/
const VIA = /^SIP *\/ *2\.0 *\/ *\w+ +(\[[^\]]+\]|[\w.-]+)(?: *: *(\d{1,5}))? *(;.*)$/i
const MAX_REASON_PHRASE_LENGTH = 80

const COMPACT_NAMES = new Map([
  ["c", "content-type"],
  ["f", "from"],
  ["i", "call-id"],
  ["k", "supported"],
  ["l", "content-length"],
  ["m", "contact"],
  ["t", "to"],
  ["v", "via"],
  ["x", "session-expires"],
])
const LIST_HEADERS = ["via", "contact", "record-route"]

/**
 * Returns null for a malformed message.
 *
 * sip.js's own `Parser` drops messages that carriers do send: `tel:` URIs, a `#` in a number,
 * unquoted accents in a name, brackets in a reason phrase. It also misreads several Via values on
 * one line, and keeps only the last challenge. So its message objects are filled in here.
 */
export function parseMessage(bytes: Buffer): SipRequest | SipResponse | null {
  const headEnd = bytes.indexOf("\r\n\r\n")
  if (headEnd < 0) return null
  const head = bytes.toString("utf8", 0, headEnd).replace(/\r\n[ \t]+|\t/g, " ")
  const [startLine = "", ...headerLines] = head.split("\r\n")
  const message = createMessage(startLine)
  const isWellFormed =
    message !== null &&
    headerLines.length <= MAX_HEADER_COUNT &&
    headerLines.every((line) => readHeaderLine(message, line)) &&
    readTransactionFields(message) &&
    readParties(message) &&
    readBody(message, bytes.subarray(headEnd + 4))
  return isWellFormed ? message : null
}

export function formatStatus({ statusCode, reasonPhrase = "" }: SipResponse): string {
  return `${statusCode} ${reasonPhrase.slice(0, MAX_REASON_PHRASE_LENGTH)}`.trim()
}

function createMessage(startLine: string): SipRequest | SipResponse | null {
  const [, method, requestUri] = REQUEST_LINE.exec(startLine) ?? []
  if (requestUri) return Object.assign(new IncomingRequestMessage(), { method, requestUri })
  const [, code, reasonPhrase] = STATUS_LINE.exec(startLine) ?? []
  if (!code) return null
  return Object.assign(new IncomingResponseMessage(), { statusCode: Number(code), reasonPhrase })
}

// Each function below fills in part of `message`, and returns false if that part is malformed.

function readHeaderLine(message: IncomingMessage, line: string): boolean {
  const [, writtenName, text = ""] = HEADER_LINE.exec(line) ?? []
  if (!writtenName) return false
  const name = COMPACT_NAMES.get(writtenName.toLowerCase()) ?? writtenName.toLowerCase()
  const values = LIST_HEADERS.includes(name) ? splitList(text) : [text.trim()]
  for (const value of values) message.addHeader(name, value)
  return true
}

function readTransactionFields(message: IncomingMessage): boolean {
  const [, cseq, method] = CSEQ.exec(message.getHeader("cseq") ?? "") ?? []
  const [, host, port = 0, viaParameters = ""] = VIA.exec(message.getHeader("via") ?? "") ?? []
  const viaBranch = getParameter(viaParameters, "branch")
  const callId = message.getHeader("call-id")
  if (!method || !viaBranch || !callId) return false
  if (message instanceof IncomingRequestMessage && method !== message.method) return false
  const via = { host, port: Number(port) }
  Object.assign(message, { method, cseq: Number(cseq), callId, via, viaBranch })
  return true
}

function readParties(message: IncomingMessage): boolean {
  const [from] = message.headers.From ?? []
  const [to] = message.headers.To ?? []
  if (!from || !to) return false
  const { uri, parameters } = splitAddress(to.raw)
  message.fromTag = getParameter(splitAddress(from.raw).parameters, "tag") ?? ""
  message.toTag = getParameter(parameters, "tag") ?? ""
  // sip.js looks here for a tag when it writes a response.
  to.parsed = new NameAddrHeader(
    new VerbatimUri(uri),
    "",
    message.toTag ? { tag: message.toTag } : {},
  )
  return true
}

function readBody(message: IncomingMessage, body: Buffer): boolean {
  const contentLength = Number(message.getHeader("content-length") ?? body.length)
  if (!(contentLength >= 0 && contentLength <= body.length)) return false
  message.body = body.toString("utf8", 0, contentLength)
  return true
}
