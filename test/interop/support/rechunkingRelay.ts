import { once } from "node:events"
import net, { type AddressInfo } from "node:net"
import { pipeline } from "node:stream/promises"
import { setTimeout as sleep } from "node:timers/promises"

const SEGMENT_BYTES = 97
const SEGMENT_GAP_MS = 5

/** A TCP relay that joins each ACK to the message after it, and splits every other message. */
export async function startRechunkingRelay(serverPort: number) {
  const relay = net.createServer((client) => {
    const upstream = net.connect({ host: "127.0.0.1", port: serverPort, noDelay: true })
    upstream.pipe(client)
    pipeline(client, rechunkMessages, upstream).catch(() => client.destroy())
  })
  await once(relay.listen(0, "127.0.0.1"), "listening")
  return { port: (relay.address() as AddressInfo).port, stop: () => relay.close() }
}

async function* rechunkMessages(chunks: AsyncIterable<Buffer>) {
  let text = ""
  for await (const chunk of chunks) {
    text += chunk
    const isAck = text.startsWith("ACK")
    if (isAck && text.split("\r\n\r\n").length < 3) continue
    const segmentLength = isAck ? text.length : SEGMENT_BYTES
    for (; text; text = text.slice(segmentLength)) {
      yield text.slice(0, segmentLength)
      await sleep(SEGMENT_GAP_MS)
    }
  }
}
