import { z } from "zod"

import { createTextSchema, idParamsSchema } from "../common"
import { defineRoute } from "../route"
import { cannedResponseSchema } from "../workspace"
import { AUDIO_UPLOAD } from "./audio"

export const scriptTitleSchema = z.object({ title: createTextSchema(100) })

export const scriptAdminRoutes = {
  listScripts: defineRoute({
    method: "get",
    path: "/api/admin/scripts",
    access: "admin",
    summary: "List every canned response, active or not",
    response: z.object({ items: z.array(cannedResponseSchema) }),
  }),
  addScript: defineRoute({
    method: "post",
    path: "/api/admin/scripts",
    access: "admin",
    summary: "Add a canned response from a WAV or MP3 file",
    query: scriptTitleSchema,
    ...AUDIO_UPLOAD,
    response: cannedResponseSchema,
    status: 201,
  }),
  updateScript: defineRoute({
    method: "patch",
    path: "/api/admin/scripts/:id",
    access: "admin",
    summary: "Rename, deactivate or reactivate a canned response",
    params: idParamsSchema,
    body: scriptTitleSchema.extend({ active: z.boolean() }).partial(),
    response: cannedResponseSchema,
  }),
  removeScript: defineRoute({
    method: "delete",
    path: "/api/admin/scripts/:id",
    access: "admin",
    summary: "Delete a canned response and its audio",
    params: idParamsSchema,
  }),
}
