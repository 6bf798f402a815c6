import { createSocket } from "node:dgram"
import { once } from "node:events"
import { createServer } from "node:net"

export const DEV_HOST = "127.0.0.1"
export const DEV_PORTS = { server: 3000, workbench: 3001, app: 8081, sip: 5070 }

/** Throws an error that names the first port in use. */
export async function assertDevPortsAreFree(): Promise<void> {
  for (const port of Object.values(DEV_PORTS))
    await assertBinds(createServer().listen(port, DEV_HOST), port)
  await assertBinds(createSocket("udp4").bind(DEV_PORTS.sip, DEV_HOST), DEV_PORTS.sip)
}

async function assertBinds(
  socket: NodeJS.EventEmitter & { close: () => void },
  port: number,
): Promise<void> {
  await once(socket, "listening").catch((cause: unknown) => {
    throw new Error(
      `Port ${port} is in use, perhaps by another \`npm run dev\`.\nStop that program (\`lsof -i :${port}\` names it) and try again.`,
      { cause },
    )
  })
  socket.close()
  await once(socket, "close")
}
