import { useQuery } from "@tanstack/react-query"
import type { LucideIcon } from "lucide-react-native"
import { type ReactElement, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"

import { ListRow } from "@/components/ListRow"
import { Sheet } from "@/components/Sheet"
import { useAgentSession } from "@/hooks/useAgentSession"
import { createRingTestQuery } from "@/models/device/ringTests"

import { RingTestPanel } from "./RingTestPanel"
import { summarizeRingTest } from "./ringTestProgress"

export function RingTestRow({ icon }: { icon?: LucideIcon }): ReactElement {
  const { t } = useTranslation()
  const { api, deviceModel } = useAgentSession()
  const ringTestId = useStore(deviceModel.store, (state) => state.latestRingTestId)
  const { data: ringTest } = useQuery(createRingTestQuery(api, ringTestId))
  const [isOpen, setIsOpen] = useState(false)
  const title = t("onboarding.ringTest.title")

  // The server deletes a registration that the push service refuses, without telling the phone.
  const isUnregistered =
    ringTest?.failure === "registration_expired" || ringTest?.failure === "not_registered"
  useEffect(() => {
    if (isUnregistered) void deviceModel.registerPush()
  }, [isUnregistered, ringTestId, deviceModel])

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={ringTest ? summarizeRingTest(t, ringTest) : t("onboarding.ringTest.invitation")}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <RingTestPanel ringTest={ringTest} />
      </Sheet>
    </>
  )
}
