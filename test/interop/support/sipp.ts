import { readFile } from "node:fs/promises"
import path from "node:path"

import { G711Codec } from "../../../server/src/media/codecs/g711"
import { generateTone } from "../../support/audio/tones"
import { CUSTOMER_TONE_HZ } from "../../support/calls/testCarrier"
import { waitUntil } from "../../support/waitUntil"
import { findFreePort, startPeerProcess } from "./peerProcess"
import { formatScenario, logMarker, PLAY_TONE } from "./sippScenario"

const FAILURE = /Aborting call|Failed regexp match/

export interface SippOptions {
  steps: (string | string[])[]
  /** Whom SIPp calls. Without it, SIPp waits to be called. */
  target?: { address?: string; port: number; calledUser: string }
  address?: string
  transport?: "udp" | "tcp"
  /** Shows the scenario each copy of a message, instead of hiding retransmissions. */
  showsRetransmissions?: boolean
}

export type Sipp = Awaited<ReturnType<typeof startSipp>>

export async function startSipp({ steps, target, address = "127.0.0.1", ...options }: SippOptions) {
  const port = await findFreePort(address)
  const peer = await startPeerProcess(
    "sipp",
    [
      ["-sf", "scenario.xml", "-t", options.transport === "tcp" ? "t1" : "u1"],
      ["-i", address, "-p", port, "-bind_local"],
      ["-ci", address, "-cp", await findFreePort(address)],
      ["-mi", address, "-mp", await findFreePort(address)],
      steps.includes(PLAY_TONE) ? [] : ["-rtp_echo"],
      ["-trace_logs", "-log_file", "markers.log", "-trace_err", "-error_file", "errors.log"],
      // -aa answers the server's OPTIONS probes.
      ["-nostdin", "-aa", "-max_socket", 10],
      options.showsRetransmissions ? ["-nr"] : [],
      target
        ? ["-m", 1, "-s", target.calledUser, `${target.address ?? "127.0.0.1"}:${target.port}`]
        : [],
    ].flat(),
    {
      "scenario.xml": formatScenario([...steps.flat(), logMarker("finished")]),
      "tone.ulaw": new G711Codec("PCMU").encode(generateTone(CUSTOMER_TONE_HZ, 8000)),
      "markers.log": "",
      "errors.log": "",
    },
  )
  const readLog = (name: string) => readFile(path.join(peer.directory, name), "utf8")

  /** Fails as soon as a message breaks the scenario. */
  async function waitForMarker(marker: string, timeoutMs?: number): Promise<void> {
    async function hasMarker() {
      const markers = await readLog("markers.log")
      const errors = await readLog("errors.log")
      if (FAILURE.test(errors)) throw new Error(`SIPp failed: ${errors}`)
      peer.throwIfFailed()
      return markers.includes(marker)
    }
    await waitUntil(`SIPp logs "${marker}"`, hasMarker, timeoutMs)
  }

  return {
    port,
    waitForMarker,
    waitUntilFinished: () => waitForMarker("finished"),
    stop: peer.stop,
  }
}
