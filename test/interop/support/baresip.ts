import { readdir, readFile } from "node:fs/promises"
import net from "node:net"
import path from "node:path"

import { CUSTOMER_E164 } from "../../support/activityBuilders"
import { createToneWav } from "../../support/audio/wav"
import { CUSTOMER_TONE_HZ } from "../../support/calls/testCarrier"
import { createTestCertificate } from "../../support/certificate"
import { waitUntil } from "../../support/waitUntil"
import { findFreePort, startPeerProcess } from "./peerProcess"

const BYTES_PER_MS = 16
const WAV_HEADER_BYTES = 44

export interface BaresipOptions {
  /** TLS goes with SRTP, and the others with plain RTP. */
  transport?: "udp" | "tcp" | "tls"
  codec?: "PCMU" | "PCMA"
  packetMs?: number
}

/** A customer's SIP phone that plays a tone and answers by itself. It is an `AudioListener`. */
export async function startBaresip({
  transport = "udp",
  codec = "PCMU",
  packetMs = 20,
}: BaresipOptions = {}) {
  const isSecure = transport === "tls"
  const [port, controlPort] = [await findFreePort(), await findFreePort()]
  const { certificate, privateKey } = await createTestCertificate()
  const account = [
    `<sip:${CUSTOMER_E164}@127.0.0.1;transport=${transport}>`,
    `regint=0;answermode=auto;audio_codecs=${codec};ptime=${packetMs}`,
    ...(isSecure ? ["mediaenc=srtp-mand"] : []),
  ]
  const peer = await startPeerProcess("baresip", ["-4", "-f", "."], {
    "config": formatConfig(port, controlPort),
    "accounts": `${account.join(";")}\n`,
    "identity.pem": `${certificate}\n${privateKey}`,
    "tone.wav": createToneWav(CUSTOMER_TONE_HZ, 90_000),
  })
  await waitUntil("baresip is ready", () => {
    peer.throwIfFailed()
    return peer.getOutput().includes("baresip is ready")
  })

  const control = net.connect(controlPort, "127.0.0.1")
  let events = ""
  control.on("data", (chunk) => (events += chunk))

  function sendCommand(command: string, params = ""): void {
    const json = JSON.stringify({ command, params })
    control.write(`${json.length}:${json},`)
  }

  async function readReceivedAudio(): Promise<Buffer> {
    const name = (await readdir(peer.directory)).findLast((each) => each.endsWith("-dec.wav"))
    const wav = name ? await readFile(path.join(peer.directory, name)) : Buffer.alloc(0)
    return wav.subarray(WAV_HEADER_BYTES)
  }

  return {
    toneHz: CUSTOMER_TONE_HZ,
    /** The values of a trunk that leads to this phone. */
    trunk: {
      transport,
      port: isSecure ? port + 1 : port,
      mediaEncryption: isSecure ? "srtp" : "none",
      caCertificate: certificate,
    } as const,
    sendCommand,
    dialNumber: (e164: string, host: string) =>
      sendCommand("dial", `sip:${e164}@${host};transport=${transport}`),
    getReceivedDigits: () =>
      [...events.matchAll(/"CALL_DTMF_START".*?"param":"(.)"/g)].map((match) => match[1]).join(""),
    waitForCallEnd: () => waitUntil("baresip's call ends", () => events.includes("CALL_CLOSED")),

    async captureAudio(durationMs: number): Promise<Int16Array> {
      const start = (await readReceivedAudio()).length
      const end = start + durationMs * BYTES_PER_MS
      await waitUntil(
        "baresip receives audio",
        async () => (await readReceivedAudio()).length >= end,
      )
      return new Int16Array(
        Uint8Array.from((await readReceivedAudio()).subarray(start, end)).buffer,
      )
    },

    stop() {
      control.destroy()
      return peer.stop()
    },
  }
}

function formatConfig(sipPort: number, controlPort: number): string {
  return `
net_interface 127.0.0.1
sip_listen 127.0.0.1:${sipPort}
sip_certificate identity.pem
ctrl_tcp_listen 127.0.0.1:${controlPort}
audio_source aufile,tone.wav
audio_player aubridge,speaker
audio_alert aubridge,ringer
snd_path .
module_path /usr/lib/baresip/modules
module g711.so
module srtp.so
module aufile.so
module aubridge.so
module sndfile.so
module_tmp account.so
module_app menu.so
module_app ctrl_tcp.so
`
}
