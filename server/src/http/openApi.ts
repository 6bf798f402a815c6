import type { RouteConfig } from "@hono/zod-openapi"
import { errorResponseSchema } from "@jackfield/protocol/errors"
import type { Route } from "@jackfield/protocol/route"
import type { z } from "zod"

export const BEARER_SCHEME = "accessToken"

type Content = NonNullable<NonNullable<RouteConfig["request"]>["body"]>["content"]

export function describeRoute(route: Route): RouteConfig {
  const requestContent = describeContent(route.body, route.uploadContentType)
  const responseContent = describeContent(route.response, route.downloadContentType)
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, "{$1}"),
    summary: route.summary,
    tags: [route.access],
    security: route.access === "public" ? [] : [{ [BEARER_SCHEME]: [] }],
    request: {
      params: route.params,
      query: route.query,
      body: requestContent && { required: true, content: requestContent },
    },
    responses: {
      [responseContent ? (route.status ?? 200) : 204]: {
        description: "Success",
        content: responseContent,
      },
      default: { description: "Error", content: describeContent(errorResponseSchema) },
    },
  }
}

function describeContent(jsonSchema?: z.ZodType, fileContentType?: string): Content | undefined {
  if (jsonSchema) return { "application/json": { schema: jsonSchema } }
  if (fileContentType)
    return { [fileContentType]: { schema: { type: "string", format: "binary" } } }
  return undefined
}
