import { expect, test } from "vitest"

import { createConnectionConfig } from "./connectionConfig"

test.for([
  { url: "postgres://db.example/jackfield", ssl: true },
  { url: "postgres:///jackfield?host=db.example", ssl: true },
  { url: "postgres://127.0.0.1/jackfield", ssl: false },
  { url: "postgres://[::1]/jackfield", ssl: false },
  { url: "postgres:///jackfield?host=/run/postgresql", ssl: false },
  { url: "postgres://%2Frun%2Fpostgresql/jackfield", ssl: false },
])("TLS defaults to $ssl for $url", ({ url, ssl }) => {
  expect(createConnectionConfig(url)).toMatchObject({ ssl })
})
