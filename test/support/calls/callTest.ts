import { test as serverTest } from "../serverTest"
import { type CallCenter, openCallCenter } from "./callCenter"

/** The server test's fixtures, and a call center for the tenant. */
export const test = serverTest.extend<{ center: CallCenter }>({
  center: async ({ server, tenant }, provide) => {
    const center = await openCallCenter(server, tenant)
    await provide(center)
    await center.close()
  },
})
