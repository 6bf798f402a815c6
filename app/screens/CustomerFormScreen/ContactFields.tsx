import type { TypedCustomer } from "@jackfield/protocol/customers"
import { memo, type ReactElement } from "react"
import type { UseFormReturn } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { EmailFormField, FormField } from "@/components/FormField"

import { PhoneFields } from "./PhoneFields"

interface ContactFieldsProps {
  form: UseFormReturn<TypedCustomer>
  region: string
  autoFocus: boolean
}

/** Memoized, because each field subscribes to its own part of the form's state. */
export const ContactFields = memo(function ContactFields({
  form,
  region,
  autoFocus,
}: ContactFieldsProps): ReactElement {
  const { t } = useTranslation()

  return (
    <>
      <FormField
        control={form.control}
        name="name"
        label={t("customers.form.name")}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        onNext={() => form.setFocus("phones.0")}
      />
      <PhoneFields form={form} region={region} />
      <EmailFormField
        control={form.control}
        name="email"
        label={t("customers.form.email")}
        autoComplete="off"
        returnKeyType="done"
      />
    </>
  )
})
