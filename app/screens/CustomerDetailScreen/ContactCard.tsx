import { formatPhoneNumber } from "@jackfield/protocol/phoneNumbers"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"

import { Chip } from "@/components/Chip"
import { CustomerTitle } from "@/components/CustomerTitle"
import { Text } from "@/components/Text"
import type { CustomerSummary } from "@/models/customers/customerQueries"
import { spacing } from "@/theme"

interface ContactCardProps {
  customer: CustomerSummary | null
  /** The phone that Call and Message use. */
  phone: string | undefined
  onPickPhone: (phone: string) => void
}

export function ContactCard({ customer, phone, onPickPhone }: ContactCardProps): ReactElement {
  const { t } = useTranslation()
  const formattedPhone = phone && formatPhoneNumber(phone)

  if (!customer) {
    return (
      <View style={$card}>
        <CustomerTitle title={formattedPhone ?? t("common.withheld")} />
        <Text preset="detail">
          {t(phone ? "customers.detail.unknownNumber" : "customers.detail.withheldNotice")}
        </Text>
      </View>
    )
  }

  return (
    <View style={$card}>
      <CustomerTitle title={customer.name} />
      {customer.email && (
        <Text preset="detail" selectable>
          {customer.email}
        </Text>
      )}
      {customer.phones.length > 1 ? (
        <View role="radiogroup" aria-label={t("customers.detail.phones")} style={$phones}>
          {customer.phones.map((e164) => (
            <Chip
              key={e164}
              label={formatPhoneNumber(e164)}
              isSelected={e164 === phone}
              onPress={() => onPickPhone(e164)}
            />
          ))}
        </View>
      ) : (
        <Text preset={phone ? "body" : "detail"}>
          {formattedPhone ?? t("customers.detail.noPhone")}
        </Text>
      )}
    </View>
  )
}

const $card: ViewStyle = { gap: spacing.xxs, paddingHorizontal: spacing.md, paddingTop: spacing.xs }
const $phones: ViewStyle = { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xxs }
