import { spawn } from "node:child_process"
import { createInterface } from "node:readline"
import { fileURLToPath } from "node:url"

import { expect } from "vitest"

import { waitUntil } from "../../support/waitUntil"

const SCRIPT_PATH = fileURLToPath(new URL("provider.pl", import.meta.url))

export type NetSmppProvider = Awaited<ReturnType<typeof startNetSmppProvider>>

/** Needs Perl with Net::SMPP (Debian: libnet-smpp-perl). */
export async function startNetSmppProvider() {
  const child = spawn("perl", [SCRIPT_PATH], { stdio: ["pipe", "pipe", "inherit"] })
  const events: Record<string, any>[] = []
  createInterface(child.stdout).on("line", (line) => events.push(JSON.parse(line)))

  const sendCommand = (command: string, fields: object) =>
    child.stdin.write(`${JSON.stringify({ command, ...fields })}\n`)

  const takeEvent = (name: string) =>
    waitUntil(`Net::SMPP reports ${name}`, () => {
      const index = events.findIndex(({ event }) => event === name)
      return index === -1 ? undefined : events.splice(index, 1)[0]
    })

  async function deliverPdu(command: "deliver" | "receipt", fields: object) {
    sendCommand(command, fields)
    expect(await takeEvent("acknowledgement")).toMatchObject({ status: 0 })
  }

  return {
    port: (await takeEvent("listening")).port as number,
    waitForBind: () => takeEvent("bind"),
    takeSubmission: () => takeEvent("submission"),
    acceptSubmission: ({ sequenceNumber }: Record<string, unknown>, id: string) =>
      sendCommand("accept", { sequenceNumber, id }),
    sendReceipt: (id: string, state: string) => deliverPdu("receipt", { id, state }),
    async splitText(body: string): Promise<object[]> {
      sendCommand("split", { body })
      return (await takeEvent("segments")).segments
    },
    async deliverSegments(segments: object[], fromE164: string, toE164: string) {
      for (const segment of segments)
        await deliverPdu("deliver", { ...segment, from: fromE164.slice(1), to: toE164.slice(1) })
    },
    stop: () => child.kill(),
  }
}
