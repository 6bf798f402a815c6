import { expect, test, vi } from "vitest"

import { RecorderEndpoint } from "./recorderEndpoint"

test.for([
  ["a write fails", () => Promise.reject(new Error("ENOSPC")), "ENOSPC"],
  ["the disk hangs", () => new Promise(() => {}), "The disk is more than 60000 ms behind"],
])("reports one failure when %s", async ([, appendSamples, message]) => {
  const onFailure = vi.fn()
  const recorder = new RecorderEndpoint(Promise.resolve({ appendSamples }), onFailure)
  recorder.sink.setSourceCount(1)

  for (let frame = 0; frame < 4000; frame++) {
    recorder.tick()
    await Promise.resolve()
  }

  expect(onFailure).toHaveBeenCalledExactlyOnceWith(new Error(message))
})
