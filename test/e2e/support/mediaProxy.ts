import { createSocket, type RemoteInfo, type Socket } from "node:dgram"
import { once } from "node:events"

import type { Page } from "@playwright/test"

const HOST = "127.0.0.1"
const CANDIDATE_PORT = /(?<=127\.0\.0\.1 )\d+(?= typ host)/g

/** Relays the page's later peer connections over loopback, so a test can degrade or cut them. */
export async function startMediaProxy(page: Page) {
  /** Applies to both directions. A `lossRatio` of 1 cuts the media and leaves the socket up. */
  const conditions = { lossRatio: 0, jitterMs: 0 }
  const sockets = new Set<Socket>()

  async function openRelay(serverPort: number) {
    const socket = createSocket("udp4").bind(0, HOST)
    await once(socket, "listening")
    sockets.add(socket)
    const lossDebts = { uplink: 0, downlink: 0 }
    let browser: RemoteInfo

    socket.on("message", (packet, sender) => {
      const direction = sender.port === serverPort ? "downlink" : "uplink"
      if (direction === "uplink") browser = sender
      // Evenly spaced losses keep the measured ratio steady.
      lossDebts[direction] += conditions.lossRatio
      if (lossDebts[direction] >= 1) return void (lossDebts[direction] -= 1)
      const { port, address } =
        direction === "uplink" ? { port: serverPort, address: HOST } : browser
      setTimeout(
        () => sockets.has(socket) && socket.send(packet, port, address),
        Math.random() * conditions.jitterMs,
      )
    })
    return socket.address().port
  }

  await page.exposeFunction("redirectCandidates", async (sdp: string) => {
    const relayPort = await openRelay(Number(sdp.match(CANDIDATE_PORT)?.[0]))
    return sdp.replace(CANDIDATE_PORT, String(relayPort))
  })
  await page.evaluate(() => {
    const { setRemoteDescription } = RTCPeerConnection.prototype
    RTCPeerConnection.prototype.setRemoteDescription = async function ({ type, sdp }) {
      const description = { type, sdp: await Reflect.get(window, "redirectCandidates")(sdp) }
      return Reflect.apply(setRemoteDescription, this, [description])
    }
  })
  page.on("close", () => {
    for (const socket of sockets) socket.close()
    sockets.clear()
  })
  return conditions
}
