import { describe, expect } from "vitest"

import { CUSTOMER_E164 } from "../support/activityBuilders"
import { waitForTones } from "../support/audio/waitForAudio"
import { CUSTOMER_TONE_HZ } from "../support/calls/testCarrier"
import { expectEchoAndHangUp, test } from "./support/interopTest"
import { startSipp } from "./support/sipp"
import {
  answerCall,
  ECHO_SDP,
  expectHangUp,
  expectRequest,
  formatSdp,
  ignoreRequest,
  logMarker,
  PLAY_TONE,
  sendInviteResponse,
  sendOk,
} from "./support/sippScenario"
import { createTrunk } from "./support/trunks"

const RELIABLE_EARLY_MEDIA = [
  expectRequest("INVITE", "Supported:.*100rel"),
  sendInviteResponse("183 Session Progress", {
    headers: ["Require: 100rel", "RSeq: 5"],
    sdp: ECHO_SDP,
  }),
  expectRequest("PRACK", "RAck: 5 1 INVITE"),
  sendOk(),
]

test("the agent hears early media, and can cancel", async ({ agent, callToSipp }) => {
  const sipp = await callToSipp([
    RELIABLE_EARLY_MEDIA,
    PLAY_TONE,
    expectRequest("CANCEL"),
    sendOk(),
    sendInviteResponse("487 Request Terminated", { isDelayed: true }),
    expectRequest("ACK"),
  ])
  await waitForTones(agent, [CUSTOMER_TONE_HZ])
  await agent.waitForState("ringing")
  await agent.hangUp()
  await sipp.waitUntilFinished()
})

test("after a reliable 183, a 200 with no SDP connects", async ({ agent, callToSipp }) => {
  const sipp = await callToSipp([
    RELIABLE_EARLY_MEDIA,
    sendInviteResponse("200 OK", { isDelayed: true }),
    expectRequest("ACK"),
    expectHangUp(),
  ])
  await agent.waitForState("active")
  await expectEchoAndHangUp(agent, sipp)
})

test("a 200 that crosses the CANCEL is acknowledged and hung up", async ({ agent, callToSipp }) => {
  const sipp = await callToSipp([
    expectRequest("INVITE"),
    sendInviteResponse("180 Ringing"),
    expectRequest("CANCEL"),
    sendOk(),
    sendInviteResponse("200 OK", { isDelayed: true, sdp: ECHO_SDP }),
    expectRequest("ACK"),
    expectHangUp(),
  ])
  await agent.waitForState("ringing")
  await agent.hangUp()
  await sipp.waitUntilFinished()
})

test("a lost INVITE, ACK and BYE are each sent again", async ({ agent, callToSipp }) => {
  const sipp = await callToSipp(
    [
      expectRequest("INVITE"),
      expectRequest("INVITE"),
      sendInviteResponse("200 OK", { sdp: ECHO_SDP }),
      ignoreRequest("INVITE"),
      expectRequest("ACK"),
      sendInviteResponse("200 OK", { isDelayed: true, sdp: ECHO_SDP }),
      expectRequest("ACK"),
      logMarker("talking"),
      expectRequest("BYE"),
      expectRequest("BYE"),
      sendOk(),
    ],
    { showsRetransmissions: true },
  )
  await expectEchoAndHangUp(agent, sipp)
})

test("an answer with no common codec fails the call", async ({ agent, callToSipp }) => {
  const sipp = await callToSipp([
    expectRequest("INVITE"),
    sendInviteResponse("200 OK", { sdp: formatSdp({ payloadType: 18 }) }),
    expectRequest("ACK"),
    expectHangUp(),
  ])
  await sipp.waitUntilFinished()
  await agent.waitForState("failed")
})

test("a busy customer ends the call as busy", async ({ agent, callToSipp }) => {
  await callToSipp([
    expectRequest("INVITE"),
    sendInviteResponse("486 Busy Here"),
    expectRequest("ACK"),
  ])
  expect(await agent.waitForState("ended")).toMatchObject({ endReason: "busy" })
})

describe("the trunk's second address takes the call", () => {
  test.for([
    ["after a 503", [sendInviteResponse("503 Service Unavailable"), expectRequest("ACK")]],
    ["after silence", []],
  ] as const)("%s", async ([, primarySteps], { tenant, agent, number, usePeer }) => {
    const primary = await usePeer(startSipp({ steps: [expectRequest("INVITE"), ...primarySteps] }))
    const secondary = await usePeer(startSipp({ steps: [answerCall(), expectHangUp()] }))
    await createTrunk(tenant, {
      port: primary.port,
      secondaryHost: "127.0.0.1",
      secondaryPort: secondary.port,
    })
    await agent.placeCall(CUSTOMER_E164, number)
    await primary.waitUntilFinished()
    await expectEchoAndHangUp(agent, secondary)
  })
})
