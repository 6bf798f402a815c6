import { type ImportReport, importRoutes } from "@jackfield/protocol/imports"
import { buildRouteUrl } from "@jackfield/protocol/route"

import { type ApiClient, readResponse } from "./apiClient"

export async function importCustomerFile(
  api: ApiClient,
  content: string | Buffer,
  query: { dryRun?: boolean; columns?: string } = {},
): Promise<ImportReport> {
  const route = importRoutes.importCustomers
  const body = new Uint8Array(Buffer.from(content))
  return readResponse(
    route,
    await api.fetch(buildRouteUrl(route, { query }), { method: "POST", body }),
  )
}
