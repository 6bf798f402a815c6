import { describe, expect, onTestFinished } from "vitest"

import { CUSTOMER_E164 } from "../support/activityBuilders"
import { startRtpPhone } from "../support/audio/rtpPhone"
import { expectEchoAndHangUp, test } from "./support/interopTest"
import { startRechunkingRelay } from "./support/rechunkingRelay"
import {
  ECHO_SDP,
  expectHangUp,
  expectInviteResponse,
  expectRefusal,
  expectResponse,
  formatSdp,
  placeCall,
  sendInitialRequest,
  sendRequest,
} from "./support/sippScenario"

test("the caller's BYE ends the agent's call", async ({ agent, callFromSipp }) => {
  const sipp = await callFromSipp([placeCall(), sendRequest("2 BYE"), expectResponse(200)])
  await agent.answerCall()
  await sipp.waitUntilFinished()
  await agent.waitForState("ended")
})

test("an INVITE with no offer gets one in the 200", async ({ agent, callFromSipp }) => {
  const sipp = await callFromSipp([
    sendInitialRequest("INVITE"),
    expectInviteResponse(200, "m=audio"),
    sendRequest("1 ACK", { sdp: ECHO_SDP }),
    expectHangUp(),
  ])
  await agent.answerCall()
  await expectEchoAndHangUp(agent, sipp)
})

test("a caller that requires PRACK gets a reliable 180", async ({ agent, callFromSipp }) => {
  const sipp = await callFromSipp([
    sendInitialRequest("INVITE", { headers: ["Require: 100rel"], sdp: ECHO_SDP }),
    expectInviteResponse(180, "Require: 100rel"),
    sendRequest("2 PRACK", { headers: ["RAck:[$rseq] 1 INVITE"] }),
    expectResponse(200, "CSeq: 2 PRACK"),
    expectResponse(200, "CSeq: 1 INVITE"),
    sendRequest("1 ACK"),
    expectHangUp(),
  ])
  await agent.answerCall()
  await expectEchoAndHangUp(agent, sipp)
})

test("a CANCEL that crosses the 200 leaves the call up", async ({ agent, callFromSipp }) => {
  const sipp = await callFromSipp([
    sendInitialRequest("INVITE", { sdp: ECHO_SDP }),
    expectInviteResponse(200),
    sendInitialRequest("CANCEL"),
    expectResponse(200, "CSeq: 1 CANCEL"),
    sendRequest("1 ACK"),
    expectHangUp(),
  ])
  await agent.answerCall()
  await expectEchoAndHangUp(agent, sipp)
})

test("messages split and joined on TCP are read", async ({
  server,
  agent,
  number,
  usePeer,
  callFromSipp,
}) => {
  const relay = await usePeer(startRechunkingRelay(server.sipPort))
  const sipp = await callFromSipp([placeCall(), sendRequest("2 BYE"), expectResponse(200)], {
    transport: "tcp",
    target: { port: relay.port, calledUser: number.e164 },
  })
  await agent.answerCall()
  await sipp.waitUntilFinished()
  await agent.waitForState("ended")
})

describe("the carrier changes the media", () => {
  test.for(["INVITE", "UPDATE"])(
    "by moving it with %s",
    async (method, { agent, callFromSipp }) => {
      const silentGateway = await startRtpPhone({ toneHz: 0 })
      onTestFinished(() => silentGateway.close())
      const sipp = await callFromSipp([
        placeCall({ sdp: silentGateway.createOffer().trim().replaceAll("\r", "") }),
        sendRequest(`2 ${method}`, { sdp: ECHO_SDP }),
        expectResponse(200, "a=sendrecv"),
        method === "INVITE" ? sendRequest("2 ACK") : [],
        expectHangUp(),
      ])
      await agent.answerCall()
      await expectEchoAndHangUp(agent, sipp)
    },
  )

  test("by holding with UPDATE and resuming with no offer", async ({ agent, callFromSipp }) => {
    const sipp = await callFromSipp([
      placeCall(),
      sendRequest("2 UPDATE", { sdp: formatSdp({ direction: "sendonly" }) }),
      expectResponse(200, "a=recvonly"),
      sendRequest("3 INVITE"),
      expectResponse(200, "a=sendrecv"),
      sendRequest("3 ACK", { sdp: ECHO_SDP }),
      expectHangUp(),
    ])
    await agent.answerCall()
    await expectEchoAndHangUp(agent, sipp)
  })
})

describe("numbers as carriers send them", () => {
  test.for([
    ["without a plus", (e164: string) => `sip:${e164.slice(1)}@[remote_ip]`],
    ["in national form", (e164: string) => `sip:0${e164.slice(3)}@[remote_ip]`],
    ["as tel: URIs", (e164: string) => `tel:${e164}`],
  ] as const)("%s", async ([, formatUri], { server, agent, number, callFromSipp }) => {
    const addresses = { requestUri: formatUri(number.e164), from: `<${formatUri(CUSTOMER_E164)}>` }
    const target = { port: server.sipPort, calledUser: "trunk" }
    const sipp = await callFromSipp([placeCall(addresses), expectHangUp()], { target })
    expect(await agent.answerCall()).toMatchObject({ customerE164: CUSTOMER_E164 })
    await expectEchoAndHangUp(agent, sipp)
  })

  test.for([
    ["in P-Asserted-Identity", "Privacy: none", "+447700900456"],
    ["withheld by Privacy", "Privacy: id", null],
  ] as const)("%s", async ([, privacy, customerE164], { agent, callFromSipp }) => {
    const headers = ["P-Asserted-Identity: <tel:+447700900456>", privacy]
    const sipp = await callFromSipp([placeCall({ headers }), expectHangUp()])
    expect(await agent.answerCall()).toMatchObject({ customerE164 })
    await expectEchoAndHangUp(agent, sipp)
  })
})

test.for([
  { problem: "from an address that is not the trunk's", statusCode: 403, address: "127.0.0.2" },
  { problem: "with no common codec", statusCode: 488, sdp: formatSdp({ payloadType: 18 }) },
  { problem: "with too short a session timer", statusCode: 422, headers: ["Session-Expires: 30"] },
])(
  "an INVITE $problem gets $statusCode and rings nobody",
  async ({ statusCode, address, sdp = ECHO_SDP, headers }, { agent, callFromSipp }) => {
    const steps = [sendInitialRequest("INVITE", { headers, sdp }), expectRefusal(statusCode)]
    const sipp = await callFromSipp(steps, { address })
    await sipp.waitUntilFinished()
    expect(agent.socket.events.map((event) => event.type)).not.toContain("call.offered")
  },
)
