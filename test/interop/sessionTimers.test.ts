import { expect } from "vitest"

import { expectEchoAndHangUp, test } from "./support/interopTest"
import {
  ECHO_SDP,
  expectHangUp,
  expectInviteResponse,
  expectRequest,
  expectResponse,
  formatSdp,
  logMarker,
  placeCall,
  sendInitialRequest,
  sendInviteResponse,
  sendRequest,
  sendResponse,
} from "./support/sippScenario"

const REFRESH_TIMEOUT_MS = 90_000

test("the carrier refreshes a session", async ({ agent, callFromSipp }) => {
  const headers = ["Supported: timer", "Session-Expires: 90"]
  const sipp = await callFromSipp([
    sendInitialRequest("INVITE", { headers, sdp: ECHO_SDP }),
    expectInviteResponse(200, "Session-Expires: 90;refresher=uac", "Require: timer"),
    sendRequest("1 ACK"),
    sendRequest("2 UPDATE", { headers }),
    expectResponse(200, "Session-Expires: 90;refresher=uac"),
    expectHangUp(),
  ])
  await agent.answerCall()
  await expectEchoAndHangUp(agent, sipp)
})

// This takes 45 s, half of the shortest interval that RFC 4028 allows.
test("the server refreshes a session when the carrier asks it to", async ({
  agent,
  callToSipp,
}) => {
  const headers = ["Require: timer", "Session-Expires: 90;refresher=uac"]
  const acceptance = [
    sendInviteResponse("200 OK", { headers, sdp: ECHO_SDP }),
    expectRequest("ACK"),
  ]
  const sipp = await callToSipp([
    expectRequest("INVITE", "Supported:.*timer"),
    acceptance,
    expectRequest("INVITE", "CSeq: 2 INVITE", "Session-Expires: 90;refresher=uac"),
    acceptance,
    expectHangUp(),
  ])
  await sipp.waitForMarker("talking", REFRESH_TIMEOUT_MS)
  await expectEchoAndHangUp(agent, sipp)
})

// This takes 30 s, the time without media after which the server asks.
test("a held call that the carrier has forgotten fails", async ({ agent, callFromSipp }) => {
  const sipp = await callFromSipp([
    placeCall({ sdp: formatSdp({ direction: "inactive" }) }),
    expectRequest("OPTIONS", "To:.*tag=caller"),
    sendResponse("481 Call Does Not Exist"),
    logMarker("probed"),
    expectHangUp(),
  ])
  await agent.answerCall()
  await sipp.waitForMarker("probed", REFRESH_TIMEOUT_MS)
  expect(await agent.waitForState("failed")).toMatchObject({ endReason: "network" })
  await sipp.waitUntilFinished()
})
