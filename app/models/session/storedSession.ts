import AsyncStorage from "@react-native-async-storage/async-storage"

import { createAgentStorage } from "@/services/storage/agentStorage"
import type { Tokens, TokenStorage } from "@/services/tokenStorage/tokenStorage.types"

import { deleteStoredCache } from "../queryCache/queryCache"

const AGENT_ID_KEY = "session:agentId"

export interface StoredSession {
  agentId: string
  tokens: Tokens
}

/** Rejects while the keychain is locked. */
export async function readStoredSession(tokenStorage: TokenStorage): Promise<StoredSession | null> {
  const [agentId, tokens] = await Promise.all([
    AsyncStorage.getItem(AGENT_ID_KEY),
    tokenStorage.readTokens(),
  ])
  // The iOS keychain outlives an uninstall, so tokens alone do not make a session.
  return agentId && tokens ? { agentId, tokens } : null
}

export async function writeStoredSession(
  tokenStorage: TokenStorage,
  { agentId, tokens }: StoredSession,
): Promise<void> {
  await tokenStorage.writeTokens(tokens)
  await AsyncStorage.setItem(AGENT_ID_KEY, agentId)
}

/** Losing either the id or the tokens ends the session, so one failed deletion is harmless. */
export async function deleteStoredSession(
  tokenStorage: TokenStorage,
  agentId: string,
): Promise<void> {
  await Promise.allSettled([
    AsyncStorage.removeItem(AGENT_ID_KEY),
    tokenStorage.clearTokens(),
    deleteStoredCache(createAgentStorage(agentId)),
  ])
}
