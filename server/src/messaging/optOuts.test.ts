import { expect, test } from "vitest"

import { parseConsentKeyword } from "./optOuts"

test.for(["STOP", " stop!\n", "Stop all", "Unsubscribe", "opt-out", "Arrêt"])(
  "%j opts out",
  (body) => {
    expect(parseConsentKeyword(body)).toBe("opt_out")
  },
)

test.for(["START", "unstop."])("%j opts in", (body) => {
  expect(parseConsentKeyword(body)).toBe("opt_in")
})

test.for(["Please stop by at 3", "Cancel my order", "Stop 5", "yes", ""])(
  "%j is an ordinary message",
  (body) => {
    expect(parseConsentKeyword(body)).toBeNull()
  },
)
