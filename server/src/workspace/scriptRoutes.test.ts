import { AUDIO_UPLOAD } from "@jackfield/protocol/admin/audio"
import { scriptAdminRoutes } from "@jackfield/protocol/admin/scripts"
import { workspaceRoutes } from "@jackfield/protocol/workspace"
import { expect } from "vitest"
import wavefile from "wavefile"

import { test, uploadFile } from "../../../test/support/adminTest"
import { createToneWav, detectTonesInWav } from "../../../test/support/audio/wav"

const addScript = (api, file = createToneWav(830, 2000, 44_100)) =>
  uploadFile(api, scriptAdminRoutes.addScript, { query: { title: "Terms & conditions" } }, file)

test("an uploaded script is listed for agents", async ({ api }) => {
  await addScript(api)

  const { items } = await api.request(workspaceRoutes.listScripts)

  expect(items).toMatchObject([{ title: "Terms & conditions", durationSec: 2 }])
})

test("a script is stored as 8 kHz mono 16-bit WAV", async ({ api }) => {
  const { audioUrl } = await addScript(api)

  const file = new Uint8Array(await (await api.fetch(audioUrl)).arrayBuffer())

  expect(new wavefile.WaveFile(file).fmt).toMatchObject({
    sampleRate: 8000,
    numChannels: 1,
    bitsPerSample: 16,
  })
  expect(detectTonesInWav(file)).toEqual([830])
})

test("a deactivated script is hidden from agents but not from administrators", async ({ api }) => {
  const { id } = await addScript(api)

  await api.request(scriptAdminRoutes.updateScript, { params: { id }, body: { active: false } })

  expect((await api.request(workspaceRoutes.listScripts)).items).toEqual([])
  expect((await api.request(scriptAdminRoutes.listScripts)).items).toMatchObject([{ id }])
})

test("deleting a script deletes its file", async ({ api }) => {
  const { id, audioUrl } = await addScript(api)

  await api.request(scriptAdminRoutes.removeScript, { params: { id } })

  await expect.poll(async () => (await api.fetch(audioUrl, { method: "HEAD" })).status).toBe(404)
})

test("a file that is not audio is refused at its field", async ({ api }) => {
  await expect(addScript(api, Buffer.from("name,phone"))).rejects.toHaveProperty("fields.file")
})

test("a file past the size limit is refused", async ({ api }) => {
  await expect(addScript(api, Buffer.alloc(AUDIO_UPLOAD.maxBodyBytes + 1))).rejects.toMatchObject({
    code: "payload_too_large",
  })
})
