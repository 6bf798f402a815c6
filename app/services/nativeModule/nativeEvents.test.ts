import { setImmediate as flushPromises } from "node:timers/promises"

import { createNativeEvents } from "./nativeEvents"
import type { NativeEvent } from "./nativeModule.types"

const DECLINED: NativeEvent = { type: "declined", hostCallId: "first" }
const HUNG_UP: NativeEvent = { type: "hungUp", hostCallId: "second" }
const OPENED: NativeEvent = { type: "conversationOpened", conversationId: "thread" }

function startWithQueuedEvents(...queuedEvents: NativeEvent[]) {
  const finishEvent = jest.fn()
  const takeEvents = () => queuedEvents.splice(0).map((event) => JSON.stringify(event))
  return {
    finishEvent,
    events: createNativeEvents({ addListener: jest.fn(), takeEvents, finishEvent }),
  }
}

test("delivers cold-start events in order to every listener that subscribes in one tick", async () => {
  const { events } = startWithQueuedEvents(DECLINED, HUNG_UP)
  const listeners = [jest.fn(), jest.fn()]

  for (const listener of listeners) events.subscribe("call", listener)
  await flushPromises()

  for (const listener of listeners) expect(listener.mock.calls).toEqual([[DECLINED], [HUNG_UP]])
})

test("keeps an event until its own channel has a listener", async () => {
  const { events } = startWithQueuedEvents(OPENED)
  const listener = jest.fn()
  events.subscribe("call", jest.fn())
  await flushPromises()

  events.subscribe("push", listener)
  await flushPromises()

  expect(listener.mock.calls).toEqual([[OPENED]])
})

test("finishes an event only when its listener has settled, even by failing", async () => {
  const { events, finishEvent } = startWithQueuedEvents(DECLINED)
  let rejectListener = (_error: Error) => {}
  events.subscribe("call", () => new Promise((_resolve, reject) => (rejectListener = reject)))
  await flushPromises()
  expect(finishEvent).not.toHaveBeenCalled()

  rejectListener(new Error("The server is unreachable"))
  await flushPromises()

  expect(finishEvent).toHaveBeenCalledTimes(1)
})
