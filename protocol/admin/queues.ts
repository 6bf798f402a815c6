import { z } from "zod"

import { createTextSchema, idParamsSchema, idSchema } from "../common"
import { defineRoute } from "../route"
import { createIntegerSchema } from "./integerSchema"

export const DEFAULT_MAX_WAIT_SEC = 30

export const queueSettingsSchema = z.object({
  name: createTextSchema(60),
  /** When omitted, it keeps its stored value, or takes the default in a new queue. */
  maxWaitSec: createIntegerSchema(5, 3600).optional(),
  memberAgentIds: z.array(idSchema).max(2000, "Choose at most 2000 agents"),
})
export type QueueSettings = z.infer<typeof queueSettingsSchema>

const queueSchema = z.object({
  id: idSchema,
  name: z.string(),
  maxWaitSec: z.number().int(),
  memberAgentIds: z.array(idSchema),
})
export type Queue = z.infer<typeof queueSchema>

export const queueAdminRoutes = {
  listQueues: defineRoute({
    method: "get",
    path: "/api/admin/queues",
    access: "admin",
    summary: "List the queues and their members",
    response: z.object({ items: z.array(queueSchema) }),
  }),
  addQueue: defineRoute({
    method: "post",
    path: "/api/admin/queues",
    access: "admin",
    summary: "Add a queue",
    body: queueSettingsSchema,
    response: queueSchema,
    status: 201,
  }),
  updateQueue: defineRoute({
    method: "put",
    path: "/api/admin/queues/:id",
    access: "admin",
    summary: "Change a queue's name, longest wait and members",
    params: idParamsSchema,
    body: queueSettingsSchema,
    response: queueSchema,
  }),
  removeQueue: defineRoute({
    method: "delete",
    path: "/api/admin/queues/:id",
    access: "admin",
    summary: "Remove a queue, keeping its calls; 409 while a number rings it",
    params: idParamsSchema,
  }),
}
