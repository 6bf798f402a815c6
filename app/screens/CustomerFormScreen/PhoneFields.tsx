import { MAX_CUSTOMER_PHONES, type TypedCustomer } from "@jackfield/protocol/customers"
import { normalizePhoneNumber } from "@jackfield/protocol/phoneNumbers"
import Plus from "lucide-react-native/icons/plus"
import X from "lucide-react-native/icons/x"
import type { ReactElement } from "react"
import { type UseFormReturn, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { ViewStyle } from "react-native"

import { Button } from "@/components/Button"
import { FormField } from "@/components/FormField"
import { IconButton } from "@/components/IconButton"
import { spacing } from "@/theme"

export function PhoneFields({
  form,
  region,
}: {
  form: UseFormReturn<TypedCustomer>
  region: string
}): ReactElement {
  const { t } = useTranslation()
  const phones = useWatch({ control: form.control, name: "phones" })

  function setPhones(nextPhones: string[]): void {
    form.setValue("phones", nextPhones, { shouldDirty: true })
    form.clearErrors("phones")
  }

  return (
    <>
      {phones.map((phone, index) => (
        <FormField
          key={index}
          control={form.control}
          name={`phones.${index}`}
          label={t(index === 0 ? "customers.form.phone" : "customers.form.extraPhone", {
            position: index + 1,
          })}
          hint={
            phone.startsWith("+") ? undefined : (normalizePhoneNumber(phone, region) ?? undefined)
          }
          inputMode="tel"
          autoComplete="off"
          autoFocus={index > 0 && phone === ""}
          trailing={
            phones.length > 1 && (
              <IconButton
                icon={X}
                tone="muted"
                label={t("customers.form.removePhone", { position: index + 1 })}
                onPress={() => setPhones(phones.filter((_, otherIndex) => otherIndex !== index))}
              />
            )
          }
        />
      ))}
      {phones.length < MAX_CUSTOMER_PHONES && (
        <Button
          preset="plain"
          icon={Plus}
          label={t("customers.form.addPhone")}
          onPress={() => setPhones([...phones, ""])}
          style={$addButton}
        />
      )}
    </>
  )
}

const $addButton: ViewStyle = {
  alignSelf: "flex-start",
  marginVertical: -spacing.xs,
  marginStart: -spacing.sm,
}
