import { callRoutes } from "@jackfield/protocol/calls"
import { useNavigation } from "@react-navigation/native"
import { useQuery } from "@tanstack/react-query"
import VolumeOff from "lucide-react-native/icons/volume-off"
import { type ReactElement, useEffect } from "react"

import { EmptyState } from "@/components/EmptyState"
import { ErrorState } from "@/components/ErrorState"
import { LoadingState } from "@/components/LoadingState"
import { Sheet } from "@/components/Sheet"
import { useAgentSession } from "@/hooks/useAgentSession"
import { useCall } from "@/hooks/useCall"

import { AudioPlayer } from "./AudioPlayer"

export interface CallAudio {
  callId: string
  kind: "recording" | "voicemail"
}

export function PlaybackSheet({
  audio,
  onClose,
}: {
  audio: CallAudio
  onClose: () => void
}): ReactElement {
  const { api, serverUrl, t } = useAgentSession()
  const navigation = useNavigation()
  // The call owns the phone's audio session, and the customer would hear the speaker.
  const isOnCall = useCall((state) => state.call !== null)
  const query = useQuery({
    queryKey: ["callAudio", audio.callId],
    queryFn: () => api.request(callRoutes.getCall, { params: { id: audio.callId } }),
    select: (call) => call[`${audio.kind}Url`],
    // Links expire, so none is kept; a new one restarts playback, so none is fetched unasked.
    meta: { persistence: "none" },
    gcTime: 0,
    staleTime: "static",
  })
  useEffect(() => navigation.addListener("blur", onClose), [navigation, onClose])

  function renderContent(): ReactElement {
    if (query.isFetching) return <LoadingState />
    if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />
    if (query.data && !isOnCall)
      return <AudioPlayer url={serverUrl + query.data} onRetry={() => void query.refetch()} />
    return (
      <EmptyState
        icon={VolumeOff}
        title={t("customers.playback.restrictedTitle")}
        message={t(`customers.playback.restricted.${isOnCall ? "onCall" : audio.kind}`)}
      />
    )
  }

  return (
    <Sheet isOpen title={t(`customers.playback.titles.${audio.kind}`)} onClose={onClose}>
      {renderContent()}
    </Sheet>
  )
}
