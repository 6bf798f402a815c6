import type { LiveCall } from "@jackfield/protocol/calls"

import { selectCallStatus } from "@/models/call/callSelectors"

import { buildLiveCall, buildOffer } from "./builders"
import { advanceTime, startTestApp, type TestApp } from "./testApp"

/** Scripts the server's side of one call. It stores what it is told, and checks no rules. */
export function scriptCall(app: TestApp, overrides: Partial<LiveCall> = {}) {
  let record = buildLiveCall(overrides)
  const offer = buildOffer({ taskId: record.taskId, customerE164: record.customerE164 })

  function revise(changes: Partial<LiveCall> = {}) {
    record = { ...record, ...changes, revision: record.revision + 1 }
    app.socket.snapshot = { call: record, offers: [] }
    return { call: record, sdpAnswer: "answer" }
  }

  app.socket.handle("call.answer", () => revise())
  app.socket.handle("call.replaceMedia", () => revise())
  app.socket.handle("call.place", ({ callId }) =>
    revise({
      id: callId,
      direction: "outbound",
      state: "connecting",
      answeredAt: null,
      endReason: null,
    }),
  )
  app.socket.handle("call.setMuted", ({ muted }) => revise({ muted }))
  app.socket.handle("call.setHeld", ({ held }) => revise({ state: held ? "held" : "active" }))
  app.socket.handle("call.setRecording", ({ recording }) => revise({ recording }))
  app.socket.handle("call.hangUp", () => revise({ state: "ended", endReason: "agent_hung_up" }))

  return {
    offer,
    hostCallId: offer.id,
    revise,
    getRecord: () => record,
    getStatus: () => selectCallStatus(app.session.callModel.store.getState()),
    getMediaSession: () => app.adapters.callMedia.sessions.at(-1)!,
    emitUpdate: (changes: Partial<LiveCall>) =>
      app.socket.emit("call.updated", revise(changes).call),
    pressAnswer: () =>
      app.adapters.callHost.emit({ type: "answered", hostCallId: offer.id, offer }),
  }
}

/** A signed-in app with no screen mounted, on an answered call. */
export async function startActiveCall(overrides?: Partial<LiveCall>) {
  const app = await startTestApp()
  const call = scriptCall(app, overrides)
  call.pressAnswer()
  await advanceTime()
  return { app, call, callModel: app.session.callModel, ...app.adapters }
}
