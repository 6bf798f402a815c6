import { randomUUID } from "node:crypto"
import dgram from "node:dgram"
import { once } from "node:events"

type Headers = Record<string, string | string[] | undefined>

export interface PeerMessage {
  text: string
  startLine: string
  body: string
  getHeader: (name: string) => string | undefined
  listHeaders: (name: string) => string[]
}

export type ScriptedPeer = Awaited<ReturnType<typeof startScriptedPeer>>

export function formatMessage(startLine: string, headers: Headers, body = ""): string {
  const allHeaders = {
    "Content-Type": body ? "application/sdp" : undefined,
    "Content-Length": String(Buffer.byteLength(body)),
    ...headers,
  }
  const lines = Object.entries(allHeaders).flatMap(([name, values = []]) =>
    [values].flat().map((value) => `${name}: ${value}`),
  )
  return [startLine, ...lines, "", body].join("\r\n")
}

export function readMessage(text: string): PeerMessage {
  const [head, body] = text.split("\r\n\r\n")
  const listHeaders = (name: string) =>
    [...head.matchAll(new RegExp(`^${name}: (.*)`, "gim"))].map((match) => match[1])
  const startLine = head.split("\r\n")[0]
  return { text, startLine, body, listHeaders, getHeader: (name) => listHeaders(name)[0] }
}

/** "BYE" for a request, "200 BYE" for a response. */
function describeMessage({ startLine, getHeader }: PeerMessage): string {
  const [first, second] = startLine.split(" ")
  return first === "SIP/2.0" ? `${second} ${getHeader("CSeq")?.split(" ")[1]}` : first
}

/** A UDP peer that sends exactly what a test tells it to, and shares no code with the stack. */
export async function startScriptedPeer(endpointPort: number, address = "127.0.0.1") {
  const socket = dgram.createSocket("udp4")
  await once(socket.bind(0, address), "listening")
  const { port } = socket.address()
  const host = `${address}:${port}`
  const unreadMessages: PeerMessage[] = []
  socket.on("message", (bytes) => unreadMessages.push(readMessage(bytes.toString())))

  function sendText(text: string): PeerMessage {
    socket.send(text, endpointPort, "127.0.0.1")
    return readMessage(text)
  }

  async function waitForMessage(description: string): Promise<PeerMessage> {
    for (;;) {
      const index = unreadMessages.findIndex((each) => describeMessage(each) === description)
      if (index >= 0) return unreadMessages.splice(index, 1)[0]
      await once(socket, "message")
    }
  }

  function sendRequest(
    method: string,
    options: { uri?: string; headers?: Headers; body?: string } = {},
  ): PeerMessage {
    const headers = {
      "Via": `SIP/2.0/UDP ${host};branch=z9hG4bK${randomUUID()}`,
      "From": "<sip:+447700900123@carrier.example>;tag=peer",
      "To": "<sip:+442079460100@carrier.example>",
      "Call-ID": randomUUID(),
      "CSeq": `1 ${method}`,
      "Contact": `<sip:peer@${host}>`,
      ...options.headers,
    }
    const uri = options.uri ?? "sip:+442079460100@127.0.0.1"
    return sendText(formatMessage(`${method} ${uri} SIP/2.0`, headers, options.body))
  }

  return {
    port,
    host,
    sendText,
    sendRequest,
    waitForMessage,

    /** `dialog` is the endpoint's response to our INVITE, or the endpoint's own INVITE. */
    sendDialogRequest(
      dialog: PeerMessage,
      cseq: string,
      options: { headers?: Headers; body?: string } = {},
    ) {
      const isCaller = dialog.startLine.startsWith("SIP/2.0")
      const headers = {
        "From": isCaller ? dialog.getHeader("From") : `${dialog.getHeader("To")};tag=peer`,
        "To": dialog.getHeader(isCaller ? "To" : "From"),
        "Call-ID": dialog.getHeader("Call-ID"),
        "CSeq": cseq,
        ...options.headers,
      }
      return sendRequest(cseq.split(" ")[1], { headers, body: options.body })
    },

    sendCancel(invite: PeerMessage) {
      const headers = { "Via": invite.getHeader("Via"), "Call-ID": invite.getHeader("Call-ID") }
      return sendRequest("CANCEL", { headers })
    },

    sendResponse(
      request: PeerMessage,
      status: string,
      { tag = "peer", ...options }: { tag?: string; headers?: Headers; body?: string } = {},
    ) {
      const to = request.getHeader("To") ?? ""
      const headers = {
        "Via": request.getHeader("Via"),
        "From": request.getHeader("From"),
        "To": to.includes(";tag=") ? to : `${to};tag=${tag}`,
        "Call-ID": request.getHeader("Call-ID"),
        "CSeq": request.getHeader("CSeq"),
        "Contact": `<sip:peer@${host}>`,
        ...options.headers,
      }
      return sendText(formatMessage(`SIP/2.0 ${status}`, headers, options.body))
    },

    /** Makes a round trip, then removes and describes whatever else has arrived. */
    async takeUnreadMessages(): Promise<string[]> {
      sendRequest("OPTIONS")
      await waitForMessage("200 OPTIONS")
      return unreadMessages.splice(0).map(describeMessage)
    },

    close: () => socket.close(),
  }
}
