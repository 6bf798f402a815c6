import { zodResolver } from "@hookform/resolvers/zod"
import { credentialsSchema } from "@jackfield/protocol/accounts"
import { type ReactElement, useState } from "react"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"

import { BrandMark } from "@/components/BrandMark"
import { Button } from "@/components/Button"
import { EmailFormField, PasswordFormField } from "@/components/FormField"
import { Screen } from "@/components/Screen"
import { Text } from "@/components/Text"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useRuntime } from "@/hooks/useRuntime"
import type { StackScreenProps } from "@/navigators/navigation.types"
import { spacing } from "@/theme"

import { SignInNotice } from "./SignInNotice"

export function SignInScreen({ navigation }: StackScreenProps<"SignIn">): ReactElement {
  const { t } = useTranslation()
  const { session } = useRuntime()
  const isOnline = useIsOnline()
  const [signInError, setSignInError] = useState<unknown>(null)
  const { control, handleSubmit, getValues, setFocus, formState } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: "", password: "" },
  })

  function submitForm(): void {
    if (!isOnline || formState.isSubmitting) return
    setSignInError(null)
    void handleSubmit((credentials) => session.signIn(credentials).catch(setSignInError))()
  }

  function openSetPassword(hasCode: boolean): void {
    setSignInError(null)
    navigation.navigate("SetPassword", { email: getValues("email"), hasCode })
  }

  return (
    <Screen preset="scroll" contentStyle={$content}>
      <View style={$brand}>
        <BrandMark size={48} />
        <Text role="heading" preset="title">
          {t("common.appName")}
        </Text>
        <Text tone="muted">{t("accounts.signIn.tagline")}</Text>
      </View>

      <SignInNotice error={signInError} />
      <EmailFormField
        control={control}
        name="email"
        label={t("accounts.email")}
        autoComplete="username"
        onNext={() => setFocus("password")}
      />
      <PasswordFormField
        control={control}
        name="password"
        label={t("accounts.password")}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <View style={$actions}>
        <Button
          preset="primary"
          label={t("accounts.signIn.title")}
          disabled={!isOnline}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
        <View style={$links}>
          <Button
            preset="plain"
            tone="muted"
            label={t("accounts.signIn.forgotPassword")}
            onPress={() => openSetPassword(false)}
            style={$link}
          />
          <Button
            preset="plain"
            tone="muted"
            label={t("accounts.signIn.haveCode")}
            onPress={() => openSetPassword(true)}
            style={$link}
          />
        </View>
      </View>
    </Screen>
  )
}

const $content: ViewStyle = { gap: spacing.md, padding: spacing.md }
const $brand: ViewStyle = {
  flexGrow: 1,
  justifyContent: "center",
  gap: spacing.sm,
  paddingVertical: spacing.xs,
}
const $actions: ViewStyle = { gap: spacing.xs, paddingTop: spacing.xs }
const $links: ViewStyle = {
  flexDirection: "row",
  flexWrap: "wrap",
  justifyContent: "space-between",
  marginHorizontal: -spacing.xs,
}
const $link: ViewStyle = { paddingHorizontal: spacing.xs }
