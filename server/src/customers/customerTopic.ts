import type { EventPayload } from "@jackfield/protocol/socket"

import type { Topic } from "../realtime/changeFeed"

export const customerTopic: Topic<{ tenantId: string } & EventPayload<"customer.changed">> = {
  name: "customer",
}
