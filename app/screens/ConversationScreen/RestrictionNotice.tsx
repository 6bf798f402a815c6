import type { SendRestriction } from "@jackfield/protocol/messaging"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/Banner"
import type { StackNavigation } from "@/navigators/navigation.types"

interface RestrictionNoticeProps {
  restriction: SendRestriction
  customerE164: string
}

/** Takes the composer's place. The draft is kept. */
export function RestrictionNotice({
  restriction,
  customerE164,
}: RestrictionNoticeProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation<StackNavigation>()
  const switchNumberAction = {
    label: t("messaging.useOwnNumber"),
    onPress: () => navigation.replace("Conversation", { customerE164 }),
  }

  return (
    <Banner
      preset="boxed"
      tone={restriction === "opted_out" ? "warning" : "default"}
      message={t(`messaging.restrictions.${restriction}`)}
      action={restriction === "number_not_allowed" ? switchNumberAction : undefined}
    />
  )
}
