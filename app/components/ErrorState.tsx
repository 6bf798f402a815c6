import CircleAlert from "lucide-react-native/icons/circle-alert"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { describeError } from "@/i18n/describeError"

import { EmptyState } from "./EmptyState"

interface ErrorStateProps {
  error: unknown
  title?: string
  onRetry: () => unknown
}

/** Stands in for content that could not be loaded, offline included. */
export function ErrorState({ error, title, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation()

  return (
    <EmptyState
      icon={CircleAlert}
      title={title ?? t("errors.loadFailed")}
      message={describeError(t, error)}
      action={{ label: t("common.tryAgain"), onPress: onRetry }}
    />
  )
}
