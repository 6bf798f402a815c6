import type { Agent } from "@jackfield/protocol/accounts"
import { randomUUID } from "expo-crypto"

import { type Workspace, workspaceKeys } from "../../workspace/workspaceQueries"
import type { CallContext, DialRequest } from "../call.types"
import { chooseCallerId } from "../callerId"
import { beginCall } from "./beginCall"
import { connectCall } from "./connectCall"
import { startHostCall } from "./startHostCall"

export async function placeCall(context: CallContext, request: DialRequest): Promise<void> {
  const { store, socket, queryClient, toasts, t } = context
  if (store.getState().call) return

  const numbers = queryClient.getQueryData<Workspace>(workspaceKeys.workspace)?.numbers ?? []
  const profile = queryClient.getQueryData<Agent>(workspaceKeys.profile)
  const callerId = chooseCallerId(numbers, [request.numberId, profile?.defaultNumberId])
  if (!callerId) return void toasts.show({ tone: "warning", message: t("calls.errors.noCallerId") })

  const callId = randomUUID()
  const call = beginCall(context, {
    hostCallId: callId,
    offerTaskId: null,
    customerE164: request.to,
    customerName: request.customerName ?? null,
    numberLabel: callerId.label,
    queueName: null,
  })
  await startHostCall(context, call)
  await connectCall(context, call, (sdpOffer, options) =>
    socket.sendCommand(
      "call.place",
      { callId, to: request.to, numberId: callerId.id, sdpOffer },
      options,
    ),
  )
}
