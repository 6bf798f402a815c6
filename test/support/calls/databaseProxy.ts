import { once } from "node:events"
import { type AddressInfo, connect, createServer, type Socket } from "node:net"

/** A TCP proxy in front of a test's database, so that one node can lose it while others keep it. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl)
  const target = { host: url.hostname, port: Number(url.port || 5432) }
  const sockets = new Set<Socket>()
  let isReachable = true

  const server = createServer({ noDelay: true }, (client) => {
    if (!isReachable) return void client.destroy()
    const upstream = connect({ ...target, noDelay: true })
    for (const socket of [client, upstream]) {
      sockets.add(socket)
      socket.on("error", () => undefined).on("close", () => sockets.delete(socket))
    }
    client.pipe(upstream).pipe(client)
  })
  await once(server.listen(0, "127.0.0.1"), "listening")
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`

  function startOutage(): void {
    isReachable = false
    for (const socket of sockets) socket.destroy()
  }

  return {
    /** For a node behind the proxy, which is expected to log errors. */
    environment: { DATABASE_URL: url.href, LOG_LEVEL: "silent" },
    /** Drops every connection, and refuses new ones. */
    startOutage,
    /** Discards all traffic of the open connections, as a firewall or a failover does. New ones work. */
    silenceConnections(): void {
      for (const socket of sockets) socket.unpipe().resume()
    },
    endOutage(): void {
      isReachable = true
    },
    close(): void {
      startOutage()
      server.close()
    },
  }
}
