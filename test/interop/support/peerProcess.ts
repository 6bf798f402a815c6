import { spawn } from "node:child_process"
import dgram from "node:dgram"
import { once } from "node:events"
import { mkdtemp, rm, writeFile } from "node:fs/promises"
import net, { type AddressInfo } from "node:net"
import { tmpdir } from "node:os"
import path from "node:path"

import { waitUntil } from "../../support/waitUntil"

export type PeerProcess = Awaited<ReturnType<typeof startPeerProcess>>

/** Runs a program in a directory of its own that holds `files`. */
export async function startPeerProcess(
  command: string,
  commandArguments: (string | number)[],
  files: Record<string, string | Uint8Array> = {},
) {
  const directory = await mkdtemp(path.join(tmpdir(), `jackfield-${command}-`))
  for (const [name, content] of Object.entries(files))
    await writeFile(path.join(directory, name), content)

  // Debian keeps servers in /usr/sbin, which is not on an ordinary user's PATH.
  const env = { ...process.env, PATH: `${process.env.PATH}:/usr/sbin` }
  const child = spawn(command, commandArguments.map(String), { cwd: directory, env })
  await once(child, "spawn")
  const exit = once(child, "exit")
  let output = ""
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (output += chunk))

  function throwIfFailed(): void {
    if (child.exitCode) throw new Error(`${command} exited with ${child.exitCode}:\n${output}`)
  }

  return {
    directory,
    throwIfFailed,
    getOutput: () => output,
    async stop() {
      child.kill()
      await exit
      await rm(directory, { recursive: true, force: true })
    },
  }
}

export async function waitUntilListening(peer: PeerProcess, address: string, port: number) {
  await waitUntil(`${address}:${port} accepts connections`, () => {
    peer.throwIfFailed()
    const socket = net.connect(port, address)
    return once(socket, "connect").then(
      () => socket.destroy(),
      () => null,
    )
  })
}

/** For peers that cannot choose their own. They also take the two ports above, for TLS or video. */
export async function findFreePort(address = "127.0.0.1"): Promise<number> {
  for (;;) {
    const port = await probePort(address, 0)
    if (port && (await probePort(address, port + 1)) && (await probePort(address, port + 2)))
      return port
  }
}

/** Returns the port if it is free for both TCP and UDP. */
async function probePort(address: string, requestedPort: number): Promise<number | null> {
  const server = net.createServer()
  const socket = dgram.createSocket("udp4")
  try {
    await once(server.listen(requestedPort, address), "listening")
    const { port } = server.address() as AddressInfo
    await once(socket.bind(port, address), "listening")
    return port
  } catch {
    return null
  } finally {
    server.close()
    socket.close()
  }
}
