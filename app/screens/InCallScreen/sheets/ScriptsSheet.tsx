import { workspaceRoutes } from "@jackfield/protocol/workspace"
import { useQuery } from "@tanstack/react-query"
import MessageSquareQuote from "lucide-react-native/icons/message-square-quote"
import Play from "lucide-react-native/icons/play"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/EmptyState"
import { ErrorState } from "@/components/ErrorState"
import { ListRow } from "@/components/ListRow"
import { LoadingState } from "@/components/LoadingState"
import { Sheet } from "@/components/Sheet"
import { Text } from "@/components/Text"
import { useAgentSession } from "@/hooks/useAgentSession"
import { workspaceKeys } from "@/models/workspace/workspaceQueries"
import { formatDuration } from "@/utils/formatTime"

export function ScriptsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation()
  const { callModel } = useAgentSession()

  function playScript(scriptId: string): void {
    callModel.sendCommand("call.playScript", { scriptId })
    onClose()
  }

  return (
    <Sheet isOpen title={t("calls.scripts.title")} onClose={onClose}>
      <ScriptList onSelect={playScript} />
    </Sheet>
  )
}

function ScriptList({ onSelect }: { onSelect: (scriptId: string) => void }): ReactNode {
  const { t } = useTranslation()
  const { api } = useAgentSession()
  const { data, error, refetch } = useQuery({
    queryKey: workspaceKeys.scripts,
    queryFn: () => api.request(workspaceRoutes.listScripts),
    meta: { persistence: "none" },
  })

  if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />
  if (data.items.length === 0) {
    return (
      <EmptyState
        icon={MessageSquareQuote}
        title={t("calls.scripts.empty")}
        message={t("calls.scripts.emptyHint")}
      />
    )
  }
  return data.items.map(({ id, title, durationSec }) => (
    <ListRow
      key={id}
      icon={Play}
      title={title}
      trailing={<Text preset="detail">{formatDuration(durationSec)}</Text>}
      onPress={() => onSelect(id)}
    />
  ))
}
