import { randomUUID } from "node:crypto"

import { fireEvent, screen } from "@testing-library/react-native"

import { buildTenantNumber } from "../../../test/app/builders"
import { actAndSettle, fillField, pressButton, renderApp } from "../../../test/app/renderApp"
import { createTestApp } from "../../../test/app/testApp"

async function openSettings(app = createTestApp()) {
  await app.start()
  await renderApp(app)
  await actAndSettle(() => fireEvent.press(screen.getByLabelText(/^Settings/)))
  return app
}

const selectOption = (name: RegExp) =>
  actAndSettle(() => fireEvent.press(screen.getByRole("radio", { name })))

test("saves the region that the agent searches for", async () => {
  const app = await openSettings()

  await pressButton(/Default region/)
  await fillField("Search regions", "ital")
  await selectOption(/Italy/)

  expect(app.agent.defaultRegion).toBe("IT")
})

test("saves the default caller ID", async () => {
  const app = createTestApp()
  const salesNumber = buildTenantNumber({ label: "Sales", e164: "+442079460101" })
  app.workspace.numbers.push(salesNumber)
  await openSettings(app)

  await pressButton(/Default caller ID/)
  await selectOption(/Sales/)

  expect(app.agent.defaultNumberId).toBe(salesNumber.id)
})

test("previews the chosen ringtone until its sheet closes", async () => {
  const { device } = (await openSettings()).adapters

  await pressButton(/^Ringtone/)
  await selectOption(/Pulse/)
  expect(device.getRingtone()).toBe("pulse")
  expect(device.startRingtonePreview).toHaveBeenCalledWith("pulse")

  await pressButton("Close")
  expect(device.stopRingtonePreview).toHaveBeenCalledTimes(1)
})

test("warns about unsent notes before signing out", async () => {
  const app = await openSettings()
  const note = {
    id: randomUUID(),
    customerId: randomUUID(),
    customerName: "Sam Reed",
    body: "Call back on Monday",
  }
  await actAndSettle(() => app.setOnline(false))
  await actAndSettle(() => app.session.customersModel.noteQueue.addNote(note))

  await pressButton("Sign out")

  expect(screen.getByText(/^1 note hasn't been sent/)).toBeOnTheScreen()
})
