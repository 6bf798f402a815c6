import { once } from "node:events"
import { type AddressInfo, connect, createServer, type Socket } from "node:net"
import { pipeline } from "node:stream"

/** A TCP proxy in front of a test's database, so that one node can lose it while others keep it. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl)
  const target = { host: url.hostname, port: Number(url.port || 5432) }
  const clients = new Set<Socket>()
  let isReachable = true

  const server = createServer({ noDelay: true }, (client) => {
    if (!isReachable) return void client.destroy()
    clients.add(client)
    pipeline(client, connect({ ...target, noDelay: true }), client, () => clients.delete(client))
  })
  await once(server.listen(0, "127.0.0.1"), "listening")
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`

  function startOutage(): void {
    isReachable = false
    for (const client of clients) client.destroy()
  }

  return {
    /** For a node behind the proxy, which is expected to log errors. */
    environment: { DATABASE_URL: url.href, LOG_LEVEL: "silent" },
    /** Drops every connection, and refuses new ones. */
    startOutage,
    /** Discards what the open connections send, as a firewall or a failover does. New ones work. */
    silenceConnections(): void {
      for (const client of clients) client.unpipe().resume()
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
