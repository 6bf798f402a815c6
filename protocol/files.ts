import { z } from "zod"

import { defineRoute } from "./route"

export const fileRoutes = {
  downloadFile: defineRoute({
    method: "get",
    // The token selects the file. The name is for players that choose a decoder by extension.
    path: "/api/files/:fileName",
    access: "public",
    summary: "Download a file by a short-lived link from another route; supports Range",
    params: z.object({ fileName: z.string() }),
    query: z.object({ token: z.string().max(2000) }),
    downloadContentType: "application/octet-stream",
  }),
}
