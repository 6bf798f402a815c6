import { pushPayloadSchema } from "@jackfield/protocol/push"

import type { NativeEvents } from "../nativeModule/nativeEvents"
import type { NativeCallHost } from "../nativeModule/nativeModule.types"
import type { PushEvent, PushGateway } from "./pushGateway.types"

export function createPushGateway(nativeModule: NativeCallHost, events: NativeEvents): PushGateway {
  return {
    subscribe: (listener) =>
      events.subscribe("push", async (event) => {
        if (isWellFormed(event)) await listener(event)
      }),
    register: (vapidPublicKey) => nativeModule.registerPush(vapidPublicKey),
    unregister: () => nativeModule.unregisterPush(),
    setVisibleConversation: (conversationId) => nativeModule.setVisibleConversation(conversationId),
  }
}

/** The native side reads only the fields that it needs, and forwards the payload unchecked. */
function isWellFormed(event: PushEvent): boolean {
  return event.type !== "received" || pushPayloadSchema.safeParse(event.payload).success
}
