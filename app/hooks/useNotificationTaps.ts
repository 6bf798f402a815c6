import { useNavigation } from "@react-navigation/native"
import { useEffect } from "react"
import { useStore } from "zustand"

import type { StackNavigation } from "@/navigators/navigation.types"

import { useAgentSession } from "./useAgentSession"

/** Opens the thread of a tapped message notification. Call it from a screen that stays mounted. */
export function useNotificationTaps(): void {
  const navigation = useNavigation<StackNavigation>()
  const { store, clearRequestedConversation } = useAgentSession().deviceModel
  const conversationId = useStore(store, (state) => state.requestedConversationId)

  useEffect(() => {
    if (!conversationId) return
    clearRequestedConversation()
    navigation.push("Conversation", { conversationId })
  }, [conversationId, clearRequestedConversation, navigation])
}
