import { pgTable, text, uuid } from "drizzle-orm/pg-core"

import { createTimestampColumn } from "../columns"

/** The running server processes. Holds no tenant data. */
export const nodes = pgTable("nodes", {
  id: uuid().primaryKey(),
  /** The base URL at which other nodes reach this one. */
  url: text().notNull(),
  /** The graphile-worker pool whose job locks are released if this node dies. */
  jobPoolId: text().notNull(),
  heartbeatAt: createTimestampColumn().notNull().defaultNow(),
})

/** Work that one node at a time may do. Removing a node releases its leases. */
export const leases = pgTable("leases", {
  name: text().primaryKey(),
  nodeId: uuid()
    .notNull()
    .references(() => nodes.id, { onDelete: "cascade" }),
})
