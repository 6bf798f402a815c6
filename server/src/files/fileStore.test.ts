import { expect } from "vitest"

import { test } from "../../../test/support/serverTest"
import { openFileStore } from "./fileStore"

async function createLinkedFile(server, tenant) {
  const { files } = server.context
  const fileKey = await files.allocateFileKey(tenant.id, "recordings", "wav")
  await files.writeFile(fileKey, "0123456789")
  return server.url + (await files.createDownloadUrl(fileKey))
}

test("a download link serves a byte range", async ({ server, tenant }) => {
  const response = await fetch(await createLinkedFile(server, tenant), {
    headers: { range: "bytes=2-4" },
  })

  expect([response.status, await response.text()]).toEqual([206, "234"])
})

test("an altered download link is refused", async ({ server, tenant }) => {
  const url = await createLinkedFile(server, tenant)

  expect((await fetch(url.slice(0, -4))).status).toBe(403)
})

test("an unusable directory is refused, naming its setting", async ({ server }) => {
  const { settings, router } = server.context

  await expect(openFileStore("package.json", settings.SECRET_KEY, router)).rejects.toThrow(
    "Cannot write to FILES_DIRECTORY",
  )
})
