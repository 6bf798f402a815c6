import type { LinkStatus } from "@jackfield/protocol/admin/carriers"
import { type LucideIcon, Pencil } from "lucide-react"
import type { ReactNode } from "react"

import { Banner } from "../../components/Banner"
import { Button } from "../../components/Button"
import { useConfirmation } from "../../components/ConfirmDialog"
import { CreateButton } from "../../components/CreateButton"
import { DetailList } from "../../components/DetailList"
import { useDialog } from "../../components/DialogProvider"
import { EmptyState } from "../../components/EmptyState"
import { SplitSection } from "../../components/Page"
import { Row, Stack } from "../../components/Stack"
import { LINK_STATUSES } from "../../components/statuses"
import { Timestamp } from "../../components/Timestamp"

interface CarrierSectionProps {
  title: string
  description: string
  icon: LucideIcon
  absenceMessage: string
  /** Null until the carrier is set up. */
  connection: { link: LinkStatus; details: Record<string, ReactNode> } | null
  dialog: ReactNode
  onRemove: () => Promise<unknown>
}

export function CarrierSection(props: CarrierSectionProps): ReactNode {
  const { title, description, icon, absenceMessage, connection, dialog, onRemove } = props
  const { openDialog } = useDialog()
  const requestConfirmation = useConfirmation()

  function confirmRemoval(): void {
    requestConfirmation({
      title: `Remove the ${title}?`,
      message: absenceMessage,
      confirmLabel: "Remove",
      successMessage: `${title} removed`,
      action: onRemove,
    })
  }

  return (
    <SplitSection title={title} description={description}>
      {connection ? (
        <Stack>
          <LinkBanner {...connection.link} />
          <DetailList details={connection.details} />
          <Row>
            <Button icon={Pencil} onClick={() => openDialog(dialog)}>
              Edit
            </Button>
            <Button variant="ghost" onClick={confirmRemoval}>
              Remove
            </Button>
          </Row>
        </Stack>
      ) : (
        <EmptyState
          icon={icon}
          title="Not set up"
          message={absenceMessage}
          action={<CreateButton label={`Add ${title}`} dialog={dialog} />}
        />
      )}
    </SplitSection>
  )
}

function LinkBanner({ status, reason, changedAt }: LinkStatus): ReactNode {
  const { tone, label } = LINK_STATUSES[status]
  return (
    <Banner tone={tone}>
      <b>{label}</b> since <Timestamp value={changedAt} />
      {reason && <p>{reason}</p>}
    </Banner>
  )
}
