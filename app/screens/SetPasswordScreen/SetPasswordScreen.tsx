import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import type { ViewStyle } from "react-native"

import { Banner } from "@/components/Banner"
import { Header } from "@/components/Header"
import { Screen } from "@/components/Screen"
import { Text } from "@/components/Text"
import type { StackScreenProps } from "@/navigators/navigation.types"
import { spacing } from "@/theme"

import { CodeRequestForm } from "./CodeRequestForm"
import { PasswordForm } from "./PasswordForm"

export function SetPasswordScreen(props: StackScreenProps<"SetPassword">): ReactElement {
  const { navigation, route } = props
  const { email, hasCode } = route.params
  const { t } = useTranslation()
  const [isCodeSent, setIsCodeSent] = useState(false)
  const title = t(hasCode ? "accounts.setPassword.title" : "accounts.setPassword.requestTitle")

  function handleCodeSent(recipientEmail: string): void {
    setIsCodeSent(true)
    navigation.setParams({ email: recipientEmail, hasCode: true })
  }

  return (
    <Screen
      preset="scroll"
      header={<Header title={title} onBack={() => navigation.goBack()} />}
      contentStyle={$content}
    >
      {hasCode && isCodeSent ? (
        <Banner
          preset="boxed"
          tone="positive"
          message={t("accounts.setPassword.codeSent", { email })}
        />
      ) : (
        <Text tone="muted">
          {t(hasCode ? "accounts.setPassword.intro" : "accounts.setPassword.requestIntro")}
        </Text>
      )}
      {hasCode ? (
        <PasswordForm
          initialEmail={email}
          onRequestCode={(typedEmail) =>
            navigation.setParams({ email: typedEmail, hasCode: false })
          }
          onSignInFailed={() => navigation.goBack()}
        />
      ) : (
        <CodeRequestForm initialEmail={email} onCodeSent={handleCodeSent} />
      )}
    </Screen>
  )
}

const $content: ViewStyle = { gap: spacing.md, padding: spacing.md }
