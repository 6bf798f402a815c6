import { randomBytes } from "node:crypto"

import {
  type Body,
  constructOutgoingResponse,
  fromBodyLegacy,
  OutgoingRequestMessage,
} from "sip.js/lib/core/index.js"

import type { SipRequest } from "./parseMessage"
import { VerbatimUri } from "./verbatimUri"

const PRODUCT_NAME = "Jackfield"

export const SUPPORTED_EXTENSIONS = ["100rel", "timer"]
export const ALLOWED_METHODS = [
  "INVITE",
  "ACK",
  "CANCEL",
  "BYE",
  "OPTIONS",
  "PRACK",
  "UPDATE",
  "INFO",
]
export const ALLOW_HEADER = `Allow: ${ALLOWED_METHODS.join(", ")}`

export interface MessageContent {
  headers?: string[]
  sdp?: string | null
}

export interface RequestFields extends MessageContent {
  method: string
  requestUri: string
  from: { uri: string; tag: string }
  to: { uri: string; tag?: string }
  callId: string
  cseq: number
  routeSet?: string[]
}

/** An unguessable value for a tag, branch or Call-ID. */
export function createToken(): string {
  return randomBytes(12).toString("hex")
}

export class OutgoingRequest extends OutgoingRequestMessage {
  override branch = `z9hG4bK${createToken()}`

  constructor(
    private readonly fields: RequestFields,
    private readonly sentBy: string,
  ) {
    const { method, requestUri, from, to, callId, cseq, routeSet = [], headers, sdp } = fields
    super(
      method,
      new VerbatimUri(requestUri),
      new VerbatimUri(from.uri),
      new VerbatimUri(to.uri),
      {
        callId,
        cseq,
        routeSet,
        fromTag: from.tag,
        toTag: to.tag,
        viaHost: sentBy,
        forceRport: true,
        optionTags: SUPPORTED_EXTENSIONS,
        userAgentString: PRODUCT_NAME,
      },
      headers,
      createSdpBody(sdp),
    )
  }

  /** Ignores sip.js's branch, which is one of only ten million and collides under load. */
  override setViaHeader(_branch: string, transport: string): void {
    super.setViaHeader(this.branch, transport)
  }

  createCancel(): OutgoingRequest {
    const fields = { ...this.fields, method: "CANCEL", headers: [], sdp: null }
    return Object.assign(new OutgoingRequest(fields, this.sentBy), { branch: this.branch })
  }
}

export function formatResponse(
  request: SipRequest,
  statusCode: number,
  { headers = [], sdp, toTag }: MessageContent & { toTag?: string } = {},
): string {
  return constructOutgoingResponse(request, {
    statusCode,
    toTag,
    supported: SUPPORTED_EXTENSIONS,
    extraHeaders: [...headers, `Server: ${PRODUCT_NAME}`],
    body: createSdpBody(sdp),
  }).message
}

function createSdpBody(sdp: string | null | undefined): Body | undefined {
  return sdp ? fromBodyLegacy(sdp) : undefined
}
