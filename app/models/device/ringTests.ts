import { deviceRoutes, type RingTest } from "@jackfield/protocol/devices"
import { skipToken, type UseQueryOptions } from "@tanstack/react-query"
import { randomUUID } from "expo-crypto"

import type { ApiClient } from "@/services/api/api.types"

import type { SessionContext } from "../session/session.types"
import type { DeviceStore } from "./deviceStore"

/** Long enough to close the app and lock the screen. */
export const RING_TEST_DELAY_SEC = 10
const POLL_INTERVAL_MS = 1000
const STORAGE_KEY = "latestRingTestId"

export function isRingTestRunning(ringTest: RingTest | undefined): boolean {
  return ringTest?.status === "scheduled" || ringTest?.status === "sent"
}

export function createRingTestQuery(api: ApiClient, id: string | null): UseQueryOptions<RingTest> {
  return {
    queryKey: ["ringTest", id],
    queryFn: id ? () => api.request(deviceRoutes.getRingTest, { params: { id } }) : skipToken,
    refetchInterval: ({ state }) => isRingTestRunning(state.data) && POLL_INTERVAL_MS,
    meta: { persistence: "none" },
  }
}

export function startRingTests(
  { api, adapters, queryClient, storage, onEnd }: SessionContext,
  store: DeviceStore,
): { startRingTest: () => Promise<void> } {
  // The id is stored because the most telling test is one during which the app is closed.
  void storage.getItem(STORAGE_KEY).then((id) => store.setState({ latestRingTestId: id }))

  onEnd(
    adapters.pushGateway.subscribe(async (event) => {
      if (event.type !== "ringTested") return
      await api.request(deviceRoutes.confirmRingTest, {
        params: { id: event.testId },
        body: { rang: event.rang, elapsedMs: Math.max(0, Date.now() - event.arrivedAtMs) },
      })
    }),
  )

  return {
    async startRingTest() {
      const id = randomUUID()
      const ringTest = await api.request(deviceRoutes.startRingTest, {
        body: { id, delaySec: RING_TEST_DELAY_SEC },
      })
      queryClient.setQueryData(createRingTestQuery(api, id).queryKey, ringTest)
      await storage.setItem(STORAGE_KEY, id)
      store.setState({ latestRingTestId: id })
    },
  }
}
