import { useNavigation } from "@react-navigation/native"
import * as Clipboard from "expo-clipboard"
import Copy from "lucide-react-native/icons/copy"
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical"
import Pencil from "lucide-react-native/icons/pencil"
import Share from "lucide-react-native/icons/share"
import { type ReactElement, useState } from "react"

import { IconButton } from "@/components/IconButton"
import { ListRow } from "@/components/ListRow"
import { Sheet } from "@/components/Sheet"
import { useAgentSession } from "@/hooks/useAgentSession"
import { describeError } from "@/i18n/describeError"
import type { CustomerSummary } from "@/models/customers/customerQueries"
import type { StackNavigation } from "@/navigators/navigation.types"
import { formatContactCard } from "@/utils/formatContactCard"

interface ContactMenuProps {
  customer: CustomerSummary | null
  phone: string | undefined
}

export function ContactMenu({ customer, phone }: ContactMenuProps): ReactElement | null {
  const { adapters, toasts, t } = useAgentSession()
  const navigation = useNavigation<StackNavigation>()
  const [isOpen, setIsOpen] = useState(false)
  if (!customer && !phone) return null

  async function runAction(action: () => unknown): Promise<void> {
    setIsOpen(false)
    try {
      await action()
    } catch (error) {
      toasts.show({ tone: "danger", message: describeError(t, error) })
    }
  }

  function shareContact(): Promise<void> {
    return adapters.device.shareText(
      formatContactCard(customer ?? { phones: phone ? [phone] : [] }),
    )
  }

  async function copyNumber(e164: string): Promise<void> {
    await Clipboard.setStringAsync(e164)
    toasts.show({ tone: "positive", message: t("customers.detail.numberCopied") })
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t("customers.detail.moreActions")}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t("customers.detail.moreActions")}
        onClose={() => setIsOpen(false)}
      >
        <ListRow
          icon={Share}
          title={t("customers.detail.share")}
          onPress={() => void runAction(shareContact)}
        />
        {phone && (
          <ListRow
            icon={Copy}
            title={t("customers.detail.copyNumber")}
            onPress={() => void runAction(() => copyNumber(phone))}
          />
        )}
        {customer && (
          <ListRow
            icon={Pencil}
            title={t("customers.detail.edit")}
            onPress={() =>
              void runAction(() => navigation.navigate("CustomerForm", { customerId: customer.id }))
            }
          />
        )}
      </Sheet>
    </>
  )
}
