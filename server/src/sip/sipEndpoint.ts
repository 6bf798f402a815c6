import { createRequestRouter } from "./requestRouter"
import { placeCall } from "./sessions/outgoingCall"
import type { SipCall, SipEndpoint, SipEndpointOptions, TrunkMonitor } from "./sip.types"
import type { SipContext } from "./sipContext.types"
import { createTaskGroup } from "./taskGroup"
import { createClientTransactions } from "./transactions/clientTransactions"
import { createServerTransactions } from "./transactions/serverTransactions"
import { createAddressResolver } from "./transport/addressResolver"
import { openListeners } from "./transport/listeners"
import { createTransportLayer } from "./transport/transportLayer"
import { startTrunkMonitor } from "./trunks/trunkMonitor"
import { probeTrunk } from "./trunks/trunkProbe"

export async function startSipEndpoint(options: SipEndpointOptions): Promise<SipEndpoint> {
  const { logger } = options
  const liveCalls = new Set<SipCall>()
  const monitors = new Set<TrunkMonitor>()
  let isAcceptingCalls = true
  let closure: Promise<void> | undefined

  const clientTransactions = createClientTransactions()
  const serverTransactions = createServerTransactions()
  const transport = createTransportLayer(await openListeners(options), options, {
    onRequest: (request, flow) => routeRequest(request, flow),
    onResponse: clientTransactions.receiveResponse,
  })
  const context: SipContext = {
    logger,
    transport,
    resolver: createAddressResolver(options.host),
    clientTransactions,
    sessions: new Map(),
    tasks: createTaskGroup(logger),
  }
  const routeRequest = createRequestRouter(context, {
    serverTransactions,
    trustedProxies: options.trustedProxies,
    isAcceptingCalls: () => isAcceptingCalls,
    onIncomingCall: (call) => options.onIncomingCall(trackCall(call)),
  })

  function trackCall<Call extends SipCall>(call: Call): Call {
    liveCalls.add(call)
    void call.ended.then(() => liveCalls.delete(call))
    return call
  }

  async function closeEndpoint(): Promise<void> {
    isAcceptingCalls = false
    liveCalls.forEach((call) => call.hangUp())
    await Promise.all([context.tasks.waitUntilIdle(), ...[...monitors].map((each) => each.stop())])
    clientTransactions.close()
    serverTransactions.close()
    await transport.close()
  }

  return {
    port: transport.port,
    tlsPort: transport.tlsPort,
    placeCall: (callOptions) => trackCall(placeCall(context, callOptions)),
    probeTrunk: (trunk) => probeTrunk(context, trunk),
    monitorTrunk(trunk, onStatusChange) {
      const monitor = startTrunkMonitor(context, trunk, onStatusChange)
      monitors.add(monitor)
      return { stop: () => monitor.stop().finally(() => monitors.delete(monitor)) }
    },
    countResources: () => ({
      dialogCount: context.sessions.size,
      transactionCount:
        clientTransactions.countTransactions() + serverTransactions.countTransactions(),
      connectionCount: transport.countConnections(),
    }),
    refuseNewCalls() {
      isAcceptingCalls = false
    },
    close: () => (closure ??= closeEndpoint()),
  }
}
