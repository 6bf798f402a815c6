import { agentAdminRoutes, type ManagedAgent } from "@jackfield/protocol/admin/agents"
import { Mail, Pencil, UserCheck, UserX } from "lucide-react"
import type { ReactNode } from "react"

import { callApi } from "../../api/apiClient"
import { useAction } from "../../api/useAction"
import { IconButton } from "../../components/Button"
import { useConfirmation } from "../../components/ConfirmDialog"
import { useDialog } from "../../components/DialogProvider"
import { AgentDialog } from "./AgentDialog"

export function AgentActions({ agent }: { agent: ManagedAgent }): ReactNode {
  const { openDialog } = useDialog()
  const requestConfirmation = useConfirmation()
  const { displayName } = agent
  const params = { id: agent.id }
  const isActive = agent.status === "active"

  const setStatus = (status: ManagedAgent["status"]): Promise<unknown> =>
    callApi(agentAdminRoutes.updateAgent, { params, body: { status } })
  const enable = useAction(() => setStatus("active"), `${displayName} is enabled`)
  const resend = useAction(
    () => callApi(agentAdminRoutes.resendInvitation, { params }),
    `A new code is on its way to ${agent.email}`,
  )

  function confirmDisable(): void {
    requestConfirmation({
      title: `Disable ${displayName}?`,
      message:
        "They are signed out everywhere at once, and their phone stops ringing. Their calls and notes are kept.",
      confirmLabel: "Disable",
      successMessage: `${displayName} is disabled`,
      action: () => setStatus("disabled"),
    })
  }

  return (
    <>
      {isActive && agent.invitationPending && (
        <IconButton
          icon={Mail}
          label={`Resend invitation to ${displayName}`}
          isBusy={resend.isPending}
          onClick={resend.runAction}
        />
      )}
      <IconButton
        icon={Pencil}
        label={`Edit ${displayName}`}
        onClick={() => openDialog(<AgentDialog agent={agent} />)}
      />
      {isActive ? (
        <IconButton icon={UserX} label={`Disable ${displayName}`} onClick={confirmDisable} />
      ) : (
        <IconButton
          icon={UserCheck}
          label={`Enable ${displayName}`}
          isBusy={enable.isPending}
          onClick={enable.runAction}
        />
      )}
    </>
  )
}
