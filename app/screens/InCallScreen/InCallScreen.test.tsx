import { screen } from "@testing-library/react-native"

import { actAndSettle, pressButton, renderApp } from "../../../test/app/renderApp"
import { startActiveCall } from "../../../test/app/testCall"

const controlButtonModule = jest.requireActual("./ControlButton")

async function renderInCall(...callArguments: Parameters<typeof startActiveCall>) {
  const activeCall = await startActiveCall(...callArguments)
  await renderApp(activeCall.app)
  return activeCall
}

test("opens for a call that was answered before any screen was mounted", async () => {
  await renderInCall({ customerE164: null })

  expect(screen.getByRole("heading", { name: "Withheld" })).toBeOnTheScreen()
  expect(screen.getByRole("status")).toHaveTextContent("Active")
})

test("the timer ticks without rendering the controls again", async () => {
  const renderControl = jest.spyOn(controlButtonModule, "ControlButton")
  await renderInCall()
  renderControl.mockClear()
  await actAndSettle(undefined, 1000)
  await actAndSettle(undefined, 1000)

  expect(screen.getByRole("timer")).toHaveTextContent("0:02")
  expect(renderControl).not.toHaveBeenCalled()
})

test("shows the indicator while recording", async () => {
  await renderInCall()
  await pressButton("Record")
  expect(screen.getByText("Recording")).toBeOnTheScreen()

  await pressButton("Stop recording")
  expect(screen.queryByText("Recording")).toBeNull()
})

test("scripts cannot be played on hold", async () => {
  await renderInCall()
  await pressButton("Hold")

  expect(screen.getByRole("button", { name: "Scripts" })).toBeDisabled()
})

test("a render error leaves the call connected, and Reload returns to it", async () => {
  const logError = jest.spyOn(console, "error").mockImplementation(() => {})
  const renderControl = jest.spyOn(controlButtonModule, "ControlButton").mockImplementation(() => {
    throw new Error("Render failed")
  })
  const { call } = await renderInCall()
  expect(screen.getByText("Your call is still connected.")).toBeOnTheScreen()
  renderControl.mockRestore()
  logError.mockRestore()

  await pressButton("Reload")
  expect(screen.getByRole("button", { name: "Mute" })).toBeOnTheScreen()
  expect(call.getMediaSession().isClosed).toBe(false)
})
