import { useNavigation } from "@react-navigation/native"
import { type ReactElement, useEffect } from "react"
import { useTranslation } from "react-i18next"
import type { ViewStyle } from "react-native"

import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { Header } from "@/components/Header"
import { Screen } from "@/components/Screen"
import { useIsOnline } from "@/hooks/useIsOnline"
import type { StackNavigation } from "@/navigators/navigation.types"
import { spacing } from "@/theme"
import { formatContactCard } from "@/utils/formatContactCard"

import { ContactFields } from "./ContactFields"
import { DiscardGuard } from "./DiscardGuard"
import { type CustomerFormOptions, useCustomerForm } from "./useCustomerForm"

interface CustomerFormProps extends CustomerFormOptions {
  title: string
  onSaved: (customerId: string) => void
}

export function CustomerForm({ title, onSaved, ...options }: CustomerFormProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation<StackNavigation>()
  const isOnline = useIsOnline()
  const { form, newerCustomer, savedCustomer, submitForm, acceptNewerCustomer } =
    useCustomerForm(options)
  const { errors, isDirty, isSubmitting } = form.formState

  // Leaves only after the render that has turned the discard guard off.
  useEffect(() => {
    if (savedCustomer) onSaved(savedCustomer.id)
  }, [savedCustomer, onSaved])

  return (
    <Screen
      preset="scroll"
      header={<Header title={title} onBack={() => navigation.goBack()} />}
      contentStyle={$content}
      footer={
        <>
          {newerCustomer && (
            <Banner
              preset="boxed"
              tone="warning"
              message={t("customers.form.conflict")}
              detail={formatContactCard(newerCustomer)}
              action={{ label: t("customers.form.useTheirs"), onPress: acceptNewerCustomer }}
            />
          )}
          {errors.root?.message && (
            <Banner preset="boxed" tone="danger" message={errors.root.message} />
          )}
          {!isOnline && <Banner preset="boxed" message={t("customers.form.offline")} />}
          <Button
            preset="primary"
            label={t("common.save")}
            disabled={!isOnline}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <ContactFields form={form} region={options.region} autoFocus={!options.customer} />
      <DiscardGuard hasChanges={isDirty && !savedCustomer} />
    </Screen>
  )
}

const $content: ViewStyle = { gap: spacing.md, padding: spacing.md }
