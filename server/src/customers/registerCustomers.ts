import type { ServerContext } from "../serverContext.types"
import { registerCustomerRoutes } from "./customerRoutes"
import { customerTopic } from "./customerTopic"
import { registerNoteRoutes } from "./noteRoutes"

export function registerCustomers({ router, changes, sockets }: ServerContext): void {
  registerCustomerRoutes(router)
  registerNoteRoutes(router)

  changes.subscribe(customerTopic, ({ tenantId, ...payload }) => {
    for (const socket of sockets.listTenantSockets(tenantId))
      socket.sendEvent({ type: "customer.changed", payload })
  })
}
