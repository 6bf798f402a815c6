// Builders for the steps of a SIPp scenario. SIPp fills in the words in square brackets.

interface Content {
  headers?: string[]
  sdp?: string
}

interface CallerOptions extends Content {
  requestUri?: string
  from?: string
}

const CALLER = "<sip:+447700900123@[local_ip]>"
const CALLED_URI = "sip:[service]@[remote_ip]:[remote_port]"
const CONTACT = "Contact: <sip:[local_ip]:[local_port];transport=[transport]>"

/** SIPp echoes the RTP that reaches `[media_port]`, so an agent with audio hears their own tone. */
export function formatSdp({ port = "[media_port]", payloadType = 0, direction = "sendrecv" } = {}) {
  return [
    "v=0",
    "o=- 1 [msg_index] IN IP4 [media_ip]",
    "s=-",
    "c=IN IP4 [media_ip]",
    "t=0 0",
    `m=audio ${port} RTP/AVP ${payloadType}`,
    `a=${direction}`,
  ].join("\n")
}

export const ECHO_SDP = formatSdp()

function sendMessage(lines: string[], { headers = [], sdp }: Content, attributes = ""): string {
  const contentType = sdp ? ["Content-Type: application/sdp"] : []
  const head = [...lines, ...headers, ...contentType, "Content-Length: [len]"]
  return `<send ${attributes}><![CDATA[\n${head.join("\n")}\n\n${sdp ?? ""}\n]]></send>`
}

/** Each pattern is a POSIX regular expression that the message must match. */
function receiveMessage(attributes: string, patterns: string[], actions = ""): string {
  const checks = patterns.map(
    (pattern) => `<ereg regexp="${pattern}" search_in="msg" check_it="true" assign_to="match"/>`,
  )
  return `<recv ${attributes}><action>${checks.join("")}${actions}</action></recv>`
}

function saveHeader(name: string, variable: string): string {
  return `<ereg regexp=".*" search_in="hdr" header="${name}:" assign_to="${variable}"/>`
}

export function logMarker(marker: string): string {
  return `<nop><action><log message="${marker}"/></action></nop>`
}

/** Plays the customer's tone. A scenario with this step has no echo. */
export const PLAY_TONE = '<nop><action><exec rtp_stream="tone.ulaw,-1,0"/></action></nop>'

export function formatScenario(steps: string[]): string {
  const body = steps.join("\n")
  const variables = new Set([...body.matchAll(/assign_to="(\w+)"/g)].map((match) => match[1]))
  const reference = variables.size > 0 ? `<Reference variables="${[...variables]}"/>` : ""
  return `<?xml version="1.0"?>\n<scenario name="test">\n${body}\n${reference}\n</scenario>`
}

/** A request from SIPp as the caller. `cseq` is the whole header value, such as "2 BYE". */
export function sendRequest(
  cseq: string,
  {
    isInDialog = true,
    branch = "[branch]",
    ...options
  }: CallerOptions & { isInDialog?: boolean; branch?: string } = {},
): string {
  const method = cseq.split(" ")[1]
  const requestUri = options.requestUri ?? (isInDialog ? "[next_url]" : CALLED_URI)
  const lines = [
    `${method} ${requestUri} SIP/2.0`,
    `Via: SIP/2.0/[transport] [local_ip]:[local_port];branch=${branch}`,
    `From: ${options.from ?? CALLER};tag=caller`,
    `To: <${CALLED_URI}>${isInDialog || method === "ACK" ? "[peer_tag_param]" : ""}`,
    ...(isInDialog ? ["[routes]"] : []),
    "Call-ID: [call_id]",
    `CSeq: ${cseq}`,
    CONTACT,
    "Max-Forwards: 70",
  ]
  return sendMessage(lines, options, method === "ACK" ? "" : 'retrans="500"')
}

/** The first INVITE, its CANCEL, or the ACK of its failure, which all share a branch. */
export function sendInitialRequest(method: "INVITE" | "CANCEL" | "ACK", options?: CallerOptions) {
  return sendRequest(`1 ${method}`, { ...options, isInDialog: false, branch: "z9hG4bK-[pid]" })
}

export function expectResponse(statusCode: number, ...patterns: string[]): string {
  return receiveMessage(`response="${statusCode}"`, patterns)
}

/** Skips earlier provisional responses. Later requests follow this response's route. */
export function expectInviteResponse(statusCode: number, ...patterns: string[]): string {
  const skippedResponses = [100, 180]
    .filter((each) => each < statusCode)
    .map((each) => `<recv response="${each}" optional="true"/>`)
  const attributes = `response="${statusCode}" rrs="true"`
  return (
    skippedResponses.join("") + receiveMessage(attributes, patterns, saveHeader("RSeq", "rseq"))
  )
}

export function expectRequest(method: string, ...patterns: string[]): string {
  const actions = method === "INVITE" ? saveHeader("Via", "via") + saveHeader("CSeq", "cseq") : ""
  return receiveMessage(`request="${method}"`, patterns, actions)
}

export function ignoreRequest(method: string): string {
  return `<recv request="${method}" optional="true"/>`
}

function formatResponseLines(status: string, via: string, to: string, cseq: string): string[] {
  const copiedHeaders = ["[last_Record-Route:]", "[last_From:]", "[last_Call-ID:]"]
  return [`SIP/2.0 ${status}`, via, ...copiedHeaders, to, cseq, CONTACT]
}

/** Answers the last request, which already has a To tag. */
export function sendResponse(status: string): string {
  return sendMessage(formatResponseLines(status, "[last_Via:]", "[last_To:]", "[last_CSeq:]"), {})
}

export function sendOk(): string {
  return sendResponse("200 OK")
}

/** Answers the INVITE. Set `isDelayed` if another request has come since. */
export function sendInviteResponse(
  status: string,
  { isDelayed = false, ...content }: Content & { isDelayed?: boolean } = {},
): string {
  const via = isDelayed ? "Via:[$via]" : "[last_Via:]"
  const to = "To: <sip:customer@[local_ip]>;tag=callee"
  return sendMessage(formatResponseLines(status, via, to, "CSeq:[$cseq]"), content)
}

/** SIPp calls, and is answered. */
export function placeCall(options: CallerOptions = {}): string[] {
  return [
    sendInitialRequest("INVITE", { sdp: ECHO_SDP, ...options }),
    expectInviteResponse(200),
    sendRequest("1 ACK"),
  ]
}

/** SIPp is called, and answers. */
export function answerCall(...invitePatterns: string[]): string[] {
  return [
    expectRequest("INVITE", ...invitePatterns),
    sendInviteResponse("200 OK", { sdp: ECHO_SDP }),
    expectRequest("ACK"),
  ]
}

export function expectRefusal(statusCode: number, ...patterns: string[]): string[] {
  return [expectInviteResponse(statusCode, ...patterns), sendInitialRequest("ACK")]
}

/** Logs "talking", and waits for the server to hang up. */
export function expectHangUp(...byePatterns: string[]): string[] {
  return [logMarker("talking"), expectRequest("BYE", ...byePatterns), sendOk()]
}
