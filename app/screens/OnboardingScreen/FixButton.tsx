import { openURL } from "expo-linking"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { useAgentSession } from "@/hooks/useAgentSession"
import type { ChecklistItem } from "@/models/device/checklist"

const DISTRIBUTORS_URL = "https://unifiedpush.org/users/distributors/"

export function FixButton({ item }: { item: ChecklistItem & { status: "missing" } }): ReactElement {
  const { t } = useTranslation()
  const { resolveRequirement, registerPush } = useAgentSession().deviceModel
  const label =
    item.id === "push"
      ? t(`onboarding.pushProblems.${item.problem}.action`)
      : t(`onboarding.items.${item.id}.action`)

  function fixItem(): Promise<unknown> {
    if (item.id !== "push") return resolveRequirement(item.id)
    return item.problem === "no_distributor" ? openURL(DISTRIBUTORS_URL) : registerPush()
  }

  return <Button preset="primary" label={label} onPress={() => void fixItem()} />
}
