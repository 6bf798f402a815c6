import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres"
import pg from "pg"
import type { Logger } from "pino"

import { TENANT_SETTING } from "./columns"
import { createConnectionConfig, LIVENESS_TIMEOUT_MS } from "./connectionConfig"
import { DatabaseUnavailableError } from "./databaseErrors"

/**
 * A built-in role that cannot bypass row-level security. Both a superuser and the database's owner
 * may assume it, so the installation needs no CREATEROLE privilege and no cluster-wide role.
 */
export const RESTRICTED_ROLE = "pg_database_owner"

// Frees the locks of a node that lost power inside a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 10_000
// Ends a transaction whose connection went silent after it began.
const QUERY_TIMEOUT_MS = 30_000

export interface Database {
  pool: pg.Pool
}

export type Transaction = Omit<NodePgDatabase, "transaction">

interface TransactionSetting {
  name: string
  value: string
}

const transactionByClient = new WeakMap<pg.PoolClient, Transaction>()

export function openDatabase(databaseUrl: string, poolSize: number, logger: Logger): Database {
  // Idle connections stay open: a new one must log in, and plan every prepared statement again.
  const options = { max: poolSize, idleTimeoutMillis: 0, query_timeout: QUERY_TIMEOUT_MS }
  return { pool: openPool(databaseUrl, options, logger) }
}

export function openPool(databaseUrl: string, options: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    ...createConnectionConfig(databaseUrl),
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    ...options,
  })
  // A dropped connection emits "error", which ends the process unless it has a listener.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, "Database connection lost")
  pool.on("error", logConnectionError)
  pool.on("connect", (client) => client.on("error", logConnectionError))
  return pool
}

/** Runs `work` in a transaction that can read and write only the rows of `tenantId`. */
export function runAsTenant<Result>(
  database: Database,
  tenantId: string,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return runRestrictedTransaction(database, { name: TENANT_SETTING, value: tenantId }, work)
}

export async function runRestrictedTransaction<Result>(
  database: Database,
  setting: TransactionSetting,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await beginTransaction(database, setting)
  let isConnectionBroken = false
  try {
    const result = await work(getTransaction(client))
    const { command } = await client.query("commit")
    if (command !== "COMMIT")
      throw new Error("Transaction rolled back: a failed statement was not rethrown")
    return result
  } catch (error) {
    const rollback = { text: "rollback", query_timeout: LIVENESS_TIMEOUT_MS }
    await client.query(rollback).catch(() => (isConnectionBroken = true))
    throw isConnectionBroken ? new DatabaseUnavailableError(error) : error
  } finally {
    client.release(isConnectionBroken)
  }
}

/** Drizzle's own transaction() would spend a second round trip on the settings. */
async function beginTransaction(
  { pool }: Database,
  { name, value }: TransactionSetting,
): Promise<pg.PoolClient> {
  const statement = {
    // JIT compilation takes longer than any of our queries.
    text: `begin; set local role ${RESTRICTED_ROLE}; set local jit = off;
      set local ${name} = ${pg.escapeLiteral(value)}`,
    query_timeout: LIVENESS_TIMEOUT_MS,
  }
  let client: pg.PoolClient | undefined
  try {
    client = await pool.connect()
    await client.query(statement)
    return client
  } catch (error) {
    client?.release(true)
    throw new DatabaseUnavailableError(error)
  }
}

function getTransaction(client: pg.PoolClient): Transaction {
  const transaction = transactionByClient.get(client) ?? drizzle({ client, casing: "snake_case" })
  transactionByClient.set(client, transaction)
  return transaction
}

/** For a statement that always yields a row, such as INSERT ... RETURNING. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows
  if (row === undefined || rows.length > 1) throw new Error(`Expected 1 row, got ${rows.length}`)
  return row
}
