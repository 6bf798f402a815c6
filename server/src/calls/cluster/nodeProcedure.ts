import { type ErrorBody, errorResponseSchema } from "@jackfield/protocol/errors"

import { createBodyLimit } from "../../http/bodyLimit"
import { RequestError } from "../../http/requestError"
import { isLoopbackHost } from "../../security/networkAddresses"
import { createTokenSigner } from "../../security/tokenSigner"
import type { ServerContext } from "../../serverContext.types"
import type { Settings } from "../../settings/settings"

const REQUEST_TIMEOUT_MS = 10_000
const REQUEST_LIFETIME_SEC = 60

/** Runs on the node that `nodeId` names. `Input` and `Output` travel as JSON. */
export type NodeProcedure<Input, Output> = (nodeId: string, input: Input) => Promise<Output>

/** Every node defines the same procedures. A `RequestError` from `handler` reaches the caller. */
export type DefineNodeProcedure = <Input, Output>(
  name: string,
  handler: (input: Input) => Promise<Output> | Output,
) => NodeProcedure<Input, Output>

/** A request's body is a token that signs its input and its addressee with the shared secret key. */
export function createNodeProcedureDefiner(context: ServerContext): DefineNodeProcedure {
  const { httpApp, nodes, settings } = context
  const postToNode = createNodeClient(context)

  return <Input, Output>(name: string, handler: (input: Input) => Promise<Output> | Output) => {
    const path = `/internal/${name}`
    const signer = createTokenSigner<{ nodeId: string; input: Input }>(settings.SECRET_KEY, path)

    httpApp.post(path, createBodyLimit(), async (http) => {
      const request = await signer.verifyToken(await http.req.text())
      if (!request) throw new RequestError("forbidden", "The request is not signed by a node")
      // A restarted node has a new id, but may have the address of the node that it replaces.
      if (request.nodeId !== nodes.nodeId) throw createUnreachableError()
      return http.json({ output: await handler(request.input) })
    })

    return async (nodeId: string, input: Input) => {
      if (nodeId === nodes.nodeId) return handler(input)
      const token = await signer.signToken({ nodeId, input }, REQUEST_LIFETIME_SEC)
      const { output } = (await postToNode(nodeId, path, token)) as { output: Output }
      return output
    }
  }
}

function createNodeClient({
  nodes,
  settings,
  logger,
}: ServerContext): (nodeId: string, path: string, body: string) => Promise<unknown> {
  // A node's address never changes. Remembering it keeps calls working while the database is down.
  const urlByNodeId = new Map<string, string>()

  async function resolveUrl(nodeId: string, path: string): Promise<URL> {
    const nodeUrl = urlByNodeId.get(nodeId) ?? (await nodes.findNodeUrl(nodeId))
    if (nodeUrl === undefined) throw new Error("The node is no longer registered")
    urlByNodeId.set(nodeId, nodeUrl)
    return new URL(path, requirePermittedNodeUrl(nodeUrl, settings.NODE_TRANSPORT))
  }

  return async (nodeId, path, body) => {
    let refusal: ErrorBody
    try {
      const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS)
      const response = await fetch(await resolveUrl(nodeId, path), { method: "POST", body, signal })
      const responseBody: unknown = await response.json()
      if (response.ok) return responseBody
      refusal = errorResponseSchema.parse(responseBody).error
    } catch (error) {
      logger.warn({ err: error, nodeId, path }, "A request to another node failed")
      throw createUnreachableError()
    }
    throw new RequestError(refusal.code, refusal.message, refusal)
  }
}

export function requirePermittedNodeUrl(
  nodeUrl: string,
  transport: Settings["NODE_TRANSPORT"],
): URL {
  const url = new URL(nodeUrl)
  if (url.protocol === "https:" || transport === "plain" || isLoopbackHost(url.hostname)) return url
  throw new Error(`${nodeUrl} is not https: set its NODE_URL, or set NODE_TRANSPORT to "plain"`)
}

function createUnreachableError(): RequestError {
  return new RequestError("unavailable", "The server that owns the call cannot be reached")
}

export function isUnavailableError(error: unknown): boolean {
  return error instanceof RequestError && error.body.code === "unavailable"
}
