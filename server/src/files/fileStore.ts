import { randomUUID } from "node:crypto"
import { access, constants, mkdir, rm, writeFile } from "node:fs/promises"
import path from "node:path"

import { serveStatic } from "@hono/node-server/serve-static"
import { fileRoutes } from "@jackfield/protocol/files"
import { buildRouteUrl } from "@jackfield/protocol/route"

import { RequestError } from "../http/requestError"
import type { Router } from "../http/router"
import { createTokenSigner } from "../security/tokenSigner"

const LINK_LIFETIME_SEC = 15 * 60

/** The directory that all nodes share. A file key is a path within it, generated here. */
export interface FileStore {
  /** Returns an unused key, such as `<tenantId>/recordings/<uuid>.wav`, whose directory exists. */
  allocateFileKey: (tenantId: string, category: string, extension: string) => Promise<string>
  getFilePath: (fileKey: string) => string
  writeFile: (fileKey: string, content: Uint8Array | string) => Promise<void>
  deleteFile: (fileKey: string) => Promise<void>
  /** Returns a short-lived link, relative to the server's address, that needs no access token. */
  createDownloadUrl: (fileKey: string) => Promise<string>
}

export async function openFileStore(
  rootDirectory: string,
  secretKey: string,
  router: Router,
): Promise<FileStore> {
  await mkdir(rootDirectory, { recursive: true, mode: 0o700 })
    .then(() => access(rootDirectory, constants.W_OK))
    .catch((cause: Error) => {
      throw new Error(`Cannot write to FILES_DIRECTORY: ${cause.message}`, { cause })
    })
  const linkSigner = createTokenSigner<{ fileKey: string }>(secretKey, "download-links")
  const getFilePath = (fileKey: string): string => path.resolve(rootDirectory, fileKey)

  router.addPublicRoute(fileRoutes.downloadFile, async ({ query, http }) => {
    const claims = await linkSigner.verifyToken(query.token)
    if (!claims) throw new RequestError("forbidden", "The download link is invalid or has expired")
    const response = await serveStatic({ path: getFilePath(claims.fileKey) })(http, () =>
      Promise.resolve(),
    )
    if (!response) throw new RequestError("not_found", "The file is no longer stored")
    return response
  })

  return {
    getFilePath,
    async allocateFileKey(tenantId, category, extension) {
      await mkdir(path.join(rootDirectory, tenantId, category), { recursive: true })
      return `${tenantId}/${category}/${randomUUID()}.${extension}`
    },
    writeFile: (fileKey, content) => writeFile(getFilePath(fileKey), content, { flush: true }),
    deleteFile: (fileKey) => rm(getFilePath(fileKey), { force: true }),
    async createDownloadUrl(fileKey) {
      const token = await linkSigner.signToken({ fileKey }, LINK_LIFETIME_SEC)
      return buildRouteUrl(fileRoutes.downloadFile, {
        params: { fileName: path.basename(fileKey) },
        query: { token },
      })
    },
  }
}
