import { scriptAdminRoutes } from "@jackfield/protocol/admin/scripts"
import type { CannedResponse } from "@jackfield/protocol/workspace"
import { AudioLines, Eye, EyeOff, Pencil, Trash2 } from "lucide-react"
import type { ReactNode } from "react"

import { callApi } from "../../api/apiClient"
import { useAction } from "../../api/useAction"
import { useApiData } from "../../api/useApiData"
import { AudioPlayer } from "../../components/AudioPlayer"
import { IconButton } from "../../components/Button"
import { useConfirmation } from "../../components/ConfirmDialog"
import { CreateButton } from "../../components/CreateButton"
import { useDialog } from "../../components/DialogProvider"
import { EmptyState } from "../../components/EmptyState"
import { Page } from "../../components/Page"
import { Status } from "../../components/Status"
import { type Column, Table } from "../../components/Table"
import { NewScriptDialog, RenameScriptDialog } from "./ScriptDialogs"

const COLUMNS: Column<CannedResponse>[] = [
  { header: "Title", renderCell: ({ title }) => <strong>{title}</strong> },
  {
    header: "As customers hear it",
    renderCell: ({ title, audioUrl }) => <AudioPlayer label={title} url={audioUrl} />,
  },
  {
    header: "Status",
    renderCell: ({ active }) =>
      active ? <Status tone="positive" label="Active" /> : <Status tone="muted" label="Inactive" />,
  },
  { header: "Actions", kind: "actions", renderCell: (script) => <ScriptActions script={script} /> },
]

export function ScriptsPage(): ReactNode {
  return (
    <Page
      title="Scripts"
      description="Approved recordings that agents play into a live call."
      actions={<CreateButton label="Add script" dialog={<NewScriptDialog />} />}
    >
      <ScriptTable />
    </Page>
  )
}

function ScriptTable(): ReactNode {
  return (
    <Table
      label="Scripts"
      columns={COLUMNS}
      items={useApiData(scriptAdminRoutes.listScripts).items}
      emptyState={
        <EmptyState
          icon={AudioLines}
          title="No scripts yet"
          message="Upload what must be said word for word, such as a recording notice or payment terms."
        />
      }
    />
  )
}

function ScriptActions({ script }: { script: CannedResponse }): ReactNode {
  const { id, title, active } = script
  const { openDialog } = useDialog()
  const requestConfirmation = useConfirmation()
  const toggle = useAction(
    () => callApi(scriptAdminRoutes.updateScript, { params: { id }, body: { active: !active } }),
    active ? `${title} is hidden from agents` : `Agents can play ${title}`,
  )

  function confirmDeletion(): void {
    requestConfirmation({
      title: `Delete ${title}?`,
      message:
        "Its audio is deleted for good. To keep it but hide it from agents, deactivate it instead.",
      confirmLabel: "Delete",
      successMessage: `${title} is deleted`,
      action: () => callApi(scriptAdminRoutes.removeScript, { params: { id } }),
    })
  }

  return (
    <>
      <IconButton
        icon={active ? EyeOff : Eye}
        label={`${active ? "Deactivate" : "Activate"} ${title}`}
        isBusy={toggle.isPending}
        onClick={toggle.runAction}
      />
      <IconButton
        icon={Pencil}
        label={`Rename ${title}`}
        onClick={() => openDialog(<RenameScriptDialog script={script} />)}
      />
      <IconButton icon={Trash2} label={`Delete ${title}`} onClick={confirmDeletion} />
    </>
  )
}
