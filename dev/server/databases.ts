import pg from "pg"

import { createConnectionConfig } from "../../server/src/db/connectionConfig"

const DEFAULT_POSTGRES_URL = "postgres://postgres:postgres@127.0.0.1:5432/"
const DEV_DATABASE_NAME = "jackfield_dev"
const UNKNOWN_DATABASE_SQLSTATE = "3D000"

/** The configured PostgreSQL address, with its database replaced by `databaseName` if given. */
export function getDatabaseUrl(databaseName?: string): URL {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_POSTGRES_URL)
  if (databaseName) url.pathname = databaseName
  return url
}

/** Runs one statement on its own connection, with the full privileges of the URL's user. */
export async function runStatement<Row extends pg.QueryResultRow>(
  databaseUrl: URL | string,
  statement: string,
): Promise<Row[]> {
  const client = new pg.Client(createConnectionConfig(databaseUrl.toString()))
  await client.connect()
  try {
    return (await client.query<Row>(statement)).rows
  } finally {
    await client.end()
  }
}

/** For CREATE DATABASE and the like, which need a connection to some other database. */
export async function runMaintenanceStatement(statement: string): Promise<void> {
  await runStatement(getDatabaseUrl("postgres"), statement)
}

/** Returns the URL of the development database, and creates the database if it is missing. */
export async function ensureDevDatabase(): Promise<string> {
  const databaseName = decodeURIComponent(getDatabaseUrl().pathname.slice(1)) || DEV_DATABASE_NAME
  const url = getDatabaseUrl(databaseName)
  try {
    await runStatement(url, "select 1").catch((error: pg.DatabaseError) => {
      if (error.code !== UNKNOWN_DATABASE_SQLSTATE) throw error
      return runMaintenanceStatement(`create database ${pg.escapeIdentifier(databaseName)}`)
    })
  } catch (cause) {
    throw createPostgresError(cause as NodeJS.ErrnoException)
  }
  return url.href
}

export function createPostgresError(cause: NodeJS.ErrnoException): Error {
  return new Error(
    `Cannot use PostgreSQL at ${getDatabaseUrl().host}: ${cause.message || cause.code}\n` +
      "Start it, or set DATABASE_URL=postgres://user:password@host:5432/",
    { cause },
  )
}
