import dns from "node:dns/promises"

import { onTestFinished } from "vitest"

import { CUSTOMER_E164 } from "../support/activityBuilders"
import { startTestServer } from "../support/testServer"
import { expectEchoAndHangUp, test } from "./support/interopTest"
import { findFreePort, startPeerProcess, waitUntilListening } from "./support/peerProcess"
import { startSipp } from "./support/sipp"
import {
  answerCall,
  expectHangUp,
  expectRequest,
  expectResponse,
  sendInviteResponse,
  sendRequest,
} from "./support/sippScenario"
import { createTrunk } from "./support/trunks"

/** Serves SRV records for carrier.test, one for each port in order, to this process. */
async function startDnsServer(sipPorts: number[]) {
  const port = await findFreePort()
  const dnsmasq = await startPeerProcess("dnsmasq", [
    ...["--no-daemon", "--conf-file=/dev/null", "--no-resolv", "--no-hosts"],
    ...["--bind-interfaces", "--listen-address=127.0.0.1", `--port=${port}`],
    ...sipPorts.map(
      (sipPort, priority) => `--srv-host=_sip._udp.carrier.test,localhost,${sipPort},${priority}`,
    ),
  ])
  await waitUntilListening(dnsmasq, "127.0.0.1", port)
  const systemServers = dns.getServers()
  dns.setServers([`127.0.0.1:${port}`])
  onTestFinished(() => dns.setServers(systemServers))
  return dnsmasq
}

test("a trunk with no port follows its SRV records in order", async ({
  tenant,
  agent,
  number,
  usePeer,
}) => {
  const refusal = [
    expectRequest("INVITE"),
    sendInviteResponse("503 Service Unavailable"),
    expectRequest("ACK"),
  ]
  const first = await usePeer(startSipp({ steps: refusal }))
  const second = await usePeer(startSipp({ steps: [answerCall("@carrier.test"), expectHangUp()] }))
  await usePeer(startDnsServer([first.port, second.port]))
  await createTrunk(tenant, { host: "carrier.test", port: null })

  await agent.placeCall(CUSTOMER_E164, number)
  await first.waitUntilFinished()
  await expectEchoAndHangUp(agent, second)
})

test("a node behind NAT gives its public address", async ({
  server,
  agent,
  usePeer,
  callToSipp,
}) => {
  const publicAddress = "127.0.0.4"
  const environment = { SIP_PUBLIC_HOST: publicAddress, MEDIA_PUBLIC_ADDRESS: publicAddress }
  const node = await usePeer(startTestServer({ installation: server.installation, environment }))
  await agent.reconnect(node.url)

  const prefixes = ["Via: SIP/2.0/UDP ", "Contact: [^@]*@", "c=IN IP4 "]
  const sipp = await callToSipp([
    answerCall(...prefixes.map((prefix) => prefix + publicAddress)),
    expectHangUp(),
  ])
  await sipp.waitForMarker("talking")
  await agent.hangUp()
  await sipp.waitUntilFinished()
})

test("a carrier's OPTIONS is answered", async ({ callFromSipp }) => {
  const sipp = await callFromSipp([
    sendRequest("1 OPTIONS", { isInDialog: false }),
    expectResponse(200, "Allow:.*UPDATE"),
  ])
  await sipp.waitUntilFinished()
})
