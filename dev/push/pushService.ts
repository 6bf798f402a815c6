import { once } from "node:events"
import type { Server } from "node:http"
import type { AddressInfo } from "node:net"

import { serve } from "@hono/node-server"
import { Hono } from "hono"
import { cors } from "hono/cors"
import { streamSSE } from "hono/streaming"

import { createSubscription, type ReceivedPush, type Subscription } from "./subscription"

export interface PushService {
  url: string
  /** Every push accepted so far, decrypted, oldest first. */
  receivedPushes: ReceivedPush[]
  addSubscription: (vapidPublicKey: string) => Subscription
  /** Later pushes to the subscription get 410, as after an uninstall. */
  removeSubscription: (id: string) => void
  stop: () => Promise<void>
}

/**
 * Plays a UnifiedPush server and its distributor app on loopback. It takes real Web Push requests,
 * and streams the decrypted payloads to the simulated phone as server-sent events.
 */
export async function startPushService({ port = 0 } = {}): Promise<PushService> {
  const app = new Hono().use(cors())
  const server = serve({ fetch: app.fetch, hostname: "127.0.0.1", port }) as Server
  await once(server, "listening")

  const subscriptions = new Map<string, Subscription>()
  const service: PushService = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    receivedPushes: [],
    addSubscription(vapidPublicKey) {
      const subscription = createSubscription(service.url, vapidPublicKey)
      subscriptions.set(subscription.id, subscription)
      return subscription
    },
    removeSubscription: (id) => subscriptions.delete(id),
    async stop() {
      server.close().closeAllConnections()
      await once(server, "close")
    },
  }
  addRoutes(app, service, subscriptions)
  return service
}

function addRoutes(
  app: Hono,
  service: PushService,
  subscriptions: Map<string, Subscription>,
): void {
  app.post("/subscriptions", async (http) => {
    const { vapidPublicKey } = await http.req.json<{ vapidPublicKey: string }>()
    const { id, registration } = service.addSubscription(vapidPublicKey)
    return http.json({ id, registration }, 201)
  })

  app.delete("/subscriptions/:id", (http) => {
    service.removeSubscription(http.req.param("id"))
    return http.body(null, 204)
  })

  app.get("/subscriptions/:id/events", (http) => {
    const subscription = subscriptions.get(http.req.param("id"))
    if (!subscription) return http.notFound()
    return streamSSE(http, async (stream) => {
      const disconnection = new Promise<void>((resolve) => stream.onAbort(resolve))
      // A comment flushes the headers, which opens the browser's EventSource.
      await stream.write(": connected\n\n")
      const removeListener = subscription.addListener(
        (payload) => void stream.writeSSE({ data: JSON.stringify(payload) }),
      )
      await disconnection
      removeListener()
    })
  })

  app.post("/push/:id", async (http) => {
    const subscription = subscriptions.get(http.req.param("id"))
    if (!subscription) return http.body(null, 410)
    try {
      service.receivedPushes.push(await subscription.acceptPush(http.req.raw))
      return http.body(null, 201)
    } catch (error) {
      return http.text(String(error), 400)
    }
  })
}
