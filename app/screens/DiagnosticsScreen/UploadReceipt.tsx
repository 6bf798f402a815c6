import { setStringAsync } from "expo-clipboard"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/Banner"
import { useRuntime } from "@/hooks/useRuntime"

export function UploadReceipt({ bundleId }: { bundleId: string }): ReactElement {
  const { t } = useTranslation()
  const { toasts } = useRuntime()

  async function copyBundleId(): Promise<void> {
    if (await setStringAsync(bundleId))
      toasts.show({ tone: "positive", message: t("diagnostics.bundle.copied") })
  }

  return (
    <Banner
      preset="boxed"
      tone="positive"
      message={t("diagnostics.bundle.uploaded")}
      detail={bundleId}
      action={{ label: t("common.copy"), onPress: () => void copyBundleId() }}
    />
  )
}
