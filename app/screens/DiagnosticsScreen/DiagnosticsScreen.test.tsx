import { diagnosticRoutes } from "@jackfield/protocol/diagnostics"
import { fireEvent, screen } from "@testing-library/react-native"

import { PROBE_TIMEOUT_MS } from "@/models/diagnostics/mediaProbe"

import { actAndSettle, pressButton, renderApp } from "../../../test/app/renderApp"
import { createTestApp, type TestApp } from "../../../test/app/testApp"

async function openDiagnostics(app: TestApp) {
  app.server.handle(diagnosticRoutes.getCallQuality, () => ({
    lastCall: null,
    averageMos: null,
    callCount: 0,
  }))
  app.server.handle(diagnosticRoutes.listCallEvents, () => ({ items: [] }))
  app.socket.handle("call.probeMedia", () => ({ sdpAnswer: "answer" }))
  await app.start()
  await renderApp(app)
  fireEvent.press(screen.getByLabelText(/^Settings/))
  await pressButton(/^Diagnostics/)
}

test("shows the media server as unreachable when only its connection fails", async () => {
  const app = createTestApp()
  const session = await app.adapters.callMedia.createProbeSession({
    iceServers: [],
    onStateChange() {},
  })
  app.adapters.callMedia.createProbeSession.mockResolvedValue(session)
  await openDiagnostics(app)

  await actAndSettle(undefined, PROBE_TIMEOUT_MS + 500)

  expect(screen.getByLabelText("Server: Connected")).toBeOnTheScreen()
  expect(screen.getByLabelText("Media server: Unreachable")).toBeOnTheScreen()
  expect(session.isClosed).toBe(true)
})

test("retries an upload three times, then offers Retry for the same bundle", async () => {
  const app = createTestApp()
  const listBundleIds = () =>
    app.server.listRequests(diagnosticRoutes.uploadBundle).map(({ body }) => body.id)
  app.server.fail(diagnosticRoutes.uploadBundle, { status: 502 })
  await openDiagnostics(app)

  await pressButton("Send diagnostics")
  await actAndSettle(undefined, 30_000)
  expect(listBundleIds()).toHaveLength(4)
  expect(screen.getByText("Upload failed")).toBeOnTheScreen()

  app.server.handle(diagnosticRoutes.uploadBundle, ({ body }) => ({
    ...body,
    agentId: app.agent.id,
    agentName: app.agent.displayName,
    sizeBytes: 1,
  }))
  await pressButton("Retry")

  expect(screen.getByText(listBundleIds()[0]!)).toBeOnTheScreen()
  expect(app.adapters.device.writeCacheFile).toHaveBeenCalledTimes(1)
})
